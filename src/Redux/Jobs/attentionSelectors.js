import { createSelector } from '@reduxjs/toolkit';

import { DAY_MS, toIsoString } from '../../Core/dates';
import { isInvoiceOverdue } from '../../Core/invoiceRules';
import { JOB_FILTERS } from '../../Core/jobList';
import { isJobAwaitingInvoice } from '../../Core/jobStatus';
import { createIndexSelector } from '../Records/createIndexSelector';
import {
  selectEstimates,
  selectInvoices,
  selectJobs,
  selectUnappliedPayments,
} from '../Records/recordSelectors';
import { selectFlaggedChanges } from '../Queue/queueSelectors';
import { selectDayBounds, selectJobsByStatus } from './jobSelectors';

/** Returns a selector for the records that satisfy matches, kept current without a scan. */
const createMatchSelector = (selectRecords, matches) => {
  const selectByKey = createIndexSelector(selectRecords, record =>
    matches(record) ? 'match' : null,
  );
  return state => selectByKey(state, 'match');
};

const selectNotInvoicedJobs = createMatchSelector(
  selectJobs,
  isJobAwaitingInvoice,
);

const selectUnassignedJobs = createMatchSelector(
  selectJobs,
  JOB_FILTERS.unassigned.matches,
);

const selectUnfinishedJobs = createSelector(
  [
    selectDayBounds,
    state => selectJobsByStatus(state, 'scheduled'),
    state => selectJobsByStatus(state, 'in_progress'),
  ],
  ({ startMs }, ...jobGroups) => {
    // Most open jobs are in the future. Comparing text skips them without parsing their times.
    const upperBound = toIsoString(startMs + DAY_MS);
    return jobGroups.flatMap(jobs =>
      jobs.filter(
        job =>
          job.endAt < upperBound &&
          JOB_FILTERS.unfinished.matches(job, startMs),
      ),
    );
  },
);

const selectInvoicesByStatus = createIndexSelector(
  selectInvoices,
  invoice => invoice.status,
);

const selectOverdueInvoices = createSelector(
  [
    (state, today) => today,
    state => selectInvoicesByStatus(state, 'sent'),
    state => selectInvoicesByStatus(state, 'partially_paid'),
  ],
  (today, ...invoiceGroups) =>
    invoiceGroups.flat().filter(invoice => isInvoiceOverdue(invoice, today)),
);

const selectEstimatesToBook = createMatchSelector(
  selectEstimates,
  estimate => estimate.status === 'approved' && !estimate.jobId,
);

/** (state, today) => how many records of each kind wait for an owner. Compare with shallowEqual. */
export const selectAttentionCounts = (state, today) => ({
  review: selectFlaggedChanges(state).length,
  unappliedPayments: selectUnappliedPayments(state).size,
  overdue: selectOverdueInvoices(state, today).length,
  notInvoiced: selectNotInvoicedJobs(state).length,
  drafts: selectInvoicesByStatus(state, 'draft').length,
  unfinished: selectUnfinishedJobs(state, today).length,
  unassigned: selectUnassignedJobs(state).length,
  estimates: selectEstimatesToBook(state).length,
});
