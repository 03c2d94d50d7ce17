import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/constants/theme';
import type { TopicSummary } from '@/lib/api/schema';
import { useIsPremium } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useTopics } from '../data/topics.queries';
import { TopicCard } from './TopicCard';

/** Above this font scale a title no longer fits half of the screen. */
const MAX_GRID_FONT_SCALE = 1.4;
const SKELETON_HEIGHTS = [186, 186, 186];

export function TopicsScreen(): ReactElement {
  const { data: topics, error, refetch } = useTopics();
  const isPremium = useIsPremium();
  const createButton = (
    <Chip
      label="Create topic"
      icon="add"
      tone="premium"
      onPress={() => (isPremium ? router.navigate('/create-topic') : openPaywall('topic'))}
    />
  );

  return (
    <Screen
      isTab
      isScrollable={!topics}
      contentStyle={topics && styles.listFrame}
      header={<ScreenHeader leading="none" title="Topics" trailing={createButton} />}
    >
      {topics && <TopicGrid topics={topics} />}
      {!topics && error && <ErrorView error={error} onRetry={refetch} />}
      {!topics && !error && <GridSkeleton />}
    </Screen>
  );
}

function TopicGrid({ topics }: { topics: TopicSummary[] }): ReactElement {
  const columnCount = useWindowDimensions().fontScale > MAX_GRID_FONT_SCALE ? 1 : 2;
  return (
    <FlatList
      // FlatList cannot change its column count while mounted.
      key={columnCount}
      data={topics}
      numColumns={columnCount}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => (
        <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
          <TopicCard topic={item} style={styles.card} />
        </View>
      )}
    />
  );
}

function GridSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <View style={styles.skeletonColumn}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
      <View aria-hidden style={styles.skeletonColumn}>
        <Skeleton heights={SKELETON_HEIGHTS} />
      </View>
    </View>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  listFrame: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  list: { paddingHorizontal: spacing.screen - CELL_PADDING, paddingBottom: spacing.lg },
  cell: { padding: CELL_PADDING },
  card: { flexGrow: 1 },
  skeleton: { flexDirection: 'row', gap: spacing.md },
  skeletonColumn: { flex: 1 },
});
