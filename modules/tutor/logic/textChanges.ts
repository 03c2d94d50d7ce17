import { diffArrays } from 'diff/lib/diff/array.js';

import { toWordForm } from '@/lib/spanish/tokenize';

/** A half-open range in UTF-16 code units. */
interface TextRange {
  start: number;
  end: number;
}

/** One replaced run of words. An insertion has an empty `original`, a deletion an empty `corrected`. */
interface TextChange {
  original: TextRange;
  corrected: TextRange;
}

export interface CorrectionSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
}

// Digits and other scripts count as words, so that "2" → "dos" shows both sides of the change.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

function findWords(text: string): (TextRange & { form: string })[] {
  return [...text.matchAll(WORD_PATTERN)].map(({ 0: word, index }) => ({
    form: toWordForm(word),
    start: index,
    end: index + word.length,
  }));
}

/** Returns the range of `words[startIndex..endIndex)`, or an empty range at that position. */
function getRange(words: TextRange[], startIndex: number, endIndex: number): TextRange {
  const start = words[startIndex]?.start ?? words.at(-1)?.end ?? 0;
  return { start, end: Math.max(start, words[endIndex - 1]?.end ?? 0) };
}

/** Compares word by word. Differences in case, punctuation or spacing are not changes. */
function findTextChanges(original: string, corrected: string): TextChange[] {
  const originalWords = findWords(original);
  const correctedWords = findWords(corrected);
  const parts = diffArrays(originalWords, correctedWords, {
    comparator: (left, right) => left.form === right.form,
  });

  const changes: TextChange[] = [];
  let originalIndex = 0;
  let correctedIndex = 0;
  let runStart = { originalIndex, correctedIndex };
  parts.forEach((part, partIndex) => {
    if (!part.added) originalIndex += part.count;
    if (!part.removed) correctedIndex += part.count;

    const nextPart = parts[partIndex + 1];
    if (!part.added && !part.removed) {
      runStart = { originalIndex, correctedIndex };
    } else if (!nextPart?.added && !nextPart?.removed) {
      changes.push({
        original: getRange(originalWords, runStart.originalIndex, originalIndex),
        corrected: getRange(correctedWords, runStart.correctedIndex, correctedIndex),
      });
    }
  });
  return changes;
}

/**
 * Splits `corrected` into unchanged and added segments, and puts each removed run of `original`
 * before its replacement. Joining the segments that are not `removed` restores `corrected`.
 */
export function buildCorrectionSegments(original: string, corrected: string): CorrectionSegment[] {
  const segments: CorrectionSegment[] = [];
  let offset = 0;
  for (const change of findTextChanges(original, corrected)) {
    segments.push(
      { kind: 'unchanged', text: corrected.slice(offset, change.corrected.start) },
      { kind: 'removed', text: original.slice(change.original.start, change.original.end) },
      { kind: 'added', text: corrected.slice(change.corrected.start, change.corrected.end) },
    );
    offset = change.corrected.end;
  }
  segments.push({ kind: 'unchanged', text: corrected.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}

/** Returns the words of `corrected` that replace a note's range of `original`, or ''. */
export function findReplacement(
  original: string,
  corrected: string,
  note: { offset: number; length: number },
): string {
  const changes = findTextChanges(original, corrected).filter(
    ({ original: range }) => range.start <= note.offset + note.length && range.end >= note.offset,
  );
  return corrected.slice(changes[0]?.corrected.start ?? 0, changes.at(-1)?.corrected.end ?? 0);
}

/** Returns true if `corrected` differs from `original` in at least one word. */
export function hasWordChanges(original: string, corrected: string): boolean {
  return findTextChanges(original, corrected).length > 0;
}
