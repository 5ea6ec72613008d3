import http from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { Server } from 'socket.io';
import { listenOnLoopback, sendJson } from '../stack/network';
import { createAccounts } from './accounts';
import { Refusal } from './errors';
import { MEMBER_ROUTES, PUBLIC_ROUTES } from './routes';
import { compareSnapshots } from './syncFeed';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const handleRequest = async (accounts, request) => {
  const { pathname, searchParams } = new URL(request.url, 'http://localhost');
  const routeKey = `${request.method} ${pathname.replace(UUID_PATTERN, '{id}')}`;
  const [status, handler] =
    PUBLIC_ROUTES[routeKey] ?? MEMBER_ROUTES[routeKey] ?? [];
  if (!handler) {
    throw new Refusal(404, 'not_found', 'This needs the full server.');
  }
  const accessToken = request.headers.authorization?.replace('Bearer ', '');
  const body = handler({
    accounts,
    id: pathname.match(UUID_PATTERN)?.[0],
    query: searchParams,
    body: JSON.parse((await readText(request)) || '{}'),
    ...(routeKey in MEMBER_ROUTES && accounts.authenticate(accessToken)),
  });
  return { status, body };
};

const toErrorResponse = error => {
  if (error instanceof Refusal) {
    return error;
  }
  console.error(error);
  return { status: 500, body: { code: 'internal', message: error.message } };
};

const emitChanges = (sockets, previous, next) => {
  for (const member of next.members.values()) {
    for (const { table, records, removedIds } of compareSnapshots(
      previous,
      next,
      member,
    )) {
      for (const id of [...records.map(record => record.id), ...removedIds]) {
        sockets.to(member.id).emit('record:changed', {
          table,
          id,
          updatedAt: new Date().toISOString(),
        });
      }
    }
  }
};

/** Starts the in-memory stand-in for the API. Returns `{url, administration, stop}`. */
export const startMemoryApi = async ({ port = 0 } = {}) => {
  const accounts = createAccounts((previous, next) =>
    emitChanges(sockets, previous, next),
  );
  const server = http.createServer(async (request, response) => {
    const { status, body } = await handleRequest(accounts, request).catch(
      toErrorResponse,
    );
    sendJson(response, status, body);
  });

  const sockets = new Server(server, { transports: ['websocket'] });
  sockets.use((socket, next) => {
    try {
      socket.data.memberId = accounts.authenticate(
        socket.handshake.auth.token,
      ).member.id;
      next();
    } catch (error) {
      next(error);
    }
  });
  sockets.on('connection', socket => {
    socket.join(socket.data.memberId);
    socket.emit('ready');
  });

  return {
    url: await listenOnLoopback(server, port),
    administration: accounts.administration,
    stop: () => {
      server.closeAllConnections();
      return sockets.close();
    },
  };
};
