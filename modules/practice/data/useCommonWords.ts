import { useProfile } from '@/modules/auth/data/learner';
import { useCachedSenses } from '@/modules/vocabulary/data/useCachedSenses';

import { COMMON_WORD_LANGUAGE, COMMON_WORDS, translateCommonWords } from '../logic/commonWords';
import type { WordOption } from '../logic/exercise';

const COMMON_LEMMAS = COMMON_WORDS.map((word) => word.lemma);
const NO_LEMMAS: string[] = [];

/** Returns the bundled words, plus those already cached in the native language. Never waits. */
export function useCommonWords(): WordOption[] {
  const language = useProfile().nativeLanguage;
  const senses = useCachedSenses(language === COMMON_WORD_LANGUAGE ? NO_LEMMAS : COMMON_LEMMAS);
  return [...COMMON_WORDS, ...translateCommonWords(language, (lemma) => senses.get(lemma))];
}
