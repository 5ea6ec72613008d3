import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

// Android requires both in one request, and the user may grant only the coarse one.
const LOCATION_PERMISSIONS = Platform.select({
  ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  android: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
});

const POSITION_OPTIONS = { maximumAge: 30_000, timeout: 8000 };

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
});

const hasStatus = (statuses, status) =>
  Object.values(statuses).includes(status);

const requestPosition = options =>
  new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) =>
        reject(new Error(`Geolocation failed with code ${code}: ${message}`)),
      { ...POSITION_OPTIONS, ...options },
    );
  });

export const location = {
  /** Android reports a permanent refusal only to a request, so a check there never returns 'denied'. */
  async getPermission() {
    const statuses = await checkMultiple(LOCATION_PERMISSIONS);
    if (hasStatus(statuses, RESULTS.GRANTED)) {
      return 'granted';
    }
    // The library's DENIED means that the permission can still be requested.
    return hasStatus(statuses, RESULTS.DENIED) ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    const statuses = await requestMultiple(LOCATION_PERMISSIONS);
    return hasStatus(statuses, RESULTS.GRANTED) ? 'granted' : 'denied';
  },

  // On Android, high accuracy means GPS alone, which fails indoors and with only the coarse permission.
  getPosition: () =>
    requestPosition({ enableHighAccuracy: true }).catch(() =>
      requestPosition({ enableHighAccuracy: false }),
    ),

  openSettings: () => openSettings('application'),
};
