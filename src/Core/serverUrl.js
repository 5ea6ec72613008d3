// React Native's URL is a partial polyfill that accepts almost any text.
const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9](?:[a-z0-9.-]*[a-z0-9])?|\[[0-9a-f:]+\])(?::(\d{1,5}))?\/*$/;
const DEFAULT_PORTS = { http: '80', https: '443' };

/** Returns the origin that `text` names. Throws an Error with a message for the user when it names none. */
export const parseServerUrl = (text, { allowsInsecureServer }) => {
  const match = SERVER_URL_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    throw new Error('Enter an address such as app.example.com.');
  }
  const [, scheme = 'https', host, port = DEFAULT_PORTS[scheme]] = match;
  if (scheme === 'http' && !allowsInsecureServer) {
    throw new Error('The address must start with https://.');
  }
  return `${scheme}://${host}${port === DEFAULT_PORTS[scheme] ? '' : `:${port}`}`;
};
