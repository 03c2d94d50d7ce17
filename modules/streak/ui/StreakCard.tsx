import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, ZoomIn } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { createThemedStyles } from '@/components/themedStyles';
import { durations, radii, spacing } from '@/constants/theme';
import { formatLocalDate } from '@/lib/dates/localTime';
import { useToday } from '@/lib/dates/useToday';
import { useIsOnline } from '@/lib/network/connectivity';

import { useStreak } from '../data/useStreak';

const DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

/** The streak count over the last seven days. */
export function StreakCard(): ReactElement {
  const styles = useStyles();
  const { current, longest, activeDates, isWaitingToSync } = useStreak();
  const isOnline = useIsOnline();
  const today = useToday();

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Icon name="flame" size={24} color="flame" />
        <Animated.View
          key={current}
          entering={FadeInUp.duration(durations.slow)}
          style={styles.title}
        >
          <AppText variant="row">{current} day streak</AppText>
        </Animated.View>
        <AppText variant="caption" color="textMuted">
          {isWaitingToSync && !isOnline ? 'Waiting to sync' : `Longest ${longest}`}
        </AppText>
      </View>
      <View style={styles.week}>
        {DAY_OFFSETS.map((dayOffset, index) => {
          const day = addDays(parseISO(today), dayOffset);
          const weekday = format(day, 'EEEE');
          const date = formatLocalDate(day);
          const isActive = activeDates.has(date);
          return (
            <View
              key={weekday}
              accessible
              role="img"
              aria-label={`${weekday}, ${isActive ? 'active' : 'not active'}`}
              style={styles.day}
            >
              <AppText variant="captionBold" color={date === today ? 'text' : 'textMuted'}>
                {weekday.charAt(0)}
              </AppText>
              <View
                style={[styles.circle, isActive && styles.active, date === today && styles.today]}
              >
                {isActive && (
                  <Animated.View entering={ZoomIn.duration(durations.slow).delay(index * 40)}>
                    <Icon name="flame" size={18} color="flame" />
                  </Animated.View>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: { alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.warningTint },
  today: { borderWidth: 2, borderColor: colors.flame },
}));
