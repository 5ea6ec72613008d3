import { signIn } from '../src/Redux/Session/sessionThunks';
import { createDevice } from './createDevice';
import { buildMember, buildOrganisation } from './factories';
import { buildFetch, buildResponse } from './fakes/fetch';

const LOGIN = { email: 'morgan@northside.example', password: 'correct horse' };

export const buildRefusal = (status, code) =>
  buildResponse(status, { code, message: `Refused with ${code}.` });

export const failRequest = () => {
  throw new TypeError('Network request failed');
};

/**
 * Returns a server whose answers a test scripts. A full sync sends `server.records`, and an incremental one the next
 * entry of `server.pages`. server.answerChange(change) gives each result, and `server.routes` can be overridden.
 */
const createScriptedServer = records => {
  const server = {
    member: buildMember(),
    organisation: buildOrganisation(),
    records,
    pages: [],
    answerChange: () => ({ status: 'applied' }),
    buildPage: fields => ({
      cursor: 'cursor',
      hasMore: false,
      requiresFullSync: false,
      organisation: server.organisation,
      members: [server.member],
      services: { mail: true, cardGateway: false, assistant: false },
      tombstones: [],
      ...fields,
    }),
    listRequests: path =>
      server.fetch.requests.filter(request => request.path === path),
    listSentChanges: () =>
      server.listRequests('/changes').flatMap(({ body }) => body.changes),
    restoreRoutes: () => Object.assign(server.routes, defaultRoutes),
  };
  const issueTokens = () => ({
    accessToken: `access-${server.fetch.requests.length}`,
    refreshToken: `refresh-${server.fetch.requests.length}`,
    memberId: server.member.id,
    orgId: server.organisation.id,
  });
  const defaultRoutes = {
    'POST /auth/login': issueTokens,
    'POST /auth/refresh': issueTokens,
    'POST /auth/logout': {},
    'GET /sync': ({ query }) =>
      server.buildPage(query.since ? server.pages.shift() : server.records),
    'POST /changes': ({ body }) => ({
      results: body.changes.map(change => ({
        id: change.id,
        conflict: false,
        ...server.answerChange(change),
      })),
    }),
  };
  server.routes = { ...defaultRoutes };
  server.fetch = buildFetch(server.routes);
  return server;
};

let devices = [];

afterEach(() => {
  devices.forEach(device => device.kill());
  devices = [];
});

export const signInAndSync = async device => {
  await device.dispatch(signIn(LOGIN));
  await device.sync();
};

/** Returns {device, server}: a device that has signed in to a scripted server and cached its `records`. */
export const startSyncedDevice = async (records = {}, deviceOptions = {}) => {
  const server = createScriptedServer(records);
  const device = createDevice({ fetch: server.fetch, ...deviceOptions });
  devices.push(device);
  await device.launch();
  await signInAndSync(device);
  return { device, server };
};

/** Returns the entries of the device's database of `kind`: 'cache', 'queue' or 'values'. */
export const getDatabase = (device, kind) =>
  [...device.storage.databases].find(([name]) => name.startsWith(kind))[1];

export const restartOffline = async device => {
  device.setIsOnline(false);
  await device.launch();
  await device.sync();
};
