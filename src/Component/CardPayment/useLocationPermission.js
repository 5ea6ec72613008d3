import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { usePlatform } from '../../Context';

/** Returns isRefused, and requestLocation, which resolves with whether location is allowed. */
const useLocationPermission = () => {
  const { location } = usePlatform();
  const [isRefused, setIsRefused] = useState(false);

  useEffect(() => {
    const checkPermission = async () => {
      const permission = await location.getPermission();
      // Android reports a refusal as undetermined, which must not clear isRefused.
      if (permission !== 'undetermined') {
        setIsRefused(permission === 'denied');
      }
    };
    checkPermission();
    // The user may be back from the phone's settings.
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [location]);

  const requestLocation = async () => {
    const isGranted =
      (await location.getPermission()) === 'granted' ||
      (await location.requestPermission()) === 'granted';
    setIsRefused(!isGranted);
    return isGranted;
  };

  return { isRefused, requestLocation };
};

export default useLocationPermission;
