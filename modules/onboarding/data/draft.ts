import { getLocales } from 'expo-localization';
import { createContext, use } from 'react';
import { z } from 'zod/v3';

import { useStoredState } from '@/lib/storage/useStoredState';

import { GOALS, INTERESTS, LANGUAGES, LEVELS } from '../logic/profileOptions';
import { findNativeLanguage } from '../logic/selection';

const draftSchema = z.object({
  nativeLanguage: z.enum(LANGUAGES),
  level: z.nullable(z.enum(LEVELS)),
  goals: z.array(z.enum(GOALS)),
  interests: z.array(z.enum(INTERESTS)),
  reminderTime: z.string(),
});

type Draft = z.infer<typeof draftSchema>;

interface DraftState {
  draft: Draft;
  updateDraft(changes: Partial<Draft>): void;
}

export const DraftContext = createContext<DraftState | null>(null);

/** The value for `DraftContext`. The answers survive an app restart. */
export function useStoredDraft(): DraftState {
  const [draft, setDraft] = useStoredState<Draft>('onboarding-draft', draftSchema, {
    nativeLanguage: findNativeLanguage(getLocales().map(({ languageCode }) => languageCode)),
    level: null,
    goals: [],
    interests: [],
    reminderTime: '19:00',
  });
  return { draft, updateDraft: (changes) => setDraft({ ...draft, ...changes }) };
}

export function useDraft(): DraftState {
  const state = use(DraftContext);
  if (!state) throw new Error('useDraft was called outside DraftContext');
  return state;
}
