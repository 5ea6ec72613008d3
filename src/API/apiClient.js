import { ApiError } from './ApiError';
import { createTransport, runFileTransfer } from './transport';

/**
 * @typedef {object} Credentials
 * @property {string} serverUrl
 * @property {string} memberId
 * @property {string} orgId
 * @property {string} accessToken
 * @property {string} refreshToken
 */

const TERMINAL_CODES = ['inactive', 'session_revoked', 'no_organisation'];

const buildSignedOutError = () =>
  new ApiError(0, { code: 'signed_out', message: 'Sign in to continue.' });

/**
 * Creates the app's one HTTP client. saveCredentials(credentials) persists rotated tokens. onSessionEnd(code) is
 * called when the server ends the session, and never for a network error.
 */
export const createApiClient = ({ fetch, saveCredentials, onSessionEnd }) => {
  const sendRequest = createTransport(fetch);
  let activeSession = null;

  // A request that outlives its session must neither use the next member's token nor deliver its result.
  const assertActive = session => {
    if (!session || session !== activeSession) {
      throw buildSignedOutError();
    }
  };

  const endSession = (session, code) => {
    assertActive(session);
    activeSession = null;
    onSessionEnd(code);
    throw buildSignedOutError();
  };

  const rotateTokens = async session => {
    const { serverUrl, refreshToken } = session.credentials;
    let tokens;
    try {
      tokens = await sendRequest('POST', '/auth/refresh', {
        baseUrl: serverUrl,
        body: { refreshToken },
      });
    } catch (error) {
      if (error.isRefusal) {
        endSession(session, error.code);
      }
      throw error;
    }
    assertActive(session);
    // The old refresh token stays valid only until the new one is used, so the new one is stored first.
    const credentials = { ...session.credentials, ...tokens };
    await saveCredentials(credentials);
    session.credentials = credentials;
  };

  const refreshTokens = async (session, rejectedToken) => {
    assertActive(session);
    if (session.credentials.accessToken === rejectedToken) {
      session.refresh ??= rotateTokens(session).finally(() => {
        session.refresh = null;
      });
      await session.refresh;
    }
  };

  const sendAuthorized = async (session, send, canRefresh = true) => {
    assertActive(session);
    const { serverUrl, accessToken } = session.credentials;
    try {
      const result = await send(serverUrl, {
        Authorization: `Bearer ${accessToken}`,
      });
      assertActive(session);
      return result;
    } catch (error) {
      if (TERMINAL_CODES.includes(error.code)) {
        endSession(session, error.code);
      }
      if (error.status !== 401 || !canRefresh) {
        throw error;
      }
      await refreshTokens(session, accessToken);
      return sendAuthorized(session, send, false);
    }
  };

  const createMethod =
    method =>
    (path, options = {}) =>
      sendAuthorized(activeSession, (baseUrl, headers) =>
        sendRequest(method, path, { ...options, baseUrl, headers }),
      );

  return {
    GET: createMethod('GET'),
    POST: createMethod('POST'),
    PATCH: createMethod('PATCH'),
    DELETE: createMethod('DELETE'),

    /** Runs transfer(url, headers), a platform.fileStore upload or download, with the session's token. */
    transferFile: (path, transfer) =>
      sendAuthorized(activeSession, (serverUrl, headers) =>
        runFileTransfer(() => transfer(serverUrl + path, headers)),
      ),

    /** Sends a request that carries no token. `options` must name the baseUrl. */
    sendPublicRequest: sendRequest,

    /** Replaces rejectedToken, unless a refresh already has. */
    refreshTokens: rejectedToken => refreshTokens(activeSession, rejectedToken),

    /** @returns {Credentials|undefined} */
    getCredentials: () => activeSession?.credentials,

    setCredentials: credentials => {
      activeSession = credentials ? { credentials } : null;
    },
  };
};
