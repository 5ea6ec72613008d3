import {
  API_IMPLEMENTATIONS,
  expectRefusal,
  registerContractFixture,
} from '../support/contractFixture';

describe.each(API_IMPLEMENTATIONS)('%s', (_, startApi) => {
  const fixture = registerContractFixture(startApi);
  const { createJob, createInvoice } = fixture;

  test('names the missing field of an invalid record', async () => {
    const { owner } = fixture;
    expectRefusal(await owner.api.request('POST', '/clients', {}), 422, {
      code: 'validation',
      field: 'name',
    });
  });

  test('refuses a job that ends before it starts', async () => {
    const { owner } = fixture;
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
    const { owner } = fixture;
    const job = await createJob();

    const response = await owner.api.request('PATCH', `/jobs/${job.id}`, {
      status: 'completed',
    });

    expectRefusal(response, 409, { code: 'conflict' });
  });

  test('refuses to delete a client who has a job', async () => {
    const { owner, client } = fixture;
    await createJob();

    expectRefusal(
      await owner.api.request('DELETE', `/clients/${client.id}`),
      409,
      { code: 'conflict' },
    );
  });

  test("hides another member's job from a technician", async () => {
    const { owner, technician } = fixture;
    const job = await createJob({ assigneeId: owner.id });

    expectRefusal(await technician.api.request('GET', `/jobs/${job.id}`), 404, {
      code: 'not_found',
    });
  });

  test('forbids a technician to reassign a job', async () => {
    const { owner, technician } = fixture;
    const job = await createJob({ assigneeId: technician.id });

    const response = await technician.api.request('PATCH', `/jobs/${job.id}`, {
      assigneeId: owner.id,
    });

    expectRefusal(response, 403, { code: 'forbidden' });
  });

  test("lists a client's jobs with their notes", async () => {
    const { owner, client } = fixture;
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
    const { owner } = fixture;
    const invoice = await createInvoice();

    const response = await owner.api.request(
      'POST',
      `/invoices/${invoice.id}/payments`,
      { amountCents: 11001, method: 'cash' },
    );

    expectRefusal(response, 422, { field: 'amountCents' });
  });
});
