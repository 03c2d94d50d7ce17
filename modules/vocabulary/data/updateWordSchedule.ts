import { enqueueWrite } from '@/lib/sync/syncQueue';

import type { WordSchedule } from '../logic/savedWord';
import { wordChange } from './words.sync';

/** Applies a schedule at once and queues it. Resolves when it is stored on the phone. */
export function updateWordSchedule(
  wordId: string,
  { box, dueAt, lapseCount }: WordSchedule,
): Promise<void> {
  return enqueueWrite(wordChange, {
    kind: 'schedule',
    wordId,
    schedule: { box, dueAt, lapseCount },
    updatedAt: new Date().toISOString(),
  });
}
