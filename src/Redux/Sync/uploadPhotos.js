import { isChangeUnsent, listSendableChanges } from '../../Core/queueRules';
import { selectIsPhotoQueued } from '../Queue/queueSelectors';
import { createIndexSelector } from '../Records/createIndexSelector';
import { selectJobs } from '../Records/recordSelectors';
import {
  buildRejection,
  recordFailedAttempt,
  recordResults,
} from './changeResults';

const MISSING_FILE_ERROR = {
  code: 'missing_file',
  message: 'The photo is no longer on this phone.',
};

const selectJobsByPhoto = createIndexSelector(selectJobs, job =>
  job.photos.map(photo => photo.id),
);

/** Returns the uploadable photo with the fewest attempts, so that one failing photo does not block the rest. */
const findNextPhoto = changes => {
  const unsentJobIds = changes
    .filter(change => change.table === 'jobs' && change.op === 'insert')
    .filter(isChangeUnsent)
    .map(change => change.payload.id);
  return listSendableChanges(changes)
    .filter(change => change.table === 'photos')
    .filter(change => !unsentJobIds.includes(change.payload.jobId))
    .sort((a, b) => a.attempts - b.attempts || a.sequence - b.sequence)[0];
};

const uploadPhoto = async ({ api, fileStore, storage }, change) => {
  const { id, jobId } = change.payload;
  const fileName = storage.photos.getFileName(id, 'full');
  if (!(await fileStore.getUri(fileName))) {
    return buildRejection(change, MISSING_FILE_ERROR);
  }
  try {
    await api.transferFile(`/jobs/${jobId}/photos`, (url, headers) =>
      fileStore.uploadFile(fileName, url, headers, {
        id,
        createdAt: change.createdAt,
      }),
    );
    return { id: change.id, status: 'applied' };
  } catch (error) {
    if (error.isRefusal && error.status !== 401) {
      return buildRejection(change, error);
    }
    throw error;
  }
};

/** Uploads the queued photos one at a time. Calls onPhotoSettled after each answer. */
export const uploadPhotos = async (session, onPhotoSettled) => {
  while (session.canReachNetwork()) {
    const change = findNextPhoto(session.getState().queue.changes);
    if (!change) {
      return;
    }
    try {
      const result = await uploadPhoto(session, change);
      await recordResults(session, [change], [result]);
    } catch (error) {
      await recordFailedAttempt(session, [change]);
      throw error;
    }
    onPhotoSettled();
  }
};

/** Deletes the files of photos that are neither queued nor on a job that the member can see. */
export const sweepPhotos = session =>
  session.storage.photos.sweep(photoId => {
    const state = session.getState();
    return (
      selectIsPhotoQueued(state, photoId) ||
      selectJobsByPhoto(state, photoId).length > 0
    );
  });
