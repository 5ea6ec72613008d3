import {
  canTakePayment,
  getBalanceCents,
  isPaymentSucceeded,
} from '../../src/Core/invoiceRules';
import {
  createDocument,
  updateDocument,
} from '../../src/Redux/Documents/documentThunks';
import {
  approveEstimate,
  declineEstimate,
  sendEstimate,
} from '../../src/Redux/Estimates/estimateThunks';
import {
  createDeposit,
  createJobInvoice,
  sendInvoice,
  voidInvoice,
} from '../../src/Redux/Invoices/invoiceThunks';
import {
  applyUnappliedPayment,
  dismissUnappliedPayment,
  recordPayment,
  reversePayment,
} from '../../src/Redux/Invoices/paymentThunks';
import { createJob } from '../../src/Redux/Jobs/jobThunks';
import {
  deletePriceBookItem,
  savePriceBookItem,
} from '../../src/Redux/PriceBook/priceBookThunks';
import { buildJobFields, editLines } from './jobOperations';

const isDraft = document => document.status === 'draft';

const editDocument = documentType => (user, document) =>
  updateDocument(documentType, document, {
    lineItems: editLines(user, document.lineItems),
    message: user.createText(),
  });

export const INVOICE_OPERATIONS = [
  {
    weight: 5,
    collection: 'jobs',
    filter: job => job.status !== 'cancelled' && !job.invoiceId,
    build: (user, job) => createJobInvoice(job.id),
  },
  {
    weight: 1,
    collection: 'jobs',
    filter: job => job.status !== 'cancelled' && !job.invoiceId,
    build: (user, job) => createDeposit(job, user.buildPrice().unitPriceCents),
  },
  {
    weight: 3,
    collection: 'invoices',
    filter: invoice => isDraft(invoice) && invoice.invoiceType === 'standard',
    build: editDocument('invoice'),
  },
  {
    weight: 2,
    collection: 'invoices',
    filter: isDraft,
    build: (user, invoice) => sendInvoice(invoice),
  },
  {
    weight: 9,
    collection: 'invoices',
    filter: canTakePayment,
    build: ({ random }, invoice) =>
      recordPayment(invoice, {
        amountCents: Math.ceil(
          getBalanceCents(invoice) / random.number.int({ min: 1, max: 3 }),
        ),
        method: 'cash',
        receivedAt: new Date().toISOString(),
      }),
  },
  {
    weight: 2,
    isManagerOnly: true,
    collection: 'invoices',
    filter: invoice => invoice.paidCents > 0,
    build: (user, invoice) =>
      reversePayment(invoice.payments.find(isPaymentSucceeded), 'Mistake'),
  },
  {
    weight: 1,
    isManagerOnly: true,
    collection: 'invoices',
    filter: invoice => invoice.status !== 'void' && invoice.paidCents === 0,
    build: (user, invoice) => voidInvoice(invoice),
  },
  {
    weight: 3,
    isManagerOnly: true,
    collection: 'unappliedPayments',
    build: (user, payment) => {
      const invoice = user.pick(
        'invoices',
        record => getBalanceCents(record) >= payment.amountCents,
      );
      return invoice
        ? applyUnappliedPayment(payment, invoice)
        : dismissUnappliedPayment(payment, 'Returned');
    },
  },
];

export const ESTIMATE_OPERATIONS = [
  {
    weight: 1.5,
    collection: 'jobs',
    build: (user, { id: jobId, clientId }) =>
      createDocument('estimate', {
        clientId,
        jobId,
        title: user.createText(),
        lineItems: [user.buildLine()],
      }),
  },
  {
    weight: 1.5,
    collection: 'estimates',
    filter: isDraft,
    build: editDocument('estimate'),
  },
  {
    weight: 3,
    collection: 'estimates',
    filter: estimate => estimate.status !== 'approved',
    build: ({ random }, estimate) =>
      random.helpers.arrayElement([
        sendEstimate(estimate),
        declineEstimate(estimate),
        approveEstimate(estimate, { signerName: 'Dana', signaturePath: null }),
      ]),
  },
  {
    weight: 1,
    isManagerOnly: true,
    collection: 'estimates',
    filter: estimate => estimate.status === 'approved',
    build: (user, estimate) =>
      createJob({
        ...buildJobFields(user, estimate.clientId),
        estimateId: estimate.id,
      }),
  },
];

export const PRICE_BOOK_OPERATIONS = [
  {
    weight: 1,
    isManagerOnly: true,
    build: user => savePriceBookItem(user.buildLine()),
  },
  {
    weight: 2,
    isManagerOnly: true,
    collection: 'priceBookItems',
    build: (user, item) =>
      user.random.datatype.boolean(0.3)
        ? deletePriceBookItem(item)
        : savePriceBookItem({ ...item, ...user.buildPrice() }, item),
  },
];
