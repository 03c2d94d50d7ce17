import { parseLookupQuery } from '../logic/lookupQuery';

it.each([
  [' ¡La  Mesa! ', 'mesa'],
  ['la', 'la'],
  ['lago', 'lago'],
  ['Por favor 🙏', 'por favor'],
  ['a\u0301rbol', 'árbol'],
])('looks up "%s" as "%s"', (typedText, form) => {
  expect(parseLookupQuery(typedText)).toEqual({ form });
});

it.each(['', ' ¿? ', '123', '猫', 'a'.repeat(41)])('explains why "%s" is refused', (typedText) => {
  expect(parseLookupQuery(typedText)).toEqual({ error: expect.stringMatching(/^Type /) });
});
