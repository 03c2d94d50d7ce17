import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeIn,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Badge } from '@/components/Badge';
import { createThemedStyles } from '@/components/themedStyles';
import { durations, radii, shadows, spacing } from '@/constants/theme';

/** Points. A swipe counts once its distance, projected by its velocity, passes the threshold. */
const SWIPE_THRESHOLD = 96;
const SWIPE_ACTIVATION_DISTANCE = 12;
const VELOCITY_PROJECTION_SECONDS = 0.1;
const TILT_DEGREES_PER_POINT = 0.04;

interface SwipeCardProps {
  front: ReactNode;
  back: ReactNode;
  /** Turns the card to `back`. */
  isFlipped: boolean;
  isSwipeEnabled: boolean;
  offsetX: SharedValue<number>;
  /** Must be referentially stable: a new function restarts the flip. */
  onFlipEnd: () => void;
  onSwipe: (isRightward: boolean) => void;
}

export function SwipeCard({
  front,
  back,
  isFlipped,
  isSwipeEnabled,
  offsetX,
  onFlipEnd,
  onSwipe,
}: SwipeCardProps): ReactElement {
  const styles = useStyles();
  const [showsBack, setShowsBack] = useState(false);
  const flipDegrees = useSharedValue(0);

  useEffect(() => {
    if (!isFlipped) return;
    const duration = durations.fast;
    // The faces are exchanged at 90 degrees, where the card is edge-on.
    flipDegrees.set(
      withSequence(
        withTiming(90, { duration, easing: Easing.in(Easing.quad) }, () =>
          scheduleOnRN(setShowsBack, true),
        ),
        withTiming(-90, { duration: 0 }),
        withTiming(0, { duration, easing: Easing.out(Easing.quad) }, () => scheduleOnRN(onFlipEnd)),
      ),
    );
  }, [flipDegrees, isFlipped, onFlipEnd]);

  const swipe = Gesture.Pan()
    .enabled(isSwipeEnabled)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      if (isCompleted && Math.abs(projectedX) > SWIPE_THRESHOLD) {
        scheduleOnRN(onSwipe, projectedX > 0);
      } else {
        offsetX.set(withTiming(0, { duration: durations.normal }));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    transform: [
      { perspective: 1200 },
      { translateX: offsetX.get() },
      { rotateZ: `${offsetX.get() * TILT_DEGREES_PER_POINT}deg` },
      { rotateY: `${flipDegrees.get()}deg` },
    ],
  }));
  const rightHintStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, offsetX.get() / SWIPE_THRESHOLD),
  }));
  const leftHintStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, -offsetX.get() / SWIPE_THRESHOLD),
  }));

  return (
    <Animated.View entering={FadeIn.duration(durations.normal)} style={styles.frame}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.card, cardStyle]}>
          {showsBack ? back : front}
          <Animated.View aria-hidden style={[styles.hint, styles.rightHint, rightHintStyle]}>
            <Badge label="I knew it" icon="checkmark-circle" />
          </Animated.View>
          <Animated.View aria-hidden style={[styles.hint, styles.leftHint, leftHintStyle]}>
            <Badge label="Not yet" icon="refresh" tone="warning" />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  hint: { position: 'absolute', top: spacing.xl, pointerEvents: 'none' },
  rightHint: { left: spacing.xl },
  leftHint: { right: spacing.xl },
}));
