import type { WordSense } from '@/modules/vocabulary/logic/savedWord';

import type { WordOption } from './exercise';

export const COMMON_WORD_LANGUAGE = 'en';

// Each word has one main sense and no frequent synonym, so it is a fair wrong option even beside
// a word whose meaning is in another language.
const MASCULINE_NOUNS = {
  sol: 'sun',
  árbol: 'tree',
  pan: 'bread',
  queso: 'cheese',
  huevo: 'egg',
  libro: 'book',
  zapato: 'shoe',
  caballo: 'horse',
  tren: 'train',
};
const FEMININE_NOUNS = {
  luna: 'moon',
  mano: 'hand',
  nariz: 'nose',
  leche: 'milk',
  puerta: 'door',
  lluvia: 'rain',
  nieve: 'snow',
  llave: 'key',
  flor: 'flower',
  semana: 'week',
  nube: 'cloud',
};
const VERBS = {
  comer: 'to eat',
  dormir: 'to sleep',
  cantar: 'to sing',
  bailar: 'to dance',
  leer: 'to read',
  escribir: 'to write',
  nadar: 'to swim',
  abrir: 'to open',
  comprar: 'to buy',
  correr: 'to run',
};
const ADJECTIVES = {
  frío: 'cold',
  verde: 'green',
  dulce: 'sweet',
  lento: 'slow',
  joven: 'young',
  limpio: 'clean',
  vacío: 'empty',
  redondo: 'round',
};
const ADVERBS = {
  siempre: 'always',
  ayer: 'yesterday',
  lejos: 'far',
  hoy: 'today',
  temprano: 'early',
  también: 'also, too',
};

/** Unscored words that fill options and boards when too few words are saved. */
export const COMMON_WORDS: readonly WordOption[] = [
  ...buildOptions(MASCULINE_NOUNS, { partOfSpeech: 'noun', article: 'el', gender: 'masculine' }),
  ...buildOptions(FEMININE_NOUNS, { partOfSpeech: 'noun', article: 'la', gender: 'feminine' }),
  ...buildOptions(VERBS, { partOfSpeech: 'verb', article: null, gender: null }),
  ...buildOptions(ADJECTIVES, { partOfSpeech: 'adjective', article: null, gender: null }),
  ...buildOptions(ADVERBS, { partOfSpeech: 'adverb', article: null, gender: null }),
];

/** Returns the common words that `findSenses` knows, with their meanings in `language`. */
export function translateCommonWords(
  language: WordOption['translationLanguage'],
  findSenses: (lemma: string) => readonly WordSense[] | undefined,
): WordOption[] {
  return COMMON_WORDS.flatMap((word) => {
    const sense = findSenses(word.lemma)?.find(
      ({ lemma, partOfSpeech }) => lemma === word.lemma && partOfSpeech === word.partOfSpeech,
    );
    return sense ? { ...word, translation: sense.translation, translationLanguage: language } : [];
  });
}

function buildOptions(
  translationsByLemma: Record<string, string>,
  grammar: Omit<WordSense, 'lemma' | 'translation'>,
): WordOption[] {
  return Object.entries(translationsByLemma).map(([lemma, translation]) => ({
    ...grammar,
    id: `common-${lemma}`,
    lemma,
    translation,
    translationLanguage: COMMON_WORD_LANGUAGE,
    photo: null,
  }));
}
