import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { callApi } from '@/lib/api/callApi';
import type { CorrectionResult, DailyPhotoDetail } from '@/lib/api/schema';
import { useToday } from '@/lib/dates/useToday';
import { queryClient } from '@/lib/query/queryClient';
import { meQuery, refreshMe } from '@/modules/auth/data/me.queries';

/** Its data is null if no photo has been published. */
const dailyPhotoQuery = queryOptions({
  queryKey: ['dailyPhoto'],
  // openapi-fetch widens the [x, y] tuples of a polygon to arrays.
  queryFn: () => callApi((api) => api.GET('/daily-photo')) as Promise<DailyPhotoDetail | null>,
});

/**
 * The photo for the learner's date. While the calling screen has the focus, it reloads when the
 * date, or the time zone or language that the server holds, changes.
 */
export function useCurrentDailyPhoto(): UseQueryResult<DailyPhotoDetail | null> {
  const today = useToday();
  const { timezone, nativeLanguage } = useQuery(meQuery).data?.profile ?? {};
  useEffect(() => {
    void queryClient.invalidateQueries(dailyPhotoQuery, { cancelRefetch: false });
  }, [today, timezone, nativeLanguage]);
  return useQuery({ ...dailyPhotoQuery, enabled: useIsFocused() });
}

/** The cached photo. It is not reloaded, so that midnight does not replace it mid-exercise. */
export function useOpenedDailyPhoto(): UseQueryResult<DailyPhotoDetail | null> {
  return useQuery({ ...dailyPhotoQuery, enabled: ({ state }) => !state.data });
}

/** Stores the correction that completed the photo `dailyId`, and reloads the streak. */
export function cacheCorrection(dailyId: string, correction: CorrectionResult): void {
  queryClient.setQueryData(dailyPhotoQuery.queryKey, (dailyPhoto) =>
    dailyPhoto?.id === dailyId ? { ...dailyPhoto, correction } : dailyPhoto,
  );
  void refreshMe();
}
