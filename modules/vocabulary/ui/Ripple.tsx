import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/components/themedStyles';
import { type ColorName, radii } from '@/constants/theme';

const RIPPLE_DURATION_MS = 900;

/** A ring that spreads from its round parent while audio plays or records. */
export function Ripple({ color = 'accent' }: { color?: ColorName }): ReactElement {
  const backgroundColor = useColors()[color];
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: RIPPLE_DURATION_MS }), -1));
  }, [progress]);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 0.35 * (1 - progress.get()),
    transform: [{ scale: 1 + 0.35 * progress.get() }],
  }));
  return <Animated.View style={[styles.ripple, { backgroundColor }, rippleStyle]} />;
}

const styles = StyleSheet.create({
  ripple: { ...StyleSheet.absoluteFill, borderRadius: radii.pill, pointerEvents: 'none' },
});
