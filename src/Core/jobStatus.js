import { MINUTE_MS, toIsoString, toMilliseconds } from './dates';

export const JOB_STATUS_LABELS = {
  scheduled: 'Scheduled',
  in_progress: 'In progress',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

const JOB_TRANSITIONS = {
  start: { from: ['scheduled'], to: 'in_progress' },
  complete: { from: ['in_progress'], to: 'completed' },
  cancel: { from: ['scheduled', 'in_progress'], to: 'cancelled' },
  reopen: { from: ['completed'], to: 'in_progress', isOwnerOnly: true },
};

/** @param {'start'|'complete'|'cancel'|'reopen'} action */
export const canApplyJobAction = (job, action, role) => {
  const { from, isOwnerOnly } = JOB_TRANSITIONS[action];
  return from.includes(job.status) && !(isOwnerOnly && role === 'technician');
};

/** The three status fields after action, which always change together. */
export const buildStatusFields = (job, action, now) => ({
  status: JOB_TRANSITIONS[action].to,
  startedAt: action === 'start' ? toIsoString(now) : job.startedAt,
  completedAt: action === 'complete' ? toIsoString(now) : null,
});

export const isJobOpen = job =>
  job.status === 'scheduled' || job.status === 'in_progress';

/** True for a completed job with no invoice that is not marked "No invoice needed". */
export const isJobAwaitingInvoice = job =>
  job.status === 'completed' && !job.invoiceId && !job.invoiceWaived;

/** Milliseconds from Start to Complete, or to now while in progress; otherwise null. */
export const getTimeOnSite = (job, now) => {
  const end = job.status === 'in_progress' ? now : job.completedAt;
  return job.startedAt && end
    ? Math.max(0, toMilliseconds(end) - toMilliseconds(job.startedAt))
    : null;
};

// The server corrects statusChangedAt for the phone's clock, but not startedAt.
const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

/** Reopen keeps startedAt, so a later change to in_progress was a reopening. */
const getStatusChangeVerb = ({ status, startedAt, statusChangedAt }) => {
  if (status !== 'in_progress') {
    return JOB_STATUS_LABELS[status];
  }
  const delayMs = toMilliseconds(statusChangedAt) - toMilliseconds(startedAt);
  return delayMs > CLOCK_TOLERANCE_MS ? 'Reopened' : 'Started';
};

/** "Started by Sam Okafor" for the last status change, or null for a job that never changed. */
export const describeStatusChange = (job, memberName) =>
  job.statusChangedAt
    ? [getStatusChangeVerb(job), memberName].filter(Boolean).join(' by ')
    : null;
