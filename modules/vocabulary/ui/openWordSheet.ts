import { create } from 'zustand';

import type { SourceWord, TappedWord, WordSource } from '../logic/wordSource';

/** A word in running text, or a sense that is already known. */
export type WordSheetRequest = (TappedWord | { sense: SourceWord; source?: WordSource }) & {
  /** The text and the word in it that stay highlighted while the sheet is open. */
  highlight?: { textId: string; offset: number };
};

export const useWordSheet = create<{ request: WordSheetRequest | null }>(() => ({ request: null }));

/** Plays the word and shows its meaning over the current screen. */
export function openWordSheet(request: WordSheetRequest): void {
  useWordSheet.setState({ request });
}

export function closeWordSheet(): void {
  useWordSheet.setState({ request: null });
}
