import fc from 'fast-check';

import { buildCorrectionSegments, findReplacement, hasWordChanges } from '../logic/textChanges';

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

describe('findReplacement', () => {
  it('uses UTF-16 offsets', () => {
    const note = { offset: '😀 yo '.length, length: 'tiene'.length };

    expect(findReplacement('😀 yo tiene un gata', '😀 Yo tengo un gato', note)).toBe('tengo');
  });

  it('returns an empty string for a note on unchanged words', () => {
    expect(findReplacement('yo tiene', 'yo tengo', { offset: 0, length: 2 })).toBe('');
  });
});

it('finds no word change between composed and decomposed accents', () => {
  expect(hasWordChanges('cafe\u0301', 'Café.')).toBe(false);
});
