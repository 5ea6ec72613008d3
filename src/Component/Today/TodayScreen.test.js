import { screen } from '@testing-library/react-native';

import {
  buildEstimate,
  buildInvoice,
  buildLineItem,
  buildPayment,
  buildUnappliedPayment,
} from '../../../test/factories';
import { buildLocation } from '../../../test/fakes/location';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import {
  AS_OWNER,
  AS_SAM,
  buildTime,
  buildVisit,
  dana,
  startClockInEachTest,
} from '../../../test/workday';
import { ROUTES } from '../../routeNames';

startClockInEachTest();

const renderToday = options => renderScreen(ROUTES.TODAY, options);
const listCardTitles = () =>
  screen
    .getAllByRole('button', { name: /Dana Reyes/ })
    .map(card => card.props.accessibilityLabel.split(', ')[2]);

test("today's jobs and a job still in progress are listed in start order", async () => {
  await renderToday({
    ...AS_SAM,
    jobs: [
      buildVisit('13:00', '14:00', { title: 'Afternoon' }),
      buildVisit('08:00', '09:00', { title: 'Morning' }),
      buildVisit('08:00', '09:00', { title: 'Tomorrow', day: '2027-03-10' }),
      buildVisit('15:00', '16:00', {
        title: 'Running',
        day: '2027-03-08',
        status: 'in_progress',
      }),
    ],
  });

  expect(listCardTitles()).toEqual(['Running', 'Morning', 'Afternoon']);
});

test("an owner's card reads as one sentence that names the assignee", async () => {
  await renderToday({ ...AS_OWNER, jobs: [buildVisit('10:00', '11:00')] });

  expect(
    screen.getByRole('button', {
      name: '10:00 – 11:00 AM, Scheduled, No heat upstairs, Dana Reyes, Sam Okafor, 418 Juniper Lane',
    }),
  ).toBeOnTheScreen();
});

test("the summary leaves out cancelled jobs and other days' payments", async () => {
  const lineItems = [buildLineItem({ unitPriceCents: 12000 })];
  const payments = [
    buildPayment({ amountCents: 3000, receivedAt: buildTime('08:30') }),
    buildPayment({
      amountCents: 500,
      receivedAt: buildTime('23:30', '2027-03-08'),
    }),
  ];
  await renderToday({
    ...AS_SAM,
    invoices: [buildInvoice({ status: 'sent', payments })],
    jobs: ['completed', 'scheduled', 'cancelled'].map(status =>
      buildVisit('08:00', '09:00', { status, lineItems }),
    ),
  });

  ['1 of 2', '$240', '$30'].forEach(text =>
    expect(screen.getByText(text)).toBeOnTheScreen(),
  );
});

test('an empty day names the next job', async () => {
  await renderToday({
    ...AS_SAM,
    jobs: [buildVisit('08:00', '09:00', { day: '2027-03-10' })],
  });

  expect(screen.getByText('No jobs today.')).toBeOnTheScreen();
  expect(
    screen.getByText('Your next job is tomorrow at 8:00 AM.'),
  ).toBeOnTheScreen();
});

test('the empty message is not shown while records are still arriving', async () => {
  await renderToday({ ...AS_SAM, isLoading: true });

  expect(screen.queryByText('No jobs today.')).toBeNull();
});

test('a technician has neither New job nor Needs attention', async () => {
  await renderToday({
    ...AS_SAM,
    jobs: [buildVisit('08:00', '09:00', { status: 'completed' })],
  });

  expect(
    screen.queryByRole('button', { name: /New job|Needs attention/ }),
  ).toBeNull();
});

test('the next job starts from its card, which then offers Complete', async () => {
  await renderToday({
    ...AS_SAM,
    jobs: [buildVisit('10:00', '11:00'), buildVisit('13:00', '14:00')],
  });

  await pressButton('Start');

  expect(
    await screen.findByRole('button', {
      name: /10:00 – 11:00 AM.*In progress/,
    }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Complete' })).toBeOnTheScreen();
});

describe('distance', () => {
  const jobs = [buildVisit('10:00', '11:00', { lat: 0.045, lng: 0 })];
  const renderWithLocation = options =>
    renderToday({
      ...AS_SAM,
      jobs,
      platform: {
        location: buildLocation({ position: { lat: 0, lng: 0 }, ...options }),
      },
    });

  test('is shown once the user allows location from the prompt', async () => {
    await renderWithLocation({ permission: 'undetermined' });

    await pressButton(/Show distance/);

    expect(await screen.findByText('3.1 mi')).toBeOnTheScreen();
  });

  test('is hidden, with no prompt, when location is refused', async () => {
    await renderWithLocation({ permission: 'denied' });

    expect(screen.queryByText(/ mi$|Show distance/)).toBeNull();
  });

  test('is not asked about again after "Not now"', async () => {
    await renderWithLocation({ permission: 'undetermined' });

    await pressButton('Not now');

    expect(screen.queryByText(/Show distance/)).toBeNull();
  });
});

describe('Needs attention', () => {
  const clientId = dana.id;
  const records = {
    jobs: [
      buildVisit('08:00', '09:00', { status: 'completed' }),
      buildVisit('08:00', '09:00', {
        status: 'completed',
        invoiceWaived: true,
      }),
      buildVisit('08:00', '09:00', { day: '2027-03-08' }),
      buildVisit('08:00', '09:00', { day: '2027-03-10', assigneeId: null }),
    ],
    invoices: [
      buildInvoice({ clientId, status: 'draft' }),
      buildInvoice({ clientId, status: 'sent', dueDate: '2027-03-08' }),
      buildInvoice({ clientId, status: 'sent', dueDate: '2027-03-09' }),
    ],
    estimates: [buildEstimate({ clientId, status: 'approved' })],
    unappliedPayments: [buildUnappliedPayment()],
  };

  test('lists each kind of open item with its count', async () => {
    await renderToday({ ...AS_OWNER, ...records });

    await pressButton(/Needs attention/);

    expect(
      screen
        .getAllByRole('button', { name: /^1 [a-z]/ })
        .map(row => row.props.accessibilityLabel),
    ).toEqual([
      '1 unapplied payment',
      '1 overdue invoice',
      '1 job to invoice',
      '1 past job not finished',
      '1 unassigned job',
      '1 draft invoice',
      '1 approved estimate to book',
    ]);
  });

  test('opens the Jobs list with the matching filter', async () => {
    await renderToday({ ...AS_OWNER, ...records });

    await pressButton(/Needs attention/);
    await pressButton('1 job to invoice');

    expect(
      await screen.findByRole('radio', { name: 'Not invoiced' }),
    ).toBeChecked();
  });
});
