import type { NativeLanguage, PhotoReference, Position, WordSense } from '@/lib/api/schema';
import { removeAccents } from '@/lib/spanish/normalize';
import { extractWordForms, toWordForm } from '@/lib/spanish/tokenize';

/** A sense with the context in which the learner met it. */
export type SourceWord = WordSense & {
  example?: string;
  /** The word as it is inflected in `example`. */
  exampleForm?: string | null;
  position?: Position | null;
  /** Takes precedence over `WordSource.language`. */
  translationLanguage?: NativeLanguage;
};

/** Where a text or word comes from. A saved word keeps the photo and the lesson. */
export interface WordSource {
  photo?: PhotoReference | null;
  /** The senses that the photo shows or the topic teaches. They replace the dictionary's. */
  objects?: readonly SourceWord[];
  /** The language of the translations in `objects`. Defaults to the learner's native language. */
  language?: NativeLanguage;
  lessonId?: string;
}

export interface TappedWord {
  form: string;
  sentence?: string;
  source?: WordSource;
}

/**
 * Returns the senses to offer for a tapped word, each with the tapped sentence as its example.
 * Returns undefined if they depend on `dictionarySenses` and those are not loaded.
 */
export function resolveSenses(
  tappedWord: TappedWord,
  dictionarySenses: readonly WordSense[] | undefined,
): SourceWord[] | undefined {
  const { form, sentence = '' } = tappedWord;
  const sourceWord = findSourceWord(tappedWord, dictionarySenses ?? []);
  const senses: readonly SourceWord[] | undefined = sourceWord ? [sourceWord] : dictionarySenses;
  return senses?.map((sense) =>
    isExampleSentence(sentence, sense) ? { ...sense, example: sentence, exampleForm: form } : sense,
  );
}

/** Returns the word forms of `example` that stand for the word, to show in bold. */
export function findExampleForms({ lemma, example = '', exampleForm }: SourceWord): string[] {
  const lemmaForms = extractWordForms([lemma]);
  const savedForms = extractWordForms([exampleForm ?? '']);
  return extractWordForms([example]).filter(
    (form) => savedForms.includes(form) || lemmaForms.some((it) => isSameOrPlural(form, it)),
  );
}

function findSourceWord(
  { form, sentence = '', source }: TappedWord,
  dictionarySenses: readonly WordSense[],
): SourceWord | undefined {
  const tappedForm = toWordForm(form);
  const sentenceForms = extractWordForms([sentence]);
  // Longest first, so that "taza de café" is preferred to "taza" where the sentence has both.
  const objects = [...(source?.objects ?? [])].sort((a, b) => b.lemma.length - a.lemma.length);
  return objects.find(({ lemma, partOfSpeech }) => {
    const [headForm = '', ...otherForms] = extractWordForms([lemma]);
    const matchesSpelling =
      isSameOrPlural(tappedForm, headForm) && otherForms.every((it) => sentenceForms.includes(it));
    return (
      matchesSpelling ||
      dictionarySenses.some((sense) => sense.lemma === lemma && sense.partOfSpeech === partOfSpeech)
    );
  });
}

function isSameOrPlural(form: string, singular: string): boolean {
  // The -es plural can move the written accent, as in limón and limones.
  const consonantPlural = `${removeAccents(singular).replace(/z$/, 'c')}es`;
  return form === singular || form === `${singular}s` || removeAccents(form) === consonantPlural;
}

/** False for a label, such as a headword or a tile, that adds nothing to the word itself. */
function isExampleSentence(sentence: string, { article, lemma }: WordSense): boolean {
  return extractWordForms([sentence]).length > extractWordForms([article ?? '', lemma]).length;
}
