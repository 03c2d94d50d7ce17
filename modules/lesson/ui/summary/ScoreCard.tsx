import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ProgressBar } from '@/components/ProgressBar';
import { ScoreRing } from '@/components/ScoreRing';
import { spacing } from '@/constants/theme';
import type { LessonDetail, LessonStepResult } from '@/lib/api/schema';
import { getScoreTitle } from '@/modules/tutor/logic/scoreTitle';

import { DESCRIBE_STEP, STEP_TITLES } from '../../logic/steps';

const RING_SIZE = 96;

function formatResult({ step, correctCount, total, score }: LessonStepResult): string {
  return step < DESCRIBE_STEP ? `${correctCount}/${total}` : String(score);
}

/** The lesson's score over that of each step. The server computes them all. */
export function ScoreCard({
  lesson,
  caption,
}: {
  lesson: LessonDetail;
  caption: string;
}): ReactElement {
  const { score, stepResults } = lesson;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScoreRing fraction={(score ?? 0) / 100} label={String(score ?? '…')} size={RING_SIZE} />
        <View style={styles.grow}>
          <AppText variant="heading">
            {score === null ? 'Waiting to sync' : getScoreTitle(score)}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
        </View>
      </View>
      <Divider />
      {stepResults.map((result) => {
        const title = STEP_TITLES[result.step - 1] ?? '';
        return (
          <View key={result.step} style={styles.row}>
            <AppText variant="label" style={styles.stepTitle}>
              {title}
            </AppText>
            <View style={styles.grow}>
              <ProgressBar label={`${title} score`} progress={result.score / 100} />
            </View>
            <AppText variant="label" color="textMuted" style={styles.result}>
              {formatResult(result)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  grow: { flex: 1 },
  stepTitle: { width: '45%' },
  result: { minWidth: 28, textAlign: 'right' },
});
