import { connectDevice } from '../../dev/simulation/connectDevice';
import {
  runWithClockOffset,
  installDeviceClocks,
} from '../../dev/simulation/clock';
import { PICKED_PHOTO } from '../../dev/simulation/network';
import { createBusiness } from '../../dev/stack/accounts';
import { waitUntil } from '../../dev/stack/network';
import { startStack } from '../../dev/stack/startStack';
import { openSocket } from '../../src/API/socket';
import { buildInsert } from '../../src/Core/changes';
import { HOUR_MS } from '../../src/Core/dates';
import { createJobInvoice } from '../../src/Redux/Invoices/invoiceThunks';
import {
  applyUnappliedPayment,
  recordPayment,
} from '../../src/Redux/Invoices/paymentThunks';
import {
  addJobNote,
  changeJobStatus,
  updateJob,
} from '../../src/Redux/Jobs/jobThunks';
import { queuePhotos } from '../../src/Redux/Photos/photoThunks';
import {
  selectFlaggedChanges,
  selectNotices,
} from '../../src/Redux/Queue/queueSelectors';
import { convertChangeToNote } from '../../src/Redux/Queue/reviewThunks';
import {
  selectClients,
  selectInvoiceById,
  selectInvoices,
  selectJobById,
  selectJobs,
  selectUnappliedPayments,
} from '../../src/Redux/Records/recordSelectors';
import { selectSessionStatus } from '../../src/Redux/Session/sessionSelectors';
import { selectUnsentCount } from '../../src/Redux/Sync/syncSelectors';

const CASH = { amountCents: 5000, method: 'cash' };

let stack;
let restoreClock;
let devices = [];

beforeAll(async () => {
  stack = await startStack();
  restoreClock = installDeviceClocks();
}, 300_000);

afterEach(() => {
  devices.forEach(device => device.kill());
  devices = [];
});

afterAll(() => {
  restoreClock();
  return stack.stop();
});

const connect = async (member, options) => {
  const device = await connectDevice(stack, member, options);
  devices.push(device);
  return device;
};

const reconnect = async device => {
  device.setIsOnline(true);
  await device.sync();
};

/** Returns a business with one job of 110.00, which is assigned to its technician. */
const arrangeJob = async () => {
  const { owner, addMember } = await createBusiness(stack);
  const technician = await addMember({ name: 'Sam Okafor' });
  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  const job = await owner.api.post('/jobs', {
    clientId: client.id,
    assigneeId: technician.id,
    title: 'No heat',
    startAt: new Date().toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
    lineItems: [
      {
        description: 'Labor',
        quantity: 1,
        unitPriceCents: 11000,
        taxable: false,
      },
    ],
  });
  const updateOnServer = fields => owner.api.patch(`/jobs/${job.id}`, fields);
  return { owner, technician, addMember, job, updateOnServer };
};

const invoiceJob = async (device, job) =>
  device.select(
    selectInvoiceById,
    await device.dispatch(createJobInvoice(job.id)),
  );

test('Lost response: cash that is resent counts once', async () => {
  const { technician, job } = await arrangeJob();
  let dropCount = 0;
  const device = await connect(technician, {
    injectFault: (fault, request) =>
      fault === 'droppedResponse' &&
      request.url.endsWith('/changes') &&
      dropCount++ < 2,
  });
  device.setIsOnline(false);
  const invoice = await invoiceJob(device, job);
  await device.dispatch(recordPayment(invoice, CASH));

  await reconnect(device);
  await device.waitForState(state => state.queue.changes.length === 0);

  expect(dropCount).toBe(3);
  expect(device.select(selectInvoiceById, invoice.id)).toMatchObject({
    totalCents: 11000,
    paidCents: 5000,
    payments: [CASH],
  });
});

test('Invalid change: the first and third of a batch apply, and the second is in review', async () => {
  const { owner } = await createBusiness(stack);
  const device = await connect(owner);
  const changes = ['First', 42, 'Third'].map(name =>
    buildInsert('clients', { name }),
  );

  await device.queue(...changes);
  await device.sync();

  const { items } = await owner.api.get('/clients');
  expect(items.map(({ name }) => name).sort()).toEqual(['First', 'Third']);
  expect(device.select(selectFlaggedChanges)).toMatchObject([
    { id: changes[1].id, error: { field: 'name' } },
  ]);
});

test("Double invoice: one invoice remains, and the second phone's cash counts once when applied", async () => {
  const { owner, technician, job } = await arrangeJob();
  const [office, van] = [await connect(owner), await connect(technician)];
  van.setIsOnline(false);
  const { id: invoiceId } = await invoiceJob(office, job);
  await office.sync();
  await van.dispatch(recordPayment(await invoiceJob(van, job), CASH));

  await reconnect(van);
  await office.sync();
  const payments = office.select(selectUnappliedPayments).values();
  await office.dispatch(
    applyUnappliedPayment(
      payments[0],
      office.select(selectInvoiceById, invoiceId),
    ),
  );
  await office.sync();
  await van.sync();

  expect(payments).toMatchObject([CASH]);
  expect(office.select(selectUnappliedPayments).size).toBe(0);
  expect(van.select(selectInvoices).values()).toMatchObject([
    { id: invoiceId, paidCents: 5000 },
  ]);
  expect(van.select(selectFlaggedChanges)).toMatchObject([
    { error: { existingInvoiceId: invoiceId } },
  ]);
});

describe('Reassigned offline', () => {
  const reassignDuring = async workOffline => {
    const { technician, addMember, job, updateOnServer } = await arrangeJob();
    const newAssignee = await addMember({ name: 'Jo Brandt' });
    const van = await connect(technician);
    van.setIsOnline(false);
    await workOffline(van, job);
    await updateOnServer({ assigneeId: newAssignee.id });
    const newVan = await connect(newAssignee);
    await reconnect(van);
    const readJob = async () => {
      await van.waitForState(state => selectUnsentCount(state) === 0);
      await newVan.sync();
      return newVan.select(selectJobById, job.id);
    };
    return { van, readJob };
  };

  test('a note and a photo reach the new assignee, and the old copies go', async () => {
    const { van, readJob } = await reassignDuring(async (device, job) => {
      await device.dispatch(addJobNote(job.id, 'Gate 4410'));
      await device.dispatch(queuePhotos(job.id, [PICKED_PHOTO]));
    });

    const job = await readJob();
    await van.sync();

    expect(job).toMatchObject({ notes: [{ body: 'Gate 4410' }], photos: [{}] });
    expect(van.select(selectJobs).size).toBe(0);
    expect(van.select(selectClients).size).toBe(0);
    expect(van.platform.fileStore.files.size).toBe(0);
  });

  test('a rejected edit reaches the new assignee as a note', async () => {
    const { van, readJob } = await reassignDuring((device, job) =>
      device.dispatch(updateJob(job.id, { description: 'Cracked flue' })),
    );

    const [change] = van.select(selectFlaggedChanges);
    await van.dispatch(convertChangeToNote(change.id));

    expect((await readJob()).notes[0].body).toContain('Cracked flue');
  });
});

test("Clock skew: the owner's title and a slow phone's Completed both survive", async () => {
  const { technician, job, updateOnServer } = await arrangeJob();
  const startedJob = await updateOnServer({ status: 'in_progress' });

  const van = await runWithClockOffset(-HOUR_MS, async () => {
    const device = await connect(technician);
    device.setIsOnline(false);
    await updateOnServer({ title: 'Boiler leak' });
    await device.dispatch(changeJobStatus(startedJob, 'complete'));
    await reconnect(device);
    return device;
  });

  expect(van.select(selectJobById, job.id)).toMatchObject({
    title: 'Boiler leak',
    status: 'completed',
  });
  expect(van.select(selectNotices)).toEqual([]);
});

test('a promotion reloads the cache with the records of the new role', async () => {
  const { owner, technician, updateOnServer } = await arrangeJob();
  await updateOnServer({ assigneeId: null });
  const device = await connect(technician);

  await owner.api.patch(`/members/${technician.id}`, { role: 'admin' });
  await device.sync();

  expect(device.select(selectJobs).size).toBe(1);
});

test('a member who is made inactive is signed out through their socket, without a tap', async () => {
  const { owner, technician } = await arrangeJob();
  const device = await connect(technician, { openSocket });

  await owner.api.patch(`/members/${technician.id}`, { active: false });

  await waitUntil(() => device.select(selectSessionStatus) !== 'ready');
  expect(device.select(state => state.session.endReason)).toBe('inactive');
});
