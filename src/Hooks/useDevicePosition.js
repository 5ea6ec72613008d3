import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

import { usePlatform } from '../Context';

const REFRESH_INTERVAL_MS = 120_000;

const readLocation = async location => {
  const permission = await location.getPermission();
  // Without a position there is no distance chip, which needs no message.
  const position =
    permission === 'granted'
      ? await location.getPosition().catch(() => null)
      : null;
  return { permission, position };
};

/**
 * The device's position while the screen is focused and isEnabled, or null.
 * Only requestPermission shows the system prompt.
 */
export const useDevicePosition = isEnabled => {
  const { location } = usePlatform();
  const [reading, setReading] = useState({ permission: null, position: null });

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const refresh = () => {
        if (AppState.currentState !== 'background') {
          readLocation(location).then(setReading);
        }
      };
      refresh();
      const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refresh);
      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, [isEnabled, location]),
  );

  const requestPermission = async () => {
    await location.requestPermission();
    setReading(await readLocation(location));
  };

  return { ...reading, requestPermission };
};
