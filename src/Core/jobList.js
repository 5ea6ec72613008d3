import { toMilliseconds } from './dates';
import { isJobAwaitingInvoice, isJobOpen } from './jobStatus';
import { sortRecords } from './recordSort';

const hasStatus = status => job => job.status === status;

/** The filters of the Jobs list. `matches` takes the job and the start of today in epoch milliseconds. */
export const JOB_FILTERS = {
  all: { label: 'All', matches: () => true },
  scheduled: { label: 'Scheduled', matches: hasStatus('scheduled') },
  notInvoiced: { label: 'Not invoiced', matches: isJobAwaitingInvoice },
  inProgress: { label: 'In progress', matches: hasStatus('in_progress') },
  completed: { label: 'Completed', matches: hasStatus('completed') },
  unassigned: {
    label: 'Unassigned',
    matches: job => isJobOpen(job) && !job.assigneeId,
  },
  unfinished: {
    label: 'Past and unfinished',
    matches: (job, todayStartMs) =>
      isJobOpen(job) && toMilliseconds(job.endAt) <= todayStartMs,
  },
  cancelled: { label: 'Cancelled', matches: hasStatus('cancelled') },
};

export const ALL_ASSIGNEES = 'all';
export const NO_ASSIGNEE = 'none';

/** @param assigneeFilter A member id, ALL_ASSIGNEES or NO_ASSIGNEE. */
export const filterByAssignee = (jobs, assigneeFilter) =>
  assigneeFilter === ALL_ASSIGNEES
    ? jobs
    : jobs.filter(job => (job.assigneeId ?? NO_ASSIGNEE) === assigneeFilter);

export const excludeCancelled = jobs =>
  jobs.filter(job => job.status !== 'cancelled');

// Records are immutable, so each start is parsed once however often it is compared.
const startMsByJob = new WeakMap();

export const getJobStartMs = job => {
  if (!startMsByJob.has(job)) {
    startMsByJob.set(job, toMilliseconds(job.startAt));
  }
  return startMsByJob.get(job);
};

/** A copy in start order. */
export const sortJobsByStart = jobs => sortRecords(jobs, getJobStartMs);

/**
 * The job that offers its next action on Today, from jobs in start order: the
 * member's job in progress, otherwise their next scheduled one.
 */
export const findCurrentJob = (jobs, memberId) => {
  const ownJobs = filterByAssignee(jobs, memberId);
  return (
    ownJobs.find(hasStatus('in_progress')) ??
    ownJobs.find(hasStatus('scheduled'))
  );
};
