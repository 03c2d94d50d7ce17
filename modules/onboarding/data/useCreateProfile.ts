import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { callApi } from '@/lib/api/callApi';
import type { LearnerProfile } from '@/lib/api/schema';
import { setMe } from '@/modules/auth/data/me.queries';

type Answers = Omit<LearnerProfile, 'voiceId' | 'speechRate' | 'timezone'>;

/** Saves the first profile. The route guards then open Home. */
export function useCreateProfile(): UseMutationResult<void, Error, Answers> {
  return useMutation({
    async mutationFn(answers) {
      const timezone = getCalendars()[0].timeZone ?? 'UTC';
      const body: LearnerProfile = { ...answers, voiceId: 'lucia', speechRate: 1, timezone };
      await setMe(await callApi((api) => api.PUT('/me/profile', { body })));
    },
  });
}
