import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radii, sizes } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';
import { Touchable } from './Touchable';

const PALETTES = {
  muted: { background: 'surfaceMuted', icon: 'text' },
  tinted: { background: 'primaryTint', icon: 'primary' },
  primary: { background: 'primary', icon: 'onPrimary' },
  plain: { background: 'transparent', icon: 'primary' },
  onPhoto: { background: 'photoLabel', icon: 'onPhotoLabel' },
} satisfies Record<string, Record<'background' | 'icon', ColorName>>;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof PALETTES;
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  size = sizes.touchTarget,
  isDisabled,
}: IconButtonProps): ReactElement {
  const palette = PALETTES[variant];
  const backgroundColor = useColors()[palette.background];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={palette.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
});
