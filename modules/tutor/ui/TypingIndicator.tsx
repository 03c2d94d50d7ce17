import { type ReactElement, useEffect } from 'react';
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@/components/themedStyles';
import { durations, radii, spacing } from '@/constants/theme';

import { useBubbleStyles } from './bubbleStyles';

const DOT_DELAYS_MS = [0, 160, 320];
const BOUNCE_DURATION_MS = 480;

export function TypingIndicator(): ReactElement {
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Your tutor is typing"
      entering={FadeIn.duration(durations.normal)}
      style={[useBubbleStyles().tutor, styles.dots]}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <Dot key={delayMs} delayMs={delayMs} />
      ))}
    </Animated.View>
  );
}

function Dot({ delayMs }: { delayMs: number }): ReactElement {
  const styles = useStyles();
  const lift = useSharedValue(0);
  useEffect(() => {
    const bounce = withRepeat(withTiming(1, { duration: BOUNCE_DURATION_MS }), -1, true);
    lift.set(withDelay(delayMs, bounce));
  }, [delayMs, lift]);
  const liftStyle = useAnimatedStyle(() => ({
    opacity: 0.45 + 0.55 * lift.get(),
    transform: [{ translateY: -3 * lift.get() }],
  }));
  return <Animated.View style={[styles.dot, liftStyle]} />;
}

const useStyles = createThemedStyles((colors) => ({
  dots: { flexDirection: 'row', gap: spacing.xs + 2, paddingVertical: spacing.screen },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.textMuted },
}));
