import { type PropsWithChildren, type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, radii, spacing, type Tone } from '@/constants/theme';
import { type Outcome, playOutcomeHaptic } from '@/lib/feedback/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from './themedStyles';

const APPEARANCES: Record<Outcome, { tone: Tone; icon: IconName }> = {
  correct: { tone: 'primary', icon: 'checkmark-circle' },
  almost: { tone: 'warning', icon: 'alert-circle' },
  incorrect: { tone: 'danger', icon: 'close-circle' },
};

interface FeedbackPanelProps {
  outcome: Outcome;
  title: string;
  /** What a screen reader says when the panel appears. Defaults to `title`. */
  announcement?: string;
  /** Shown at the end of the title row, such as a play button. */
  trailing?: ReactNode;
  actions?: ReactNode;
}

/** A `Screen` footer that grades an answer. It plays the haptic and announces itself on mount. */
export function FeedbackPanel({
  outcome,
  title,
  announcement = title,
  trailing,
  actions,
  children,
}: PropsWithChildren<FeedbackPanelProps>): ReactElement {
  const { tone, icon } = APPEARANCES[outcome];
  const backgroundColor = useColors()[`${tone}Tint`];
  const paddingBottom = spacing.md + useSafeAreaInsets().bottom;

  useEffect(() => {
    playOutcomeHaptic(outcome);
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [outcome, announcement]);

  return (
    <Animated.View
      entering={FadeInDown.duration(durations.normal)}
      style={[styles.panel, { backgroundColor, paddingBottom }]}
    >
      <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.body}>
        <View style={styles.titleRow}>
          <Icon name={icon} size={26} color={tone} />
          <AppText role="heading" variant="heading" color={tone} style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
        {children}
      </ScrollView>
      {actions}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  body: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
