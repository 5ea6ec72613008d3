import { useEffect } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Icon } from '../../../Control';
import { useIsLargeText, useReducedMotion } from '../../../Hooks';
import { SPACING, useColors } from '../../../Themes';

const FULL_SIZE = 250;
const COMPACT_SIZE = 140;
const COMPACT_WINDOW_HEIGHT = 740;
const PULSE_DURATION_MS = 900;

/** The rings of Collect Payment. They shrink when the state's text needs the room. */
const ReaderEmblem = ({ icon, tone, isPulsing, isBusy }) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isShort = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const isMotionReduced = useReducedMotion();
  const size = isLargeText || isShort ? COMPACT_SIZE : FULL_SIZE;
  const backgroundColor = tone === 'info' ? colors.primary : colors[tone];

  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  useEffect(() => {
    scale.set(
      isPulsing && !isMotionReduced
        ? withRepeat(
            withTiming(0.88, { duration: PULSE_DURATION_MS }),
            -1,
            true,
          )
        : 1,
    );
  }, [isPulsing, isMotionReduced, scale]);

  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Animated.View style={[styles.rings, pulseStyle]}>
        <View style={[styles.circle, styles.outerRing, { backgroundColor }]} />
        <View style={[styles.circle, styles.innerRing, { backgroundColor }]} />
      </Animated.View>
      <View style={[styles.circle, styles.disc, { backgroundColor }]}>
        {isBusy ? (
          <ActivityIndicator size="large" color={colors.onPrimary} />
        ) : (
          <Icon name={icon} size={size * 0.28} color="onPrimary" maxScale={1} />
        )}
      </View>
    </View>
  );
};

const CENTERED = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  emblem: { ...CENTERED, alignSelf: 'center', marginBottom: SPACING.lg },
  rings: { ...CENTERED, position: 'absolute', width: '100%', height: '100%' },
  circle: { position: 'absolute', borderRadius: FULL_SIZE / 2 },
  outerRing: { width: '100%', height: '100%', opacity: 0.08 },
  innerRing: { width: '76%', height: '76%', opacity: 0.12 },
  disc: { ...CENTERED, width: '52%', height: '52%' },
});

export default ReaderEmblem;
