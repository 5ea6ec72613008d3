import { TurboModuleRegistry } from 'react-native';
import { getDevelopmentServerUrl } from './developmentServer';

test.each([
  [
    'http://192.168.1.20:8081/index.bundle?dev=true',
    'http://192.168.1.20:8080',
  ],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:8080'],
  ['file:///Tallyvan.app/main.jsbundle', null],
  ['assets://index.android.bundle', null],
])('the bundle URL %s gives the server %s', (scriptURL, expectedUrl) => {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValueOnce({ getConstants: () => ({ scriptURL }) });

  expect(getDevelopmentServerUrl()).toBe(expectedUrl);
});
