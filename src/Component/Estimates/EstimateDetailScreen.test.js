import { screen, waitFor } from '@testing-library/react-native';

import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildClient,
  buildEstimate,
  buildJob,
  buildLineItem,
  buildMember,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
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

test('a technician adds an approved estimate to its job, but cannot create a job', async () => {
  const job = buildJob({
    clientId: client.id,
    lineItems: [buildLineItem({ description: 'Call-out', unitPriceCents: 1 })],
  });
  const { store } = await renderEstimate(
    { ...APPROVED, jobId: job.id },
    { jobs: [job], member: buildMember({ role: 'technician' }) },
  );
  expect(screen.queryByRole('button', { name: 'Create job' })).toBeNull();

  await pressButton('Add to this job');
  await pressButton('Replace line items');

  await waitFor(() =>
    expect(selectJobById(store.getState(), job.id).lineItems).toMatchObject([
      { description: 'Labor', unitPriceCents: 10000 },
    ]),
  );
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
