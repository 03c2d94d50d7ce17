import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durations } from '@/constants/theme';

import { AppText } from './AppText';
import { useColors } from './themedStyles';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  /** From 0 to 1. */
  fraction: number;
  /** Shown in the centre, such as `72` or `8/10`. */
  label: string;
  size?: number;
}

export function ScoreRing({ fraction, label, size = 128 }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = size / 10;
  const circle = { cx: size / 2, cy: size / 2, r: (size - strokeWidth) / 2, strokeWidth };
  const circumference = 2 * Math.PI * circle.r;

  const drawnFraction = useSharedValue(0);
  useEffect(() => {
    drawnFraction.set(withTiming(fraction, { duration: durations.slow }));
  }, [drawnFraction, fraction]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - drawnFraction.get()),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${label}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <View style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle {...circle} fill="none" stroke={colors.border} />
          <AnimatedCircle
            {...circle}
            fill="none"
            stroke={colors.accent}
            strokeLinecap={fraction > 0 ? 'round' : 'butt'}
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      <AppText variant={size >= 96 ? 'title' : 'row'} allowFontScaling={false}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { ...StyleSheet.absoluteFill, transform: [{ rotate: '-90deg' }] },
});
