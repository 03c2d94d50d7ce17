const INVISIBLE_CHARACTERS = /\p{Cf}/gu;
const APOSTROPHES = /['’‘ʼ`´]/g;
const SEPARATORS = /[^\p{L}\p{M}\p{N}]+/gu;
const COMBINING_DIACRITICS = /[\u0300-\u036f]/g;

/**
 * Returns `text` in lower case and NFC, with no punctuation or invisible characters, and one space
 * between words. Accents are kept.
 */
export function normalizeText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(APOSTROPHES, '')
    .toLowerCase()
    .normalize('NFC')
    .replace(SEPARATORS, ' ')
    .trim();
}

/** Removes diacritics, including the tilde of ñ. Vowel signs of non-Latin scripts are kept. */
export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(COMBINING_DIACRITICS, '').normalize('NFC');
}

/** Returns a comparison key that ignores case, accents, punctuation and apostrophe style. */
export function normalizeForSearch(text: string): string {
  return removeAccents(normalizeText(text));
}
