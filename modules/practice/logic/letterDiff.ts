import { diffChars } from 'diff';

import { gradeTypedAnswer } from '@/lib/spanish/gradeTypedAnswer';
import { normalizeText } from '@/lib/spanish/normalize';
import type { WordSense } from '@/modules/vocabulary/logic/savedWord';

export type DiffSegment = { text: string; isChanged: boolean };

type LetterDiff = {
  /** The typed answer. Its changed letters do not belong in the word. */
  typedSegments: DiffSegment[];
  /** The word with its article. Its changed letters were not typed. */
  expectedSegments: DiffSegment[];
};

const LEADING_ARTICLE = /^(?:el|las?|los?|un[oa]s|una?) /;

/** Compares `typedAnswer` with the word letter by letter. An omitted article is not a change. */
export function diffLetters(
  typedAnswer: string,
  { article, lemma }: Pick<WordSense, 'article' | 'lemma'>,
): LetterDiff {
  const typedText = normalizeText(typedAnswer);
  const articlePrefix = article ? `${article} ` : '';
  const typedPrefix = article ? (LEADING_ARTICLE.exec(typedText)?.[0] ?? '') : '';
  const isArticleWrong =
    typedPrefix !== '' &&
    gradeTypedAnswer(typedPrefix + lemma, { text: lemma, article }) !== 'correct';

  const changes = diffChars(typedText.slice(typedPrefix.length), lemma, { ignoreCase: true });
  const typedSegments = changes
    .filter((change) => !change.added)
    .map((change) => ({ text: change.value, isChanged: change.removed }));
  const expectedSegments = changes
    .filter((change) => !change.removed)
    .map((change) => ({ text: change.value, isChanged: change.added }));
  return {
    typedSegments: [...toArticleSegments(typedPrefix, isArticleWrong), ...typedSegments],
    expectedSegments: [...toArticleSegments(articlePrefix, isArticleWrong), ...expectedSegments],
  };
}

function toArticleSegments(prefix: string, isChanged: boolean): DiffSegment[] {
  if (prefix === '') return [];
  return [
    { text: prefix.trim(), isChanged },
    { text: ' ', isChanged: false },
  ];
}
