import { useShallow } from 'zustand/react/shallow';

import { getSyncOperation, type SyncOperation } from './syncOperation';
import { type SyncEntry, useSyncQueue } from './syncQueue';

export function isEntryOf<Payload>(
  entry: SyncEntry,
  operation: SyncOperation<Payload>,
): entry is SyncEntry & { payload: Payload } {
  return entry.type === operation.type;
}

/** The unsent payloads of `operation`, oldest first, to show over cached data. */
export function usePendingPayloads<Payload>(operation: SyncOperation<Payload>): Payload[] {
  return useSyncQueue(
    useShallow(({ entries }) =>
      entries.flatMap((entry) => (isEntryOf(entry, operation) ? [entry.payload] : [])),
    ),
  );
}

/** The local timestamps of the unsent writes that mark a day active. */
export function usePendingActivityTimes(): string[] {
  return useSyncQueue(
    useShallow(({ entries }) =>
      entries.flatMap(
        ({ type, payload }) => getSyncOperation(type).getActivityTime?.(payload) ?? [],
      ),
    ),
  );
}
