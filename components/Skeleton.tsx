import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';

import { useColors } from './themedStyles';

const PULSE_DURATION_MS = 800;

/** A column of pulsing blocks, one for each of `heights`, shown while content loads. */
export function Skeleton({ heights }: { heights: readonly number[] }): ReactElement {
  const backgroundColor = useColors().border;
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.column, pulseStyle]}
    >
      {heights.map((height, index) => (
        <View key={index} style={{ height, backgroundColor, borderRadius: radii.button }} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
});
