import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Footer } from '@/components/Footer';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, sizes, spacing } from '@/constants/theme';
import { goBack } from '@/lib/navigation/goBack';

import { PaywallArtwork } from './PaywallArtwork';
import { useSafeAreaHeight } from './useSafeAreaHeight';

/** On a shorter safe area the artwork would push the plans out of view. */
const MIN_HEIGHT_FOR_ARTWORK = 755;

interface PaywallFrameProps {
  title: string;
  message: string;
  actions: ReactNode;
}

/** A purple hero that reaches under the status bar, scrolling content, and pinned actions. */
export function PaywallFrame({
  title,
  message,
  actions,
  children,
}: PropsWithChildren<PaywallFrameProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasArtwork = useSafeAreaHeight() >= MIN_HEIGHT_FOR_ARTWORK;
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView bounces={false}>
        <View style={styles.hero}>
          {hasArtwork && <PaywallArtwork />}
          <AppText
            role="heading"
            variant={hasArtwork ? 'title' : 'heading'}
            color="onHero"
            isCentered={hasArtwork}
            style={!hasArtwork && styles.compactTitle}
          >
            {title}
          </AppText>
          <AppText color="onHero" isCentered={hasArtwork}>
            {message}
          </AppText>
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
      <View style={[styles.closeButton, { top: insets.top + spacing.md }]}>
        <IconButton icon="close" label="Close" variant="onPhoto" onPress={goBack} />
      </View>
      <Footer>{actions}</Footer>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.premiumHeroStart },
  hero: {
    gap: spacing.xs,
    padding: spacing.screen,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.premiumHeroStart,
  },
  compactTitle: { marginRight: sizes.touchTarget, marginBottom: spacing.sm },
  content: { gap: spacing.xl, padding: spacing.screen },
  closeButton: { position: 'absolute', right: spacing.md },
}));
