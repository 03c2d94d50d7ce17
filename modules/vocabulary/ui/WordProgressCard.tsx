import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { ListCard } from '@/components/ListCard';
import { spacing } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { formatCount } from '@/lib/text/formatCount';

import type { SavedWord } from '../logic/savedWord';
import { formatDueDate, isDue, isMastered, isTricky, LAST_BOX } from '../logic/wordStatus';
import { BoxMeter } from './BoxMeter';

export function WordProgressCard({ word }: { word: SavedWord }): ReactElement {
  const today = parseISO(useToday());
  const savedDate = format(word.createdAt, 'd MMM yyyy');

  return (
    <ListCard>
      <View style={styles.row}>
        <BoxMeter box={word.box} />
        <AppText variant="row" style={styles.label}>
          Box {word.box} of {LAST_BOX}
        </AppText>
        {isMastered(word) && <Badge label="Mastered" />}
        {isTricky(word) && <Badge label="Tricky" tone="warning" />}
      </View>
      <Fact
        label="Next review"
        value={isDue(word, today) ? 'Due today' : formatDueDate(word, today)}
      />
      {word.lapseCount > 0 && <Fact label="Missed" value={formatCount(word.lapseCount, 'time')} />}
      <Fact label="Saved" value={savedDate} />
    </ListCard>
  );
}

function Fact({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  label: { flexGrow: 1 },
});
