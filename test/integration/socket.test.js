import http from 'node:http';
import { Server } from 'socket.io';
import { listenOnLoopback, waitUntil } from '../../dev/stack/network';
import { openSocket } from '../../src/API/socket';

let server;
let socket;

/** Connects with the token 'first' to a server that accepts only `acceptedTokens`. A refresh gives 'second'. */
const connect = async acceptedTokens => {
  const httpServer = http.createServer();
  server = new Server(httpServer);
  server.use((client, next) =>
    next(
      acceptedTokens.has(client.handshake.auth.token)
        ? undefined
        : new Error('unauthorized'),
    ),
  );
  server.on('connection', client => client.emit('ready'));
  const credentials = {
    serverUrl: await listenOnLoopback(httpServer),
    accessToken: 'first',
  };
  const api = {
    getCredentials: () => credentials,
    refreshTokens: async () => {
      credentials.accessToken = 'second';
    },
  };
  const onSignal = jest.fn();
  socket = openSocket(api, onSignal);
  socket.setIsEnabled(true);
  await waitUntil(() => onSignal.mock.calls.length === 1);
  return onSignal;
};

const listConnectedTokens = () =>
  [...server.sockets.sockets.values()].map(
    client => client.handshake.auth.token,
  );

afterEach(async () => {
  socket.setIsEnabled(false);
  await server.close();
});

test('record:changed signals a sync', async () => {
  const onSignal = await connect(new Set(['first']));

  server.emit('record:changed', { table: 'jobs' });

  await waitUntil(() => onSignal.mock.calls.length > 1);
  expect(onSignal).toHaveBeenCalledTimes(2);
});

test('a refused handshake is repeated with a refreshed token', async () => {
  await connect(new Set(['second']));

  expect(listConnectedTokens()).toEqual(['second']);
});

test('a socket that the server closes reconnects with a refreshed token', async () => {
  const onSignal = await connect(new Set(['first', 'second']));

  server.disconnectSockets();

  await waitUntil(() => onSignal.mock.calls.length > 1);
  expect(listConnectedTokens()).toEqual(['second']);
});
