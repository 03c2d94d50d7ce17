import { findExampleForms, resolveSenses } from '../logic/wordSource';

function buildNoun(lemma, overrides = {}) {
  return {
    lemma,
    partOfSpeech: 'noun',
    article: 'el',
    gender: 'masculine',
    translation: 'meaning',
    ...overrides,
  };
}

describe('resolveSenses', () => {
  it.each([
    ['Tazas', 'taza'],
    ['limones', 'limón'],
    ['lápices', 'lápiz'],
  ])('leads from "%s" to the photo\'s "%s" without the dictionary', (form, lemma) => {
    const objects = [buildNoun('otro'), buildNoun(lemma)];

    expect(resolveSenses({ form, source: { objects } }, undefined)).toEqual([buildNoun(lemma)]);
  });

  it("prefers the photo's sense to the dictionary's", () => {
    const bench = buildNoun('banco', { translation: 'bench' });
    const bank = buildNoun('banco', { translation: 'bank' });

    expect(resolveSenses({ form: 'banco', source: { objects: [bench] } }, [bank])).toEqual([bench]);
  });

  it("reaches the photo's word through the dictionary's lemma", () => {
    const cat = buildNoun('gato', { position: { x: 0.5, y: 0.5 } });

    const senses = resolveSenses({ form: 'gatito', source: { objects: [cat] } }, [
      buildNoun('gato'),
    ]);

    expect(senses).toEqual([cat]);
  });

  it('does not confuse words that differ by an accent', () => {
    const source = { objects: [buildNoun('té')] };

    expect(resolveSenses({ form: 'te', source }, undefined)).toBeUndefined();
  });

  it.each([
    ['Uso mi cepillo de dientes.', 'cepillo de dientes'],
    ['Uso un cepillo de madera.', 'cepillo'],
  ])('takes "cepillo" in "%s" as "%s"', (sentence, expectedLemma) => {
    const source = { objects: [buildNoun('cepillo'), buildNoun('cepillo de dientes')] };

    expect(resolveSenses({ form: 'cepillo', sentence, source }, [])[0].lemma).toBe(expectedLemma);
  });

  it('uses the tapped sentence as the example', () => {
    const verb = buildNoun('ir', { partOfSpeech: 'verb', article: null, gender: null });

    const [sense] = resolveSenses({ form: 'fue', sentence: 'Ana fue al mar.' }, [verb]);

    expect(sense).toMatchObject({ example: 'Ana fue al mar.', exampleForm: 'fue' });
  });

  it("keeps the word's own example when the tapped text is only its headword", () => {
    const source = { objects: [buildNoun('gato', { example: 'El gato duerme.' })] };

    const [sense] = resolveSenses({ form: 'gato', sentence: 'el gato', source }, undefined);

    expect(sense.example).toBe('El gato duerme.');
  });
});

describe('findExampleForms', () => {
  it('finds the plural of the lemma', () => {
    expect(findExampleForms(buildNoun('limón', { example: 'Dos Limones.' }))).toEqual(['limones']);
  });

  it('finds the form that was tapped', () => {
    const word = buildNoun('ir', { example: 'Ana fue al mar.', exampleForm: 'fue' });

    expect(findExampleForms(word)).toEqual(['fue']);
  });
});
