import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useColors } from './themedStyles';

const GRADIENTS = {
  hero: { from: 'heroStart', to: 'heroEnd', x2: 1, opacities: [1, 1] },
  premium: { from: 'premiumHeroStart', to: 'premiumHeroEnd', x2: 1, opacities: [1, 1] },
  photoCaption: { from: 'photoBackdrop', to: 'photoBackdrop', x2: 0, opacities: [0, 0.85] },
} as const;

/** Fills its parent, which sets the corner radius and `overflow: 'hidden'`. */
export function Gradient({ name }: { name: keyof typeof GRADIENTS }): ReactElement {
  const id = useId();
  const colors = useColors();
  const { from, to, x2, opacities } = GRADIENTS[name];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1={0} y1={0} x2={x2} y2={1}>
            <Stop offset={0} stopColor={colors[from]} stopOpacity={opacities[0]} />
            <Stop offset={1} stopColor={colors[to]} stopOpacity={opacities[1]} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
