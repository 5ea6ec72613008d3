import { useEffect, useRef, useState } from 'react';

const COOLDOWN_MS = 500;

/**
 * Wraps onPress so that it cannot run again until its promise has settled and
 * COOLDOWN_MS has passed since the press.
 */
export const usePressGuard = onPress => {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before React renders the locked state.
  const isPendingRef = useRef(false);

  useEffect(() => {
    if (isCoolingDown) {
      const timeoutId = setTimeout(() => setIsCoolingDown(false), COOLDOWN_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [isCoolingDown]);

  const handlePress = async () => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setIsCoolingDown(true);
    try {
      await onPress();
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return { handlePress, isLocked: isPending || isCoolingDown };
};
