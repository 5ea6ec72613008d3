import { buildInsert, buildUpdate } from '../../Core/changes';
import { formatReceiptText } from '../../Core/documentText';
import { getDocumentContext } from '../Documents/documentThunks';
import { queueChanges } from '../Queue/queueThunks';
import { selectInvoiceById } from '../Records/recordSelectors';
import { buildIssueChange } from './invoiceThunks';

/** Queues a payment of {amountCents, method, reference, receivedAt} and resolves with its id. */
export const recordPayment =
  (invoice, fields) => async (dispatch, getState) => {
    const insert = buildInsert('payments', {
      ...fields,
      invoiceId: invoice.id,
      clientId: invoice.clientId,
    });
    // The draft is issued by its own change, so its issue date is the day of the tap even for a backdated payment.
    await dispatch(
      queueChanges([buildIssueChange(getState(), invoice), insert]),
    );
    return insert.payload.id;
  };

export const reversePayment = (payment, reversalReason) =>
  queueChanges([
    buildUpdate('payments', payment, { status: 'refunded', reversalReason }),
  ]);

export const applyUnappliedPayment =
  (payment, invoice) => (dispatch, getState) =>
    dispatch(
      queueChanges([
        buildIssueChange(getState(), invoice),
        // Without the original invoiceId, buildUpdate also sends an invoiceId that equals it.
        buildUpdate(
          'unapplied_payments',
          { id: payment.id },
          { status: 'applied', invoiceId: invoice.id },
        ),
      ]),
    );

export const dismissUnappliedPayment = (payment, dismissalReason) =>
  queueChanges([
    buildUpdate('unapplied_payments', payment, {
      status: 'dismissed',
      dismissalReason,
    }),
  ]);

/** Opens the share sheet with a text receipt. payment is {amountCents, method, reference, receivedAt}. */
export const shareReceipt =
  (invoiceId, payment) =>
  (_dispatch, getState, { platform }) => {
    const invoice = selectInvoiceById(getState(), invoiceId);
    const context = getDocumentContext(getState(), invoice);
    return platform.fileSharer.shareText({
      message: formatReceiptText(invoice, payment, context),
      title: `Receipt from ${context.organisation.name}`,
    });
  };
