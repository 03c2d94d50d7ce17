import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii, spacing } from '@/constants/theme';

import { createThemedStyles } from './themedStyles';

interface ProgressBarProps {
  /** From 0 to 1, over all segments. */
  progress: number;
  label: string;
  segmentCount?: number;
}

export function ProgressBar({ progress, label, segmentCount = 1 }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
      style={styles.bar}
    >
      {Array.from({ length: segmentCount }, (_, index) => (
        <Segment key={index} fraction={Math.min(Math.max(progress * segmentCount - index, 0), 1)} />
      ))}
    </View>
  );
}

function Segment({ fraction }: { fraction: number }): ReactElement {
  const styles = useStyles();
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${fraction * 100}%`, { duration: durations.slow }) }),
    [fraction],
  );
  return (
    <View style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: spacing.xs },
  track: {
    flex: 1,
    height: 8,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.accent },
}));
