import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { router } from 'expo-router';
import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { spacing } from '@/constants/theme';
import { subscribeToClock } from '@/lib/dates/subscribeToClock';
import { useToday } from '@/lib/dates/useToday';
import { useProfile } from '@/modules/auth/data/learner';
import { StreakButton } from '@/modules/streak/ui/StreakButton';
import { SpanishText } from '@/modules/vocabulary/ui/SpanishText';

import { getGreeting } from '../logic/greeting';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function HomeHeader(): ReactElement {
  const { level } = useProfile();
  const weekday = format(parseISO(useToday()), 'EEEE');
  const greeting = useSyncExternalStore(subscribeToClock, () => getGreeting(new Date().getHours()));
  const isNarrow = useIsNarrowScreen();

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {weekday} · Level {level}
        </AppText>
        <SpanishText
          role="heading"
          text={greeting}
          variant={isNarrow ? 'heading' : 'title'}
          maxFontSizeMultiplier={1.4}
        />
      </View>
      <StreakButton />
      <IconButton
        icon="settings-outline"
        label="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  text: { flex: 1 },
});
