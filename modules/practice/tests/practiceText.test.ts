import { formatScopeParams, parsePracticeParams } from '../logic/practiceParams';
import { describeNextSession, describeScope, summarizeResults } from '../logic/practiceText';

describe('describeNextSession', () => {
  it.each([
    [12, 34, '10 of your 12 due words'],
    [10, 34, '10 due words'],
    [3, 34, '3 due words and 7 more'],
    [1, 1, '1 due word'],
    [0, 4, 'Get ahead on 4 words'],
  ])('describes %i due of %i words as "%s"', (dueCount, wordCount, expectedText) => {
    expect(describeNextSession(dueCount, wordCount)).toBe(expectedText);
  });
});

describe('describeScope', () => {
  it.each([
    [['first'], 'This word'],
    [['first', 'second'], 'These words'],
  ])('describes the word ids %j as "%s"', (wordIds, expectedText) => {
    expect(describeScope({ filter: 'all', query: '', wordIds })).toBe(expectedText);
  });
});

describe('summarizeResults', () => {
  it('does not count a word that was already mastered as moved up', () => {
    const results = [
      { outcome: 'correct', word: { box: 4 } },
      { outcome: 'correct', word: { box: 5 } },
      { outcome: 'missed', word: { box: 2 } },
      { outcome: 'missed', word: { box: 1 } },
      { outcome: 'unanswered', word: { box: 1 } },
    ];

    expect(summarizeResults(results, 0)).toEqual([
      '1 word moved up.',
      '1 stays mastered.',
      '2 come back tomorrow.',
    ]);
  });

  it('ends with the number of words still due', () => {
    const results = [{ outcome: 'correct', word: { box: 1 } }];

    expect(summarizeResults(results, 6).at(-1)).toBe('6 are still due.');
  });
});

describe('parsePracticeParams', () => {
  it('reads back a formatted scope', () => {
    const scope = { filter: 'tricky', query: 'café', wordIds: ['first', 'second'] };

    expect(parsePracticeParams(formatScopeParams(scope)).scope).toEqual(scope);
  });

  it('falls back to flashcards on all words for invalid parameters', () => {
    expect(parsePracticeParams({ mode: 'exam', filter: ['due', 'all'] })).toEqual({
      mode: 'flashcards',
      scope: { filter: 'all', query: '' },
    });
  });
});
