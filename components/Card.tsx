import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing, type Tone } from '@/constants/theme';

import { createThemedStyles, useColors } from './themedStyles';

interface CardProps extends ViewProps {
  /** Replaces the surface and border with the tone's tint. */
  tone?: Tone;
}

export function Card({ tone, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tint = tone && colors[`${tone}Tint`];
  return (
    <View
      {...viewProps}
      style={[styles.card, tint && { backgroundColor: tint, borderColor: tint }, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
