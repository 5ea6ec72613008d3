import { formatChangeCount } from '../../Core/changeDescription';
import { formatCount, joinDetails } from '../../Core/text';
import { selectFlaggedChanges, selectNotices } from '../Queue/queueSelectors';
import {
  selectIsOnline,
  selectIsServerFailing,
  selectIsStorageFailing,
  selectSyncProgress,
  selectUnsentCount,
} from './syncSelectors';

const selectConnectionProblem = state => {
  if (!selectIsOnline(state)) {
    return 'Offline';
  }
  return selectIsServerFailing(state) ? "Can't reach the server" : null;
};

/**
 * Returns {kind, message, fraction?} for the most important thing to know about syncing, or null when all is well.
 * A change that is on its way over a working connection is not one.
 */
export const selectSyncSummary = state => {
  const problem = selectConnectionProblem(state);
  const flaggedCount = selectFlaggedChanges(state).length;
  const waitingCount = selectUnsentCount(state) - flaggedCount;
  const connectionText =
    problem &&
    joinDetails(
      problem,
      waitingCount > 0 && `${formatChangeCount(waitingCount)} not synced yet`,
    );
  const progress = selectSyncProgress(state);
  const noticeCount = selectNotices(state).length;

  if (flaggedCount > 0) {
    const verb = flaggedCount === 1 ? 'needs' : 'need';
    const reviewText = `${formatChangeCount(flaggedCount)} ${verb} review`;
    return { kind: 'review', message: joinDetails(reviewText, connectionText) };
  }
  if (problem) {
    return { kind: 'offline', message: connectionText };
  }
  if (selectIsStorageFailing(state)) {
    return { kind: 'storage', message: "This phone's storage is full" };
  }
  if (progress) {
    const fraction = Math.min(
      progress.receivedCount / Math.max(progress.totalCount, 1),
      1,
    );
    const message = `Loading your records · ${Math.floor(fraction * 100)}%`;
    return { kind: 'progress', message, fraction };
  }
  if (noticeCount > 0) {
    const message = `${formatCount(noticeCount, 'sync notice')} to read`;
    return { kind: 'notice', message };
  }
  return null;
};
