import * as fc from 'fast-check';

import { extractWordForms, findSentenceAt, tokenize } from '../tokenize';

describe('tokenize', () => {
  it('separates words from punctuation, digits and emoji', () => {
    const words = tokenize('¿Hay 2 pingüinos 🐧, pa’lante?').filter((token) => token.isWord);
    expect(words.map((token) => token.text)).toEqual(['Hay', 'pingüinos', 'pa’lante']);
  });

  it('keeps a combining accent inside its word', () => {
    expect(tokenize('árbol'.normalize('NFD'))).toHaveLength(1);
  });

  it('returns tokens that restore any text at their offsets', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const tokens = tokenize(text);
        expect(tokens.map((token) => token.text).join('')).toBe(text);
        expect(tokens.every((token) => text.startsWith(token.text, token.offset))).toBe(true);
      }),
    );
  });
});

describe('extractWordForms', () => {
  it('returns each lower-case form once and keeps accents', () => {
    expect(extractWordForms(['Él y el gato.', '¡El GATO!'])).toEqual(['él', 'y', 'el', 'gato']);
  });
});

describe('findSentenceAt', () => {
  const text = 'Cuesta 2.50 euros. ¿Quieres café?, pregunta.\nSí';

  it.each([
    ['euros', 'Cuesta 2.50 euros.'],
    ['café', '¿Quieres café?, pregunta.'],
    ['Sí', 'Sí'],
  ])('returns the sentence around "%s"', (word, expectedSentence) => {
    expect(findSentenceAt(text, text.indexOf(word))).toBe(expectedSentence);
  });
});
