import { useMemo } from 'react';

import { extractWordForms } from '@/lib/spanish/tokenize';

import { useDictionary } from './dictionary.queries';

/** Caches the meaning of every word in `texts`, so that a tap is instant and works offline. */
export function usePrefetchMeanings(texts: readonly string[]): void {
  const joinedText = texts.join('\n');
  useDictionary(useMemo(() => extractWordForms([joinedText]), [joinedText]));
}
