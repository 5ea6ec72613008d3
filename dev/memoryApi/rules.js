/** The server's main refusals, by change table and operation. Each rule is ({values, record, visible, member}) => void. */
import { getBalanceCents, isDepositInvoice } from '../../src/Core/invoiceRules';
import { canApplyJobAction } from '../../src/Core/jobStatus';
import { validateJobTimes } from '../../src/Core/jobTimes';
import { validateVoid } from '../../src/Core/paymentRules';
import {
  buildConflict,
  buildForbidden,
  buildInvalid,
  buildNotFound,
} from './errors';
import { isManager } from './visibility';

const MANAGER_JOB_FIELDS = [
  'title',
  'clientId',
  'assigneeId',
  'startAt',
  'endAt',
  'invoiceWaived',
];
const JOB_ACTIONS_BY_STATUS = {
  in_progress: ['start', 'reopen'],
  completed: ['complete'],
  cancelled: ['cancel'],
};

const requireManager = ({ member }) => {
  if (!isManager(member)) {
    throw buildForbidden();
  }
};

const requireClient = ({ values, visible }) => {
  if (!visible.clients.has(values.clientId)) {
    throw buildNotFound();
  }
};

const checkJobTimes = ({ values, record }) => {
  const message = validateJobTimes({ ...record, ...values });
  if (message) {
    throw buildInvalid('endAt', message);
  }
};

const checkJobFields = context => {
  if (MANAGER_JOB_FIELDS.some(field => field in context.values)) {
    requireManager(context);
  }
};

const checkJobStatus = ({ values: { status }, record, member }) => {
  const isAllowedFor = role =>
    JOB_ACTIONS_BY_STATUS[status]?.some(action =>
      canApplyJobAction(record, action, role),
    );
  if (status && status !== record.status && !isAllowedFor(member.role)) {
    throw isAllowedFor('owner')
      ? buildForbidden()
      : buildConflict("This job can't move to that status.");
  }
};

const checkClientIsUnused = ({ record, visible }) => {
  const records = [...visible.jobs.values(), ...visible.invoices.values()];
  if (records.some(({ clientId }) => clientId === record.id)) {
    throw buildConflict(
      'This client has jobs or invoices. Archive them instead.',
    );
  }
};

const checkJobIsUninvoiced = ({ values, visible }) => {
  const existingInvoiceId = visible.jobs.get(values.jobId)?.invoiceId;
  if (existingInvoiceId && !isDepositInvoice(values)) {
    throw buildConflict('This job already has an invoice.', {
      existingInvoiceId,
    });
  }
};

const checkVoid = context => {
  if (context.values.status === 'void') {
    requireManager(context);
    const message = validateVoid(context.record, []);
    if (message) {
      throw buildConflict(message);
    }
  }
};

const checkLinesAreEditable = ({ record }) => {
  if (record.invoiceId || (record.payments && record.status !== 'draft')) {
    throw buildConflict('These line items can no longer be changed.');
  }
};

const checkPaymentAmount = ({ values, record }) => {
  if (values.amountCents > getBalanceCents(record)) {
    throw buildInvalid('amountCents', "That's more than the balance due.");
  }
};

const LINE_RULES = [checkLinesAreEditable];

export const RULES = {
  organisations: { update: [requireManager] },
  members: { update: [requireManager] },
  clients: {
    insert: [requireManager],
    delete: [requireManager, checkClientIsUnused],
  },
  jobs: {
    insert: [requireManager, requireClient, checkJobTimes],
    update: [checkJobFields, checkJobTimes, checkJobStatus],
  },
  invoices: {
    insert: [requireClient, checkJobIsUninvoiced],
    update: [checkVoid],
  },
  line_items: { insert: LINE_RULES, update: LINE_RULES, delete: LINE_RULES },
  payments: { insert: [checkPaymentAmount] },
};
