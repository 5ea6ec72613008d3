const sendRequest = async (url, { method, body, accessToken }) => {
  const response = await fetch(url, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text ? JSON.parse(text) : null };
};

/**
 * Signs in over HTTP. `request` returns `{status, body}`; `get`, `post`, `patch` and `delete`
 * return the body and throw on a status of 400 or above.
 */
export const openApiSession = async (serverUrl, { email, password }) => {
  const login = await sendRequest(`${serverUrl}/auth/login`, {
    method: 'POST',
    body: { email, password },
  });
  if (login.status !== 200) {
    throw new Error(`login as ${email} returned status ${login.status}`);
  }
  const tokens = login.body;

  const request = (method, path, body) =>
    sendRequest(serverUrl + path, {
      method,
      body,
      accessToken: tokens.accessToken,
    });

  const bindMethod = method => async (path, body) => {
    const response = await request(method, path, body);
    if (response.status >= 400) {
      throw new Error(
        `${method} ${path} returned status ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body;
  };

  return {
    tokens,
    request,
    get: bindMethod('GET'),
    post: bindMethod('POST'),
    patch: bindMethod('PATCH'),
    delete: bindMethod('DELETE'),
  };
};
