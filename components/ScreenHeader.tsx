import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { goBack } from '@/lib/navigation/goBack';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title?: string;
  /** `none` is for a tab's screen, which has a large title. */
  leading?: 'back' | 'close' | 'none';
  onLeadingPress?: () => void;
  trailing?: ReactNode;
}

/** `children` replaces the title, for example with a `ProgressBar`. */
export function ScreenHeader({
  title,
  leading = 'back',
  onLeadingPress = goBack,
  trailing,
  children,
}: PropsWithChildren<ScreenHeaderProps>): ReactElement {
  return (
    <View style={styles.header}>
      {leading === 'back' && (
        <IconButton icon="chevron-back" label="Back" onPress={onLeadingPress} />
      )}
      {leading === 'close' && <IconButton icon="close" label="Close" onPress={onLeadingPress} />}
      <View style={styles.center}>
        {title !== undefined && (
          <AppText
            role="heading"
            variant={leading === 'none' ? 'title' : 'heading'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget + spacing.screen,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  center: { flex: 1 },
});
