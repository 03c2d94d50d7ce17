import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { createThemedStyles } from '@/components/themedStyles';
import { radii, spacing } from '@/constants/theme';

import type { WordCounts } from '../logic/wordStatus';

const COUNT_LABELS: readonly [keyof WordCounts, string][] = [
  ['dueCount', 'Due today'],
  ['learningCount', 'Learning'],
  ['masteredCount', 'Mastered'],
];

interface WordsSummaryProps {
  counts: WordCounts;
  onPractice: () => void;
}

export function WordsSummary({ counts, onPractice }: WordsSummaryProps): ReactElement {
  const styles = useStyles();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.tiles}>
        {COUNT_LABELS.map(([countName, label]) => (
          <View key={label} accessible style={styles.tile}>
            <AppText variant="title" color="onHero" maxFontSizeMultiplier={1.4}>
              {counts[countName]}
            </AppText>
            <AppText variant="caption" color="onHeroMuted">
              {label}
            </AppText>
          </View>
        ))}
      </View>
      <Button label="Practice" variant="hero" onPress={onPractice} />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, padding: spacing.md + 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.sm + 1,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.tile,
    backgroundColor: colors.heroTile,
  },
}));
