import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { assertMatchesSchema } from '../../../dev/memoryApi/schemas';
import {
  buildInsertChange,
  buildUpdateChange,
  fetchSyncPage,
  postChangeBatch,
} from '../../../dev/stack/changes';
import {
  API_IMPLEMENTATIONS,
  LINE_ITEMS,
  registerContractFixture,
} from '../support/contractFixture';

const buildCashPayment = (invoice, amountCents) =>
  buildInsertChange('payments', {
    id: randomUUID(),
    invoiceId: invoice.id,
    amountCents,
    method: 'cash',
  });

describe.each(API_IMPLEMENTATIONS)('%s', (_, startApi) => {
  const fixture = registerContractFixture(startApi);
  const { createJob, createInvoice } = fixture;
  const postChanges = (...changes) =>
    postChangeBatch(fixture.owner.api, changes);

  test('applies a resent change once', async () => {
    const { owner } = fixture;
    const invoice = await createInvoice();
    const change = buildCashPayment(invoice, 5000);

    await postChanges(change);
    await postChanges(change);

    expect(await owner.api.get(`/invoices/${invoice.id}`)).toMatchObject({
      status: 'partially_paid',
      paidCents: 5000,
    });
  });

  test('keeps a queued payment above the balance as unapplied', async () => {
    const { owner } = fixture;
    const change = buildCashPayment(await createInvoice(), 20000);

    await postChanges(change);

    const { unappliedPayments } = await fetchSyncPage(owner.api);
    expect(unappliedPayments).toMatchObject([
      { id: change.payload.id, amountCents: 20000 },
    ]);
  });

  test('rejects only the invalid change of a batch', async () => {
    const changes = ['Ana', 7, 'Lee'].map(name =>
      buildInsertChange('clients', { id: randomUUID(), name }),
    );

    const results = await postChanges(...changes);

    expect(results.map(result => result.status)).toEqual([
      'applied',
      'rejected',
      'applied',
    ]);
  });

  test('keeps the later of two edits of one field and reports the value that lost', async () => {
    const job = await createJob();
    const buildTitleEdit = (title, updatedAt) =>
      buildUpdateChange(
        'jobs',
        job.id,
        { title },
        { title: job.title },
        updatedAt,
      );
    await postChanges(buildTitleEdit('Later', new Date()));

    const [result] = await postChanges(
      buildTitleEdit('Earlier', new Date(Date.now() - 60_000)),
    );

    expect(result.conflicts).toEqual([
      { winner: 'server', lostValues: { title: 'Earlier' } },
    ]);
  });

  test('returns a full sync that matches the contract', async () => {
    const { owner } = fixture;
    await createJob({ lineItems: LINE_ITEMS });
    await postChanges(buildCashPayment(await createInvoice(), 5000));

    const page = await fetchSyncPage(owner.api);

    expect(() => assertMatchesSchema('SyncPage', page)).not.toThrow();
  });

  test('returns only the records changed since a cursor', async () => {
    const { owner, client } = fixture;
    const { cursor } = await fetchSyncPage(owner.api);
    await owner.api.patch(`/clients/${client.id}`, { name: 'Dana Park' });

    expect(await fetchSyncPage(owner.api, cursor)).toMatchObject({
      clients: [{ name: 'Dana Park' }],
      jobs: [],
      invoices: [],
    });
  });

  test('sends the previous assignee a tombstone', async () => {
    const { owner, technician } = fixture;
    const job = await createJob({ assigneeId: technician.id });
    const { cursor } = await fetchSyncPage(technician.api);
    await owner.api.patch(`/jobs/${job.id}`, { assigneeId: owner.id });

    const { tombstones } = await fetchSyncPage(technician.api, cursor);

    expect(tombstones).toContainEqual({ table: 'jobs', id: job.id });
  });

  test('emits record:changed for a visible record', async () => {
    const { stack, owner, technician } = fixture;
    const job = await createJob({ assigneeId: technician.id });
    const socket = io(stack.url, {
      transports: ['websocket'],
      auth: { token: technician.api.tokens.accessToken },
    });
    await new Promise(resolve => socket.once('ready', resolve));
    const event = new Promise(resolve =>
      socket.on(
        'record:changed',
        each => each.table === 'jobs' && resolve(each),
      ),
    );

    await owner.api.patch(`/jobs/${job.id}`, { title: 'No hot water' });

    expect(await event.finally(() => socket.close())).toMatchObject({
      id: job.id,
    });
  });
});
