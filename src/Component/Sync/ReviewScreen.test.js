import { screen } from '@testing-library/react-native';
import { getQueuedChanges } from '../../../test/createTestStore';
import {
  buildInvoice,
  buildJob,
  buildPendingChange,
} from '../../../test/factories';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { buildInsert, buildUpdate } from '../../Core/changes';
import { ROUTES } from '../../routeNames';

const job = buildJob();

const buildRename = overrides =>
  buildPendingChange(buildUpdate('jobs', job, { title: 'Boiler leak' }), {
    jobId: job.id,
    ...overrides,
  });

const buildRejectedRename = () =>
  buildRename({
    status: 'rejected',
    error: { code: 'forbidden', message: 'This job was reassigned.' },
  });

const renderReview = (queue, options) =>
  renderScreen(ROUTES.SYNC_REVIEW, { jobs: [job], queue, ...options });

test('with an empty queue it shows the time of the last sync', async () => {
  await renderReview({});

  expect(screen.getByText('Everything is synced')).toBeTruthy();
  expect(screen.getByText(/^Last sync: /)).toBeTruthy();
});

test("a rejected change is listed in the user's words, with its reason", async () => {
  await renderReview({ changes: [buildRejectedRename()] });

  expect(screen.getByText('Title: Boiler leak')).toBeTruthy();
  expect(screen.getByText('This job was reassigned.')).toBeTruthy();
});

test('a change that got no answer offers Retry, and neither Edit nor Discard', async () => {
  await renderReview({ changes: [buildRename({ attempts: 5 })] });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeTruthy();
  expect(screen.queryByRole('button', { name: /Edit|Discard/ })).toBeNull();
});

test('Discard asks first', async () => {
  const { store } = await renderReview({ changes: [buildRejectedRename()] });

  await pressButton('Discard');

  expect(await screen.findByText('Discard this change?')).toBeTruthy();
  expect(getQueuedChanges(store)).toHaveLength(1);
});

describe('Edit', () => {
  const retypeTitle = async ({ user }) => {
    await pressButton('Edit');
    await user.paste(await screen.findByLabelText('Title'), 'Leak');
    await pressButton('Save and sync');
  };

  test('queues the retyped value', async () => {
    const view = await renderReview({ changes: [buildRejectedRename()] });

    await retypeTitle(view);

    expect(await screen.findByText('Title: Leak')).toBeTruthy();
    expect(screen.queryByText('Needs review')).toBeNull();
  });

  test('keeps the text when the disk is full', async () => {
    const view = await renderReview({ changes: [buildRejectedRename()] });
    view.store.storage.setIsFull(true);

    await retypeTitle(view);

    expect(await screen.findByText(/Free up some storage/)).toBeTruthy();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Leak');
  });
});

test('a conflict notice shows the value that lost until it is dismissed', async () => {
  const conflicts = [{ winner: 'device', lostValues: { title: 'No heat' } }];
  const notice = { id: 'notice', type: 'conflict', conflicts };
  await renderReview({ notices: [{ ...notice, change: buildRename() }] });
  const message = "Your edit replaced someone else's title: “No heat”";
  expect(screen.getByText(message)).toBeTruthy();

  await pressButton('Dismiss');

  expect(screen.queryByText(message)).toBeNull();
});

test('a second invoice for a job leads to the existing one', async () => {
  const invoice = buildInvoice();
  const change = buildPendingChange(
    buildInsert('invoices', { clientId: job.clientId, jobId: job.id }),
    { status: 'rejected', error: { existingInvoiceId: invoice.id } },
  );
  const { navigation } = await renderReview(
    { changes: [change] },
    { invoices: [invoice] },
  );

  await pressButton('Open the existing invoice');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: ROUTES.INVOICE_DETAIL,
    params: { invoiceId: invoice.id },
  });
});
