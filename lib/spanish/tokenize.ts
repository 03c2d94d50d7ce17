export type Token = {
  text: string;
  /** Index in the source text, in UTF-16 code units. */
  offset: number;
  isWord: boolean;
};

// Latin letters only, so that digits, emoji and other scripts are not treated as Spanish words.
const LETTER = '[A-Za-zÀ-ÖØ-öø-ÿ][\\u0300-\\u036f]*';
const WORD_PATTERN = new RegExp(`((?:${LETTER})+(?:['’](?:${LETTER})+)*)`);
const SENTENCE_END_PATTERN = /[.!?…]+["”»)]*(?=\s+[¿¡"“«(]*\p{Lu})|\n/gu;

/** Splits `text` into words and the text between them. Joining the tokens restores `text`. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  // `split` returns the captured words at odd indexes.
  text.split(WORD_PATTERN).forEach((part, index) => {
    if (part !== '') tokens.push({ text: part, offset, isWord: index % 2 === 1 });
    offset += part.length;
  });
  return tokens;
}

/** Returns the dictionary key of `word`: lower case and NFC, with accents kept. */
export function toWordForm(word: string): string {
  return word.trim().replace(/\s+/g, ' ').replace(/’/g, "'").toLowerCase().normalize('NFC');
}

/** Returns the distinct word forms of `texts`, in order of first occurrence. */
export function extractWordForms(texts: readonly string[]): string[] {
  const words = texts.flatMap(tokenize).filter((token) => token.isWord);
  return [...new Set(words.map((token) => toWordForm(token.text)))];
}

/** Returns the sentence of `text` that contains the character at `offset`. */
export function findSentenceAt(text: string, offset: number): string {
  let startIndex = 0;
  for (const match of text.matchAll(SENTENCE_END_PATTERN)) {
    const endIndex = match.index + match[0].length;
    if (endIndex > offset) return text.slice(startIndex, endIndex).trim();
    startIndex = endIndex;
  }
  return text.slice(startIndex).trim();
}
