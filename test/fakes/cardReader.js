const createReaderError = code =>
  Object.assign(new Error(`The card reader failed with code "${code}".`), {
    code,
  });

/** A read waits until the test calls tapCard or failRead. `reads` records each request. */
export const buildCardReader = ({
  isSupported = true,
  readerType = 'proximity_reader',
  prepareErrorCode = null,
} = {}) => {
  const reads = [];
  let pendingRead = null;
  const failRead = code => pendingRead?.reject(createReaderError(code));
  return {
    reads,
    failRead,
    tapCard: (cardRead = { paymentCardData: 'encrypted-card' }) =>
      pendingRead.resolve(cardRead),
    readerType,
    isSupported: async () => isSupported,
    async prepare() {
      if (prepareErrorCode) {
        throw createReaderError(prepareErrorCode);
      }
    },
    readCard: request =>
      new Promise((resolve, reject) => {
        reads.push(request);
        pendingRead = { resolve, reject };
      }),
    cancelRead: async () => failRead('cancelled'),
  };
};
