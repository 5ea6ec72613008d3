import { buildTimestamp } from '../src/Core/dates';
import { parseClockTime } from '../src/Core/dateFormat';
import { buildClient, buildJob, buildMember } from './factories';

/** A fixed Tuesday in the factories' time zone, for the screen tests of jobs. */
const TODAY = '2027-03-09';

export const buildTime = (clockTime, day = TODAY) =>
  buildTimestamp(day, parseClockTime(clockTime), 'America/Chicago');

export const owner = buildMember({ name: 'Morgan Ellis' });
export const sam = buildMember({ name: 'Sam Okafor', role: 'technician' });
export const jo = buildMember({ name: 'Jo Park', role: 'technician' });
export const dana = buildClient({
  name: 'Dana Reyes',
  phone: '(937) 555-0142',
  address: '418 Juniper Lane',
  accessNotes: 'Side door',
});

export const AS_OWNER = { member: owner, members: [sam, jo], clients: [dana] };
export const AS_SAM = { member: sam, members: [owner, jo], clients: [dana] };

/** A job of Sam's for Dana Reyes, between two HH:mm times of `day`. */
export const buildVisit = (startTime, endTime, { day, ...overrides } = {}) =>
  buildJob({
    clientId: dana.id,
    assigneeId: sam.id,
    startAt: buildTime(startTime, day),
    endAt: buildTime(endTime, day),
    ...overrides,
  });

/** Starts each test's clock at 09:40 on TODAY. It keeps running, because animations read it. */
export const startClockInEachTest = () => {
  const getSystemTime = Date.now;
  beforeEach(() => {
    const offsetMs = Date.parse(buildTime('09:40')) - getSystemTime();
    Date.now = () => getSystemTime() + offsetMs;
  });
  afterEach(() => {
    Date.now = getSystemTime;
  });
};
