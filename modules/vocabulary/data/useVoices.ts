import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { VoiceCatalog } from '@/lib/api/schema';

const STALE_TIME_MS = 60 * 60_000;

export const voicesQuery = queryOptions({
  queryKey: ['voices'],
  queryFn: () => callApi((api) => api.GET('/voices')),
  staleTime: STALE_TIME_MS,
});

export function useVoices(): UseQueryResult<VoiceCatalog> {
  return useQuery(voicesQuery);
}
