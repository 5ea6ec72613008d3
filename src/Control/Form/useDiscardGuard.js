import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { confirmDiscard } from '../Sheet/ConfirmHost';

/**
 * Asks before the screen is left while isDirty, by any means: the header, a
 * swipe or Android's back button. Call the returned allowLeave() after a save.
 */
export const useDiscardGuard = (isDirty, { onDiscard } = {}) => {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
};
