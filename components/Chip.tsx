import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radii, sizes, spacing, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** `button` is a tinted action; `radio` and `checkbox` are choices that use `isSelected`. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  tone?: Tone;
  isSpanish?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isSelected = false,
  tone = 'primary',
  isSpanish,
}: ChipProps): ReactElement {
  const colors = useColors();
  const isAction = role === 'button';
  const choicePalette: [ColorName, ColorName] = isSelected
    ? ['primary', 'onPrimary']
    : ['surfaceMuted', 'textMuted'];
  const [background, color] = isAction ? ([`${tone}Tint`, tone] as const) : choicePalette;

  return (
    <Touchable
      role={role}
      aria-checked={isAction ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <AppText variant="label" color={color} isSpanish={isSpanish} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
});
