import * as fc from 'fast-check';

import { buildCorrectionSegments, hasWordChanges } from '../logic/textChanges';

const MARKUP = { unchanged: ['', ''], removed: ['[-', '-]'], added: ['{+', '+}'] };

function formatSegments(original, corrected) {
  return buildCorrectionSegments(original, corrected)
    .map(({ kind, text }) => MARKUP[kind].join(text))
    .join('');
}

describe('buildCorrectionSegments', () => {
  it.each([
    ['a replaced word', 'yo tiene un gato', 'Yo tengo un gato.', 'Yo [-tiene-]{+tengo+} un gato.'],
    ['a word after an emoji', '👩‍👧😀 yo tiene', '👩‍👧😀 yo tengo', '👩‍👧😀 yo [-tiene-]{+tengo+}'],
    [
      'only the wrong occurrence of a repeated word',
      'él tiene y yo tiene',
      'él tiene y yo tengo',
      'él tiene y yo [-tiene-]{+tengo+}',
    ],
    ['an inserted word', 'veo mi madre', 'veo a mi madre', 'veo {+a+} mi madre'],
    ['a deleted word', 'busco por el gato', 'busco el gato', 'busco [-por-]el gato'],
    ['a deleted last word', 'es muy muy', 'Es muy.', 'Es muy[-muy-].'],
    ['a missing accent', 'el cafe', 'el café', 'el [-cafe-]{+café+}'],
    ['adjacent words as one run', 'un casa rojo', 'un piso azul', 'un [-casa rojo-]{+piso azul+}'],
    ['a number', 'hay 2 tazas', 'hay dos tazas', 'hay [-2-]{+dos+} tazas'],
  ])('marks %s', (_, original, corrected, expected) => {
    expect(formatSegments(original, corrected)).toBe(expected);
  });

  it('shows corrected capitals and punctuation without marking them', () => {
    expect(formatSegments('hola  ana', '¡Hola, Ana!')).toBe('¡Hola, Ana!');
  });

  it('gives each segment its own corrected sentence', () => {
    const segments = buildCorrectionSegments('Hay sol. Yo es Ana.', 'Hay sol. Yo soy Ana.');

    expect(segments.at(0).sentence).toBe('Hay sol.');
    expect(segments.at(-1).sentence).toBe('Yo soy Ana.');
  });

  it('restores the corrected text from the segments that are not removed', () => {
    const text = fc
      .array(fc.constantFrom('el', 'él', 'El', 'gato', '😀', ' ', ' ', ', ', '\n', '2', 'e\u0301'))
      .map((parts) => parts.join(''));

    fc.assert(
      fc.property(text, text, (original, corrected) => {
        const segments = buildCorrectionSegments(original, corrected);
        const keptSegments = segments.filter(({ kind }) => kind !== 'removed');
        expect(keptSegments.map((segment) => segment.text).join('')).toBe(corrected);
      }),
    );
  });
});

it('finds no word change between composed and decomposed accents', () => {
  expect(hasWordChanges('cafe\u0301', 'Café.')).toBe(false);
});
