import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { ErrorNotice } from '@/components/Notice';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/constants/theme';
import { useLessons } from '@/modules/lesson/data/useLessons';
import { LessonRow } from '@/modules/lesson/ui/LessonRow';

const ROW_COUNT = 3;

export function PastLessons(): ReactElement | null {
  const { lessons, error, refetch } = useLessons();
  if (!lessons && error) {
    return (
      <View style={styles.section}>
        <SectionHeader title="Your lessons" />
        <ErrorNotice error={error} onRetry={refetch} />
      </View>
    );
  }
  if (!lessons?.length) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title="Your lessons">
        <TextButton label="All lessons" onPress={() => router.navigate('/lessons')} />
      </SectionHeader>
      <ListCard>
        {lessons.slice(0, ROW_COUNT).map((lesson) => (
          <LessonRow key={lesson.id} lesson={lesson} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
