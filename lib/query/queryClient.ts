import { QueryClient } from '@tanstack/react-query';

import { ApiError, SessionChangedError } from '@/lib/api/errors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** How many queries with this first key segment stay on the phone. Unset keeps all. */
      persistLimit?: number;
    };
  }
}

/** Retries once, unless the API refused the request or has already retried the model (502, 504). */
function shouldRetry(failureCount: number, error: Error): boolean {
  if (error instanceof SessionChangedError) return false;
  const isFinal = error instanceof ApiError && error.status !== 500 && error.status !== 503;
  return failureCount < 1 && !isFinal;
}

// `networkMode: 'always'` makes an offline request fail instead of pausing, so screens can say so.
const requestOptions = { retry: shouldRetry, retryDelay: 400, networkMode: 'always' } as const;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...requestOptions, staleTime: 30_000, gcTime: Infinity, refetchOnReconnect: true },
    mutations: requestOptions,
  },
});
