import type { Query, QueryKey } from '@tanstack/react-query';

import {
  listStoredNames,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '@/lib/storage/accountStorage';

import { queryClient } from './queryClient';

const NAME_PREFIX = 'query:';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/**
 * Restores the open account's queries as stale data, then stores each query whenever its data
 * changes. Returns a function that stops storing.
 */
export function startQueryPersistence(): () => void {
  for (const name of listStoredNames(NAME_PREFIX)) {
    const { queryKey, data, updatedAt } = readStoredValue(name) as StoredQuery;
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated' && event.action.type === 'success') storeQuery(event.query);
    if (event.type === 'removed') void removeStoredValues([NAME_PREFIX + event.query.queryHash]);
  });
}

export function removeStoredQueries(): Promise<void> {
  return removeStoredValues(listStoredNames(NAME_PREFIX));
}

function storeQuery({ queryKey, queryHash, state, meta }: Query): void {
  const limit = meta?.persistLimit;
  if (limit === 0) return;
  void writeStoredValue(NAME_PREFIX + queryHash, {
    queryKey,
    data: state.data,
    updatedAt: state.dataUpdatedAt,
  } satisfies StoredQuery);
  if (limit !== undefined) evictOldestQueries(queryKey[0], limit);
}

function evictOldestQueries(firstKeySegment: unknown, limit: number): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: [firstKeySegment] })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(limit)
    .filter((query) => query.getObserversCount() === 0)
    .forEach((query) => cache.remove(query));
}
