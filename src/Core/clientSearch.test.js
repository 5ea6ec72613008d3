import { buildClient, buildClientAddress } from '../../test/factories';
import {
  findDuplicateClient,
  getClientSortKey,
  groupClientsByInitial,
  searchClients,
} from './clientSearch';
import { sortRecords } from './recordSort';

const buildClients = (...names) => names.map(name => buildClient({ name }));
const sortClients = clients => sortRecords(clients, getClientSortKey);
const listNames = clients => clients.map(client => client.name);

describe('searchClients', () => {
  const dana = buildClient({
    phone: '(937) 555-0142',
    email: 'dreyes@example.com',
    address: '418 Juniper Lane',
    tags: ['Service plan'],
    additionalAddresses: [buildClientAddress({ address: '77 Alder Court' })],
  });
  const clients = [
    dana,
    buildClient({ name: 'Tom Whitaker', phone: '(614) 555-0199' }),
  ];

  test.each([
    '9375550142',
    '+1 937 555 0142',
    '555-0142',
    '19375550142',
    '+1 937 5',
    '937.555',
    '0142',
  ])('phone search: %s finds (937) 555-0142', query => {
    expect(searchClients(clients, query)).toEqual([dana]);
  });

  test('a national number with a trunk prefix finds the international form', () => {
    expect(
      searchClients(
        [buildClient({ phone: '+44 7700 900123' })],
        '07700 900123',
      ),
    ).toHaveLength(1);
  });

  test.each([
    'DANA',
    'reyes dana',
    'dreyes@',
    '418 juniper',
    'alder',
    'service plan',
  ])('%s finds the client', query => {
    expect(searchClients(clients, query)).toEqual([dana]);
  });

  test.each(['dana whitaker', '555-0143', '.*'])('%s finds nobody', query => {
    expect(searchClients(clients, query)).toEqual([]);
  });

  test.each([
    ['Émile Sauvé', 'emile sauve'],
    ['Emile Sauve', 'Sauvé'],
    ['Trần Thị Hường', 'huong'],
    ['Søren Łukasz', 'soren lukasz'],
    ['Pat O’Brien', "o'brien"],
    ['Олена Коваль', 'коваль'],
    ['王秀英', '秀英'],
  ])('%s is found by %s', (name, query) => {
    expect(searchClients(buildClients(name), query)).toHaveLength(1);
  });

  test('name matches come before address matches', () => {
    const sortedClients = [
      buildClient({ name: 'Ana Ruiz', address: '1 Park Road' }),
      ...buildClients('Lee Park', 'Parker Dental'),
    ];

    expect(listNames(searchClients(sortedClients, 'park'))).toEqual([
      'Parker Dental',
      'Lee Park',
      'Ana Ruiz',
    ]);
  });
});

test('clients sort by name whatever its case, accents and other fields', () => {
  const clients = [
    ...buildClients('Eva', 'émile', 'Ann Lee'),
    buildClient({ name: 'Ann', address: 'Zinnia Way' }),
  ];

  expect(listNames(sortClients(clients))).toEqual([
    'Ann',
    'Ann Lee',
    'émile',
    'Eva',
  ]);
});

test('clients group by unaccented initial, with other initials last', () => {
  const sections = groupClientsByInitial(
    sortClients(buildClients('Émile', '7 Oaks', 'Elena', 'Dana')),
  );

  expect(sections.map(({ title, data }) => [title, data.length])).toEqual([
    ['D', 1],
    ['E', 2],
    ['#', 1],
  ]);
});

describe('findDuplicateClient', () => {
  const client = buildClient({
    phone: '(937) 555-0142',
    email: 'Dana@example.com',
  });

  test.each([
    ['phone', { phone: '+1 937 555 0142' }],
    ['email', { email: ' dana@EXAMPLE.com' }],
  ])('the same %s in another form is a duplicate', (field, values) => {
    expect(findDuplicateClient([client], values)).toEqual({ client, field });
  });

  test.each([
    ['a partial phone', { phone: '0142' }],
    ['blank values', { phone: '', email: '' }],
    ['the client itself', client],
  ])('%s is no duplicate', (_name, values) => {
    expect(findDuplicateClient([client, buildClient()], values)).toBeNull();
  });
});
