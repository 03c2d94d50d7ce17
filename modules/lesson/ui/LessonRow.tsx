import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Thumbnail } from '@/components/photo/Thumbnail';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import type { LessonSummary } from '@/lib/api/schema';

import { openLesson } from './openLesson';

const THUMBNAIL_SIZE = 60;

function formatStartDate(startedAt: string): string {
  if (isToday(startedAt)) return 'Today';
  return format(startedAt, isThisYear(startedAt) ? 'd MMM' : 'd MMM yyyy');
}

/** A row that opens its lesson. It sets its own vertical padding, to fit in a `ListCard`. */
export function LessonRow({ lesson }: { lesson: LessonSummary }): ReactElement {
  const { id, title, photo, lemmas, level, score, startedAt } = lesson;
  const date = formatStartDate(startedAt);
  return (
    <Touchable
      aria-label={`${title}, ${date}, ${score === null ? 'unfinished' : `score ${score}`}`}
      onPress={() => openLesson(id)}
      style={styles.row}
    >
      <Thumbnail photo={photo} size={THUMBNAIL_SIZE} />
      <View style={styles.text}>
        <AppText variant="row" isSpanish numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={1}>
          {[date, level, lemmas.join(', ')].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {score === null ? <Badge label="Resume" tone="info" /> : <Badge label={String(score)} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, gap: 2 },
});
