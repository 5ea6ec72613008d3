import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from '../Hooks';

const MIN_OPACITY = 0.5;
const FADE_DURATION_MS = 750;

/**
 * A View that fades in and out until it unmounts. It replaces the Skeleton of
 * @rneui/themed, whose animation loops never stop.
 */
const Pulse = ({ style, ...viewProps }) => {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      isMotionReduced
        ? 1
        : withRepeat(
            withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }),
            -1,
            true,
          ),
    );
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[style, opacityStyle]} {...viewProps} />;
};

export default Pulse;
