import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { useProfile } from '@/modules/auth/data/learner';
import { StreakButton } from '@/modules/streak/ui/StreakButton';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { getGreeting } from '../logic/greeting';

/** Below this width, the longest greeting does not fit beside the buttons in the title size. */
const MIN_TITLE_WIDTH = 390;

export function HomeHeader(): ReactElement {
  const { level } = useProfile();
  const weekday = format(parseISO(useToday()), 'EEEE');
  const isNarrow = useWindowDimensions().width < MIN_TITLE_WIDTH;

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {weekday} · Level {level}
        </AppText>
        <SpanishText
          role="heading"
          text={getGreeting(new Date().getHours())}
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
        />
      </View>
      <StreakButton />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.push('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1 },
});
