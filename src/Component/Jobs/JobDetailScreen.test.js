import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import { buildInvoice, buildLineItem } from '../../../test/factories';
import { buildLocation } from '../../../test/fakes/location';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  AS_SAM,
  buildTime,
  buildVisit,
  jo,
  sam,
  startClockInEachTest,
} from '../../../test/workday';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const STARTED = {
  status: 'in_progress',
  startedAt: buildTime('09:15'),
  statusChangedAt: buildTime('09:15'),
  statusChangedBy: sam.id,
};
const COMPLETED = {
  ...STARTED,
  status: 'completed',
  completedAt: buildTime('09:35'),
};

const renderJob = (fields, options = AS_SAM) => {
  const job = buildVisit('09:00', '11:00', fields);
  return renderScreen(ROUTES.JOB_DETAIL, {
    jobs: [job],
    params: { jobId: job.id },
    ...options,
  });
};
const pressMenuItem = async name => {
  await pressButton('More actions');
  await pressButton(name);
};
const expectChanges = (store, changes) =>
  waitFor(() => expect(getQueuedChanges(store)).toMatchObject(changes));
const buildJobUpdate = changedFields => ({
  table: 'jobs',
  payload: { changedFields },
});

describe('status', () => {
  test('the primary button advances from Start to Create invoice', async () => {
    await renderJob();

    await pressButton('Start job');
    await pressButton('Complete job');

    expect(
      await screen.findByRole('button', { name: 'Create invoice' }),
    ).toBeOnTheScreen();
  });

  test('a started job says who started it, when, and the time on site', async () => {
    await renderJob(STARTED);

    expect(
      screen.getByText('Started by Sam Okafor · 9:15 AM'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^2\d min on site$/)).toBeOnTheScreen();
  });

  test('cancelling asks first', async () => {
    const { store } = await renderJob();

    await pressMenuItem('Cancel job');
    await screen.findByRole('button', { name: 'Keep job' });
    expect(getQueuedChanges(store)).toEqual([]);
    await pressButton('Cancel job');

    await expectChanges(store, [buildJobUpdate({ status: 'cancelled' })]);
  });

  test('an owner cancels a repeat job with its later visits', async () => {
    const { store } = await renderJob({ seriesId: 'series' }, AS_OWNER);

    await pressMenuItem('Cancel job');
    await pressButton(/^This and later jobs/);

    await expectChanges(store, [
      {
        table: 'job_series',
        payload: { id: 'series', changedFields: { status: 'cancelled' } },
      },
    ]);
  });

  test("an owner's Reopen clears completedAt", async () => {
    const { store } = await renderJob(COMPLETED, AS_OWNER);

    await pressMenuItem('Reopen job');
    await screen.findByText('Reopen this job?');
    await pressButton('Reopen job');

    await expectChanges(store, [
      buildJobUpdate({ status: 'in_progress', completedAt: null }),
    ]);
  });
});

describe('roles', () => {
  test("a technician has none of the owner's actions", async () => {
    await renderJob(COMPLETED);

    await pressButton('More actions');
    await screen.findByRole('button', { name: /estimate/ });

    expect(
      screen.queryByRole('button', {
        name: /Reopen|Book again|No invoice needed|Edit job|change assignee/,
        includeHiddenElements: true,
      }),
    ).toBeNull();
  });

  test('an owner changes the assignee in two taps', async () => {
    const { store } = await renderJob({}, AS_OWNER);

    await pressButton(/change assignee/);
    await pressButton(jo.name);

    await expectChanges(store, [buildJobUpdate({ assigneeId: jo.id })]);
  });

  test('"No invoice needed" removes Create invoice', async () => {
    await renderJob(COMPLETED, AS_OWNER);

    await pressMenuItem('No invoice needed');
    await screen.findByText('No invoice needed?');
    await pressButton('No invoice needed');

    expect(
      await screen.findByRole('button', { name: 'Book again' }),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create invoice' })).toBeNull();
  });

  test('"Book again" copies a cancelled job into a new one of the same length', async () => {
    const { store } = await renderJob(
      { status: 'cancelled', lineItems: [buildLineItem()] },
      AS_OWNER,
    );

    await pressButton('Book again');
    await pressButton('Save job');

    await expectChanges(store, [
      {
        op: 'insert',
        payload: {
          title: 'No heat upstairs',
          assigneeId: sam.id,
          endAt: buildTime('11:45'),
          lineItems: [{ description: 'Labor' }],
        },
      },
    ]);
  });
});

describe('on site', () => {
  test('"On my way" opens a prefilled text', async () => {
    await renderJob();

    await pressButton('On my way');

    expect(decodeURIComponent(Linking.openURL.mock.lastCall[0])).toMatch(
      /^sms:9375550142.body=Hi, this is Sam from Northside Heating/,
    );
  });

  test('a note appears with its author', async () => {
    const { user } = await renderJob();
    await pressButton(/^Add note/);
    await user.paste(
      await screen.findByLabelText('Note'),
      'Replaced the sensor',
    );

    await pressButton('Save note');

    expect(await screen.findByText('Replaced the sensor')).toBeOnTheScreen();
    expect(screen.getByText(/^Sam Okafor · /)).toBeOnTheScreen();
  });

  test('a technician edits the description', async () => {
    const { store, user } = await renderJob();
    await pressButton('Add description');
    await user.paste(await screen.findByLabelText('Description'), 'Two zones');

    await pressButton('Save description');

    await expectChanges(store, [buildJobUpdate({ description: 'Two zones' })]);
  });

  test("an invoiced job shows its invoice's lines, read-only", async () => {
    const invoice = buildInvoice({
      status: 'sent',
      lineItems: [buildLineItem({ description: 'Igniter' })],
    });
    await renderJob(
      { ...COMPLETED, invoiceId: invoice.id },
      { ...AS_SAM, invoices: [invoice] },
    );

    expect(screen.getByText('Igniter')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Add line item|Igniter/ }),
    ).toBeNull();
  });

  test('"Save this location" sets the job and its client\'s address', async () => {
    const position = { lat: 1, lng: 2 };
    const { store } = await renderJob(STARTED, {
      ...AS_SAM,
      platform: { location: buildLocation({ position }) },
    });

    await pressButton('Save this location');

    await expectChanges(store, [
      buildJobUpdate(position),
      { table: 'clients', payload: { changedFields: position } },
    ]);
  });

  test('a refused location says how to allow it', async () => {
    await renderJob(STARTED, {
      ...AS_SAM,
      platform: { location: buildLocation({ permission: 'denied' }) },
    });

    await pressButton('Save this location');

    expect(
      await screen.findByRole('button', { name: 'Open phone settings' }),
    ).toBeOnTheScreen();
  });
});

test('a job that left the cache says so', async () => {
  await renderJob({}, { ...AS_SAM, jobs: [] });

  expect(
    screen.getByText('This job is no longer available.'),
  ).toBeOnTheScreen();
});
