import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/lib/api/callApi';
import type { CorrectionResult, DailyPhotoDetail } from '@/lib/api/schema';
import { useToday } from '@/lib/dates/useToday';
import { queryClient } from '@/lib/query/queryClient';
import { meQuery, refreshMe } from '@/modules/auth/data/me.queries';

const DAILY_PHOTO_KEY = ['dailyPhoto'];

/** The photo for the learner's date. Its data is null if none has been published. */
export function useDailyPhoto(): UseQueryResult<DailyPhotoDetail | null> {
  return useQuery({
    queryKey: DAILY_PHOTO_KEY,
    queryFn: () => callApi((api) => api.GET('/daily-photo')),
  });
}

/** Reloads the photo when the date, or the time zone or language that the server holds, changes. */
export function useDailyPhotoRefresh(): void {
  const today = useToday();
  const { timezone, nativeLanguage } = useQuery(meQuery).data?.profile ?? {};
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: DAILY_PHOTO_KEY }, { cancelRefetch: false });
  }, [today, timezone, nativeLanguage]);
}

/** Stores the correction that completed the photo `dailyId`, and reloads the streak. */
export function cacheCorrection(dailyId: string, correction: CorrectionResult): void {
  queryClient.setQueryData<DailyPhotoDetail | null>(DAILY_PHOTO_KEY, (dailyPhoto) =>
    dailyPhoto?.id === dailyId ? { ...dailyPhoto, correction } : dailyPhoto,
  );
  void refreshMe();
}
