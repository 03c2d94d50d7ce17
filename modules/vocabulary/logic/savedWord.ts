import type { Word, WordSense } from '@/lib/api/schema';
import { toWordForm } from '@/lib/spanish/tokenize';

export type { WordSense };
export type SavedWord = Word;
export type Box = SavedWord['box'];
export type WordSchedule = Pick<SavedWord, 'box' | 'dueAt' | 'lapseCount'>;

/** The fields that make a word unique in one learner's list. */
export type WordIdentity = Pick<WordSense, 'lemma' | 'partOfSpeech' | 'gender'>;

/** Returns the lemma with its article, such as "la taza". */
export function formatHeadword({ article, lemma }: Pick<WordSense, 'article' | 'lemma'>): string {
  return article ? `${article} ${lemma}` : lemma;
}

/** Returns "noun · feminine" or "verb". */
export function formatGrammar({ partOfSpeech, gender }: WordIdentity): string {
  return gender ? `${partOfSpeech} · ${gender}` : partOfSpeech;
}

export function findSavedWord(
  words: readonly SavedWord[],
  { lemma, partOfSpeech, gender }: WordIdentity,
): SavedWord | undefined {
  const lemmaKey = toWordForm(lemma);
  return words.find(
    (word) =>
      word.partOfSpeech === partOfSpeech &&
      word.gender === gender &&
      word.lemma.toLowerCase() === lemmaKey,
  );
}

/** `limit` is null for a learner with no limit. */
export function isAtWordLimit(wordCount: number, limit: number | null): boolean {
  return limit !== null && wordCount >= limit;
}
