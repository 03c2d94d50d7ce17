import * as fc from 'fast-check';

import { getNextQuestion, type PlacementAnswer, suggestLevel } from '../logic/placement';
import type { PlacementQuestion } from '../logic/placementQuestions';
import { LEVELS } from '../logic/profileOptions';

function runPlacement(answerQuestion: (question: PlacementQuestion, index: number) => boolean) {
  const questions: PlacementQuestion[] = [];
  const answers: PlacementAnswer[] = [];
  for (let question = getNextQuestion([]); question; question = getNextQuestion(answers)) {
    questions.push(question);
    answers.push({ level: question.level, isCorrect: answerQuestion(question, answers.length) });
  }
  return { questions, suggestedLevel: suggestLevel(answers) };
}

it.each(LEVELS)('suggests %s to a learner who knows exactly that much', (level) => {
  const { suggestedLevel } = runPlacement(
    (question) => LEVELS.indexOf(question.level) <= LEVELS.indexOf(level),
  );

  expect(suggestedLevel).toBe(level);
});

it('suggests A1 when every answer is incorrect', () => {
  expect(runPlacement(() => false).suggestedLevel).toBe('A1');
});

it('does not raise a beginner for one correct guess', () => {
  expect(runPlacement((_, index) => index === 0).suggestedLevel).toBe('A1');
});

it('asks five different questions whatever the answers are', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 5, maxLength: 5 }), (outcomes) => {
      const { questions } = runPlacement((_, index) => outcomes[index]);

      expect(new Set(questions).size).toBe(5);
    }),
    { numRuns: 300 },
  );
});
