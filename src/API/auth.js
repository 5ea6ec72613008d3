/** @returns {Promise<{accessToken: string, refreshToken: string, memberId: string, orgId: string}>} */
export const postLogin = (api, serverUrl, { email, password }) =>
  api.sendPublicRequest('POST', '/auth/login', {
    baseUrl: serverUrl,
    body: { email, password },
  });

export const postLogout = (api, { serverUrl, refreshToken }) =>
  api.sendPublicRequest('POST', '/auth/logout', {
    baseUrl: serverUrl,
    body: { refreshToken },
  });
