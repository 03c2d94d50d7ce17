import { buildLesson, buildLessonContent } from '@/tests/factories/lesson';

import {
  advanceProgress,
  computeCompletion,
  createProgress,
  findResumeProgress,
} from '../logic/progress';
import { findOpenStep } from '../logic/steps';

const content = buildLessonContent();

it.each([
  [[], 1],
  [[1, 2], 3],
  [[1, 2, 4], 3],
  [[1, 2, 3, 4, 5], 5],
])('with results for steps %j, the open step is %i', (finishedSteps, expectedStep) => {
  expect(findOpenStep(finishedSteps)).toBe(expectedStep);
});

describe('findResumeProgress', () => {
  const storedProgress = { ...createProgress(2), itemIndex: 1, answers: ['Café'] };

  it('starts the open step when nothing is stored', () => {
    expect(findResumeProgress(undefined, 3)).toEqual(createProgress(3));
  });

  it('keeps a position in the open step', () => {
    expect(findResumeProgress(storedProgress, 2)).toBe(storedProgress);
  });

  it('keeps the feedback of the step that has just been submitted', () => {
    expect(findResumeProgress(storedProgress, 3)).toBe(storedProgress);
  });

  it('skips the steps that were finished on another phone', () => {
    expect(findResumeProgress(storedProgress, 5)).toEqual(createProgress(5));
  });

  it('returns to an earlier step that has no result', () => {
    expect(findResumeProgress(storedProgress, 1)).toEqual(createProgress(1));
  });
});

describe('advanceProgress', () => {
  it('keeps the answers and clears the draft within a step', () => {
    const progress = { ...createProgress(1), answers: ['son'], gapDraft: 'son' };

    expect(advanceProgress(progress, content)).toEqual({
      ...createProgress(1),
      itemIndex: 1,
      answers: ['son'],
    });
  });

  it('starts the next step after the last item', () => {
    const progress = { ...createProgress(1), itemIndex: 1, answers: ['son', 'está'] };

    expect(advanceProgress(progress, content)).toEqual(createProgress(2));
  });
});

describe('computeCompletion', () => {
  it('counts the checked answers of the current step', () => {
    const progress = { ...createProgress(1), answers: ['está'] };

    expect(computeCompletion(progress, content, buildLesson())).toBe(0.1);
  });

  it('is 1 after the last turn', () => {
    const lesson = buildLesson({ turns: Array(content.turnCount).fill({}) });

    expect(computeCompletion(createProgress(5), content, lesson)).toBe(1);
  });
});
