import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Skeleton } from '@/components/Skeleton';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';
import { useToday } from '@/lib/dates/useToday';
import { formatCount } from '@/lib/text/formatCount';
import { useIsPremium } from '@/modules/auth/data/learner';
import { useSavedWords } from '@/modules/vocabulary/data/useSavedWords';
import { countWords } from '@/modules/vocabulary/logic/wordStatus';

import { useOfflinePrefetch } from '../data/useOfflinePrefetch';
import { describeReviewDuration } from '../logic/practiceText';
import { openPractice, openPracticeSession } from './openPractice';

const CARD_HEIGHT = 78;
const MIN_WIDTH_FOR_ICON = 360;

/** Home's saved and due counts, with a review that starts in one tap. */
export function ReviewCard(): ReactElement {
  const { words, error, refetch } = useSavedWords();
  const reviewMode = useIsPremium() ? 'mixed' : 'flashcards';
  // Renders again at midnight, when more words become due.
  useToday();
  useOfflinePrefetch(words);

  if (!words) {
    if (!error) return <Skeleton heights={[CARD_HEIGHT]} />;
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <SummaryCard title="Saved words" detail="They didn't load" action={action} />;
  }
  if (words.length === 0) {
    return <SummaryCard title="No saved words yet" detail="Tap any Spanish word to save it" />;
  }
  const { dueCount } = countWords(words, new Date());
  if (dueCount === 0) {
    return (
      <SummaryCard
        icon="checkmark-done"
        title="All caught up"
        detail={`${words.length} saved · none due`}
        action={{ label: 'Practice', onPress: () => openPractice() }}
      />
    );
  }
  return (
    <SummaryCard
      title={`${formatCount(dueCount, 'word')} to review`}
      detail={`${words.length} saved · ${describeReviewDuration(dueCount)}`}
      action={{
        label: 'Review',
        onPress: () => openPracticeSession(reviewMode, { filter: 'due' }),
      }}
    />
  );
}

interface SummaryCardProps {
  icon?: IconName;
  title: string;
  detail: string;
  action?: { label: string; onPress: () => void };
}

function SummaryCard({ icon = 'albums', title, detail, action }: SummaryCardProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasRoomForIcon = width / fontScale >= MIN_WIDTH_FOR_ICON;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens your saved words"
        onPress={() => router.navigate('/words')}
        style={styles.summary}
      >
        {hasRoomForIcon && <IconTile icon={icon} tone="info" />}
        <View style={styles.text}>
          <AppText variant="row">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {detail}
          </AppText>
        </View>
      </Touchable>
      {action && <Chip {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
