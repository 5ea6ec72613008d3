import { createMutex } from '../../Core/mutex';

/** Names and sweeps one member's photo files. `scope` contains no dot. */
export const createPhotoStorage = (fileStore, scope) => {
  const prefix = `photo-${scope}.`;
  const runExclusively = createMutex();

  return {
    // iOS loads a local image only from a path with an extension, and decodes it by content.
    getFileName: (photoId, size) => `${prefix}${photoId}.${size}.jpg`,

    /** Keeps sweeps away from files that `task` saves before it queues their changes. */
    runExclusively,

    /** Deletes the files of each photo for which isRetained(photoId) is false. */
    sweep: isRetained =>
      runExclusively(async () => {
        const fileNames = await fileStore.listFiles();
        await Promise.all(
          fileNames
            .filter(name => name.startsWith(prefix))
            .filter(name => !isRetained(name.split('.')[1]))
            .map(name => fileStore.deleteFile(name)),
        );
      }),
  };
};
