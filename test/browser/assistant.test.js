import { createBusiness } from '../../dev/stack/accounts';
import { waitUntil } from '../../dev/stack/network';
import { expectVisible, openDevice, stack } from './support';

const HOUR_MS = 3_600_000;

/** Opens the assistant from a technician's job that has been given `statuses` in turn. */
const openAssistantOnJob = async statuses => {
  const { owner, addMember } = await createBusiness(stack);
  const technician = await addMember({ name: 'Sam Okafor' });
  const client = await owner.api.post('/clients', { name: 'Dana Reyes' });
  const job = await owner.api.post('/jobs', {
    clientId: client.id,
    assigneeId: technician.id,
    title: 'No heat upstairs',
    startAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  for (const status of statuses) {
    await technician.api.patch(`/jobs/${job.id}`, { status });
  }
  const device = await openDevice({ member: technician });
  await device.tap(/No heat upstairs/);
  await device.tap('Assistant');

  const waitForJobRows = field =>
    waitUntil(
      async () => {
        const rows = (await owner.api.get(`/jobs/${job.id}`))[field];
        return rows.length > 0 && rows;
      },
      { description: `the job's ${field} on the server` },
    );
  return { ...device, waitForJobRows };
};

test('acceptance check 11: Assistant draft', async () => {
  const { page, tap, waitForJobRows } = await openAssistantOnJob([
    'in_progress',
    'completed',
  ]);

  await tap('Draft a follow-up message');
  await expectVisible(page.getByText(/^Hi Dana, .*No heat upstairs/));
  await tap(/^Insert/);
  await tap('Back');

  await expectVisible(page.getByRole('heading', { name: 'Notes' }));
  await expectVisible(page.getByText(/^Hi Dana, /));
  expect(await waitForJobRows('notes')).toMatchObject([
    { body: expect.stringMatching(/^Hi Dana, /) },
  ]);
});

test('suggested line items reach the job once they are confirmed', async () => {
  const { page, tap, waitForJobRows } = await openAssistantOnJob([]);

  await tap('Suggest line items');
  await tap('Review and add');
  await page.getByLabel('Quantity of line 1').fill('2');
  await tap('Remove line 2');
  await tap('Add 1 line');

  expect(await waitForJobRows('lineItems')).toMatchObject([
    { description: 'Labor', quantity: 2, unitPriceCents: 9500 },
  ]);
});
