import { z } from 'zod/v3';

import { WORD_FILTERS } from '@/modules/vocabulary/logic/filterWords';

import { PRACTICE_MODES, type PracticeMode } from './exercise';
import type { PracticeScope } from './selectWords';

const paramsSchema = z.object({
  mode: z.enum(PRACTICE_MODES).catch('flashcards'),
  filter: z.enum(WORD_FILTERS).catch('all'),
  query: z.string().catch(''),
  wordIds: z.string().catch(''),
});

/** Reads the practice routes' parameters. A missing or invalid one takes its default. */
export function parsePracticeParams(params: object): { mode: PracticeMode; scope: PracticeScope } {
  const { mode, filter, query, wordIds } = paramsSchema.parse(params);
  return {
    mode,
    scope: { filter, query: query.trim(), wordIds: wordIds ? wordIds.split(',') : undefined },
  };
}

export function formatScopeParams({
  filter,
  query,
  wordIds,
}: Partial<PracticeScope>): Record<string, string | undefined> {
  return { filter, query, wordIds: wordIds?.join(',') };
}
