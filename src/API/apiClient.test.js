import { buildFetch, buildResponse } from '../../test/fakes/fetch';
import { createApiClient } from './apiClient';

const CREDENTIALS = {
  serverUrl: 'https://tallyvan.test',
  accessToken: 'old-access',
  refreshToken: 'old-refresh',
};
const NEW_TOKENS = { accessToken: 'new-access', refreshToken: 'new-refresh' };
const UNAUTHORIZED = { code: 'unauthorized', message: 'Sign in again.' };

const answerNewTokenOnly = ({ headers }) =>
  headers.get('Authorization') === 'Bearer new-access'
    ? { items: [] }
    : buildResponse(401, UNAUTHORIZED);

const createClient = (routes, saveCredentials = jest.fn()) => {
  const fetch = buildFetch({
    'GET /members': answerNewTokenOnly,
    'POST /auth/refresh': NEW_TOKENS,
    ...routes,
  });
  const onSessionEnd = jest.fn();
  const api = createApiClient({ fetch, saveCredentials, onSessionEnd });
  api.setCredentials(CREDENTIALS);
  return { api, fetch, onSessionEnd };
};

test('concurrent requests share one refresh', async () => {
  const { api, fetch } = createClient();

  const results = await Promise.all([1, 2, 3].map(() => api.GET('/members')));

  expect(results).toEqual([{ items: [] }, { items: [] }, { items: [] }]);
  expect(fetch.requests.filter(({ method }) => method === 'POST')).toHaveLength(
    1,
  );
});

test('rotated tokens are not used unless they were stored', async () => {
  const { api } = createClient({}, () => Promise.reject(new Error('Locked')));

  await expect(api.GET('/members')).rejects.toThrow('Locked');
  expect(api.getCredentials()).toEqual(CREDENTIALS);
});

test('a refused refresh ends the session once', async () => {
  const { api, onSessionEnd } = createClient({
    'POST /auth/refresh': buildResponse(401, UNAUTHORIZED),
  });

  await Promise.allSettled([api.GET('/members'), api.GET('/members')]);

  expect(onSessionEnd.mock.calls).toEqual([['unauthorized']]);
});

test.each([
  ['a server error', buildResponse(500, { code: 'internal' })],
  ['a rate limit', buildResponse(429, { code: 'rate_limited' })],
  ['a captive portal', new Response('<html>Log in</html>', { status: 403 })],
])('%s on refresh keeps the session', async (_, response) => {
  const { api, onSessionEnd } = createClient({
    'POST /auth/refresh': response,
  });

  await expect(api.GET('/members')).rejects.toThrow();
  expect(onSessionEnd).not.toHaveBeenCalled();
});

test("an error carries the server's status, code, field and message", async () => {
  const body = { code: 'validation', field: 'name', message: 'Enter a name.' };
  const { api } = createClient({ 'POST /clients': buildResponse(422, body) });

  await expect(api.POST('/clients', { body: {} })).rejects.toMatchObject({
    status: 422,
    ...body,
  });
});

test('a request without an answer is aborted at its timeout', async () => {
  const { api } = createClient({
    'GET /members': ({ signal }) =>
      new Promise((resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', reject);
      }),
  });

  await expect(api.GET('/members', { timeoutMs: 1 })).rejects.toMatchObject({
    status: 0,
    code: 'timeout',
  });
});

test("a request is not repeated with the next member's token", async () => {
  const { api, fetch } = createClient();

  const request = api.GET('/members');
  api.setCredentials({ ...CREDENTIALS, ...NEW_TOKENS });

  await expect(request).rejects.toMatchObject({ code: 'signed_out' });
  expect(fetch.requests).toHaveLength(1);
});

test('a file transfer is repeated after a refresh', async () => {
  const { api } = createClient();
  const transfer = async (url, { Authorization }) => ({
    url,
    status: Authorization === 'Bearer new-access' ? 200 : 401,
  });

  await expect(api.transferFile('/photos/1', transfer)).resolves.toEqual({
    url: 'https://tallyvan.test/photos/1',
    status: 200,
  });
});
