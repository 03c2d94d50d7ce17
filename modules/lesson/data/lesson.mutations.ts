import { callApi } from '@/lib/api/callApi';
import type { CorrectionResult, LessonDetail } from '@/lib/api/schema';
import { formatLocalTimestamp } from '@/lib/dates/localTime';
import { queryClient } from '@/lib/query/queryClient';
import { flushSyncQueue } from '@/lib/sync/syncQueue';
import { type DraftSubmission, useDraftSubmission } from '@/modules/tutor/data/useDraftSubmission';

import { cacheLesson, getLessonKey, refreshLesson } from './lesson.queries';
import { getLessonStorageName } from './lessonStorage';

/** The learner's next answer in the conversation step. */
export function useTurnSubmission({ id, turns }: LessonDetail): DraftSubmission {
  return useDraftSubmission({
    draftName: getLessonStorageName(id, 'turn'),
    async sendDraft(draft) {
      // The last turn completes the lesson only if the queued steps have arrived.
      await flushSyncQueue();
      const params = { path: { id } };
      const body = { ...draft, finishedAt: formatLocalTimestamp(new Date()) };
      await cacheLesson(await callApi((api) => api.POST('/lessons/{id}/turns', { params, body })));
    },
    receivedIds: turns.map((turn) => turn.id),
    // The response may have been lost, or another phone may have answered the same question.
    onError: () => void refreshLesson(id),
  });
}

/** Shows `correction` at once, then reloads the lesson for the step result that it recorded. */
export function cacheCorrection(id: string, correction: CorrectionResult): void {
  queryClient.setQueryData<LessonDetail>(
    getLessonKey(id),
    (lesson) => lesson && { ...lesson, correction },
  );
  void refreshLesson(id);
}
