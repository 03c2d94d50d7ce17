import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { createThemedStyles } from './themedStyles';

interface FooterProps extends ViewProps {
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
}

/** The pinned bar that holds a screen's primary action. */
export function Footer({ isTab, style, ...viewProps }: FooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + (isTab ? 0 : insets.bottom);
  return <View {...viewProps} style={[styles.footer, { paddingBottom }, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
