import { callApi } from '@/lib/api/callApi';
import type { CorrectionResult } from '@/lib/api/schema';
import { formatLocalTimestamp } from '@/lib/dates/localTime';

import { type DraftSubmission, useDraftSubmission } from './useDraftSubmission';

export type CorrectionTarget = { lessonId: string } | { dailyId: string };

/** `onCorrected` also runs if the learner has left the screen by the time the result arrives. */
export function useDescriptionSubmission(
  draftName: string,
  target: CorrectionTarget,
  onCorrected: (correction: CorrectionResult) => void,
): DraftSubmission {
  return useDraftSubmission({
    draftName,
    async sendDraft(draft) {
      const body = { ...draft, ...target, finishedAt: formatLocalTimestamp(new Date()) };
      onCorrected(await callApi((api) => api.POST('/corrections', { body })));
    },
  });
}
