import { createBusiness } from '../../../dev/stack/accounts';
import { parseClockTime } from '../../../src/Core/dateFormat';
import { buildTimestamp, getToday } from '../../../src/Core/dates';
import { stack } from './index';

/** A zone in which it is about noon, so that no test runs across midnight. */
const findNoonTimeZone = () => {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
};

export const createNoonBusiness = () =>
  createBusiness(stack, { timezone: findNoonTimeZone() });

/**
 * Creates a business with the technician Sam Okafor and the client Dana Reyes.
 * bookJob(title, startTime, endTime, fields) books one of Sam's jobs today, between HH:mm times.
 */
export const createCrew = async () => {
  const business = await createNoonBusiness();
  const { owner, timezone } = business;
  const technician = await business.addMember({ name: 'Sam Okafor' });
  const client = await owner.api.post('/clients', {
    name: 'Dana Reyes',
    phone: '(937) 555-0142',
    address: '418 Juniper Lane',
  });
  const today = getToday(timezone);
  const buildTime = clockTime =>
    buildTimestamp(today, parseClockTime(clockTime), timezone);
  const bookJob = (title, startTime, endTime, fields) =>
    owner.api.post('/jobs', {
      title,
      clientId: client.id,
      assigneeId: technician.id,
      startAt: buildTime(startTime),
      endAt: buildTime(endTime),
      ...fields,
    });
  return { ...business, technician, client, today, bookJob };
};
