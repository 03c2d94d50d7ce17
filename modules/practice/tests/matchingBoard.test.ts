import { isBoardComplete, matchTiles } from '../logic/matchingBoard';
import { buildWord } from './sessionFixtures';

const ordenador = buildWord('ordenador', 'computer');
const computadora = buildWord('computadora', 'computer, PC');
const mesa = buildWord('mesa', 'table');

function createBoard(meaningTiles) {
  return { meaningTiles, matchedWordIds: [] };
}

describe('matchTiles', () => {
  const board = createBoard([ordenador, computadora, mesa]);

  it('rejects the meaning of an unrelated word', () => {
    expect(matchTiles(board, ordenador, mesa)).toBeNull();
  });

  it.each([
    [ordenador, ordenador],
    [ordenador, computadora],
    [computadora, ordenador],
  ])('pairs ordenador and computadora either way (%#)', (spanishTile, meaningTile) => {
    const matchedBoard = matchTiles(board, spanishTile, meaningTile);

    const tappedTile = matchedBoard.meaningTiles[board.meaningTiles.indexOf(meaningTile)];
    expect(matchedBoard.matchedWordIds).toEqual([tappedTile.id]);
  });

  it('stays solvable after pairings along a chain of overlapping senses', () => {
    const words = [
      buildWord('coche', 'car'),
      buildWord('carro', 'car, cart'),
      buildWord('carreta', 'cart'),
    ];
    const [coche, carro, carreta] = words;

    const afterFirst = matchTiles(createBoard(words), coche, carro);
    const afterSecond = matchTiles(afterFirst, carro, carreta);
    const lastMeaning = afterSecond.meaningTiles.find(
      (tile) => !afterSecond.matchedWordIds.includes(tile.id),
    );

    expect(isBoardComplete(matchTiles(afterSecond, carreta, lastMeaning))).toBe(true);
  });
});
