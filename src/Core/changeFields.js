import { formatDay, formatTime } from './dateFormat';
import { getDay } from './dates';
import { formatDecimal } from './decimal';
import { formatLineLabel } from './documentText';
import { formatMoney } from './money';
import { PAYMENT_METHOD_LABELS } from './paymentRules';

const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);

// A formatter is (value, {organisation, getRecord}).
const FORMATTERS = {
  text: value => value,
  longText: value => value,
  money: (value, { organisation }) => formatMoney(value, organisation),
  decimal: value => formatDecimal(value),
  flag: value => (value ? 'Yes' : 'No'),
  list: values => values.join(', '),
  day: value => formatDay(value),
  time: (value, { organisation }) =>
    `${formatDay(getDay(value, organisation.timezone))}, ${formatTime(value, organisation.timezone)}`,
  status: value => capitalise(value.replace('_', ' ')),
  method: value => PAYMENT_METHOD_LABELS[value] ?? value,
  member: (id, { getRecord }) => getRecord('members', id)?.name ?? 'Unknown',
  client: (id, { getRecord }) => getRecord('clients', id)?.name ?? 'Unknown',
  lines: (lineItems, { organisation }) =>
    lineItems
      .map(lineItem => formatLineLabel(lineItem, organisation))
      .join(', '),
};

// [label, type] of each field that means something to a user, in display order.
const FIELDS = {
  name: ['Name', 'text'],
  title: ['Title', 'text'],
  label: ['Label', 'text'],
  status: ['Status', 'status'],
  clientId: ['Client', 'client'],
  assigneeId: ['Assigned to', 'member'],
  serviceType: ['Service type', 'text'],
  startAt: ['Start', 'time'],
  endAt: ['End', 'time'],
  phone: ['Phone', 'text'],
  email: ['Email', 'text'],
  address: ['Address', 'text'],
  accessNotes: ['Access notes', 'longText'],
  description: ['Description', 'longText'],
  body: ['Note', 'longText'],
  notes: ['Notes', 'longText'],
  tags: ['Tags', 'list'],
  archived: ['Archived', 'flag'],
  taxExempt: ['Tax exempt', 'flag'],
  invoiceWaived: ['No invoice needed', 'flag'],
  lineItems: ['Lines', 'lines'],
  quantity: ['Quantity', 'decimal'],
  unitPriceCents: ['Unit price', 'money'],
  taxable: ['Taxable', 'flag'],
  taxRate: ['Tax rate (%)', 'decimal'],
  discountCents: ['Discount', 'money'],
  issueDate: ['Issue date', 'day'],
  dueDate: ['Due date', 'day'],
  expiryDate: ['Valid until', 'day'],
  message: ['Message', 'longText'],
  signerName: ['Signed by', 'text'],
  amountCents: ['Amount', 'money'],
  method: ['Method', 'method'],
  reference: ['Reference', 'text'],
  receivedAt: ['Received', 'time'],
  reversalReason: ['Reason', 'text'],
  dismissalReason: ['Reason', 'text'],
  defaultTaxRate: ['Default tax rate (%)', 'decimal'],
  paymentTermsDays: ['Days to pay', 'decimal'],
  paymentInstructions: ['Payment instructions', 'longText'],
  licenceNumber: ['Licence number', 'text'],
  serviceTypes: ['Service types', 'list'],
  cardAcceptanceEnabled: ['Card payments', 'flag'],
  overdueRemindersEnabled: ['Overdue reminders', 'flag'],
  visitRemindersEnabled: ['Visit reminders', 'flag'],
};

const EDITABLE_TYPES = ['text', 'longText', 'money', 'decimal'];

export const isEmptyValue = value => (value ?? '').length === 0;

/** Returns {field, label, type, value} for each of `values` that means something to a user. */
export const listFields = values =>
  Object.entries(FIELDS)
    .filter(([field]) => values[field] !== undefined)
    .map(([field, [label, type]]) => ({
      field,
      label,
      type,
      value: values[field],
    }));

export const formatFieldValue = ({ type, value }, context) =>
  isEmptyValue(value) ? '(empty)' : FORMATTERS[type](value, context);

/** Returns the values that the change writes. */
export const getChangeValues = ({ op, payload }) =>
  op === 'update' ? payload.changedFields : payload;

/** Returns the fields that a user can retype after a rejection. */
export const listEditableFields = change =>
  listFields(getChangeValues(change)).filter(
    ({ field, type, value }) =>
      EDITABLE_TYPES.includes(type) &&
      (!isEmptyValue(value) || field === change.error?.field),
  );
