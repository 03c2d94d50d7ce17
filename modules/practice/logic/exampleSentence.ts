import { normalizeForSearch } from '@/lib/spanish/normalize';
import { tokenize } from '@/lib/spanish/tokenize';
import type { SavedWord } from '@/modules/vocabulary/logic/savedWord';

import { buildInflectionPattern } from './inflections';

type ExampleWord = Pick<SavedWord, 'lemma' | 'partOfSpeech' | 'example' | 'exampleForm'>;

export const BLANK = '_____';

/** Returns the words of the example that are forms of the lemma, as they are written there. */
export function findFormsInExample(word: ExampleWord): string[] {
  const lemmaParts = normalizeForSearch(word.lemma).split(' ');
  const mayContainVerb = word.partOfSpeech === 'verb' || lemmaParts.length > 1;
  const patterns = lemmaParts.map((part) => buildInflectionPattern(part, mayContainVerb));
  const savedForms = normalizeForSearch(word.exampleForm ?? '').split(' ');
  return tokenize(word.example)
    .filter((token) => token.isWord)
    .map((token) => token.text)
    .filter((text) => {
      const form = normalizeForSearch(text);
      return savedForms.includes(form) || patterns.some((pattern) => pattern.test(form));
    });
}

/**
 * Returns the example with every form of the word replaced by `BLANK`. Returns null if no form is
 * found, because an unrecognized irregular form would reveal the answer.
 */
export function hideWordInExample(word: ExampleWord): string | null {
  const forms = findFormsInExample(word);
  if (forms.length === 0) return null;
  return tokenize(word.example)
    .map((token) => (forms.includes(token.text) ? BLANK : token.text))
    .join('');
}
