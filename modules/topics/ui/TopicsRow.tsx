import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ErrorNotice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';

import { useTopics } from '../data/topics.queries';
import { TopicCard } from './TopicCard';

const CARD_COUNT = 8;
const CARD_WIDTH = 144;
const CARD_HEIGHT = 168;

/** Home's Topics section, with its heading. The cards scroll to the edges of the screen. */
export function TopicsRow(): ReactElement {
  const { data: topics, error, refetch } = useTopics();
  const width = CARD_WIDTH * Math.max(1, Math.min(useWindowDimensions().fontScale, 2));

  return (
    <View style={styles.section}>
      <SectionHeader title="Topics">
        <TextButton label="See all" onPress={() => router.navigate('/topics')} />
      </SectionHeader>
      {topics && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.row}
          contentContainerStyle={styles.cards}
        >
          {topics.slice(0, CARD_COUNT).map((topic) => (
            <TopicCard key={topic.id} topic={topic} style={{ width }} />
          ))}
        </ScrollView>
      )}
      {!topics && error && <ErrorNotice error={error} onRetry={refetch} />}
      {!topics && !error && <Skeleton heights={[CARD_HEIGHT]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  row: { marginHorizontal: -spacing.screen },
  cards: { gap: spacing.md, paddingHorizontal: spacing.screen },
});
