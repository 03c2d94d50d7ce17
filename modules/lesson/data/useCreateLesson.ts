import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getLessonQuery, type LessonSubject, unconfirmedSubjects } from './lesson.queries';

/**
 * Returns a function that starts creating a lesson and returns its id at once. The lesson's
 * screen shows the subject's words meanwhile, and handles a refusal or a failure.
 */
export function useCreateLesson(): (subject: LessonSubject) => string {
  const queryClient = useQueryClient();
  return function createLesson(subject) {
    const id = randomUUID();
    unconfirmedSubjects.set(id, subject);
    void queryClient.prefetchQuery(getLessonQuery(id));
    return id;
  };
}
