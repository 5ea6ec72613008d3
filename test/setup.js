import { idleCallbackGlobals } from './fakes/idleCallbacks';

Object.assign(global, idleCallbackGlobals);

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

jest.mock('react-native/Libraries/Modal/Modal', () => require('./fakes/Modal'));
