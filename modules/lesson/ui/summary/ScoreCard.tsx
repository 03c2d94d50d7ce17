import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { ProgressBar } from '@/components/ProgressBar';
import { ScoreRing } from '@/components/ScoreRing';
import { spacing } from '@/constants/theme';
import { getScoreTitle } from '@/modules/tutor/logic/scoreTitle';

import type { StepScore } from '../../logic/stepScores';

const RING_SIZE = 96;

interface ScoreCardProps {
  /** From 0 to 100, or null until the server has every step's result. */
  score: number | null;
  caption: string;
  stepScores: readonly StepScore[];
}

export function ScoreCard({ score, caption, stepScores }: ScoreCardProps): ReactElement {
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
      {stepScores.map(({ title, fraction, label }) => (
        <View key={title} style={styles.row}>
          <AppText variant="label" style={styles.stepTitle}>
            {title}
          </AppText>
          <View style={styles.grow}>
            <ProgressBar label={`${title} score`} progress={fraction} />
          </View>
          <AppText variant="label" color="textMuted" style={styles.result}>
            {label}
          </AppText>
        </View>
      ))}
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
