import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { type ColorName, radii, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';

const PALETTES = {
  primary: { face: 'primary', edge: 'primaryEdge', label: 'onPrimary' },
  secondary: { face: 'surface', edge: 'border', label: 'text' },
  premium: { face: 'premium', edge: 'premiumEdge', label: 'surface' },
  danger: { face: 'danger', edge: 'dangerEdge', label: 'surface' },
  hero: { face: 'heroButton', edge: 'heroButtonEdge', label: 'onHeroButton' },
  disabled: { face: 'surfaceMuted', edge: 'surfaceMuted', label: 'textMuted' },
} satisfies Record<string, Record<'face' | 'edge' | 'label', ColorName>>;

interface ButtonProps {
  label: string;
  onPress?: () => void;
  variant?: Exclude<keyof typeof PALETTES, 'disabled'>;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const isInactive = isDisabled || isLoading;
  const palette = PALETTES[isInactive ? 'disabled' : variant];
  const faceStyle = {
    backgroundColor: colors[palette.face],
    borderColor: colors[variant === 'secondary' ? palette.edge : palette.face],
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isInactive}
      onPress={onPress}
      style={[styles.button, style]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.edge, { backgroundColor: colors[palette.edge] }]} />
          <View style={[styles.face, faceStyle, pressed && styles.pressedFace]}>
            {isLoading && <ActivityIndicator aria-hidden color={colors[palette.label]} />}
            {icon && !isLoading && <Icon name={icon} size={20} color={palette.label} />}
            <AppText variant="row" color={palette.label} isCentered style={styles.label}>
              {label}
            </AppText>
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { paddingBottom: sizes.buttonEdge },
  edge: { ...StyleSheet.absoluteFill, top: sizes.buttonEdge, borderRadius: radii.button },
  face: {
    minHeight: sizes.button - sizes.buttonEdge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 2,
  },
  pressedFace: { transform: [{ translateY: sizes.buttonEdge }] },
  label: { flexShrink: 1 },
});
