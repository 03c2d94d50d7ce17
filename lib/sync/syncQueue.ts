import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

import { hasStatus } from '@/lib/api/errors';
import {
  listStoredNames,
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '@/lib/storage/accountStorage';

import { getSyncOperation, type SyncOperation } from './syncOperation';

const NAME_PREFIX = 'sync:';
const REJECTION_STATUSES = [402, 404, 413, 422];
const RETRY_DELAY_MS = 10_000;

export interface SyncEntry {
  sequence: number;
  type: string;
  payload: unknown;
}

/** The writes that the server has not confirmed, oldest first. */
export const useSyncQueue = create<{ entries: SyncEntry[] }>(() => ({ entries: [] }));

/** The state of the queue between `startSyncQueue` and its stop function. */
interface Worker {
  nextSequence: number;
  activeFlush?: Promise<void>;
  retryTimer?: ReturnType<typeof setTimeout>;
}

let worker: Worker | null = null;

/** Loads and sends the open account's entries. Returns a function that stops and keeps them stored. */
export function startSyncQueue(): () => void {
  const entries = listStoredNames(NAME_PREFIX)
    .map((name) => readStoredValue(name) as SyncEntry)
    .sort((first, second) => first.sequence - second.sequence);
  useSyncQueue.setState({ entries });
  worker = { nextSequence: (entries.at(-1)?.sequence ?? 0) + 1 };

  const unsubscribe = onlineManager.subscribe((isOnline) => {
    if (isOnline) void flushSyncQueue();
  });
  void flushSyncQueue();

  return () => {
    unsubscribe();
    clearTimeout(worker?.retryTimer);
    worker = null;
    useSyncQueue.setState({ entries: [] });
  };
}

/** Adds a write. It is visible to readers at once; the promise resolves when it is stored. */
export async function enqueueWrite<Payload>(
  { type }: SyncOperation<Payload>,
  payload: Payload,
): Promise<void> {
  if (!worker) return;
  const entry = { sequence: worker.nextSequence++, type, payload };
  const storing = writeStoredValue(NAME_PREFIX + entry.sequence, entry);
  useSyncQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
  await storing;
  if (onlineManager.isOnline()) void flushSyncQueue();
}

/** Sends entries in order. Resolves when the queue is empty or an entry has to be retried later. */
export async function flushSyncQueue(): Promise<void> {
  const current = worker;
  if (!current || useSyncQueue.getState().entries.length === 0) return;
  await (current.activeFlush ??= sendEntries(current));
}

async function sendEntries(current: Worker): Promise<void> {
  clearTimeout(current.retryTimer);
  let entry = useSyncQueue.getState().entries[0];
  while (entry) {
    const isSettled = await sendEntry(entry);
    if (worker !== current) return;
    if (!isSettled) {
      current.retryTimer = setTimeout(flushSyncQueue, RETRY_DELAY_MS);
      break;
    }
    void removeStoredValues([NAME_PREFIX + entry.sequence]);
    useSyncQueue.setState(({ entries }) => ({ entries: entries.slice(1) }));
    entry = useSyncQueue.getState().entries[0];
  }
  current.activeFlush = undefined;
}

/** Returns true if the API accepted `entry` or refused it for good. */
async function sendEntry({ type, payload }: SyncEntry): Promise<boolean> {
  try {
    await getSyncOperation(type).send(payload);
    return true;
  } catch (error) {
    if (!hasStatus(error, ...REJECTION_STATUSES)) return false;
    getSyncOperation(type).onRejected(payload, error);
    return true;
  }
}
