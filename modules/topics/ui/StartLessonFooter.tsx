import { router, useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useRef } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Footer } from '@/components/Footer';
import type { TopicSummary } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { useIsOnline } from '@/lib/network/connectivity';
import { useMe } from '@/modules/auth/data/learner';
import { openPaywall } from '@/modules/billing/ui/openPaywall';
import { useCreateLesson } from '@/modules/lesson/data/useCreateLesson';
import { openLesson } from '@/modules/lesson/ui/openLesson';

export function StartLessonFooter({ topic }: { topic: TopicSummary }): ReactElement {
  const { remainingLessonCount } = useMe().quota;
  const isOnline = useIsOnline();
  const createLesson = useCreateLesson();
  const hint = getHint(topic, remainingLessonCount);

  // A second tap during the screen transition must not create a second lesson.
  const hasCreatedLesson = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasCreatedLesson.current = false;
    }, []),
  );

  function openNewLesson(): void {
    if (hasCreatedLesson.current) return;
    hasCreatedLesson.current = true;
    openLesson(createLesson({ topicId: topic.id }));
  }

  function startLesson(): void {
    if (remainingLessonCount === 0) openPaywall('lesson');
    else if (!isOnline) showToast({ message: "You're offline. A new lesson needs a connection." });
    else if (topic.isCustom) router.navigate({ pathname: '/snap', params: { topicId: topic.id } });
    else openNewLesson();
  }

  return (
    <Footer>
      <Button
        label="Start a lesson"
        icon={topic.isCustom ? 'camera' : 'play'}
        onPress={startLesson}
      />
      {hint && (
        <AppText variant="caption" color="textMuted" isCentered>
          {hint}
        </AppText>
      )}
    </Footer>
  );
}

function getHint(topic: TopicSummary, remainingLessonCount: number | null): string | null {
  if (topic.isCustom) return 'Built from a photo that you take';
  if (remainingLessonCount === null) return null;
  return remainingLessonCount > 0
    ? "Uses today's free lesson"
    : 'Your next free lesson is tomorrow';
}
