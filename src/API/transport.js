import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

const DEFAULT_TIMEOUT_MS = 20_000;

/**
 * Returns sendRequest(method, path, options), which takes openapi-fetch's options and timeoutMs, and resolves with
 * the response data or rejects with an ApiError.
 */
export const createTransport = fetch => {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ fetch });

  return async (
    method,
    path,
    { timeoutMs = DEFAULT_TIMEOUT_MS, ...options },
  ) => {
    // Android's HTTP stack has no timeout of its own.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    let result;
    try {
      result = await client.request(method, path, {
        ...options,
        signal: controller.signal,
      });
    } catch (cause) {
      const code = controller.signal.aborted ? 'timeout' : 'network';
      throw new ApiError(0, { code }, cause);
    } finally {
      clearTimeout(timer);
    }
    if (!result.response.ok) {
      throw new ApiError(result.response.status, result.error);
    }
    return result.data;
  };
};

const parseErrorBody = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Runs a file transfer that resolves with {status, body?}, and rejects with an ApiError unless the status is 2xx. */
export const runFileTransfer = async transfer => {
  let result;
  try {
    result = await transfer();
  } catch (cause) {
    throw new ApiError(0, { code: 'network' }, cause);
  }
  if (result.status < 200 || result.status >= 300) {
    throw new ApiError(result.status, parseErrorBody(result.body));
  }
  return result;
};
