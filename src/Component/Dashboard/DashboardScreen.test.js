import { fireEvent, screen } from '@testing-library/react-native';

import { buildResponse } from '../../../test/fakes/fetch';
import { pressButton, renderScreen } from '../../../test/renderScreen';
import { ROUTES } from '../../routeNames';

const period = {
  firstDay: '2020-03-02',
  lastDay: '2020-03-04',
  revenueCents: 11200,
  invoicedCents: 22000,
  averageInvoiceCents: 11000,
  taxInvoicedCents: 2000,
  jobsCompleted: 2,
};

const dashboard = {
  ...period,
  generatedAt: '2020-03-04T15:40:00Z',
  outstandingCents: 10800,
  previous: { ...period, revenueCents: 10000, jobsCompleted: 4 },
  revenueByDay: [
    { day: '2020-03-02', revenueCents: 1250 },
    { day: '2020-03-03', revenueCents: 0 },
    { day: '2020-03-04', revenueCents: 9950 },
  ],
  topClients: [{ id: 'client-1', name: 'Dana Reyes', revenueCents: 11200 }],
  unpaidByAge: [
    { bucket: 'not_due', invoiceCount: 0, balanceCents: 0 },
    { bucket: 'days_1_30', invoiceCount: 1, balanceCents: 10800 },
  ],
};

const renderDashboard = (response = dashboard, options) =>
  renderScreen(ROUTES.DASHBOARD, {
    routes: { 'GET /dashboard': response },
    ...options,
  });

test.each([
  'Revenue collected $112.00, up 12% from the previous period',
  'Jobs completed 2, down 50% from the previous period',
  'Outstanding $108.00',
  'Dana Reyes, $112.00',
  '1–30 days late, 1 invoice, $108.00',
])('a screen reader reads "%s"', async label => {
  await renderDashboard();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('choosing a range fetches its figures', async () => {
  await renderDashboard(({ query }) =>
    query.range === 'ytd' ? { ...dashboard, outstandingCents: 1 } : dashboard,
  );

  await pressButton('Year to date', 'radio');

  expect(await screen.findByLabelText('Outstanding $0.01')).toBeOnTheScreen();
});

test('touching the chart reads the nearest day', async () => {
  await renderDashboard();
  const chart = await screen.findByRole('img', { name: /^Chart of revenue/ });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 40 } });

  expect(screen.getByText('Mon, Mar 2 · $12.50')).toBeOnTheScreen();
});

test('By day lists the chart as text', async () => {
  await renderDashboard();

  await pressButton('By day');

  expect(
    await screen.findByLabelText('Wed, Mar 4, 2020, $99.50'),
  ).toBeOnTheScreen();
});

test('Share figures shares the period and its figures as text', async () => {
  const { platform } = await renderDashboard();

  await pressButton('Share figures');

  expect(platform.fileSharer.sharedTexts[0].message).toMatch(
    /Mar 2, 2020 – Mar 4, 2020\nRevenue collected: \$112\.00\nInvoiced: \$220\.00/,
  );
});

test('offline, the last figures show with their time', async () => {
  await renderDashboard(dashboard, {
    isOnline: false,
    memberValues: { 'dashboard:30d': dashboard },
  });

  expect(
    screen.getByText('Last updated Wed, Mar 4, 2020, 9:40 AM'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Outstanding $108.00')).toBeOnTheScreen();
});

test('Retry loads the figures after an error', async () => {
  const responses = [
    buildResponse(500, { code: 'internal', message: 'Failed.' }),
    dashboard,
  ];
  await renderDashboard(() => responses.shift());

  await pressButton('Retry');

  expect(await screen.findByLabelText('Outstanding $108.00')).toBeOnTheScreen();
});
