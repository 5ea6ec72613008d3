import { signInWithTokens } from '../../src/Redux/Session/sessionThunks';
import { createDevice } from '../../test/createDevice';
import { buildPlatform } from '../../test/fakes/platform';
import { openApiSession } from '../stack/apiSession';
import { createFaultyFetch, createUploadingFileStore } from './network';

/** Returns a device of test/createDevice that has signed in to the real server as `member` and synced. */
export const connectDevice = async (
  stack,
  member,
  { injectFault = () => false, onResult, ...deviceOptions } = {},
) => {
  const fetch = createFaultyFetch({ injectFault, onResult });
  const platform = buildPlatform({
    defaultServerUrl: stack.url,
    fileStore: createUploadingFileStore(fetch),
  });
  const device = createDevice({ fetch, platform, ...deviceOptions });
  await device.launch();
  const { tokens } = await openApiSession(stack.url, member);
  await device.dispatch(signInWithTokens(tokens));
  await device.sync();
  return device;
};
