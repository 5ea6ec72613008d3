const PDF_EXTENSION = '.pdf';

/** The recipient sees this name. */
export const getPdfFileName = documentNumber => documentNumber + PDF_EXTENSION;

export const deleteStoredPdfs = async fileStore => {
  const fileNames = await fileStore.listFiles();
  await Promise.all(
    fileNames
      .filter(fileName => fileName.endsWith(PDF_EXTENSION))
      .map(fileName => fileStore.deleteFile(fileName)),
  );
};
