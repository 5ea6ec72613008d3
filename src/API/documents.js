const MISSING_GLYPH_HEADER = 'x-missing-glyph-count';

/** Stores the PDF of a record of table ('invoices' or 'estimates') in fileStore as fileName. */
export const downloadDocumentPdf = async (
  api,
  fileStore,
  { table, id, fileName },
) => {
  const response = await api.transferFile(
    `/${table}/${id}/pdf`,
    (url, headers) => fileStore.downloadFile(fileName, url, headers),
  );
  return {
    missingGlyphCount: Number(response.headers[MISSING_GLYPH_HEADER] ?? 0),
  };
};

export const postDepositReduction = (api, id) =>
  api.POST('/invoices/{id}/deposit-reduction', { params: { path: { id } } });
