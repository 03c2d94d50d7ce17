import { normalizeText } from '@/lib/spanish/normalize';

import type { WordOption } from './exercise';
import { soundsAlike } from './pronunciation';
import { drawRandomly, type RandomSource } from './random';
import { sharesSense } from './senses';

export type DistractorSource = {
  savedWords: readonly WordOption[];
  commonWords: readonly WordOption[];
  random: RandomSource;
};

type DistractorRequest = {
  /** The distractors resemble this word. */
  answer: WordOption;
  /** The words already on screen, `answer` included. No distractor conflicts with any of them. */
  shownWords: readonly WordOption[];
  count: number;
  /** The language of the distractors' meanings. */
  language: string;
  /** True if the answer is heard instead of read. */
  isSpoken: boolean;
};

/** Returns up to `count` wrong options that are plausible, and that could not be argued right. */
export function pickDistractors(
  request: DistractorRequest,
  source: DistractorSource,
): WordOption[] {
  const { shownWords, count, isSpoken } = request;
  const distractors: WordOption[] = [];
  for (const candidate of rankCandidates(request, source)) {
    if (distractors.length >= count) break;
    const isFair = [...shownWords, ...distractors].every(
      (word) =>
        !isInterchangeable(word, candidate) &&
        !(isSpoken && soundsAlike(word.lemma, candidate.lemma)),
    );
    if (isFair) distractors.push(candidate);
  }
  return distractors;
}

/** Returns true if either word's meaning is a defensible answer for the other word. */
export function isInterchangeable(first: WordOption, second: WordOption): boolean {
  return normalizeText(first.lemma) === normalizeText(second.lemma) || sharesSense(first, second);
}

/** Yields candidates from the most plausible group to the least, in random order within each. */
function* rankCandidates(
  { answer, language, isSpoken }: DistractorRequest,
  { savedWords, commonWords, random }: DistractorSource,
): Generator<WordOption> {
  const hasLanguage = (word: WordOption): boolean => word.translationLanguage === language;
  const hasPartOfSpeech = (word: WordOption): boolean => word.partOfSpeech === answer.partOfSpeech;
  const hasPhoto = (word: WordOption): boolean => word.photo?.id === answer.photo?.id;
  const hasInitial = (word: WordOption): boolean => word.lemma[0] === answer.lemma[0];

  const savedCandidates = savedWords.filter(hasLanguage);
  const commonCandidates = commonWords.filter(hasLanguage);
  const similarCandidates = savedCandidates.filter(hasPartOfSpeech);

  if (answer.photo) yield* drawRandomly(similarCandidates.filter(hasPhoto), random);
  if (isSpoken) yield* drawRandomly(similarCandidates.filter(hasInitial), random);
  yield* drawRandomly(similarCandidates, random);
  yield* drawRandomly(commonCandidates.filter(hasPartOfSpeech), random);
  yield* drawRandomly(savedCandidates, random);
  yield* drawRandomly(commonCandidates, random);
}
