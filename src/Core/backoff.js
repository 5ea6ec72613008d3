const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 30_000;

/** Returns an exponential delay. Its jitter keeps phones from retrying together after an outage. */
export const getBackoffDelayMs = retryCount =>
  Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS) *
  (0.5 + Math.random() / 2);
