import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Gradient } from './Gradient';
import { createThemedStyles } from './themedStyles';

/** The emerald card at the top of a screen. Its content uses the `onHero` colours. */
export function HeroCard({ style, children, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return (
    <View {...viewProps} style={[styles.card, style]}>
      <Gradient name="hero" />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.heroStart,
  },
}));
