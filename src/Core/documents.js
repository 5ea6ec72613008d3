/* A document is an invoice or an estimate. */

export const formatDocumentNumber = document =>
  document.number ?? 'Number pending';

/** Newest first. Numbers compare by length first, so INV-10000 precedes INV-9999. Unnumbered documents lead. */
const compareDocuments = (first, second) => {
  if (first.number && second.number) {
    return (
      second.number.length - first.number.length ||
      (second.number > first.number ? 1 : -1)
    );
  }
  if (first.number || second.number) {
    return first.number ? 1 : -1;
  }
  return Date.parse(second.createdAt) - Date.parse(first.createdAt);
};

export const sortDocuments = documents => [...documents].sort(compareDocuments);

/** Returns the address of the client's page, or null until the server has issued the document. */
export const getClientPageUrl = (document, serverUrl) =>
  document.publicToken
    ? `${serverUrl}/documents/${document.publicToken}`
    : null;
