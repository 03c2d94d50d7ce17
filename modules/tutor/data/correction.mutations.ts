import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { CorrectionResult } from '@/lib/api/schema';
import { formatLocalTimestamp } from '@/lib/dates/localTime';

import type { Draft } from './useDraft';

export type CorrectionTarget = { lessonId: string } | { dailyId: string };

/** `onCorrected` also runs if the learner has left the screen by the time the result arrives. */
export function useCorrectDescription(
  target: CorrectionTarget,
  onCorrected: (correction: CorrectionResult) => void,
): UseMutationResult<CorrectionResult, Error, Draft> {
  return useMutation({
    mutationFn: (draft: Draft) => {
      const body = { ...draft, ...target, finishedAt: formatLocalTimestamp(new Date()) };
      return callApi((api) => api.POST('/corrections', { body }));
    },
    onSuccess: (correction) => onCorrected(correction),
  });
}
