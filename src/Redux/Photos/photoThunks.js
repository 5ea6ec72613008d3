import { buildInsert } from '../../Core/changes';
import { queueChanges } from '../Queue/queueThunks';
import { requireWrite } from '../Storage/StorageError';

/** Copies the picked photos to durable storage, then queues their uploads. Rejects like queueChanges. */
export const queuePhotos =
  (jobId, pickedPhotos) =>
  async (dispatch, getState, { storage, platform }) => {
    const { photos } = storage.getMemberStorage(getState().session.account);
    await photos.runExclusively(async () => {
      const changes = [];
      for (const { uri, width, height, contentType } of pickedPhotos) {
        const change = buildInsert('photos', {
          jobId,
          width,
          height,
          contentType,
        });
        const fileName = photos.getFileName(change.payload.id, 'full');
        await requireWrite(platform.fileStore.saveFile(fileName, uri));
        changes.push(change);
      }
      await dispatch(queueChanges(changes));
    });
  };

/** Resolves with a local URI of the photo in size 'thumbnail' or 'full', downloading it when the phone has no copy. */
export const loadPhotoUri =
  (photoId, size) =>
  async (dispatch, getState, { api, storage, platform: { fileStore } }) => {
    const { photos } = storage.getMemberStorage(getState().session.account);
    const fileName = photos.getFileName(photoId, size);
    const localUri =
      (await fileStore.getUri(fileName)) ??
      (await fileStore.getUri(photos.getFileName(photoId, 'full')));
    if (localUri) {
      return localUri;
    }
    await api.transferFile(`/photos/${photoId}?size=${size}`, (url, headers) =>
      fileStore.downloadFile(fileName, url, headers),
    );
    return fileStore.getUri(fileName);
  };
