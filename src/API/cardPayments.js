/** @typedef {import('./schema').components['schemas']['CardSession']} CardSession */

// The server waits for the gateway inside these requests.
const TIMEOUT_MS = 25_000;

const postStep = step => (api, id, body) =>
  api.POST(`/payments/card-sessions/{id}/${step}`, {
    params: { path: { id } },
    body,
    timeoutMs: TIMEOUT_MS,
  });

// Every request here is safe to repeat.

/** @returns {Promise<CardSession>} */
export const createCardSession = (api, body) =>
  api.POST('/payments/card-sessions', { body, timeoutMs: TIMEOUT_MS });

/** @returns {Promise<CardSession>} */
export const getCardSession = (api, id) =>
  api.GET('/payments/card-sessions/{id}', {
    params: { path: { id } },
    timeoutMs: TIMEOUT_MS,
  });

export const reportReaderReady = postStep('ready');
export const submitCardRead = postStep('read');
export const cancelCardSession = postStep('cancel');

/** @returns {Promise<import('./schema').components['schemas']['CardRefund']>} */
export const requestCardRefund = (api, id, reason) =>
  api.POST('/payments/{id}/refund', {
    params: { path: { id } },
    body: { reason },
    timeoutMs: TIMEOUT_MS,
  });
