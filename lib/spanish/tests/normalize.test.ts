import { normalizeForSearch, normalizeText } from '../normalize';

it('keeps accents and drops punctuation in normalized text', () => {
  expect(normalizeText('  ¿Cómo   estás,Ana? ')).toBe('cómo estás ana');
});

it('gives the same search key whatever the accents, case and apostrophe style', () => {
  expect(normalizeForSearch('L’ÉTÉ')).toBe(normalizeForSearch("l'ete"));
});

it.each(['किताब', 'หนังสือ', '책', 'かばん'])('leaves "%s" unchanged in a search key', (text) => {
  expect(normalizeForSearch(text)).toBe(text);
});
