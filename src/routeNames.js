/** Every route name. The comment beside a name lists its params. */
export const ROUTES = Object.freeze({
  SIGN_IN: 'SignIn',
  HOSTED_SIGN_IN: 'HostedSignIn',

  TABS: 'Tabs', // { screen?, params? }
  TODAY: 'Today',
  SCHEDULE: 'Schedule', // { date? }
  CLIENTS: 'Clients',
  INVOICES: 'Invoices', // { filter? }
  MORE: 'More',

  JOBS: 'Jobs', // { filter? }
  JOB_DETAIL: 'JobDetail', // { jobId }
  JOB_FORM: 'JobForm', // { jobId } or { clientId?, startAt?, assigneeId?, copyFromJobId? }
  PHOTO_VIEWER: 'PhotoViewer', // { jobId, photoId }

  CLIENT_DETAIL: 'ClientDetail', // { clientId }
  CLIENT_FORM: 'ClientForm', // { clientId } or { query? }

  INVOICE_DETAIL: 'InvoiceDetail', // { invoiceId }
  INVOICE_FORM: 'InvoiceForm', // { invoiceId } or { jobId?, clientId? }
  COLLECT_PAYMENT: 'CollectPayment', // { invoiceId }
  UNAPPLIED_PAYMENTS: 'UnappliedPayments',
  DASHBOARD: 'Dashboard',

  ESTIMATES: 'Estimates',
  ESTIMATE_DETAIL: 'EstimateDetail', // { estimateId }
  ESTIMATE_FORM: 'EstimateForm', // { estimateId } or { clientId?, jobId? }
  ESTIMATE_SIGNATURE: 'EstimateSignature', // { estimateId }
  PRICE_BOOK: 'PriceBook',

  SYNC_REVIEW: 'SyncReview',

  SEARCH: 'Search',
  ASSISTANT: 'Assistant', // { contextType?, contextId? }
  SETTINGS: 'Settings',
  SERVICE_TYPES: 'ServiceTypes',
});
