import { queryOptions } from '@tanstack/react-query';

import { callApi } from '@/lib/api/callApi';
import type { Me } from '@/lib/api/schema';
import { queryClient } from '@/lib/query/queryClient';

export const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => callApi((api) => api.GET('/me')),
});

/** Stores a `Me` from a write's response, and drops any older `GET /me` that is in flight. */
export async function setMe(me: Me): Promise<void> {
  await queryClient.cancelQueries(meQuery);
  queryClient.setQueryData(meQuery.queryKey, me);
}

/** Reloads the quota, streak and entitlement. Never rejects; a failure leaves them stale. */
export function refreshMe(): Promise<void> {
  return queryClient.invalidateQueries(meQuery);
}
