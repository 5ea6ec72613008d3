import { hasServerOrigin, readTokenMessage } from './hostedSignIn';

const SERVER_URL = 'https://tallyvan.test';
const TOKENS = {
  accessToken: 'access',
  refreshToken: 'refresh',
  memberId: 'member',
  orgId: 'org',
};

test.each([
  'https://tallyvan.test',
  'https://TALLYVAN.test:443/app/sign-in?appearance=dark',
])('%s has the server origin', url => {
  expect(hasServerOrigin(url, SERVER_URL)).toBe(true);
});

test.each([
  'https://tallyvan.test.other.test/',
  'https://tallyvan.test@other.test/',
  'https://tallyvan.test:8443/',
  'http://tallyvan.test/',
  'about:blank',
  undefined,
])('%s does not have the server origin', url => {
  expect(hasServerOrigin(url, SERVER_URL)).toBe(false);
});

test('a message from the server yields only its token fields', () => {
  const data = JSON.stringify({ ...TOKENS, serverUrl: 'https://other.test' });

  expect(readTokenMessage({ url: SERVER_URL, data }, SERVER_URL)).toEqual(
    TOKENS,
  );
});

test.each([
  [
    'from another origin',
    { url: 'https://other.test', data: JSON.stringify(TOKENS) },
  ],
  ['that is not JSON', { url: SERVER_URL, data: 'ready' }],
  ['that is null', { url: SERVER_URL, data: 'null' }],
  [
    'without a refresh token',
    { url: SERVER_URL, data: '{"accessToken":"access"}' },
  ],
])('a message %s is ignored', (_name, message) => {
  expect(readTokenMessage(message, SERVER_URL)).toBeNull();
});
