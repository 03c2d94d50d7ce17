import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { ErrorNotice, Notice } from '@/components/Notice';
import { hasStatus } from '@/lib/api/errors';
import type { LessonDetail, LessonFailure } from '@/lib/api/schema';
import { useIsPremium } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';

import { useCreateLesson } from '../data/useCreateLesson';

const FAILURE_MESSAGES: Record<LessonFailure, string> = {
  error: "We couldn't build this lesson.",
  timeout: 'Building this lesson took too long.',
  refused: "The tutor can't make a lesson from this photo.",
  cancelled: 'This lesson was cancelled.',
};

/** The footer content for a lesson that failed, which the server has refunded. */
export function GenerationFailure({ lesson }: { lesson: LessonDetail }): ReactElement {
  const { photo, objects, topicId, failure } = lesson;
  const createLesson = useCreateLesson();
  const refundNote = useIsPremium() ? '' : ' Your free lesson is still available.';

  function retryLesson(): void {
    router.setParams({ id: createLesson({ photo: { ...photo, analysis: { objects } }, topicId }) });
  }

  function takeAnotherPhoto(): void {
    router.replace({ pathname: '/snap', params: topicId ? { topicId } : {} });
  }

  return (
    <>
      <Notice
        tone="danger"
        icon="alert-circle"
        message={FAILURE_MESSAGES[failure ?? 'error'] + refundNote}
      />
      {failure === 'refused' ? (
        <Button label="Try another photo" icon="camera" onPress={takeAnotherPhoto} />
      ) : (
        <Button label="Try again" icon="refresh" onPress={retryLesson} />
      )}
    </>
  );
}

interface RequestFailureProps {
  error: Error;
  onRetry: () => void;
}

/** The footer content for a creation or polling request that failed. */
export function RequestFailure({ error, onRetry }: RequestFailureProps): ReactElement {
  const isPremium = useIsPremium();

  if (hasStatus(error, 402) && !isPremium) {
    const reason = error.code === 'lesson_quota_exceeded' ? 'lesson' : 'topic';
    return (
      <>
        <Notice tone="premium" icon="sparkles" message={error.message} />
        <Button label="See Premium" variant="premium" onPress={() => openPaywall(reason)} />
      </>
    );
  }
  return (
    <>
      {!hasStatus(error, 402) && <ErrorNotice error={error} />}
      <Button label="Try again" icon="refresh" onPress={() => onRetry()} />
    </>
  );
}
