import { validateDraft } from '../logic/topicDraft';

it.each([
  ['3 letters', 'Art'],
  ['40 letters between spaces', `  ${'a'.repeat(40)}  `],
  ['40 emoji', '🍳'.repeat(40)],
  ['40 decomposed accents', 'e\u0301'.repeat(40)],
])('accepts a title of %s', (_, title) => {
  expect(validateDraft({ title, description: '' })).toEqual({});
});

it.each([
  ['spaces only', '    '],
  ['2 letters and spaces', ' ab  '],
  ['41 letters', 'a'.repeat(41)],
])('rejects a title of %s', (_, title) => {
  expect(validateDraft({ title, description: '' })).toEqual({ title: 'Use 3 to 40 characters.' });
});

it('rejects a description of 301 characters', () => {
  expect(validateDraft({ title: 'Art', description: 'a'.repeat(301) })).toEqual({
    description: 'Use up to 300 characters.',
  });
});
