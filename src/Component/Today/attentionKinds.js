import { formatCount } from '../../Core/text';
import { ROUTES } from '../../routeNames';

/** The rows of "Needs attention", most urgent first. Each key is one of selectAttentionCounts. */
export const ATTENTION_KINDS = [
  {
    key: 'review',
    icon: 'sync-alert',
    tone: 'danger',
    describe: count => `${formatCount(count, 'change')} to review`,
    route: [ROUTES.SYNC_REVIEW],
  },
  {
    key: 'unappliedPayments',
    icon: 'cash-remove',
    tone: 'danger',
    describe: count => formatCount(count, 'unapplied payment'),
    route: [ROUTES.UNAPPLIED_PAYMENTS],
  },
  {
    key: 'overdue',
    icon: 'alert-circle',
    tone: 'danger',
    describe: count => formatCount(count, 'overdue invoice'),
    route: [ROUTES.INVOICES, { filter: 'overdue' }],
  },
  {
    key: 'notInvoiced',
    icon: 'receipt-text-plus-outline',
    tone: 'warning',
    describe: count => `${formatCount(count, 'job')} to invoice`,
    route: [ROUTES.JOBS, { filter: 'notInvoiced' }],
  },
  {
    key: 'unfinished',
    icon: 'clock-alert-outline',
    tone: 'warning',
    describe: count => `${formatCount(count, 'past job')} not finished`,
    route: [ROUTES.JOBS, { filter: 'unfinished' }],
  },
  {
    key: 'unassigned',
    icon: 'account-question-outline',
    tone: 'warning',
    describe: count => formatCount(count, 'unassigned job'),
    route: [ROUTES.JOBS, { filter: 'unassigned' }],
  },
  {
    key: 'drafts',
    icon: 'pencil-outline',
    tone: 'neutral',
    describe: count => formatCount(count, 'draft invoice'),
    route: [ROUTES.INVOICES, { filter: 'draft' }],
  },
  {
    key: 'estimates',
    icon: 'file-sign',
    tone: 'success',
    describe: count => `${formatCount(count, 'approved estimate')} to book`,
    route: [ROUTES.ESTIMATES, { filter: 'approved' }],
  },
];
