import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { ErrorView } from '@/components/ErrorView';
import { ErrorNotice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { StateView } from '@/components/StateView';
import { spacing } from '@/constants/theme';
import type { LessonSummary } from '@/lib/api/schema';
import { useIsOnline } from '@/lib/network/connectivity';

import { useLessonHistory } from '../data/useLessons';
import { DeleteLessonButton } from './DeleteLessonButton';
import { returnHome } from './lessonNavigation';
import { LessonRow } from './LessonRow';

const ROW_HEIGHT = 72;

export function LessonHistoryScreen(): ReactElement {
  const { lessons, error, refetch, isFetchingNextPage, fetchNextPage } = useLessonHistory();
  const isOnline = useIsOnline();
  const paddingBottom = spacing.lg + useSafeAreaInsets().bottom;
  const header = <ScreenHeader title="Your lessons" />;

  if (!lessons) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorView error={error} onRetry={refetch} />
        ) : (
          <Skeleton heights={Array(5).fill(ROW_HEIGHT)} />
        )}
      </Screen>
    );
  }

  if (lessons.length === 0) {
    return (
      <Screen header={header}>
        <StateView
          icon="images"
          title="No lessons yet"
          message="Take a photo with Snap & Learn. Each lesson stays here for you to look back on."
        >
          <Button label="Back to Home" variant="secondary" onPress={returnHome} />
        </StateView>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false} contentStyle={styles.content}>
      <FlatList
        data={lessons}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HistoryRow lesson={item} />}
        ItemSeparatorComponent={Divider}
        onEndReached={fetchNextPage}
        contentContainerStyle={{ paddingHorizontal: spacing.screen, paddingBottom }}
        ListFooterComponent={
          <>
            {isFetchingNextPage && <Skeleton heights={[ROW_HEIGHT]} />}
            {error && isOnline && <ErrorNotice error={error} onRetry={refetch} />}
          </>
        }
      />
    </Screen>
  );
}

function HistoryRow({ lesson }: { lesson: LessonSummary }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.lesson}>
        <LessonRow lesson={lesson} />
      </View>
      <DeleteLessonButton lesson={lesson} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingBottom: 0 },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  lesson: { flex: 1 },
});
