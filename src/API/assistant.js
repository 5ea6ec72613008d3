// The server gives the model 60 seconds.
const REPLY_TIMEOUT_MS = 75_000;
export const THREAD_PAGE_SIZE = 30;

/** @returns {Promise<import('./schema').components['schemas']['AssistantReply']>} */
export const postAssistantMessage = (api, message, attachment) =>
  api.POST('/assistant', {
    body: { message, ...attachment },
    timeoutMs: REPLY_TIMEOUT_MS,
  });

/** @returns {Promise<import('./schema').components['schemas']['AssistantMessagePage']>} */
export const getAssistantMessages = (api, cursor) =>
  api.GET('/assistant/messages', {
    params: { query: { cursor, limit: THREAD_PAGE_SIZE } },
  });
