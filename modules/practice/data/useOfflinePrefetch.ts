import { useMemo } from 'react';

import { usePrefetchThumbnails } from '@/modules/vocabulary/data/photoThumbnails';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import { sortByDueDate } from '../logic/selectWords';
import { useCommonWords } from './useCommonWords';

/** Caches what offline sessions need: the common words' meanings, and the next reviews' photos. */
export function useOfflinePrefetch(words: readonly SavedWord[] | undefined): void {
  useCommonWords();
  usePrefetchThumbnails(useMemo(() => sortByDueDate(words ?? []), [words]));
}
