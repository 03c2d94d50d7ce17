import { isInterchangeable } from './distractors';
import type { WordOption } from './exercise';

export type MatchingBoard = {
  meaningTiles: readonly WordOption[];
  matchedWordIds: readonly string[];
};

/**
 * Returns `board` with the pair matched, or null if the tiles do not match.
 *
 * When a word is paired with its synonym's meaning, the two meaning tiles trade positions. Every
 * unmatched word then still has its own meaning on the board, so the board is always solvable.
 */
export function matchTiles(
  board: MatchingBoard,
  spanishTile: WordOption,
  meaningTile: WordOption,
): MatchingBoard | null {
  if (!isInterchangeable(spanishTile, meaningTile)) return null;
  return {
    matchedWordIds: [...board.matchedWordIds, spanishTile.id],
    meaningTiles: board.meaningTiles.map((tile) => {
      if (tile.id === meaningTile.id) return spanishTile;
      return tile.id === spanishTile.id ? meaningTile : tile;
    }),
  };
}

export function isBoardComplete({ meaningTiles, matchedWordIds }: MatchingBoard): boolean {
  return matchedWordIds.length === meaningTiles.length;
}
