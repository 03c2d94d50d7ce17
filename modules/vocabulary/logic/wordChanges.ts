import type { SavedWord, WordSchedule } from './savedWord';

/** A learner's change to their words. It is stored in the sync queue, so it is a stored format. */
export type WordChange =
  | { kind: 'save'; word: SavedWord }
  | { kind: 'translate'; wordId: string; translation: string }
  | { kind: 'schedule'; wordId: string; schedule: WordSchedule; updatedAt: string }
  | { kind: 'delete'; wordId: string };

/** The outcome of a change on the server. `word` is null if the word no longer exists. */
export interface ConfirmedChange {
  kind: 'confirm';
  wordId: string;
  word: SavedWord | null;
}

/** Returns `words` with `changes` applied in order, newest first. Unchanged words are reused. */
export function applyWordChanges(
  words: SavedWord[],
  changes: readonly (WordChange | ConfirmedChange)[],
): SavedWord[] {
  if (changes.length === 0) return words;
  const wordsById = new Map(words.map((word) => [word.id, word]));
  let hasAddedWord = false;

  for (const change of changes) {
    const wordId = change.kind === 'save' ? change.word.id : change.wordId;
    const word = wordsById.get(wordId);
    const changedWord = applyWordChange(word, change);
    if (changedWord) wordsById.set(wordId, changedWord);
    else wordsById.delete(wordId);
    if (changedWord && !word) hasAddedWord = true;
  }

  const changedWords = [...wordsById.values()];
  return hasAddedWord ? sortNewestFirst(changedWords) : changedWords;
}

export function sortNewestFirst(words: readonly SavedWord[]): SavedWord[] {
  return words
    .map((word) => ({ word, createdTime: Date.parse(word.createdAt) }))
    .sort((first, second) => second.createdTime - first.createdTime)
    .map(({ word }) => word);
}

function applyWordChange(
  word: SavedWord | undefined,
  change: WordChange | ConfirmedChange,
): SavedWord | undefined {
  switch (change.kind) {
    case 'save':
      return word ?? change.word;
    case 'translate':
      return word && { ...word, translation: change.translation };
    case 'schedule':
      return word && { ...word, ...change.schedule };
    case 'delete':
      return undefined;
    case 'confirm':
      return change.word ?? undefined;
  }
}
