/** A failed write of something the user entered. `message` is fit to show them. */
export class StorageError extends Error {
  constructor(cause) {
    super(
      "Couldn't save on this phone. Free up some storage space and try again.",
      { cause },
    );
    this.name = 'StorageError';
    this.code = 'storage';
  }
}

/** Resolves like `write`, and rejects with a StorageError. */
export const requireWrite = write =>
  write.catch(cause => {
    throw new StorageError(cause);
  });
