import { screen, waitFor } from '@testing-library/react-native';

import { chooseOption } from '../../../test/formActions';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  buildVisit,
  jo,
  startClockInEachTest,
} from '../../../test/workday';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const jobs = [
  buildVisit('08:00', '09:00', {
    title: 'Old boiler',
    day: '2027-03-01',
    status: 'completed',
  }),
  buildVisit('08:00', '09:00', { title: 'Missed', day: '2027-03-08' }),
  buildVisit('08:00', '09:00', { title: 'Ducts', assigneeId: jo.id }),
  buildVisit('08:00', '09:00', {
    title: 'Next week',
    day: '2027-03-16',
    assigneeId: null,
  }),
];
const renderJobs = params =>
  renderScreen(ROUTES.JOBS, { ...AS_OWNER, jobs, params });
const listTitles = () =>
  screen
    .queryAllByRole('button', { name: /Dana Reyes/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);

test("today's jobs come first, then upcoming ones, then earlier ones", async () => {
  await renderJobs();

  expect(listTitles()).toEqual(['Ducts', 'Next week', 'Missed', 'Old boiler']);
});

test.each([
  ['notInvoiced', 'Old boiler'],
  ['unfinished', 'Missed'],
  ['unassigned', 'Next week'],
])('the %s filter lists only "%s"', async (filter, expectedTitle) => {
  await renderJobs({ filter });

  expect(listTitles()).toEqual([expectedTitle]);
});

test("the technician filter lists one member's jobs", async () => {
  await renderJobs();

  await chooseOption('Technician', 'Jo Park');

  expect(listTitles()).toEqual(['Ducts']);
});

test('search matches words of the title and the client together', async () => {
  const { user } = await renderJobs();

  await user.paste(screen.getByLabelText('Search jobs'), 'reyes boiler');

  await waitFor(() => expect(listTitles()).toEqual(['Old boiler']));
});

test('a filter with no matches offers to show all jobs', async () => {
  await renderJobs({ filter: 'cancelled' });

  await pressButton('Show all jobs');

  expect(listTitles()).toHaveLength(4);
});
