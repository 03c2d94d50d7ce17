import { buildGapItem, buildLessonContent, buildSentenceItem } from '@/tests/factories/lesson';

import {
  getDefaultGapMode,
  gradeGapAnswer,
  gradeStepAnswers,
  isAcceptedOrder,
  joinTiles,
} from '../logic/grading';
import { listReviewedAnswers } from '../logic/reviewedAnswers';

describe('gradeGapAnswer', () => {
  it.each([
    [' Está ', 'correct'],
    ['esta', 'missing_accent'],
    ['están', 'typo'],
    ['son', 'incorrect'],
    ['', 'incorrect'],
  ])('grades the typed answer "%s" as %s', (answer, grade) => {
    expect(gradeGapAnswer(buildGapItem(), answer, 'typing')).toEqual({
      grade,
      acceptedAnswer: 'está',
    });
  });

  it('fails a bank option that differs only in an accent', () => {
    expect(gradeGapAnswer(buildGapItem(), 'esta', 'bank').grade).toBe('incorrect');
  });

  it('prefers an exact accepted answer to an earlier one that is one letter off', () => {
    const item = buildGapItem({ acceptedAnswers: ['gato', 'gata'] });

    expect(gradeGapAnswer(item, 'gata', 'typing')).toEqual({
      grade: 'correct',
      acceptedAnswer: 'gata',
    });
  });
});

it.each([
  ['A2', 'bank'],
  ['B1', 'typing'],
])('starts gap fill at %s with %s', (level, expectedMode) => {
  expect(getDefaultGapMode(level)).toBe(expectedMode);
});

describe('tile orders', () => {
  const item = buildSentenceItem();

  it.each([[[1, 3, 2, 4, 0]], [[4, 3, 2, 1, 0]]])('accepts either "la" tile first: %j', (order) => {
    expect(isAcceptedOrder(item, joinTiles(item, order))).toBe(true);
  });

  it('accepts every listed order', () => {
    const acceptedOrders = [...item.acceptedOrders, ['la', 'mesa', 'y', 'la', 'taza']];

    expect(isAcceptedOrder({ ...item, acceptedOrders }, 'la mesa y la taza')).toBe(true);
  });

  it('rejects an order that is not listed', () => {
    expect(isAcceptedOrder(item, 'taza la y mesa la')).toBe(false);
  });
});

it.each([
  [1, ['está', 'esta'], [true, false]],
  [2, ['Té'], [false]],
  [3, ['la taza y la mesa'], [true]],
])('grades the recorded answers of step %i', (step, answers, expectedGrades) => {
  expect(gradeStepAnswers(buildLessonContent(), step, answers)).toEqual(expectedGrades);
});

it('pairs a missed gap with its solution for the review', () => {
  const stepResults = [{ step: 1, answers: ['son', 'está'], correctCount: 1, total: 2, score: 50 }];

  const [firstAnswer] = listReviewedAnswers(buildLessonContent(), stepResults, 1);

  expect(firstAnswer).toMatchObject({
    solution: 'El café está en la taza.',
    answer: 'son',
    isCorrect: false,
  });
});
