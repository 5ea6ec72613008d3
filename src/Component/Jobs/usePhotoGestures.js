import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useReducedMotion } from '../../Hooks';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const ZOOM_DURATION_MS = 300;
const SWIPE_DISTANCE = 60;

/** Pinch or double-tap to zoom, drag to move a zoomed photo, and swipe to call onPrevious or onNext. */
export const usePhotoGestures = ({ onPrevious, onNext }) => {
  const duration = useReducedMotion() ? 0 : ZOOM_DURATION_MS;
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const size = useSharedValue({ width: 0, height: 0 });

  const limitOffset = (x, y) => {
    'worklet';
    const maxX = (size.value.width * (scale.value - 1)) / 2;
    const maxY = (size.value.height * (scale.value - 1)) / 2;
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  };
  const toggleZoom = () => {
    'worklet';
    scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_SCALE, {
      duration,
    });
  };
  const handleSwipe = distance => (distance > 0 ? onPrevious : onNext)?.();

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
  });
  const doubleTap = Gesture.Tap().numberOfTaps(2).onEnd(toggleZoom);
  const pan = Gesture.Pan()
    .onChange(({ changeX, changeY }) => {
      offset.value = limitOffset(
        offset.value.x + changeX,
        offset.value.y + changeY,
      );
    })
    .onEnd(({ translationX }) => {
      if (scale.value === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(handleSwipe, translationX);
      }
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y } = limitOffset(offset.value.x, offset.value.y);
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: scale.value }],
    };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    animatedStyle,
    toggleZoom,
    handleLayout: ({ nativeEvent: { layout } }) => {
      size.value = { width: layout.width, height: layout.height };
    },
  };
};
