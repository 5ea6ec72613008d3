import { faker } from '@faker-js/faker/locale/en';
import moment from 'moment-timezone';
import { createBusiness, createUnaffiliatedLogin } from '../stack/accounts';
import { buildInsertChange, sendChanges } from '../stack/changes';
import { withSystemRole } from '../stack/database';
import { BUSINESS_DETAILS } from './catalogue';
import {
  generateEstimateChanges,
  generatePriceBookChanges,
} from './generateQuoting';
import { generateBookings } from './generateBookings';
import { generateClients } from './generateClients';
import { generateJob, generateVisitChanges } from './generateVisit';
import { CREW, EMPTY_BUSINESS_OWNER, UNAFFILIATED_LOGIN } from './logins';

const RANDOM_SEED = 7;
const CLIENT_COUNT = 60;

export const isDatabaseEmpty = databaseUrl =>
  withSystemRole(databaseUrl, async client => {
    const { rowCount } = await client.query(
      'SELECT FROM organisations LIMIT 1',
    );
    return rowCount === 0;
  });

const createCrew = async (stack, timezone) => {
  const { owner, ...employees } = CREW;
  const business = await createBusiness(stack, { timezone, owner });
  const members = { owner: business.owner };
  await Promise.all(
    Object.entries(employees).map(async ([key, employee]) => {
      members[key] = await business.addMember(employee);
    }),
  );
  return members;
};

/**
 * Creates the sample heating business through the public API, as its members would, plus an empty
 * business and a login with no business. Returns `{members, clients, timezone}`.
 */
export const seedDatabase = async (stack, timezone = moment.tz.guess()) => {
  faker.seed(RANDOM_SEED);
  const members = await createCrew(stack, timezone);
  const { api } = members.owner;
  await api.patch('/organisation', BUSINESS_DETAILS);
  await api.patch(`/members/${members.technician.id}`, {
    tapToPayEligible: true,
  });

  const clients = generateClients(faker, CLIENT_COUNT);
  const bookings = generateBookings(faker, clients, timezone);
  const jobs = bookings.map(booking =>
    generateJob(faker, booking, members[booking.memberKey].id),
  );
  await sendChanges(api, [
    ...clients.map(client => buildInsertChange('clients', client)),
    ...jobs.map(job => buildInsertChange('jobs', job)),
    ...generatePriceBookChanges(),
    ...generateEstimateChanges(clients, timezone),
  ]);
  for (const [index, booking] of bookings.entries()) {
    await sendChanges(
      members[booking.memberKey].api,
      generateVisitChanges(faker, booking, jobs[index]),
    );
  }

  const emptyBusiness = await createBusiness(stack, {
    name: 'Barlow Locks',
    timezone,
    owner: EMPTY_BUSINESS_OWNER,
  });
  await createUnaffiliatedLogin(stack, members.owner, UNAFFILIATED_LOGIN.email);
  return {
    members: { ...members, emptyOwner: emptyBusiness.owner },
    clients,
    timezone,
  };
};
