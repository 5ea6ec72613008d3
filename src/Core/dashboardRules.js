import { formatDay } from './dateFormat';
import { formatDecimal, multiplyByFraction } from './decimal';
import { formatMoney } from './money';

// Half of each step is also a round number, for the middle grid line.
const AXIS_STEPS = [1, 1.5, 2, 3, 4, 5, 6, 8, 10];
const AXIS_UNITS = [
  { suffix: 'B', size: 1e9 },
  { suffix: 'M', size: 1e6 },
  { suffix: 'k', size: 1e3 },
];

/** Returns the whole percentage by which value differs from previousValue, or null when previousValue is 0. */
export const calculateChangePercent = (value, previousValue) => {
  if (previousValue === 0) {
    return null;
  }
  const difference = value - previousValue;
  const percent = multiplyByFraction(Math.abs(difference), 100, previousValue);
  return difference < 0 && percent > 0 ? -percent : percent;
};

/** Returns the smallest round number that is at least maxValue, which must be positive. */
export const calculateAxisMaximum = maxValue => {
  const magnitude = 10 ** (String(maxValue).length - 1);
  return AXIS_STEPS.find(step => step * magnitude >= maxValue) * magnitude;
};

/** "750", "1.5k" or "2M", in major units. */
export const formatAxisLabel = (cents, { currencyDigits }) => {
  const value = cents / 10 ** currencyDigits;
  const unit = AXIS_UNITS.find(({ size }) => value >= size);
  return unit
    ? formatDecimal(value / unit.size) + unit.suffix
    : formatDecimal(value);
};

export const findBestDay = revenueByDay =>
  revenueByDay.reduce((best, point) =>
    point.revenueCents > best.revenueCents ? point : best,
  );

/** Returns the figures beside revenue as {label, text, changePercent, note}. Outstanding ignores the range, so it has no change. */
export const listDashboardFigures = (dashboard, organisation) => {
  const formatCents = cents => formatMoney(cents, organisation);
  return [
    ['Invoiced', 'invoicedCents', formatCents],
    ['Outstanding', 'outstandingCents', formatCents, 'All dates'],
    ['Jobs completed', 'jobsCompleted', String],
    ['Average invoice', 'averageInvoiceCents', formatCents],
    ['Tax invoiced', 'taxInvoicedCents', formatCents],
  ].map(([label, field, formatValue, note]) => ({
    label,
    note,
    text: formatValue(dashboard[field]),
    changePercent: calculateChangePercent(
      dashboard[field],
      dashboard.previous[field] ?? 0,
    ),
  }));
};

/** "Feb 8 – Mar 9" */
export const formatPeriod = ({ firstDay, lastDay }, today) =>
  `${formatDay(firstDay, today)} – ${formatDay(lastDay, today)}`;

export const formatDashboardText = (dashboard, organisation) =>
  [
    `${organisation.name}, ${formatPeriod(dashboard)}`,
    `Revenue collected: ${formatMoney(dashboard.revenueCents, organisation)}`,
    ...listDashboardFigures(dashboard, organisation).map(
      ({ label, text }) => `${label}: ${text}`,
    ),
  ].join('\n');
