import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionContext, usePlatform, useWindow } from '../Context';

const LARGE_TEXT_SCALE = 1.4;

/** Returns the factor by which the user's text is larger than the default. */
export const useTextScale = () =>
  useWindow().fontScale * usePlatform().textScale;

/** Returns true when rows should stack their content vertically. */
export const useIsLargeText = () => useTextScale() >= LARGE_TEXT_SCALE;

export const useReducedMotion = () => useContext(ReducedMotionContext);

/** Speaks message with the screen reader. Live regions exist only on Android. */
export const announce = message =>
  AccessibilityInfo.announceForAccessibility(message);

/** Announces message each time it changes, but not on the first render. */
export const useAnnouncement = message => {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message && message !== previousMessageRef.current) {
      announce(message);
    }
    previousMessageRef.current = message;
  }, [message]);
};
