import { NAMED_CLIENTS, TOWN_CENTRE } from './catalogue';

const STREETS = [
  'Maple Avenue',
  'Cedar Street',
  'Prairie Drive',
  'Lincoln Road',
  'Willow Court',
  'Chestnut Lane',
  'Ridge Way',
  'Monroe Street',
];
const SERVICE_RADIUS_DEGREES = 0.06;

const generateOffset = faker =>
  faker.number.float({
    min: -SERVICE_RADIUS_DEGREES,
    max: SERVICE_RADIUS_DEGREES,
    fractionDigits: 4,
  });

const buildEmail = name =>
  `${name
    .normalize('NFD')
    .toLowerCase()
    .replace(/ /g, '.')
    .replace(/[^a-z.]/g, '')}@mail.example`;

/** Returns `clientCount` client insert payloads, starting with NAMED_CLIENTS. */
export const generateClients = (faker, clientCount) =>
  Array.from({ length: clientCount }, (_, index) => {
    const fields = NAMED_CLIENTS[index] ?? {
      name: `${faker.person.firstName()} ${faker.person.lastName()}`,
      address: `${faker.number.int({ min: 4, max: 2400 })} ${faker.helpers.arrayElement(STREETS)}, Springfield`,
      tags: faker.datatype.boolean(0.2) ? ['Service plan'] : [],
    };
    return {
      id: faker.string.uuid(),
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(217) 555-01${String((index + 1) % 100).padStart(2, '0')}`,
      email: buildEmail(fields.name),
      lat: TOWN_CENTRE.lat + generateOffset(faker),
      lng: TOWN_CENTRE.lng + generateOffset(faker),
      ...fields,
    };
  });
