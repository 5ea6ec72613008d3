import { act, screen } from '@testing-library/react-native';

import { buildLineItem } from '../../../test/factories';
import { renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  buildTime,
  buildVisit,
  startClockInEachTest,
} from '../../../test/workday';
import { saveJobEdit } from '../../Redux/Jobs/jobThunks';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const visits = ['2027-03-09', '2027-03-16', '2027-03-23'].map((day, index) =>
  buildVisit('10:00', '11:00', {
    day,
    seriesId: 'first',
    recurrence: { frequency: 'weekly', interval: 1 },
    occurrenceDate: day,
    ...(index === 0 && { id: 'first' }),
  }),
);
const editedVisit = visits[1];
const NEW_TIMES = {
  startAt: buildTime('14:00', '2027-03-16'),
  endAt: buildTime('15:00', '2027-03-16'),
};

/** Renders Jobs, then queues fields for editedVisit and the later visits. */
const renderAfterEdit = async fields => {
  const { store } = await renderScreen(ROUTES.JOBS, {
    ...AS_OWNER,
    jobs: visits,
  });
  await act(() =>
    store.dispatch(
      saveJobEdit(editedVisit, fields, { includesLaterJobs: true }),
    ),
  );
  return store;
};

const listRowLabels = name =>
  screen
    .getAllByRole('button', { name })
    .map(row => row.props.accessibilityLabel);

test('unsent new times show on the edited visit and the later one', async () => {
  await renderAfterEdit(NEW_TIMES);

  expect(listRowLabels(/2:00 PM/)).toEqual([
    expect.stringContaining('Mar 16'),
    expect.stringContaining('Mar 23'),
  ]);
});

test("an unsent edit does not mark the series' first visit", async () => {
  await renderAfterEdit({ title: 'Full service' });

  expect(listRowLabels(/Not synced yet/)).toEqual([
    expect.stringContaining('Mar 16'),
  ]);
});

test('an unsent new line shows once on the edited visit and the later one', async () => {
  const store = await renderAfterEdit({
    lineItems: [buildLineItem()],
  });

  expect(
    visits.map(
      ({ id }) => selectJobById(store.getState(), id).lineItems.length,
    ),
  ).toEqual([0, 1, 1]);
});
