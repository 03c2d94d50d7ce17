import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, type TextVariant, typography } from '@/constants/theme';

import { useColors } from './themedStyles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Makes screen readers use a Spanish voice. */
  isSpanish?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  isSpanish,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      accessibilityLanguage={isSpanish ? 'es' : undefined}
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
