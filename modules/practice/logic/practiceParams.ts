import * as z from 'zod/mini';

import { WORD_FILTERS } from '@/modules/vocabulary/logic/filterWords';

import { PRACTICE_MODES, type PracticeMode } from './exercise';
import type { PracticeScope } from './selectWords';

const paramsSchema = z.object({
  mode: z.catch(z.enum(PRACTICE_MODES), 'flashcards'),
  filter: z.catch(z.enum(WORD_FILTERS), 'all'),
  query: z.catch(z.string(), ''),
  wordIds: z.catch(z.string(), ''),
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
