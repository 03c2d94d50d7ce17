import type { LessonContent, LessonStepResult } from '@/lib/api/schema';

import { fillGap, gradeGapAnswer, gradeStepAnswers } from './grading';
import { GAP_FILL_STEP, READING_STEP } from './steps';

interface Solution {
  solution: string;
  /** The part of `solution` that the learner had to supply, or '' if that is all of it. */
  keyWords: string;
  translation: string | null;
}

export interface ReviewedAnswer extends Solution {
  answer: string;
  isCorrect: boolean;
}

function listSolutions(
  content: LessonContent,
  step: number,
  answers: readonly string[],
): Solution[] {
  if (step === GAP_FILL_STEP) {
    return content.gapFill.map((item, index) => {
      const { acceptedAnswer } = gradeGapAnswer(item, answers[index] ?? '', 'bank');
      return {
        solution: fillGap(item, acceptedAnswer),
        keyWords: acceptedAnswer,
        translation: item.translation,
      };
    });
  }
  if (step === READING_STEP) {
    return content.reading.questions.map(({ question, answer }) => ({
      solution: `${question}\n${answer}`,
      keyWords: '',
      translation: null,
    }));
  }
  return content.sentences.map(({ sentence, translation }) => ({
    solution: sentence,
    keyWords: '',
    translation,
  }));
}

/** Pairs each item of step 1, 2 or 3 with the answer that `stepResults` records for it. */
export function listReviewedAnswers(
  content: LessonContent,
  stepResults: readonly LessonStepResult[],
  step: number,
): ReviewedAnswer[] {
  const answers = stepResults.find((result) => result.step === step)?.answers ?? [];
  const grades = gradeStepAnswers(content, step, answers);
  return listSolutions(content, step, answers).map((solution, index) => ({
    ...solution,
    answer: answers[index] ?? '',
    isCorrect: grades[index] ?? false,
  }));
}
