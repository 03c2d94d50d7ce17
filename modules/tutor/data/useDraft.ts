import { randomUUID } from 'expo-crypto';
import * as z from 'zod/mini';

import { removeStoredValues } from '@/lib/storage/accountStorage';
import { useStoredState } from '@/lib/storage/useStoredState';

const draftSchema = z.object({ id: z.string(), text: z.string() });
const EMPTY_DRAFT = { id: '', text: '' };

/** `id` changes with `text`, so sending the same draft again is an idempotent retry. */
export type Draft = z.infer<typeof draftSchema>;

interface DraftState {
  draft: Draft;
  setText: (text: string) => void;
  clearDraft: () => void;
}

/** Unsent text that survives an app restart. Key the component by `storageName`. */
export function useDraft(storageName: string): DraftState {
  const [draft, setDraft] = useStoredState(storageName, draftSchema, EMPTY_DRAFT);
  return {
    draft,
    setText: (text) => setDraft({ id: randomUUID(), text }),
    clearDraft() {
      setDraft(EMPTY_DRAFT);
      void removeStoredValues([storageName]);
    },
  };
}
