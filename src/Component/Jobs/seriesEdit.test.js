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

const visits = ['2027-03-09', '2027-03-16', '2027-03-23'].map(day =>
  buildVisit('10:00', '11:00', { day, seriesId: 'series', lineItems: [] }),
);
const [, editedVisit, laterVisit] = visits;
const NEW_TIMES = {
  startAt: buildTime('14:00', '2027-03-16'),
  endAt: buildTime('15:00', '2027-03-16'),
};

/** Renders route, then queues fields for editedVisit and the later visits. */
const renderAfterEdit = async (route, fields, params) => {
  const { store } = await renderScreen(route, {
    ...AS_OWNER,
    jobs: visits,
    params,
  });
  await act(() =>
    store.dispatch(
      saveJobEdit(editedVisit, fields, { includesLaterJobs: true }),
    ),
  );
  return store;
};
const queryMarkedRows = () =>
  screen.queryAllByRole('button', { name: /Time may change/ });

test('unsent new times mark only the later visit', async () => {
  await renderAfterEdit(ROUTES.JOBS, NEW_TIMES);

  expect(queryMarkedRows().map(row => row.props.accessibilityLabel)).toEqual([
    expect.stringContaining('Mar 23'),
  ]);
});

test('an unsent edit with no new times marks no visit', async () => {
  await renderAfterEdit(ROUTES.JOBS, { title: 'Full service' });

  expect(queryMarkedRows()).toEqual([]);
});

test('a later visit explains that it shows its old time', async () => {
  await renderAfterEdit(ROUTES.JOB_DETAIL, NEW_TIMES, { jobId: laterVisit.id });

  expect(screen.getByText(/shows its old time/)).toBeOnTheScreen();
});

test('an unsent new line shows once on the edited visit and the later one', async () => {
  const store = await renderAfterEdit(ROUTES.JOBS, {
    lineItems: [buildLineItem()],
  });

  expect(
    visits.map(
      ({ id }) => selectJobById(store.getState(), id).lineItems.length,
    ),
  ).toEqual([0, 1, 1]);
});
