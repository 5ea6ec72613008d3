import { createSelector } from '@reduxjs/toolkit';

import { toMilliseconds } from '../../Core/dates';
import { isPaymentSucceeded } from '../../Core/invoiceRules';
import { excludeCancelled, sortJobsByStart } from '../../Core/jobList';
import { sumCents } from '../../Core/money';
import { calculateSubtotalCents } from '../../Core/totals';
import { createIndexSelector } from '../Records/createIndexSelector';
import { selectInvoices } from '../Records/recordSelectors';
import {
  getUtcDayNumber,
  selectDayBounds,
  selectJobsByDay,
  selectJobsByStatus,
} from './jobSelectors';

/** Today's jobs and every job still in progress, in start order. */
export const selectTodayJobs = createSelector(
  [selectJobsByDay, state => selectJobsByStatus(state, 'in_progress')],
  (dayJobs, startedJobs) =>
    sortJobsByStart([...new Set([...dayJobs, ...startedJobs])]),
);

const selectInvoicesByUtcPaymentDay = createIndexSelector(
  selectInvoices,
  invoice =>
    invoice.payments.map(({ receivedAt }) => getUtcDayNumber(receivedAt)),
);

/** Returns selector(state, day) for the invoices with a payment on the UTC day of getTimeMs(dayBounds). */
const buildPaidInvoicesSelector = getTimeMs => (state, day) =>
  selectInvoicesByUtcPaymentDay(
    state,
    getUtcDayNumber(getTimeMs(selectDayBounds(state, day))),
  );

const selectCollectedCents = createSelector(
  [
    selectDayBounds,
    buildPaidInvoicesSelector(({ startMs }) => startMs),
    // endMs is exclusive, and is two UTC days after the start on London's 25-hour day.
    buildPaidInvoicesSelector(({ endMs }) => endMs - 1),
  ],
  ({ startMs, endMs }, ...invoiceGroups) =>
    sumCents(
      [...new Set(invoiceGroups.flat())]
        .flatMap(invoice => invoice.payments)
        .filter(payment => {
          const receivedMs = toMilliseconds(payment.receivedAt);
          return (
            isPaymentSucceeded(payment) &&
            receivedMs >= startMs &&
            receivedMs < endMs
          );
        }),
      payment => payment.amountCents,
    ),
);

/** The header figures. An invoiced job counts at its invoice's lines, which are the ones still edited. */
export const selectTodaySummary = createSelector(
  [selectTodayJobs, selectInvoices, selectCollectedCents],
  (todayJobs, invoices, collectedCents) => {
    const jobs = excludeCancelled(todayJobs);
    return {
      jobCount: jobs.length,
      completedCount: jobs.filter(job => job.status === 'completed').length,
      bookedCents: sumCents(jobs, job =>
        calculateSubtotalCents((invoices.get(job.invoiceId) ?? job).lineItems),
      ),
      collectedCents,
    };
  },
);
