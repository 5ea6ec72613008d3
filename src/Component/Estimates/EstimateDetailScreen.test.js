import { act, screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildEstimate,
  buildJob,
  buildLineItem,
  buildMember,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { selectJobTotalCents } from '../../Redux/Invoices/invoiceSelectors';
import { saveJobEdit } from '../../Redux/Jobs/jobThunks';
import { selectJobById } from '../../Redux/Records/recordSelectors';
import { ROUTES } from '../../routeNames';

const client = buildClient();
const APPROVED = {
  status: 'approved',
  signerName: 'Dana Reyes',
  decidedAt: '2027-03-09T15:00:00Z',
};

const renderEstimate = (fields, options) => {
  const estimate = buildEstimate({ clientId: client.id, ...fields });
  return renderScreen(ROUTES.ESTIMATE_DETAIL, {
    params: { estimateId: estimate.id },
    clients: [client],
    estimates: [estimate],
    isOnline: false,
    ...options,
  });
};

test('a typed name approves the estimate and freezes it', async () => {
  const { store, user } = await renderEstimate();

  await pressButton('Get signature');
  await pressButton('Type name', 'radio');
  await user.paste(screen.getByLabelText('Your name'), 'D. Reyes');
  await pressButton('Approve $110.00');

  await screen.findByLabelText(/^Approved by D\. Reyes, Name typed/);
  expect(screen.queryByRole('button', { name: 'Edit estimate' })).toBeNull();
  expect(getQueuedChanges(store)[0].payload.changedFields).toMatchObject({
    status: 'approved',
    signedTotalCents: 11000,
  });
});

test.each([
  ['Draw', 'Sign in the box, or choose Type name.'],
  ['Type name', 'Enter your name.'],
])('"%s" does not approve without a signature', async (method, message) => {
  const { store } = await renderEstimate();

  await pressButton('Get signature');
  await pressButton(method, 'radio');
  await pressButton('Approve $110.00');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getQueuedChanges(store)).toEqual([]);
});

test('Renew sends an expired estimate again', async () => {
  const { platform } = await renderEstimate({ expiryDate: '2020-01-01' });

  await pressButton('Renew');

  await screen.findByLabelText(/^Sent, Estimate total \$110\.00/);
  await waitFor(() =>
    expect(platform.fileSharer.sharedTexts[0]?.message).toMatch(/Valid until/),
  );
});

test('Mark declined asks first', async () => {
  await renderEstimate();

  await pressButton('More actions');
  await pressButton('Mark declined');
  await screen.findByText('Did the client decline?');
  await pressButton('Mark declined');

  expect(await screen.findByLabelText(/^Declined, /)).toBeOnTheScreen();
});

test('a technician is not offered Create job', async () => {
  const job = buildJob({ clientId: client.id });

  await renderEstimate(
    { ...APPROVED, jobId: job.id },
    { jobs: [job], member: buildMember({ role: 'technician' }) },
  );

  expect(
    screen.getByRole('button', { name: 'Add to this job' }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create job' })).toBeNull();
});

test('a technician adds an approved estimate to its job', async () => {
  const job = buildJob({
    clientId: client.id,
    lineItems: [buildLineItem({ description: 'Call-out', unitPriceCents: 1 })],
  });
  const { store } = await renderEstimate(
    { ...APPROVED, jobId: job.id },
    { jobs: [job], member: buildMember({ role: 'technician' }) },
  );

  await pressButton('Add to this job');
  await pressButton('Replace line items');

  await waitFor(() =>
    expect(selectJobById(store.getState(), job.id).lineItems).toMatchObject([
      { description: 'Labor', unitPriceCents: 10000 },
    ]),
  );
});

test('an added estimate keeps its discount and tax rate when the job is edited', async () => {
  const job = buildJob({ clientId: client.id });
  const { store } = await renderEstimate(
    { ...APPROVED, jobId: job.id, taxRate: 5, discountCents: 2000 },
    { jobs: [job] },
  );
  const getJob = () => selectJobById(store.getState(), job.id);
  await pressButton('Add to this job');
  await screen.findByRole('button', { name: 'Start job' });

  const lineItems = [{ ...getJob().lineItems[0], quantity: 2 }];
  await act(() => store.dispatch(saveJobEdit(getJob(), { lineItems })));

  expect(selectJobTotalCents(store.getState(), getJob())).toBe(18900);
});

describe('Create job', () => {
  test("queues a job with the estimate's content in one tap, and opens it", async () => {
    const { store } = await renderEstimate({ ...APPROVED, id: 'estimate-1' });

    await pressButton('Create job');

    await screen.findByRole('button', { name: 'Start job' });
    expect(getQueuedChanges(store)).toMatchObject([
      {
        table: 'jobs',
        payload: {
          estimateId: 'estimate-1',
          clientId: client.id,
          title: 'Replace furnace',
          lineItems: [{ description: 'Labor', unitPriceCents: 10000 }],
        },
      },
    ]);
  });

  test('takes the address of the job that the estimate was made from', async () => {
    const job = buildJob({ clientId: client.id, address: '9 Lake Road' });
    const { store } = await renderEstimate(
      { ...APPROVED, jobId: job.id },
      { jobs: [job] },
    );

    await pressButton('Create job');

    await waitFor(() =>
      expect(getQueuedChanges(store)[0]?.payload.address).toBe('9 Lake Road'),
    );
  });

  test('offers to reschedule the new job', async () => {
    await renderEstimate(APPROVED);

    await pressButton('Create job');
    await pressButton('Reschedule');

    expect(await screen.findByText('Edit job')).toBeOnTheScreen();
  });
});

test('a 25% deposit is one non-taxable line of the total with tax', async () => {
  const job = buildJob({
    clientId: client.id,
    estimateId: 'estimate-1',
    lineItems: [buildLineItem()],
  });
  const { store } = await renderEstimate(
    { ...APPROVED, id: 'estimate-1', jobId: job.id },
    { jobs: [job] },
  );

  await pressButton('Request deposit');
  await pressButton('25%', 'radio');
  await pressButton('Create deposit');

  await screen.findByLabelText(/^Draft, Deposit due \$27\.50/);
  expect(getQueuedChanges(store)[0].payload).toMatchObject({
    invoiceType: 'deposit',
    jobId: job.id,
    lineItems: [{ quantity: 1, unitPriceCents: 2750, taxable: false }],
  });
});
