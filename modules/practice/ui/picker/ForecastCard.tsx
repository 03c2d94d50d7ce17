import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { createThemedStyles } from '@/components/themedStyles';
import { spacing } from '@/constants/theme';
import { formatCount } from '@/lib/text/formatCount';

import type { ForecastDay } from '../../logic/forecast';

const MIN_BAR_HEIGHT = 4;
const BAR_HEIGHT_RANGE = 44;

export function ForecastCard({ days }: { days: readonly ForecastDay[] }): ReactElement {
  const styles = useStyles();
  const maxDueCount = Math.max(1, ...days.map((day) => day.dueCount));
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="row">
        Coming up
      </AppText>
      <View style={styles.chart}>
        {days.map(({ date, dueCount }, index) => {
          const isToday = index === 0;
          const textProps = {
            variant: isToday ? 'captionBold' : 'caption',
            color: isToday ? 'text' : 'textMuted',
            maxFontSizeMultiplier: 1.2,
            numberOfLines: 1,
          } as const;
          return (
            <View
              key={index}
              accessible
              role="img"
              aria-label={`${isToday ? 'Today' : format(date, 'EEEE')}: ${formatCount(dueCount, 'word')} due`}
              style={styles.day}
            >
              <AppText {...textProps}>{dueCount}</AppText>
              <View
                style={[
                  styles.bar,
                  !isToday && dueCount > 0 && styles.laterBar,
                  dueCount === 0 && styles.emptyBar,
                  { height: MIN_BAR_HEIGHT + (BAR_HEIGHT_RANGE * dueCount) / maxDueCount },
                ]}
              />
              <AppText {...textProps}>{format(date, 'EEE')}</AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.sm },
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '84%', borderRadius: spacing.sm, backgroundColor: colors.accent },
  laterBar: { opacity: 0.4 },
  emptyBar: { backgroundColor: colors.border },
}));
