import { getBackoffDelayMs } from '../../Core/backoff';

/**
 * Runs `task` one call at a time while canRun() is true. Requests made during a run coalesce into one more run, and
 * a failed run repeats with back-off.
 */
export const createTaskRunner = (task, { canRun, onError }) => {
  let isRequested = false;
  let isRunning = false;
  let completion;
  let failureCount = 0;
  let retryTimer;

  const cancelRetry = () => clearTimeout(retryTimer);

  const runUntilIdle = async () => {
    isRunning = true;
    while (isRequested && canRun()) {
      isRequested = false;
      cancelRetry();
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        if (canRun()) {
          onError(error);
          retryTimer = setTimeout(requestRun, getBackoffDelayMs(failureCount));
          failureCount++;
        }
      }
    }
    isRunning = false;
  };

  /** Resolves, and never rejects, once a run that started after this call has ended or cannot start. */
  const requestRun = () => {
    isRequested = true;
    if (!isRunning) {
      completion = runUntilIdle();
    }
    return completion;
  };

  return { requestRun, cancelRetry };
};
