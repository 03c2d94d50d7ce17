import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { sizes } from '@/constants/theme';
import type { LessonSummary } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { enqueueWrite } from '@/lib/sync/syncQueue';

import { lessonDeletion } from '../data/lesson.sync';

interface DeleteLessonButtonProps {
  lesson: Pick<LessonSummary, 'id' | 'title'>;
  onDeleted?: () => void;
}

export function DeleteLessonButton({ lesson, onDeleted }: DeleteLessonButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteLesson(): void {
    setIsConfirming(false);
    void enqueueWrite(lessonDeletion, { id: lesson.id });
    showToast({ message: 'Lesson deleted' });
    onDeleted?.();
  }

  return (
    <>
      <Touchable
        aria-label={`Delete ${lesson.title}`}
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      >
        <Icon name="trash-outline" size={20} color="textMuted" />
      </Touchable>
      {isConfirming && (
        <ConfirmSheet
          title="Delete this lesson?"
          message={`“${lesson.title}” and your answers will be erased. Your saved words and your streak stay.`}
          confirmLabel="Delete lesson"
          cancelLabel="Keep it"
          onConfirm={deleteLesson}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
