import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { TextButton } from '@/components/TextButton';
import type { LessonDetail } from '@/lib/api/schema';
import { playOutcomeHaptic } from '@/lib/feedback/haptics';
import { goBack } from '@/lib/navigation/goBack';
import { enqueueWrite } from '@/lib/sync/syncQueue';
import { WordSenseList } from '@/modules/vocabulary/ui/WordSenseList';

import type { LessonSubject } from '../data/lesson.queries';
import { lessonCancellation } from '../data/lesson.sync';
import { getWordSource } from '../logic/lessonWords';
import { GenerationFailure, RequestFailure } from './GenerationFailure';
import { LabelledPhoto } from './LabelledPhoto';

interface LessonPreviewProps {
  id: string;
  /** Undefined until the server has answered the creation request. */
  lesson: LessonDetail | undefined;
  subject: LessonSubject | undefined;
  error: Error | null;
  onRefetch: () => void;
  onStart: () => void;
}

/** The photo's words, shown while the lesson is built and until the learner starts it. */
export function LessonPreview({
  id,
  lesson,
  subject,
  error,
  onRefetch,
  onStart,
}: LessonPreviewProps): ReactElement {
  const photo = lesson?.photo ?? subject?.photo;
  const objects = lesson?.objects ?? subject?.photo?.analysis.objects ?? [];
  // A saved word may refer only to a lesson that exists on the server.
  const source = lesson ? getWordSource(lesson) : { photo, objects };
  const status = lesson?.status ?? 'generating';
  const isGenerating = status === 'generating';

  function cancelLesson(): void {
    void enqueueWrite(lessonCancellation, { id });
    goBack();
  }

  function renderAction(): ReactElement {
    if (lesson?.status === 'failed') return <GenerationFailure lesson={lesson} />;
    if (!isGenerating) return <StartButton onPress={onStart} />;
    if (error) return <RequestFailure error={error} onRetry={onRefetch} />;
    return <Button label="Building your lesson…" isLoading />;
  }

  return (
    <Screen
      hidesOfflineBanner={isGenerating}
      header={
        <ScreenHeader
          leading="none"
          title={(lesson ?? subject)?.topicId ? 'In this photo' : 'In your photo'}
          trailing={
            <TextButton
              label={isGenerating ? 'Cancel' : 'Close'}
              color="textMuted"
              onPress={isGenerating ? cancelLesson : goBack}
            />
          }
        />
      }
      footer={<Footer>{renderAction()}</Footer>}
    >
      {photo ? <LabelledPhoto photo={photo} source={source} /> : <Skeleton heights={[280]} />}
      {objects.length > 0 && <WordSenseList senses={objects} source={source} />}
      {objects.length === 0 && isGenerating && !error && <Skeleton heights={[56, 56, 56, 56]} />}
    </Screen>
  );
}

function StartButton({ onPress }: { onPress: () => void }): ReactElement {
  useEffect(() => {
    playOutcomeHaptic('correct');
    AccessibilityInfo.announceForAccessibility('Your lesson is ready');
  }, []);
  return <Button label="Start lesson" onPress={onPress} />;
}
