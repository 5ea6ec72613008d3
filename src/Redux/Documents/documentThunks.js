import { ApiError } from '../../API/ApiError';
import { downloadDocumentPdf } from '../../API/documents';
import { buildInsert, buildListChanges, buildUpdate } from '../../Core/changes';
import { getClientPageUrl } from '../../Core/documents';
import { formatEstimateText, formatInvoiceText } from '../../Core/documentText';
import { selectServerUrl } from '../Preferences/preferences';
import { queueChanges } from '../Queue/queueThunks';
import {
  selectClientById,
  selectEstimateById,
  selectInvoiceById,
  selectOrganisation,
} from '../Records/recordSelectors';
import { deleteStoredPdfs, getPdfFileName } from '../Storage/pdfStorage';
import { selectIsOnline, selectRecordSyncState } from '../Sync/syncSelectors';
import { syncNow } from '../Sync/syncThunks';

const DOCUMENT_TYPES = {
  invoice: {
    table: 'invoices',
    label: 'Invoice',
    selectById: selectInvoiceById,
    formatText: formatInvoiceText,
  },
  estimate: {
    table: 'estimates',
    label: 'Estimate',
    selectById: selectEstimateById,
    formatText: formatEstimateText,
  },
};

/** Returns the context argument of the functions in Core/documentText. */
export const getDocumentContext = (state, document) => ({
  organisation: selectOrganisation(state),
  client: selectClientById(state, document.clientId),
  clientPageUrl: getClientPageUrl(document, selectServerUrl(state)),
});

/** Queues a new draft of documentType ('invoice' or 'estimate') and resolves with its id. */
export const createDocument = (documentType, fields) => async dispatch => {
  const change = buildInsert(DOCUMENT_TYPES[documentType].table, fields);
  await dispatch(queueChanges([change]));
  return change.payload.id;
};

/** Queues the differences between `document`, as the editor opened it, and the edited fields and lines. */
export const updateDocument = (
  documentType,
  document,
  { lineItems = document.lineItems, ...fields },
) =>
  queueChanges([
    ...buildListChanges('line_items', document.lineItems, lineItems, {
      parentType: documentType,
      parentId: document.id,
    }),
    // After the lines, because the server checks the discount against their subtotal.
    buildUpdate(DOCUMENT_TYPES[documentType].table, document, fields),
  ]);

/**
 * Resolves with {fileName, missingGlyphCount}, or with null when the server is unreachable or lacks a queued change
 * to the document, so that its PDF would differ from the screen.
 */
export const fetchDocumentPdf =
  (documentType, id) =>
  async (dispatch, getState, { api, platform }) => {
    const { table, selectById } = DOCUMENT_TYPES[documentType];
    if (!selectIsOnline(getState())) {
      return null;
    }
    await dispatch(syncNow());
    const number = selectById(getState(), id)?.number;
    if (!number || selectRecordSyncState(getState(), id) !== null) {
      return null;
    }
    const fileName = getPdfFileName(number);
    // A share target can read the file after the sheet closes, so a PDF stays until the next one is fetched.
    await deleteStoredPdfs(platform.fileStore);
    try {
      const result = await downloadDocumentPdf(api, platform.fileStore, {
        table,
        id,
        fileName,
      });
      return { fileName, ...result };
    } catch (error) {
      if (error instanceof ApiError && !error.isRefusal) {
        return null;
      }
      throw error;
    }
  };

/** Opens the share sheet with the stored PDF fileName, or without one with a plain-text summary. */
export const shareDocument =
  (documentType, id, fileName) =>
  (_dispatch, getState, { platform }) => {
    const { label, selectById, formatText } = DOCUMENT_TYPES[documentType];
    const document = selectById(getState(), id);
    const context = getDocumentContext(getState(), document);
    const title = [label, document.number, 'from', context.organisation.name]
      .filter(Boolean)
      .join(' ');
    return fileName
      ? platform.fileSharer.shareFile({
          name: fileName,
          mimeType: 'application/pdf',
          title,
        })
      : platform.fileSharer.shareText({
          message: formatText(document, context),
          title,
        });
  };

/** Shares the link to the client's page. document must have a publicToken. */
export const shareClientPageLink =
  (documentType, document) =>
  (_dispatch, getState, { platform }) => {
    const { organisation, clientPageUrl } = getDocumentContext(
      getState(),
      document,
    );
    const title = `${DOCUMENT_TYPES[documentType].label} ${document.number} from ${organisation.name}`;
    return platform.fileSharer.shareText({
      message: `${title}: ${clientPageUrl}`,
      title,
    });
  };
