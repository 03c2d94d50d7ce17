import type { GapItem, LessonContent, Level, SentenceItem } from '@/lib/api/schema';
import { type Grade, gradeTypedAnswer } from '@/lib/spanish/gradeTypedAnswer';

import { GAP_FILL_STEP, READING_STEP, SENTENCES_STEP } from './steps';

type GapInputMode = 'bank' | 'typing';

export interface GapResult {
  grade: Grade;
  /** The accepted answer that is closest to the learner's. */
  acceptedAnswer: string;
}

/** A bank option must match exactly, since a distractor may differ only in an accent. */
const MATCHING_GRADES: Record<GapInputMode, Grade[]> = {
  bank: ['correct'],
  typing: ['correct', 'missing_accent', 'typo'],
};

export function gradeGapAnswer(item: GapItem, answer: string, mode: GapInputMode): GapResult {
  for (const grade of MATCHING_GRADES[mode]) {
    const acceptedAnswer = item.acceptedAnswers.find(
      (text) => gradeTypedAnswer(answer, { text }) === grade,
    );
    if (acceptedAnswer !== undefined) return { grade, acceptedAnswer };
  }
  return { grade: 'incorrect', acceptedAnswer: item.acceptedAnswers[0] ?? '' };
}

export function fillGap({ before, after }: GapItem, answer: string): string {
  return before + answer + after;
}

/** Returns the answer that the tiles at the indexes in `order` spell. */
export function joinTiles({ tiles }: SentenceItem, order: readonly number[]): string {
  return order.map((tileIndex) => tiles[tileIndex]).join(' ');
}

/** Compares words rather than tile indexes, so repeated words are interchangeable. */
export function isAcceptedOrder({ acceptedOrders }: SentenceItem, answer: string): boolean {
  return acceptedOrders.some((words) => words.join(' ') === answer);
}

/**
 * Returns, for each item of step 1, 2 or 3, whether its answer is correct. A typed answer that
 * passed is recorded in its accented form, so recorded answers are compared exactly.
 */
export function gradeStepAnswers(
  content: LessonContent,
  step: number,
  answers: readonly string[],
): boolean[] {
  switch (step) {
    case GAP_FILL_STEP:
      return content.gapFill.map(
        (item, index) => gradeGapAnswer(item, answers[index] ?? '', 'bank').grade === 'correct',
      );
    case READING_STEP:
      return content.reading.questions.map(({ answer }, index) => answer === answers[index]);
    case SENTENCES_STEP:
      return content.sentences.map((item, index) => isAcceptedOrder(item, answers[index] ?? ''));
    default:
      throw new RangeError(`step must be 1, 2 or 3, got ${step}`);
  }
}

export function getDefaultGapMode(level: Level): GapInputMode {
  return level === 'A1' || level === 'A2' ? 'bank' : 'typing';
}
