import type { Level } from '@/lib/api/schema';

import { PLACEMENT_QUESTIONS, type PlacementQuestion } from './placementQuestions';
import { LEVELS } from './profileOptions';

export const PLACEMENT_QUESTION_COUNT = 5;

/** From A2, five correct answers reach C2, and a beginner meets only one question that is hard. */
const STARTING_LEVEL: Level = 'A2';

export interface PlacementAnswer {
  level: Level;
  isCorrect: boolean;
}

function getNextLevel(answers: PlacementAnswer[]): Level {
  const lastAnswer = answers.at(-1);
  if (!lastAnswer) return STARTING_LEVEL;
  const nextIndex = LEVELS.indexOf(lastAnswer.level) + (lastAnswer.isCorrect ? 1 : -1);
  return LEVELS[nextIndex] ?? lastAnswer.level;
}

/**
 * Returns an unseen question one level up after a correct answer and one level down after an
 * incorrect one, or null once the placement is complete.
 */
export function getNextQuestion(answers: PlacementAnswer[]): PlacementQuestion | null {
  if (answers.length >= PLACEMENT_QUESTION_COUNT) return null;
  const level = getNextLevel(answers);
  const askedCount = answers.filter((answer) => answer.level === level).length;
  return PLACEMENT_QUESTIONS.filter((question) => question.level === level)[askedCount] ?? null;
}

/** Returns the highest level at which most answers were correct, or A1. */
export function suggestLevel(answers: PlacementAnswer[]): Level {
  const passedLevels = LEVELS.filter((level) => {
    const levelAnswers = answers.filter((answer) => answer.level === level);
    return levelAnswers.filter((answer) => answer.isCorrect).length > levelAnswers.length / 2;
  });
  return passedLevels.at(-1) ?? 'A1';
}
