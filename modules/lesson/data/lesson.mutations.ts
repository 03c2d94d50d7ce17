import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import { hasStatus } from '@/lib/api/errors';
import type { CorrectionResult, LessonDetail } from '@/lib/api/schema';
import { formatLocalTimestamp } from '@/lib/dates/localTime';
import { queryClient } from '@/lib/query/queryClient';
import { flushSyncQueue } from '@/lib/sync/syncQueue';
import type { Draft } from '@/modules/tutor/data/useDraft';

import { cacheLesson, getLessonQuery, refreshLesson } from './lesson.queries';

export function useSubmitTurn(id: string): UseMutationResult<LessonDetail, Error, Draft> {
  return useMutation({
    async mutationFn(draft: Draft) {
      // The last turn completes the lesson only if the queued steps have arrived.
      await flushSyncQueue();
      const body = { ...draft, finishedAt: formatLocalTimestamp(new Date()) };
      return callApi((api) => api.POST('/lessons/{id}/turns', { params: { path: { id } }, body }));
    },
    onSuccess: cacheLesson,
    onError(error) {
      // The conversation has moved on, for example on another phone.
      if (hasStatus(error, 409, 422)) void refreshLesson(id);
    },
  });
}

/** Shows `correction` at once, then reloads the lesson for the step result that it recorded. */
export function cacheCorrection(id: string, correction: CorrectionResult): void {
  queryClient.setQueryData(
    getLessonQuery(id).queryKey,
    (lesson) => lesson && { ...lesson, correction },
  );
  void refreshLesson(id);
}
