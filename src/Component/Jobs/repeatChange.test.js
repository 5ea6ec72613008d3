import { act, screen } from '@testing-library/react-native';

import { buildResponse } from '../../../test/fakes/fetch';
import { chooseOption } from '../../../test/formActions';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  AS_SAM,
  buildVisit,
  startClockInEachTest,
} from '../../../test/workday';
import { updateJob } from '../../Redux/Jobs/jobThunks';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const ROUTE = 'POST /jobs/visit/recurrence';
const EVERY_TUESDAY = {
  seriesId: 'series',
  recurrence: { frequency: 'weekly', interval: 1, weekdays: [2] },
};

const openMenu = async (fields, options) => {
  const job = buildVisit('10:00', '11:00', { id: 'visit', ...fields });
  const { store } = await renderScreen(ROUTES.JOB_DETAIL, {
    ...AS_OWNER,
    jobs: [job],
    params: { jobId: job.id },
    routes: { [ROUTE]: job },
    ...options,
  });
  await pressButton('More actions');
  return store;
};

const listRequestBodies = store => store.fetch.requests.map(({ body }) => body);

test('an owner changes how often a job repeats', async () => {
  const store = await openMenu(EVERY_TUESDAY);

  await pressButton('Change repeat');
  await chooseOption('How often', 'Every 2 weeks');
  await pressButton('Set repeat');

  await screen.findByText('Repeat saved.');
  expect(listRequestBodies(store)).toEqual([
    { recurrence: { frequency: 'weekly', interval: 2, weekdays: [2] } },
  ]);
});

test('a visit that was moved to Wednesday repeats on Wednesday alone', async () => {
  await openMenu({ ...EVERY_TUESDAY, day: '2027-03-10' });

  await pressButton('Change repeat');

  expect(await screen.findByText('Every week on Wednesday')).toBeOnTheScreen();
});

test('a single job can be made to repeat', async () => {
  const store = await openMenu();

  await pressButton('Repeat job');
  await pressButton('Set repeat');

  await screen.findByText('Repeat saved.');
  expect(listRequestBodies(store)).toMatchObject([
    { recurrence: { frequency: 'weekly' } },
  ]);
});

test('stopping a repeat asks first', async () => {
  const store = await openMenu(EVERY_TUESDAY);

  await pressButton('Change repeat');
  await pressButton("Don't repeat");
  await pressButton('Cancel later visits');

  await screen.findByText('Later visits cancelled.');
  expect(listRequestBodies(store)).toEqual([{ recurrence: null }]);
});

test('a refusal is shown in the open sheet', async () => {
  const refusal = buildResponse(409, { code: 'conflict', message: 'Refused.' });
  await openMenu(EVERY_TUESDAY, { routes: { [ROUTE]: refusal } });

  await pressButton('Change repeat');
  await pressButton('Set repeat');

  expect(await screen.findByRole('alert')).toHaveTextContent('Refused.');
});

test('offline, the sheet says that it needs a connection', async () => {
  await openMenu(EVERY_TUESDAY, { isOnline: false });

  await pressButton('Change repeat');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test('nothing is sent while an earlier edit has not synced', async () => {
  const store = await openMenu(EVERY_TUESDAY);
  await act(() => store.dispatch(updateJob('visit', { title: 'Tune-up' })));

  await pressButton('Change repeat');
  await pressButton('Set repeat');

  await screen.findByText(/earlier changes haven't synced/);
  expect(listRequestBodies(store)).toEqual([]);
});

test.each([
  ['a technician', EVERY_TUESDAY, AS_SAM],
  ['a started job', { ...EVERY_TUESDAY, status: 'in_progress' }, AS_OWNER],
])('%s has no Change repeat', async (_, fields, options) => {
  await openMenu(fields, options);

  await screen.findByRole('button', { name: 'Cancel job' });
  expect(screen.queryByRole('button', { name: 'Change repeat' })).toBeNull();
});
