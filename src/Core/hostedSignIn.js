// React Native's URL is a partial polyfill, so the origin is matched directly.
const ORIGIN_PATTERN = /^(https?):\/\/([^/?#\\]+)/i;
const DEFAULT_PORT_PATTERNS = { http: /:80$/, https: /:443$/ };
const TOKEN_FIELDS = ['accessToken', 'refreshToken', 'memberId', 'orgId'];

const getOrigin = url => {
  const [, scheme, authority] = ORIGIN_PATTERN.exec(url?.toLowerCase()) ?? [];
  return (
    scheme &&
    `${scheme}://${authority.replace(DEFAULT_PORT_PATTERNS[scheme], '')}`
  );
};

/** Returns true when url, a full URL or an origin, has exactly the origin of serverUrl. */
export const hasServerOrigin = (url, serverUrl) => {
  const origin = getOrigin(url);
  return Boolean(origin) && origin === getOrigin(serverUrl);
};

/** Returns the tokens in a WebView message, or null unless it is well formed and from the server's origin. */
export const readTokenMessage = ({ url, data }, serverUrl) => {
  if (!hasServerOrigin(url, serverUrl)) {
    return null;
  }
  try {
    const message = JSON.parse(data);
    const entries = TOKEN_FIELDS.map(field => [field, message[field]]);
    return entries.every(([, value]) => typeof value === 'string')
      ? Object.fromEntries(entries)
      : null;
  } catch {
    return null;
  }
};
