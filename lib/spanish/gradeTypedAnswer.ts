import computeEditDistance from 'damerau-levenshtein';

import { normalizeText, removeAccents } from './normalize';

export type Grade = 'correct' | 'missing_accent' | 'typo' | 'incorrect';

type ExpectedAnswer = {
  text: string;
  /** The definite article. Set only for a saved noun. */
  article?: string | null;
};

const GRADES_BEST_FIRST: readonly Grade[] = ['correct', 'missing_accent', 'typo'];

const INDEFINITE_ARTICLES: Record<string, string> = {
  el: 'un',
  la: 'una',
  los: 'unos',
  las: 'unas',
};
const ARTICLES = new Set([...Object.entries(INDEFINITE_ARTICLES).flat(), 'lo']);

/** Words that become a different common word when ñ is typed as n. */
const TILDE_MINIMAL_PAIR = /^(?:(?:año|campaña|caña|peña|uña|moño|cuña)s?|soñar|ordeñar)$/;

/** Grades `typedAnswer`, ignoring case, punctuation, spacing and Unicode composition. */
export function gradeTypedAnswer(typedAnswer: string, { text, article }: ExpectedAnswer): Grade {
  const typedText = normalizeText(typedAnswer);
  const expectedText = normalizeText(text);
  if (typedText === '') return 'incorrect';
  if (!article || typedText === expectedText) return compareTexts(typedText, expectedText);

  const acceptedArticles = [article, INDEFINITE_ARTICLES[article] ?? article];
  if (hasWrongArticle(typedText, acceptedArticles)) return 'incorrect';

  const acceptedTexts = [expectedText, ...acceptedArticles.map((it) => `${it} ${expectedText}`)];
  const grades = acceptedTexts.map((acceptedText) => compareTexts(typedText, acceptedText));
  return GRADES_BEST_FIRST.find((grade) => grades.includes(grade)) ?? 'incorrect';
}

export function isPassingGrade(grade: Grade): boolean {
  return grade === 'correct' || grade === 'missing_accent';
}

function hasWrongArticle(typedText: string, acceptedArticles: string[]): boolean {
  const [firstWord = '', ...otherWords] = typedText.split(' ');
  return otherWords.length > 0 && ARTICLES.has(firstWord) && !acceptedArticles.includes(firstWord);
}

function compareTexts(typedText: string, expectedText: string): Grade {
  if (typedText === expectedText) return 'correct';
  if (lacksOnlyMarks(typedText, expectedText)) {
    return spellsAnotherWord(typedText, expectedText) ? 'typo' : 'missing_accent';
  }
  const { steps } = computeEditDistance(removeAccents(typedText), removeAccents(expectedText));
  return steps <= 1 ? 'typo' : 'incorrect';
}

function lacksOnlyMarks(typedText: string, expectedText: string): boolean {
  return (
    typedText.length === expectedText.length &&
    [...expectedText].every(
      (letter, index) => typedText[index] === letter || typedText[index] === removeAccents(letter),
    )
  );
}

function spellsAnotherWord(typedText: string, expectedText: string): boolean {
  const typedWords = typedText.split(' ');
  return expectedText
    .split(' ')
    .some((word, index) => TILDE_MINIMAL_PAIR.test(word) && typedWords[index] !== word);
}
