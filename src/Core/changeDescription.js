import {
  formatFieldValue,
  getChangeValues,
  isEmptyValue,
  listFields,
} from './changeFields';
import { formatCount } from './text';

// Each function takes the context {organisation, getRecord(collection, id)}.

const NOUNS = {
  organisations: 'business settings',
  clients: 'client',
  client_addresses: 'address',
  jobs: 'job',
  job_series: 'repeat visits',
  notes: 'note',
  photos: 'photo',
  line_items: 'line item',
  invoices: 'invoice',
  invoice_emails: 'invoice email',
  payments: 'payment',
  unapplied_payments: 'unapplied payment',
  estimates: 'estimate',
  price_book_items: 'price book item',
};
const VERBS = { insert: 'New', update: 'Change to', delete: 'Removed' };

const getNoun = change => NOUNS[change.table] ?? 'record';

/** "1 change" or "3 changes". */
export const formatChangeCount = count => formatCount(count, 'change');

/** Returns {title, subject, details}: "Change to job", "No heat · Dana Reyes" and ["Status: Completed"]. */
export const describeChange = (change, context) => ({
  title: `${VERBS[change.op]} ${getNoun(change)}`,
  subject: change.label,
  details: listFields(getChangeValues(change))
    .filter(
      ({ value }) =>
        change.op === 'update' || (Boolean(value) && !isEmptyValue(value)),
    )
    .map(field => `${field.label}: ${formatFieldValue(field, context)}`),
});

/** Formats the results of describeChange as plain text. */
export const formatDescriptions = descriptions =>
  descriptions
    .map(({ title, subject, details }) =>
      [subject ? `${title} (${subject})` : title, ...details].join('\n'),
    )
    .join('\n\n');

const describeConflict = ({ winner, lostValues }, context) => {
  const values =
    listFields(lostValues)
      .map(
        field =>
          `${field.label.toLowerCase()}: “${formatFieldValue(field, context)}”`,
      )
      .join(' and ') || 'change.';
  return winner === 'server'
    ? `A later edit replaced your ${values}`
    : `Your edit replaced someone else's ${values}`;
};

/** Returns {title, subject, details} for a conflict, with the values that lost, or for an unapplied payment. */
export const describeNotice = ({ type, change, conflicts }, context) => {
  if (type === 'conflict') {
    return {
      title: `Two people edited this ${getNoun(change)}`,
      subject: change.label,
      details: conflicts.map(conflict => describeConflict(conflict, context)),
    };
  }
  const amount = formatFieldValue(
    { type: 'money', value: change.payload.amountCents },
    context,
  );
  return {
    title: 'Payment not applied',
    subject: change.label,
    details: [
      `The ${amount} payment couldn't be added to its invoice. It is recorded as an unapplied payment for the office.`,
    ],
  };
};

/** Returns why a flagged change is in review. */
export const describeFailure = ({ error, status, attempts }) => {
  if (status !== 'rejected') {
    return `The server didn't answer after ${attempts} tries. This phone keeps trying.`;
  }
  if (error?.existingInvoiceId) {
    return 'This job was already invoiced on another phone.';
  }
  // The server answers alike for a deleted record and for one that the member may no longer see.
  return error?.code === 'not_found'
    ? 'This was reassigned or removed before your change synced.'
    : (error?.message ?? "The server didn't accept this change.");
};
