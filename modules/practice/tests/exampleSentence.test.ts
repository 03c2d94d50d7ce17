import * as fc from 'fast-check';

import { BLANK, hideWordInExample } from '../logic/exampleSentence';

function hideWord(lemma, partOfSpeech, example, exampleForm = null) {
  return hideWordInExample({ lemma, partOfSpeech, example, exampleForm })?.replaceAll(BLANK, '_');
}

describe('hideWordInExample', () => {
  it.each([
    ['limón', 'noun', 'Limones: corto un limón.', '_: corto un _.'],
    ['luz', 'noun', 'Las luces brillan.', 'Las _ brillan.'],
    ['gato', 'noun', 'La gata cuida al gatito.', 'La _ cuida al _.'],
    ['casa', 'noun', 'Casi llego a casa.', 'Casi llego a _.'],
    ['constructor', 'noun', 'Son constructores.', 'Son _.'],
    ['bueno', 'adjective', 'Un buen día, buenas noches.', 'Un _ día, _ noches.'],
    ['jugar', 'verb', 'El gato juega, y yo jugué.', 'El gato _, y yo _.'],
    ['dormir', 'verb', 'Duerme; está durmiendo.', '_; está _.'],
    ['seguir', 'verb', 'Sigo aquí y tú sigues.', '_ aquí y tú _.'],
    ['conocer', 'verb', 'No conozco la ciudad.', 'No _ la ciudad.'],
    ['leer', 'verb', 'Ana leyó y yo leía.', 'Ana _ y yo _.'],
    ['obtener', 'verb', 'Obtuvo lo que obtendré.', '_ lo que _.'],
    ['levantarse', 'verb', 'Me levanto, ¡levántate!', 'Me _, ¡_!'],
    ['ser', 'verb', 'Es tarde y se fue.', '_ tarde y se _.'],
    ['ir', 'verb', 'Vamos a la playa.', '_ a la playa.'],
    ['tener hambre', 'phrase', 'Tengo mucha hambre.', '_ mucha _.'],
  ])('hides the forms of %s', (lemma, partOfSpeech, example, expectedText) => {
    expect(hideWord(lemma, partOfSpeech, example)).toBe(expectedText);
  });

  it('hides the form that was tapped when the word was saved', () => {
    expect(hideWord('bueno', 'adjective', 'Es el mejor.', 'mejor')).toBe('Es el _.');
  });

  it('withholds a sentence in which no form is recognized', () => {
    expect(hideWord('bueno', 'adjective', 'Es el mejor.')).toBeUndefined();
  });

  it('accepts any text as the lemma', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (lemma) => {
        expect(() => hideWord(lemma, 'verb', 'Hola (mundo).')).not.toThrow();
      }),
    );
  });
});
