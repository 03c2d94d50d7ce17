import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';
import { z } from 'zod/v3';

import {
  readStoredValue,
  removeStoredValues,
  writeStoredValue,
} from '@/lib/storage/accountStorage';

const draftSchema = z.object({ id: z.string(), text: z.string() });
const EMPTY_DRAFT = { id: '', text: '' };

/** Unsent text. `id` changes with `text`, so sending a draft again is an idempotent retry. */
export type Draft = z.infer<typeof draftSchema>;

const listeners = new Set<() => void>();

function subscribeToDrafts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function readDraft(draftName: string): Draft {
  return draftSchema.safeParse(readStoredValue(draftName)).data ?? EMPTY_DRAFT;
}

/** Stores `text` under the account storage name `draftName`. An empty `text` removes the value. */
export function writeDraft(draftName: string, text: string): void {
  if (text === '') void removeStoredValues([draftName]);
  else void writeStoredValue(draftName, { id: randomUUID(), text });
  listeners.forEach((listener) => listener());
}

/** Removes the draft, unless its text has changed since it had the id `sentId`. */
export function removeSentDraft(draftName: string, sentId: string): void {
  if (readDraft(draftName).id === sentId) writeDraft(draftName, '');
}

/** Gives the draft a new id, so that sending it is not a retry of an earlier request. */
export function renewDraftId(draftName: string): void {
  writeDraft(draftName, readDraft(draftName).text);
}

export function useDraft(draftName: string): Draft {
  return {
    id: useSyncExternalStore(subscribeToDrafts, () => readDraft(draftName).id),
    text: useSyncExternalStore(subscribeToDrafts, () => readDraft(draftName).text),
  };
}
