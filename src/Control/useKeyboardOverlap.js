import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Returns how far the keyboard reaches above the bottom safe area. Android does not resize an edge-to-edge window for
 * the keyboard, and React Native's Keyboard events there miss a modal, which is another window.
 */
export const useKeyboardOverlap = () => {
  const height = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  return Math.max(height - useSafeAreaInsets().bottom, 0);
};
