import type { LessonDetail } from '@/lib/api/schema';
import { usePendingPayloads } from '@/lib/sync/pendingWrites';

import { findOpenStep } from '../logic/steps';
import { stepSubmission } from './lesson.sync';

/** The first step that has no result, either on the server or in the sync queue. */
export function useOpenStep(lessonId: string, syncedResults: LessonDetail['stepResults']): number {
  const queuedResults = usePendingPayloads(stepSubmission).filter(({ id }) => id === lessonId);
  return findOpenStep([...syncedResults, ...queuedResults].map(({ step }) => step));
}
