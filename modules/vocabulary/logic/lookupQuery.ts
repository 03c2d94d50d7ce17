import { tokenize, toWordForm } from '@/lib/spanish/tokenize';

/** The longest form that `POST /dictionary/lookup` accepts. */
export const MAX_FORM_LENGTH = 40;

const LEADING_ARTICLE = /^(?:el|la|los|las|un|una|unos|unas) /;

export type LookupQuery = { form: string; error?: undefined } | { form?: undefined; error: string };

/** Turns typed text, such as " ¡La Mesa! ", into a dictionary form or a message for the learner. */
export function parseLookupQuery(typedText: string): LookupQuery {
  const words = tokenize(typedText).filter((token) => token.isWord);
  if (words.length === 0) return { error: 'Type a word in Spanish.' };
  const form = toWordForm(words.map((token) => token.text).join(' ')).replace(LEADING_ARTICLE, '');
  if (form.length > MAX_FORM_LENGTH) {
    return { error: `Type one word or a short phrase, up to ${MAX_FORM_LENGTH} letters.` };
  }
  return { form };
}
