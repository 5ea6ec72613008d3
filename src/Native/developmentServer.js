import { TurboModuleRegistry } from 'react-native';

const SERVER_PORT = 8080;

/** Returns the API's address on the machine that runs Metro, or null for an embedded bundle. */
export const getDevelopmentServerUrl = () => {
  const { scriptURL } =
    TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  const host = scriptURL.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1];
  return host ? `http://${host}:${SERVER_PORT}` : null;
};
