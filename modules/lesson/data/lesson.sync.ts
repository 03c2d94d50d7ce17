import { callApi } from '@/lib/api/callApi';
import type { StepSubmission } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { queryClient } from '@/lib/query/queryClient';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { getChatDraftName } from '@/modules/tutor/data/chat.mutations';
import { writeDraft } from '@/modules/tutor/data/drafts';

import {
  cacheLesson,
  getLessonQuery,
  refreshLessonList,
  unconfirmedSubjects,
} from './lesson.queries';
import { removeLessonStorage } from './lessonStorage';

export const stepSubmission = defineSyncOperation<{
  id: string;
  step: number;
  body: StepSubmission;
}>({
  type: 'lesson.submitStep',
  async send({ id, step, body }) {
    const params = { path: { id, step } };
    await cacheLesson(
      await callApi((api) => api.PUT('/lessons/{id}/steps/{step}', { params, body })),
    );
  },
  onRejected({ step }, error) {
    showToast({
      message: `Step ${step} of a lesson wasn't saved. ${error.message}`,
      isPersistent: true,
    });
  },
});

export const lessonCancellation = defineSyncOperation<{ id: string }>({
  type: 'lesson.cancel',
  async send({ id }) {
    // A cancellation that overtook the creation request would find no lesson to cancel.
    const query = getLessonQuery(id);
    if (queryClient.isFetching(query) > 0) await queryClient.prefetchQuery(query);
    unconfirmedSubjects.delete(id);

    const params = { path: { id } };
    const lesson = await callApi((api) => api.POST('/lessons/{id}/cancel', { params }));
    await cacheLesson(lesson);
    showToast({
      message:
        lesson.status === 'failed'
          ? "Lesson cancelled. It didn't count."
          : "Your lesson was already ready. It's waiting on Home.",
    });
    // The queued entry hides the lesson until the list no longer has it.
    await refreshLessonList();
  },
  // The only refusal is 404: the lesson was never created, which is what the learner asked for.
  onRejected: () => undefined,
});

export const lessonDeletion = defineSyncOperation<{ id: string }>({
  type: 'lesson.delete',
  async send({ id }) {
    await callApi((api) => api.DELETE('/lessons/{id}', { params: { path: { id } } }));
    await evictLesson(id);
  },
  // The only refusal is 404: the lesson is already deleted.
  onRejected: ({ id }) => void evictLesson(id),
});

async function evictLesson(id: string): Promise<void> {
  writeDraft(getChatDraftName({ lessonId: id }), '');
  await removeLessonStorage(id);
  await refreshLessonList();
  queryClient.removeQueries(getLessonQuery(id));
}
