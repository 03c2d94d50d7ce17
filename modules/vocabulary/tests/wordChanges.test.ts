import { buildSavedWord } from '@/tests/factories/savedWord';

import { applyWordChanges } from '../logic/wordChanges';

const cup = buildSavedWord({ lemma: 'taza', createdAt: '2026-01-01T12:00:00Z' });
const table = buildSavedWord({ lemma: 'mesa', createdAt: '2026-01-01T12:00:00.250Z' });

it('lists a new word first', () => {
  expect(applyWordChanges([cup], [{ kind: 'save', word: table }])).toEqual([table, cup]);
});

it('keeps the progress of a word that is saved again', () => {
  const learnedCup = { ...cup, box: 4 };

  expect(applyWordChanges([learnedCup], [{ kind: 'save', word: cup }])).toEqual([learnedCup]);
});

it('returns a deleted word to its position when it is restored', () => {
  const changes = [
    { kind: 'delete', wordId: table.id },
    { kind: 'save', word: table },
  ];

  expect(applyWordChanges([table, cup], changes)).toEqual([table, cup]);
});

it('ignores an update to a deleted word', () => {
  const changes = [
    { kind: 'delete', wordId: cup.id },
    { kind: 'translate', wordId: cup.id, translation: 'mug' },
  ];

  expect(applyWordChanges([cup], changes)).toEqual([]);
});

it('reuses the objects of unchanged words', () => {
  const change = { kind: 'schedule', wordId: table.id, schedule: { box: 2 } };

  expect(applyWordChanges([table, cup], [change])[1]).toBe(cup);
});
