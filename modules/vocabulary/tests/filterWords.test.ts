import { buildSavedWord } from '@/tests/factories/savedWord';

import { filterWords } from '../logic/filterWords';

const now = new Date('2026-06-01T12:00:00Z');
const dueAt = '2026-06-20T12:00:00Z';
const words = [
  buildSavedWord({ lemma: 'árbol', article: 'el', translation: 'tree' }),
  buildSavedWord({ lemma: 'niña', translation: 'girl', box: 2, lapseCount: 3, dueAt }),
  buildSavedWord({ lemma: 'hora', translation: 'hour, o’clock', box: 5, dueAt }),
];

function findLemmas(criteria) {
  return filterWords(words, { filter: 'all', query: '', ...criteria }, now).map((it) => it.lemma);
}

it.each([
  [' ARBOL ', 'árbol'],
  ['el árb', 'árbol'],
  ['nina', 'niña'],
  ['Girl', 'niña'],
  ["o'clock", 'hora'],
])('finds the query "%s" in "%s" only', (query, expectedLemma) => {
  expect(findLemmas({ query })).toEqual([expectedLemma]);
});

it.each([
  ['due', 'árbol'],
  ['tricky', 'niña'],
  ['mastered', 'hora'],
])('keeps only %s words', (filter, expectedLemma) => {
  expect(findLemmas({ filter })).toEqual([expectedLemma]);
});

it('applies the filter and the query together', () => {
  expect(findLemmas({ filter: 'due', query: 'girl' })).toEqual([]);
});

it('does not match across the lemma and the translation', () => {
  expect(findLemmas({ query: 'árbol tree' })).toEqual([]);
});
