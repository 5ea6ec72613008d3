import { act, screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildClientAddress,
  buildLineItem,
} from '../../../test/factories';
import {
  chooseDate,
  chooseOption,
  chooseTime,
} from '../../../test/formActions';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  buildTime,
  buildVisit,
  dana,
  owner,
  sam,
  startClockInEachTest,
} from '../../../test/workday';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const renderForm = (params, options) =>
  renderScreen(ROUTES.JOB_FORM, { ...AS_OWNER, params, ...options });
const renderNewJob = options => renderForm({ clientId: dana.id }, options);
const saveJob = async store => {
  await pressButton('Save job');
  await waitFor(() => expect(getQueuedChanges(store)).not.toEqual([]));
  return getQueuedChanges(store)[0].payload;
};

describe('New Job', () => {
  test('needs only a client', async () => {
    const { store } = await renderForm({}, { members: [] });
    await pressButton(/^Client/);
    await pressButton(/Dana Reyes/);

    expect(await saveJob(store)).toMatchObject({
      clientId: dana.id,
      title: 'Repair',
      assigneeId: owner.id,
      address: '418 Juniper Lane',
      accessNotes: 'Side door',
      startAt: buildTime('09:45'),
      endAt: buildTime('10:45'),
    });
  });

  test('is refused without a client', async () => {
    const { store } = await renderForm();

    await pressButton('Save job');

    expect(await screen.findAllByText('Choose a client.')).not.toEqual([]);
    expect(getQueuedChanges(store)).toEqual([]);
  });

  test('keeps the form when the phone cannot store the job', async () => {
    const { store, user } = await renderNewJob();
    await user.paste(screen.getByLabelText('Title'), 'Boiler');
    store.storage.setIsFull(true);

    await pressButton('Save job');

    expect(await screen.findByText(/storage|space/i)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');
  });

  test("copies the chosen one of the client's addresses", async () => {
    const rental = buildClientAddress({
      lat: 1,
      lng: 2,
      accessNotes: 'Gate 4410',
    });
    const client = buildClient({
      address: '1 Main Street',
      additionalAddresses: [rental],
    });
    const { store } = await renderForm(
      { clientId: client.id },
      { clients: [client] },
    );

    await pressButton('Rental', 'radio');

    expect(await saveJob(store)).toMatchObject({
      address: '77 Alder Court',
      accessNotes: 'Gate 4410',
      lat: 1,
      lng: 2,
    });
  });

  test('an overlap names the other job and does not block saving', async () => {
    const { store } = await renderNewJob({
      jobs: [buildVisit('10:00', '11:00')],
    });

    await chooseOption('Assignee', sam.name);

    expect(
      screen.getByText(/Overlaps “No heat upstairs”, 10:00 – 11:00 AM/),
    ).toBeOnTheScreen();
    expect(await saveJob(store)).toMatchObject({ assigneeId: sam.id });
  });

  test('a repeat is sent with the weekday of the first visit', async () => {
    const { store } = await renderNewJob();
    await pressButton('Repeat, Does not repeat');
    await pressButton('Thu', 'checkbox');
    await pressButton('After visits', 'radio');
    await pressButton('Set repeat');

    expect((await saveJob(store)).recurrence).toEqual({
      frequency: 'weekly',
      interval: 1,
      weekdays: [2, 4],
      count: 10,
    });
  });
});

describe('times', () => {
  test('moving the start keeps the duration', async () => {
    const { store } = await renderNewJob();
    await chooseTime('Start time', '10:00');
    await chooseTime('End time', '12:00');

    await chooseTime('Start time', '23:00');
    await chooseDate('Start date', '2027-03-11');

    expect(await saveJob(store)).toMatchObject({
      startAt: buildTime('23:00', '2027-03-11'),
      endAt: buildTime('01:00', '2027-03-12'),
    });
  });

  test('an end that was chosen first is not moved by the start', async () => {
    const { store } = await renderNewJob();
    await chooseTime('End time', '09:00');
    await chooseTime('Start time', '10:00');

    await pressButton('Save job');

    expect(screen.getAllByText('End must be after start.')).not.toEqual([]);
    expect(getQueuedChanges(store)).toEqual([]);
  });

  test('a job longer than 24 hours is refused', async () => {
    await renderNewJob();

    await chooseDate('End date', '2027-03-10');

    expect(
      screen.getByText('A job can last at most 24 hours.'),
    ).toBeOnTheScreen();
  });
});

describe('a half-filled form', () => {
  const leaveDraft = async () => {
    const { store, user } = await renderNewJob();
    await user.paste(screen.getByLabelText('Title'), 'Boiler');
    await waitFor(() => expect(store.getState().memberValues).not.toEqual({}));
    screen.unmount();
    return store;
  };

  test('is restored when New Job opens again', async () => {
    await renderForm({}, { store: await leaveDraft() });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Boiler');
  });

  test('is only offered when New Job opens for a slot', async () => {
    await renderForm(
      { startAt: buildTime('14:00') },
      { store: await leaveDraft() },
    );

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    expect(
      screen.getByRole('button', { name: 'Continue that job' }),
    ).toBeOnTheScreen();
  });

  test('is forgotten after Discard', async () => {
    const { navigation } = await renderForm({}, { store: await leaveDraft() });
    await pressButton('Back');
    await pressButton('Discard');
    await waitFor(() =>
      expect(navigation.getCurrentRoute().name).toBe(ROUTES.MORE),
    );

    act(() => navigation.navigate(ROUTES.JOB_FORM));

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });
});

describe('Edit Job', () => {
  const renderEdit = job => renderForm({ jobId: job.id }, { jobs: [job] });

  test('sends only the edited field', async () => {
    const job = buildVisit('10:00', '11:00', {
      startAt: '2027-03-09T16:00:30Z',
      lineItems: [buildLineItem()],
    });
    const { store, user } = await renderEdit(job);

    await user.paste(screen.getByLabelText('Title'), 'Boiler');

    expect((await saveJob(store)).changedFields).toEqual({ title: 'Boiler' });
    expect(getQueuedChanges(store)).toHaveLength(1);
  });

  test('a typed address clears the coordinates', async () => {
    const { store, user } = await renderEdit(
      buildVisit('10:00', '11:00', { lat: 1, lng: 2 }),
    );

    await user.paste(screen.getByLabelText('Address'), '9 Quarry Road');

    expect((await saveJob(store)).changedFields).toEqual({
      address: '9 Quarry Road',
      lat: null,
      lng: null,
    });
  });

  test.each([
    [/^This job/, 'jobs'],
    [/^This and later jobs/, 'job_series'],
  ])(
    'choosing %s for a repeat job changes table %s',
    async (choice, expectedTable) => {
      const { store, user } = await renderEdit(
        buildVisit('10:00', '11:00', { seriesId: 'series' }),
      );
      await user.paste(screen.getByLabelText('Title'), 'Boiler');
      await pressButton('Save job');

      await pressButton(choice);

      await waitFor(() =>
        expect(getQueuedChanges(store)).toMatchObject([
          { table: expectedTable },
        ]),
      );
    },
  );
});
