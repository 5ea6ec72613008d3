import { createContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(false);

/** Follows the system setting while the app runs; Reanimated reads it only at launch. */
export const ReducedMotionProvider = ({ children }) => {
  // Nothing moves until the setting has been read.
  const [isReduced, setIsReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ReducedMotionContext value={isReduced}>{children}</ReducedMotionContext>
  );
};
