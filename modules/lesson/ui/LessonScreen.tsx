import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { z } from 'zod/v3';

import { ErrorView } from '@/components/ErrorView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { hasStatus } from '@/lib/api/errors';
import type { LessonContent, LessonDetail } from '@/lib/api/schema';
import { useStoredState } from '@/lib/storage/useStoredState';
import { usePrefetchMeanings } from '@/modules/vocabulary/data/usePrefetchMeanings';

import { unconfirmedSubjects, useLesson } from '../data/lesson.queries';
import { getLessonStorageName } from '../data/lessonStorage';
import { listSpanishTexts } from '../logic/lessonWords';
import { LessonPlayer } from './LessonPlayer';
import { LessonPreview } from './LessonPreview';
import { MissingLesson } from './MissingLesson';
import { LessonReview } from './summary/LessonReview';

export function LessonScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <LessonLoader key={id} id={id} />;
}

function LessonLoader({ id }: { id: string }): ReactElement {
  const [subject] = useState(() => unconfirmedSubjects.get(id));
  const { data: lesson, error, refetch } = useLesson(id);
  const [hasStarted, setHasStarted] = useStoredState(
    getLessonStorageName(id, 'hasStarted'),
    z.boolean(),
    false,
  );
  usePrefetchMeanings(useMemo(() => (lesson ? listSpanishTexts(lesson) : []), [lesson]));

  if (!subject && hasStatus(error, 404, 422)) return <MissingLesson />;
  if (lesson?.content && (hasStarted || lesson.status !== 'ready')) {
    return <StartedLesson lesson={lesson} content={lesson.content} />;
  }
  if (lesson || subject) {
    return (
      <LessonPreview
        id={id}
        lesson={lesson}
        subject={subject}
        error={error}
        onRefetch={refetch}
        onStart={() => setHasStarted(true)}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader leading="close" />} hidesOfflineBanner>
      {error ? (
        <ErrorView error={error} onRetry={refetch} />
      ) : (
        <Skeleton heights={[200, 24, 72, 54]} />
      )}
    </Screen>
  );
}

function StartedLesson(props: { lesson: LessonDetail; content: LessonContent }): ReactElement {
  // A lesson that completes while it is open stays in the player, which ends with Finish.
  const [isReview] = useState(props.lesson.status === 'completed');
  return isReview ? <LessonReview {...props} /> : <LessonPlayer {...props} />;
}
