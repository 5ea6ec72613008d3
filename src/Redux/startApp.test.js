import { failRequest, startSyncedDevice } from '../../test/scriptedServer';
import { buildInsert } from '../Core/changes';
import { savePreference, selectServerUrl } from './Preferences/preferences';
import { selectIsOnline, selectUnsentCount } from './Sync/syncSelectors';
import { recheckConnection } from './Sync/syncThunks';

const startOffline = async answerHealthCheck => {
  const { device, server } = await startSyncedDevice();
  server.routes['GET /healthz'] = answerHealthCheck;
  device.setIsOnline(false);
  await device.queue(buildInsert('clients', { name: 'Dana Reyes' }));
  return { device, server };
};

test('a connection that returned unreported in the background is found on foreground', async () => {
  const { device, server } = await startOffline({});
  device.setIsForeground(false);

  device.setIsForeground(true);

  await device.waitForState(state => selectUnsentCount(state) === 0);
  expect(server.listSentChanges()).toHaveLength(1);
});

test('a phone whose check gets no answer stays offline', async () => {
  const { device } = await startOffline(failRequest);

  await device.dispatch(recheckConnection());

  expect(device.select(selectIsOnline)).toBe(false);
});

test("tokens that outlive the preferences restore the server's address", async () => {
  const { device } = await startSyncedDevice();
  const expectedUrl = device.select(selectServerUrl);
  await device.dispatch(savePreference('serverUrl', 'https://default.test'));

  await device.launch();

  expect(device.select(selectServerUrl)).toBe(expectedUrl);
});
