import { MINUTE_MS } from './dates';
import {
  buildStatusFields,
  canApplyJobAction,
  describeStatusChange,
  getTimeOnSite,
  isJobAwaitingInvoice,
} from './jobStatus';

const ACTIONS = ['start', 'complete', 'cancel', 'reopen'];
const STARTED_AT = '2027-03-09T15:00:00.000Z';
const NOW = '2027-03-09T15:45:00.000Z';

test.each([
  ['technician', 'scheduled', ['start', 'cancel']],
  ['technician', 'in_progress', ['complete', 'cancel']],
  ['technician', 'completed', []],
  ['technician', 'cancelled', []],
  ['admin', 'completed', ['reopen']],
  ['owner', 'scheduled', ['start', 'cancel']],
  ['owner', 'in_progress', ['complete', 'cancel']],
  ['owner', 'completed', ['reopen']],
  ['owner', 'cancelled', []],
])('role %s on a %s job may %j', (role, status, expectedActions) => {
  expect(
    ACTIONS.filter(action => canApplyJobAction({ status }, action, role)),
  ).toEqual(expectedActions);
});

test.each([
  ['start', { status: 'in_progress', startedAt: NOW, completedAt: null }],
  [
    'complete',
    { status: 'completed', startedAt: STARTED_AT, completedAt: NOW },
  ],
  [
    'reopen',
    { status: 'in_progress', startedAt: STARTED_AT, completedAt: null },
  ],
])('%s sets the status and its times', (action, expectedFields) => {
  const job = { startedAt: STARTED_AT, completedAt: STARTED_AT };

  expect(buildStatusFields(job, action, NOW)).toEqual(expectedFields);
});

test.each([
  [{ status: 'in_progress' }, 45 * MINUTE_MS],
  [{ status: 'completed', completedAt: '2027-03-09T15:20Z' }, 20 * MINUTE_MS],
  [{ status: 'cancelled', completedAt: null }, null],
])('the time on site of %j is %p', (fields, expectedMs) => {
  expect(getTimeOnSite({ startedAt: STARTED_AT, ...fields }, NOW)).toBe(
    expectedMs,
  );
});

test('"No invoice needed" counts as invoiced', () => {
  const job = { status: 'completed', invoiceId: null, invoiceWaived: true };

  expect(isJobAwaitingInvoice(job)).toBe(false);
});

test.each([
  ['in_progress', STARTED_AT, 'Started by Sam'],
  ['in_progress', NOW, 'Reopened by Sam'],
  ['cancelled', NOW, 'Cancelled by Sam'],
  ['scheduled', null, null],
])('a change to %s at %s reads %p', (status, statusChangedAt, expected) => {
  const job = { status, statusChangedAt, startedAt: STARTED_AT };

  expect(describeStatusChange(job, 'Sam')).toBe(expected);
});
