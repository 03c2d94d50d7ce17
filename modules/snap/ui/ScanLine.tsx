import { type ReactElement, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/components/themedStyles';

const SWEEP_DURATION_MS = 1400;

/** A line that sweeps over a photo of `height` while it is analysed. */
export function ScanLine({ height }: { height: number }): ReactElement {
  const styles = useStyles();
  const fraction = useSharedValue(0.08);
  useEffect(() => {
    fraction.set(withRepeat(withTiming(0.92, { duration: SWEEP_DURATION_MS }), -1, true));
  }, [fraction]);
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: fraction.get() * height }],
  }));
  return <Animated.View style={[styles.line, sweepStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 3,
    backgroundColor: colors.photoLabel,
    boxShadow: `0 0 18px 8px ${colors.accent}`,
  },
}));
