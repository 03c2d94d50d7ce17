import * as fc from 'fast-check';

import { gradeTypedAnswer, isPassingGrade } from '../gradeTypedAnswer';
// The grades in this file are model-labelled.
import typedAnswers from './typed-answers.json';

const word = fc.stringMatching(/^[a-záéíóúüñ]{2,14}$/);

it.each(typedAnswers)(
  'grades "$typedAnswer" for "$expected.text" as $grade',
  ({ typedAnswer, expected, grade }) => {
    expect(gradeTypedAnswer(typedAnswer, expected)).toBe(grade);
  },
);

it('grades a missing space after the article as a typo', () => {
  expect(gradeTypedAnswer('lamesa', { text: 'mesa', article: 'la' })).toBe('typo');
});

it('ignores case and Unicode composition for any word', () => {
  fc.assert(
    fc.property(word, (text) => {
      expect(gradeTypedAnswer(text.toUpperCase().normalize('NFD'), { text })).toBe('correct');
    }),
  );
});

it('grades one deleted letter as a typo at any index', () => {
  fc.assert(
    fc.property(word, fc.nat(), (text, number) => {
      const index = number % text.length;
      expect(gradeTypedAnswer(text.slice(0, index) + text.slice(index + 1), { text })).toBe('typo');
    }),
  );
});

it('passes correct answers and missing accents only', () => {
  const grades = ['correct', 'missing_accent', 'typo', 'incorrect'] as const;
  expect(grades.filter(isPassingGrade)).toEqual(['correct', 'missing_accent']);
});
