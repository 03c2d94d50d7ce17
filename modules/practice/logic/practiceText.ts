import { formatCount } from '@/lib/text/formatCount';
import { LAST_BOX } from '@/modules/vocabulary/logic/wordStatus';

import { type PracticeScope, SESSION_WORD_COUNT } from './selectWords';
import type { SessionScore, WordResult } from './sessionResults';

const WORDS_PER_MINUTE = 6;
const FILTER_LABELS = { all: null, due: 'Due', tricky: 'Tricky', mastered: 'Mastered' };

/** Returns null if `scope` is all saved words. */
export function describeScope({ filter, query, wordIds }: PracticeScope): string | null {
  if (wordIds) return wordIds.length === 1 ? 'This word' : 'These words';
  return query ? 'Your search' : FILTER_LABELS[filter];
}

/** Describes the words that the next session takes from `wordCount`, of which `dueCount` are due. */
export function describeNextSession(dueCount: number, wordCount: number): string {
  const earlyCount = Math.min(wordCount, SESSION_WORD_COUNT) - dueCount;
  if (dueCount > SESSION_WORD_COUNT) return `${SESSION_WORD_COUNT} of your ${dueCount} due words`;
  if (dueCount === 0) return `Get ahead on ${formatCount(earlyCount, 'word')}`;
  const dueText = formatCount(dueCount, 'due word');
  return earlyCount > 0 ? `${dueText} and ${earlyCount} more` : dueText;
}

export function describeReviewDuration(dueCount: number): string {
  return `about ${Math.ceil(dueCount / WORDS_PER_MINUTE)} min`;
}

/** Returns the results screen's title, in Spanish. */
export function getPraise({ correct, total }: SessionScore): string {
  if (correct === total) return '¡Perfecto!';
  if (correct / total >= 0.7) return '¡Buen trabajo!';
  return correct / total >= 0.4 ? '¡Vas bien!' : 'Poco a poco';
}

/** Returns the results screen's sentences. `dueCount` is the number of words still due. */
export function summarizeResults(results: readonly WordResult[], dueCount: number): string[] {
  const correctResults = results.filter(({ outcome }) => outcome === 'correct');
  const keptCount = correctResults.filter(({ word }) => word.box === LAST_BOX).length;
  const movedCount = correctResults.length - keptCount;
  const missedCount = results.filter(({ outcome }) => outcome === 'missed').length;
  return [
    movedCount > 0 && `${formatCount(movedCount, 'word')} moved up.`,
    keptCount > 0 && `${formatCount(keptCount, 'stays', 'stay')} mastered.`,
    missedCount > 0 && `${formatCount(missedCount, 'comes', 'come')} back tomorrow.`,
    dueCount > 0 && `${formatCount(dueCount, 'is', 'are')} still due.`,
  ].filter((sentence) => sentence !== false);
}
