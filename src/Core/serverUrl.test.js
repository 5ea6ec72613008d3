import { parseServerUrl } from './serverUrl';

const RELEASE = { allowsInsecureServer: false };

test.each([
  [' App.Example.com ', 'https://app.example.com'],
  ['https://app.example.com:443/', 'https://app.example.com'],
  ['app.example.com:8443', 'https://app.example.com:8443'],
])('%p is the origin %p', (text, expected) => {
  expect(parseServerUrl(text, RELEASE)).toBe(expected);
});

test.each(['', 'app example', 'ftp://example.com', 'user@example.com'])(
  '%p is not an address',
  text => {
    expect(() => parseServerUrl(text, RELEASE)).toThrow('Enter an address');
  },
);

test('a release build refuses HTTP', () => {
  expect(() => parseServerUrl('http://example.com', RELEASE)).toThrow('https');
});

test('a development build accepts HTTP', () => {
  expect(
    parseServerUrl('http://localhost:8080', { allowsInsecureServer: true }),
  ).toBe('http://localhost:8080');
});
