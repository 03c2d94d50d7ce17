import type { ApiError } from '@/lib/api/errors';

/** A write that survives being offline. `Payload` is stored as JSON, so it is a stored format. */
export interface SyncOperation<Payload> {
  /** Stored with each entry; never rename it. */
  type: string;
  /** Sends an idempotent request, then puts its result into the query cache. */
  send(payload: Payload): Promise<void>;
  /** Tells the learner that the API refused the write for good (402, 404, 413 or 422). */
  onRejected(payload: Payload, error: ApiError): void;
  /** For a write that marks a day active: returns its local timestamp, or null if it does not. */
  getActivityTime?(payload: Payload): string | null;
}

const operations = new Map<string, SyncOperation<unknown>>();

/** Call at the top level of a `*.sync.ts` file that modules/home/data/syncOperations.ts imports. */
export function defineSyncOperation<Payload>(
  operation: SyncOperation<Payload>,
): SyncOperation<Payload> {
  operations.set(operation.type, operation);
  return operation;
}

export function getSyncOperation(type: string): SyncOperation<unknown> {
  const operation = operations.get(type);
  if (!operation) throw new Error(`No sync operation is defined for type "${type}"`);
  return operation;
}
