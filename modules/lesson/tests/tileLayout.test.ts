import * as fc from 'fast-check';

import { getOverlapArea } from '@/components/photo/photoLayout';

import { dropTile, layOutBoard, toggleTile } from '../logic/tileLayout';

const BOARD_WIDTH = 200;
// In index order the first row holds tiles 0 and 1, and the second holds tiles 2 and 3.
const SIZES = [60, 100, 80, 50].map((width) => ({ width, height: 44 }));

describe('dropTile', () => {
  it.each([
    ['before the first tile', { x: 10, y: 0 }, [3, 0, 1, 2]],
    ['between two tiles', { x: 60, y: 5 }, [0, 3, 1, 2]],
    ['past the end of the first row', { x: 190, y: 0 }, [0, 1, 3, 2]],
    ['past the end of the last row', { x: 120, y: 58 }, [0, 1, 2, 3]],
    ['above the first row', { x: 60, y: -50 }, [0, 3, 1, 2]],
    ['back in the bank', { x: 0, y: 140 }, [0, 1, 2]],
  ])('handles a bank tile dropped %s', (_, corner, expectedOrder) => {
    expect(dropTile(SIZES, [0, 1, 2], BOARD_WIDTH, 3, corner)).toEqual(expectedOrder);
  });

  it('moves a placed tile', () => {
    expect(dropTile(SIZES, [0, 1, 2], BOARD_WIDTH, 2, { x: 0, y: 0 })).toEqual([2, 0, 1]);
  });

  it('removes a placed tile that is dropped in the bank', () => {
    expect(dropTile(SIZES, [0, 1, 2], BOARD_WIDTH, 0, { x: 0, y: 140 })).toEqual([1, 2]);
  });

  it('appends a tile that is dropped on an empty line', () => {
    expect(dropTile(SIZES, [0], BOARD_WIDTH, 1, { x: 0, y: 58 })).toEqual([0, 1]);
  });

  it('keeps the order when a tile is dropped where it already is', () => {
    fc.assert(
      fc.property(fc.shuffledSubarray([0, 1, 2, 3]), fc.nat(3), (order, tileIndex) => {
        const corner = layOutBoard(SIZES, order, BOARD_WIDTH).positions[tileIndex];
        expect(dropTile(SIZES, order, BOARD_WIDTH, tileIndex, corner)).toEqual(order);
      }),
    );
  });
});

it('lays out tiles inside the board and without overlap', () => {
  const board = fc
    .array(fc.integer({ min: 44, max: BOARD_WIDTH }), { minLength: 1, maxLength: 12 })
    .chain((widths) => fc.tuple(fc.constant(widths), fc.shuffledSubarray([...widths.keys()])));

  fc.assert(
    fc.property(board, ([widths, order]) => {
      const sizes = widths.map((width) => ({ width, height: 44 }));
      const { positions, height } = layOutBoard(sizes, order, BOARD_WIDTH);
      const tiles = positions.map((position, index) => ({ ...position, ...sizes[index] }));

      tiles.forEach((tile, index) => {
        expect(tile.x + tile.width).toBeLessThanOrEqual(BOARD_WIDTH);
        expect(tile.y + tile.height).toBeLessThanOrEqual(height);
        expect(tiles.slice(index + 1).some((other) => getOverlapArea(tile, other) > 0)).toBe(false);
      });
    }),
  );
});

describe('toggleTile', () => {
  it('appends a bank tile', () => {
    expect(toggleTile([2, 0], 1)).toEqual([2, 0, 1]);
  });

  it('removes a placed tile', () => {
    expect(toggleTile([2, 0, 1], 0)).toEqual([2, 1]);
  });
});
