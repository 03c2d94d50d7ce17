import type { PropsWithChildren, ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  type ScrollView,
  type StyleProp,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { FormScrollView } from './FormScrollView';
import { OfflineBanner } from './OfflineBanner';
import { createThemedStyles } from './themedStyles';

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A `Footer` or `FeedbackPanel`. Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Set to false when the content is a virtualized list or must fill the screen exactly. */
  isScrollable?: boolean;
  /** The tab bar covers the bottom inset of a tab's screen. */
  isTab?: boolean;
  hidesOfflineBanner?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** The frame of every screen: safe areas, keyboard avoidance, scrolling and the offline banner. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isTab = false,
  hidesOfflineBanner = false,
  contentStyle,
  scrollRef,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentStyles = [
    styles.content,
    { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) },
    contentStyle,
  ];

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, which the content or footer already pads.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {!hidesOfflineBanner && <OfflineBanner />}
      {header}
      {isScrollable ? (
        <FormScrollView ref={scrollRef} contentContainerStyle={contentStyles}>
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyles]}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
  },
  fixedContent: { flex: 1 },
}));
