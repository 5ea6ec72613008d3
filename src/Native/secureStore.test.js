import * as Keychain from 'react-native-keychain';
import { secureStore } from './secureStore';

jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ...jest.requireActual('../../node_modules/react-native-keychain/src/enums'),
    getGenericPassword: async ({ service }) =>
      credentials.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentials.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => credentials.delete(service),
  };
});

test('each key keeps its own value', async () => {
  await secureStore.setItem('first', 'one');
  await secureStore.setItem('second', 'two');

  expect(await secureStore.getItem('first')).toBe('one');
});

test('a removed key reads as null', async () => {
  await secureStore.setItem('tokens', 'value');
  await secureStore.removeItem('tokens');

  expect(await secureStore.getItem('tokens')).toBeNull();
});

test('a value stays on this device and needs no biometric prompt', async () => {
  await secureStore.setItem('tokens', 'value');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('setItem rejects when the keystore stores nothing', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStore.setItem('tokens', 'value')).rejects.toThrow(
    'did not store key "tokens"',
  );
});
