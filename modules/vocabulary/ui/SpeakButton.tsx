import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { useColors } from '@/components/themedStyles';
import { Touchable } from '@/components/Touchable';
import { type ColorName, radii, sizes, spacing } from '@/constants/theme';

import { SLOW_RATE, useSpeech } from '../data/useSpeech';
import { Ripple } from './Ripple';

const DIAMETERS = { small: 38, medium: 50, large: 112 };
const PALETTES = {
  solid: { background: 'primary', foreground: 'onPrimary' },
  tinted: { background: 'primaryTint', foreground: 'primary' },
  plain: { background: 'transparent', foreground: 'primary' },
} satisfies Record<string, Record<'background' | 'foreground', ColorName>>;

interface SpeakButtonProps {
  text: string;
  /** Shows "0.6×" and plays at that rate. */
  isSlow?: boolean;
  size?: keyof typeof DIAMETERS;
  variant?: keyof typeof PALETTES;
  /** Replaces the screen reader label, which otherwise contains `text`. */
  label?: string;
}

/** Plays `text`. A second tap while it plays stops it. */
export function SpeakButton({
  text,
  isSlow = false,
  size = 'medium',
  variant = isSlow ? 'tinted' : 'solid',
  label = isSlow ? `Play slowly: ${text}` : `Play: ${text}`,
}: SpeakButtonProps): ReactElement {
  const { speak, stop, isSpeaking } = useSpeech();
  const { background, foreground } = PALETTES[variant];
  const backgroundColor = useColors()[background];
  const diameter =
    variant === 'plain' ? Math.min(DIAMETERS[size], sizes.touchTarget) : DIAMETERS[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isSpeaking}
      onPress={() => (isSpeaking ? stop() : speak(text, { isSlow }))}
      style={styles.target}
    >
      <View>
        {isSpeaking && <Ripple />}
        <View style={[styles.face, { minWidth: diameter, height: diameter, backgroundColor }]}>
          {isSlow ? (
            <AppText
              variant="label"
              color={foreground}
              maxFontSizeMultiplier={1.4}
              style={styles.rate}
            >
              {SLOW_RATE}×
            </AppText>
          ) : (
            <Icon name="volume-high" size={Math.max(diameter * 0.46, 20)} color={foreground} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  face: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  rate: { paddingHorizontal: spacing.md },
});
