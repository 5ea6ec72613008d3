import { once } from 'node:events';
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Binds `server` to a loopback port (0 selects a free one) and returns its HTTP URL. */
export const listenOnLoopback = async (server, port = 0) => {
  server.listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  return `http://${LOOPBACK_ADDRESS}:${server.address().port}`;
};

/** Closes an HTTP server together with its open connections. */
export const closeHttpServer = async server => {
  server.close().closeAllConnections();
  await once(server, 'close');
};

export const sendJson = (response, status, body) =>
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify(body));

/** Returns `preferredPort` when it is free; 0 returns any free port. Rejects with EADDRINUSE otherwise. */
export const findFreePort = async (preferredPort = 0) => {
  const server = net.createServer();
  await listenOnLoopback(server, preferredPort);
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Polls `condition` until it returns a truthy value, which becomes the result. */
export const waitUntil = async (
  condition,
  { timeoutMs = 30_000, intervalMs = 25, description = 'condition' } = {},
) => {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const result = await condition();
    if (result) {
      return result;
    }
    await sleep(intervalMs);
  }
  throw new Error(`timed out after ${timeoutMs} ms waiting for ${description}`);
};
