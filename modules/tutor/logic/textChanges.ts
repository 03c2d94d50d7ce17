import { diffArrays } from 'diff/lib/diff/array.js';

import { findSentenceAt, toWordForm } from '@/lib/spanish/tokenize';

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

interface CorrectionSegment {
  kind: 'unchanged' | 'removed' | 'added';
  text: string;
  /** The corrected sentence that contains the segment. */
  sentence: string;
}

// Digits and other scripts count as words, so that "2" → "dos" shows both sides of the change.
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
const AFTER_SENTENCE_END = /(?<=[.!?…\n])/;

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

  function appendCorrectedText(kind: 'unchanged' | 'added', endOffset: number): void {
    for (const text of corrected.slice(offset, endOffset).split(AFTER_SENTENCE_END)) {
      offset += text.length;
      segments.push({ kind, text, sentence: findSentenceAt(corrected, offset - 1) });
    }
  }

  for (const change of findTextChanges(original, corrected)) {
    appendCorrectedText('unchanged', change.corrected.start);
    const removedText = original.slice(change.original.start, change.original.end);
    segments.push({ kind: 'removed', text: removedText, sentence: '' });
    appendCorrectedText('added', change.corrected.end);
  }
  appendCorrectedText('unchanged', corrected.length);
  return segments.filter((segment) => segment.text !== '');
}

/** Returns true if `corrected` differs from `original` in at least one word. */
export function hasWordChanges(original: string, corrected: string): boolean {
  return findTextChanges(original, corrected).length > 0;
}
