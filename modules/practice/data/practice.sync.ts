import { callApi } from '@/lib/api/callApi';
import type { FinishedPractice } from '@/lib/api/schema';
import { showToast } from '@/lib/feedback/toasts';
import { defineSyncOperation } from '@/lib/sync/syncOperation';
import { refreshMe } from '@/modules/auth/data/me.queries';

export const finishPracticeOperation = defineSyncOperation<FinishedPractice & { id: string }>({
  type: 'practice.finish',
  async send({ id, ...body }) {
    await callApi((api) => api.PUT('/practice-sessions/{id}', { params: { path: { id } }, body }));
    await refreshMe();
  },
  onRejected(_payload, error) {
    showToast({
      message: `A practice session couldn't count towards your streak. ${error.message}`,
      isPersistent: true,
    });
  },
  getActivityTime: ({ finishedAt }) => finishedAt,
});
