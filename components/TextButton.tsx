import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, sizes, spacing } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  icon?: IconName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  color = 'primary',
  icon,
  isDisabled,
}: TextButtonProps): ReactElement {
  const labelColor = isDisabled ? 'textMuted' : color;
  return (
    <Touchable disabled={isDisabled} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} size={18} color={labelColor} />}
      <AppText variant="label" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
