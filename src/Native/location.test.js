import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { location } from './location';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  getCurrentPosition: jest.fn(),
  setRNConfiguration: jest.fn(),
}));

test.each([
  [{ fine: 'denied', coarse: 'granted' }, 'granted'],
  [{ fine: 'denied', coarse: 'denied' }, 'undetermined'],
  [{ whenInUse: 'blocked' }, 'denied'],
  [{ whenInUse: 'unavailable' }, 'denied'],
])('the statuses %j are the permission %s', async (statuses, expected) => {
  checkMultiple.mockResolvedValueOnce(statuses);

  expect(await location.getPermission()).toBe(expected);
});

test('a request that the user refuses is denied', async () => {
  requestMultiple.mockResolvedValueOnce({ fine: 'denied', coarse: 'denied' });

  expect(await location.requestPermission()).toBe('denied');
});

test('a request asks for foreground location only', async () => {
  const expectedPermissions = {
    ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
    android: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
    ],
  };

  await location.requestPermission();

  expect(requestMultiple).toHaveBeenLastCalledWith(
    expectedPermissions[Platform.OS],
  );
});

test('getPosition returns lat and lng', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(onSuccess =>
    onSuccess({ coords: { latitude: 39.75, longitude: -84.19 } }),
  );

  expect(await location.getPosition()).toEqual({ lat: 39.75, lng: -84.19 });
});

test('getPosition uses the network when GPS has no fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation(
    (onSuccess, onError, { enableHighAccuracy }) =>
      enableHighAccuracy
        ? onError({ code: 3, message: 'Timed out' })
        : onSuccess({ coords: { latitude: 39.7, longitude: -84.2 } }),
  );

  expect(await location.getPosition()).toEqual({ lat: 39.7, lng: -84.2 });
});

test('getPosition rejects when there is no fix', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3, message: 'Timed out' }),
  );

  await expect(location.getPosition()).rejects.toThrow('code 3: Timed out');
});
