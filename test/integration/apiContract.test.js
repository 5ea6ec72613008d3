/** The Go server and the in-memory API pass the same tests, so the stand-in cannot drift. */
import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { assertMatchesSchema } from '../../dev/memoryApi/schemas';
import { startMemoryApi } from '../../dev/memoryApi/startMemoryApi';
import {
  createBusiness,
  createUnaffiliatedLogin,
} from '../../dev/stack/accounts';
import { buildInsertChange, buildUpdateChange } from '../../dev/stack/changes';
import { startStack } from '../../dev/stack/startStack';

const TIMES = {
  startAt: '2040-03-09T15:00:00.000Z',
  endAt: '2040-03-09T16:00:00.000Z',
};
const LINE_ITEMS = [
  { description: 'Labor', quantity: 2, unitPriceCents: 4500 },
  { description: 'Flame sensor', quantity: 1, unitPriceCents: 1000 },
];

describe.each([
  ['Go server', startStack],
  ['in-memory API', startMemoryApi],
])('%s', (_, startApi) => {
  let stack, owner, technician, client;

  beforeAll(async () => {
    stack = await startApi();
    const business = await createBusiness(stack);
    owner = business.owner;
    technician = await business.addMember({ name: 'Sam Okafor' });
  });

  beforeEach(async () => {
    client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  });

  afterAll(() => stack.stop());

  const createJob = fields =>
    owner.api.post('/jobs', {
      clientId: client.id,
      title: 'No heat',
      ...TIMES,
      ...fields,
    });

  const createInvoice = () =>
    owner.api.post('/invoices', {
      clientId: client.id,
      taxRate: 10,
      lineItems: LINE_ITEMS,
    });

  const buildCashPayment = (invoice, amountCents) =>
    buildInsertChange('payments', {
      id: randomUUID(),
      invoiceId: invoice.id,
      amountCents,
      method: 'cash',
    });

  const postChanges = async (...changes) =>
    (
      await owner.api.post('/changes', {
        sentAt: new Date().toISOString(),
        changes,
      })
    ).results;

  const postLogin = ({ email, password }) =>
    owner.api.request('POST', '/auth/login', { email, password });

  const readSyncPage = (member, cursor) =>
    member.api.get(
      cursor ? `/sync?since=${encodeURIComponent(cursor)}` : '/sync',
    );

  const expectRefusal = (response, status, body) =>
    expect(response).toMatchObject({ status, body });

  test('refuses a wrong password', async () => {
    const response = await postLogin({
      email: owner.email,
      password: 'incorrect-password',
    });

    expectRefusal(response, 401, { code: 'invalid_credentials' });
  });

  test('refuses a login with no organisation', async () => {
    const response = await postLogin(
      await createUnaffiliatedLogin(stack, owner),
    );

    expectRefusal(response, 403, { code: 'no_organisation' });
  });

  test('refuses a refresh token after logout', async () => {
    const { refreshToken } = (await postLogin(owner)).body;
    await owner.api.post('/auth/logout', { refreshToken });

    const response = await owner.api.request('POST', '/auth/refresh', {
      refreshToken,
    });

    expectRefusal(response, 401, { code: 'unauthorized' });
  });

  test('names the missing field of an invalid record', async () => {
    expectRefusal(await owner.api.request('POST', '/clients', {}), 422, {
      code: 'validation',
      field: 'name',
    });
  });

  test('refuses a job that ends before it starts', async () => {
    const job = await createJob();

    const response = await owner.api.request('PATCH', `/jobs/${job.id}`, {
      endAt: '2040-03-09T14:00:00.000Z',
    });

    expectRefusal(response, 422, {
      field: 'endAt',
      message: 'End must be after start.',
    });
  });

  test('refuses to complete a job that has not started', async () => {
    const job = await createJob();

    const response = await owner.api.request('PATCH', `/jobs/${job.id}`, {
      status: 'completed',
    });

    expectRefusal(response, 409, { code: 'conflict' });
  });

  test('refuses to delete a client who has a job', async () => {
    await createJob();

    expectRefusal(
      await owner.api.request('DELETE', `/clients/${client.id}`),
      409,
      { code: 'conflict' },
    );
  });

  test("hides another member's job from a technician", async () => {
    const job = await createJob({ assigneeId: owner.id });

    expectRefusal(await technician.api.request('GET', `/jobs/${job.id}`), 404, {
      code: 'not_found',
    });
  });

  test('forbids a technician to reassign a job', async () => {
    const job = await createJob({ assigneeId: technician.id });

    const response = await technician.api.request('PATCH', `/jobs/${job.id}`, {
      assigneeId: owner.id,
    });

    expectRefusal(response, 403, { code: 'forbidden' });
  });

  test("lists a client's jobs with their notes", async () => {
    const job = await createJob();
    await owner.api.post(`/jobs/${job.id}/notes`, {
      body: 'Replaced the sensor.',
    });

    const { items } = await owner.api.get(`/jobs?clientId=${client.id}`);

    expect(items).toMatchObject([
      {
        id: job.id,
        notes: [{ body: 'Replaced the sensor.', authorId: owner.id }],
      },
    ]);
  });

  test('numbers and totals an invoice', async () => {
    expect(await createInvoice()).toMatchObject({
      number: expect.stringMatching(/^INV-\d{4}$/),
      status: 'draft',
      subtotalCents: 10000,
      taxCents: 1000,
      totalCents: 11000,
    });
  });

  test('refuses a payment above the balance', async () => {
    const invoice = await createInvoice();

    const response = await owner.api.request(
      'POST',
      `/invoices/${invoice.id}/payments`,
      { amountCents: 11001, method: 'cash' },
    );

    expectRefusal(response, 422, { field: 'amountCents' });
  });

  test('applies a resent change once', async () => {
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
    const change = buildCashPayment(await createInvoice(), 20000);

    await postChanges(change);

    const { unappliedPayments } = await readSyncPage(owner);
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
    await createJob({ lineItems: LINE_ITEMS });
    await postChanges(buildCashPayment(await createInvoice(), 5000));

    const page = await readSyncPage(owner);

    expect(() => assertMatchesSchema('SyncPage', page)).not.toThrow();
  });

  test('returns only the records changed since a cursor', async () => {
    const { cursor } = await readSyncPage(owner);
    await owner.api.patch(`/clients/${client.id}`, { name: 'Dana Park' });

    expect(await readSyncPage(owner, cursor)).toMatchObject({
      clients: [{ name: 'Dana Park' }],
      jobs: [],
      invoices: [],
    });
  });

  test('sends the previous assignee a tombstone', async () => {
    const job = await createJob({ assigneeId: technician.id });
    const { cursor } = await readSyncPage(technician);
    await owner.api.patch(`/jobs/${job.id}`, { assigneeId: owner.id });

    const { tombstones } = await readSyncPage(technician, cursor);

    expect(tombstones).toContainEqual({ table: 'jobs', id: job.id });
  });

  test('emits record:changed for a visible record', async () => {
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
