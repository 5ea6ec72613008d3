export const buildResponse = (status, body) =>
  new Response(JSON.stringify(body), {
    status,
    headers: { 'Content-Type': 'application/json' },
  });

/**
 * Returns a fetch that answers from `routes`: {'GET /path': body | Response | request => either}, where request is
 * {method, path, query, body, headers, signal}. An unlisted route fails like an unreachable server. fetch.requests
 * records every request.
 */
export const buildFetch = (routes = {}) => {
  const fetch = async rawRequest => {
    const url = new URL(rawRequest.url);
    const text = await rawRequest.text();
    const request = {
      method: rawRequest.method,
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      body: text ? JSON.parse(text) : undefined,
      headers: rawRequest.headers,
      signal: rawRequest.signal,
    };
    fetch.requests.push(request);
    const route = routes[`${request.method} ${request.path}`];
    if (route === undefined) {
      throw new TypeError('Network request failed');
    }
    const answer = typeof route === 'function' ? await route(request) : route;
    return answer instanceof Response
      ? answer.clone()
      : buildResponse(200, answer);
  };
  fetch.requests = [];
  return fetch;
};
