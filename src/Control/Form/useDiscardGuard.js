import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { confirmDiscard } from '../Sheet/ConfirmHost';

/**
 * Asks before the screen is left while isDirty, by any means: the header, a
 * swipe or Android's back button. Call the returned allowLeave() after a save.
 */
export const useDiscardGuard = (isDirty, { onDiscard } = {}) => {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);

  const confirmLeave = useEffectEvent(async event => {
    if (isDirty && !isLeaveAllowedRef.current) {
      event.preventDefault();
      if (await confirmDiscard()) {
        onDiscard?.();
        navigation.dispatch(event.data.action);
      }
    }
  });

  // usePreventRemove renders every navigator when isDirty changes, which only a native stack needs.
  useEffect(
    () => navigation.addListener('beforeRemove', confirmLeave),
    [navigation],
  );

  return () => {
    isLeaveAllowedRef.current = true;
  };
};
