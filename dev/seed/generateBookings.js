import moment from 'moment-timezone';
import { JOB_TEMPLATES, TODAY_BOOKINGS } from './catalogue';

const PAST_DAY_COUNT = 75;
const FUTURE_DAY_COUNT = 15;
const START_TIMES = ['08:00', '10:30', '13:00', '15:30'];
const TECHNICIAN_KEYS = ['technician', 'secondTechnician', 'thirdTechnician'];
// Share of slots that are booked, by weekday from Sunday.
const OCCUPANCY = [0.04, 0.45, 0.4, 0.4, 0.4, 0.35, 0.12];

const generateDayBookings = (faker, weekday, clients) =>
  START_TIMES.flatMap(time =>
    TECHNICIAN_KEYS.filter(() =>
      faker.datatype.boolean(OCCUPANCY[weekday]),
    ).map(memberKey => [
      time,
      memberKey,
      faker.helpers.arrayElement(clients).name,
      faker.helpers.objectKey(JOB_TEMPLATES),
    ]),
  );

/** Returns `{start, memberKey, client, template}` for each job around today, in time order. */
export const generateBookings = (faker, clients, timezone) => {
  const bookings = [];
  for (let offset = -PAST_DAY_COUNT; offset <= FUTURE_DAY_COUNT; offset += 1) {
    const day = moment.tz(timezone).add(offset, 'days');
    const rows =
      offset === 0
        ? TODAY_BOOKINGS
        : generateDayBookings(faker, day.day(), clients);
    for (const [time, memberKey, clientName, templateKey] of rows) {
      bookings.push({
        start: moment.tz(`${day.format('YYYY-MM-DD')} ${time}`, timezone),
        memberKey,
        client: clients.find(client => client.name === clientName),
        template: JOB_TEMPLATES[templateKey],
      });
    }
  }
  return bookings;
};
