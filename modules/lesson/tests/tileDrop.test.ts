import fc from 'fast-check';

import { findDropIndex, moveTile } from '../logic/tileDrop';

const TWO_ROWS = [
  { x: 0, y: 0, width: 60, height: 44 },
  { x: 68, y: 0, width: 100, height: 44 },
  { x: 0, y: 60, width: 80, height: 44 },
];

describe('findDropIndex', () => {
  it.each([
    ['left of the first center', { x: 20, y: 20 }, 0],
    ['between two centers', { x: 70, y: 20 }, 1],
    ['past the end of the first row', { x: 300, y: 20 }, 2],
    ['at the start of the second row', { x: 5, y: 80 }, 2],
    ['past the end of the last row', { x: 300, y: 80 }, 3],
    ['above the first row', { x: 70, y: -30 }, 1],
    ['below the last row', { x: 5, y: 140 }, 3],
  ])('handles a drop %s', (_, point, expectedIndex) => {
    expect(findDropIndex(TWO_ROWS, point)).toBe(expectedIndex);
  });

  it('returns 0 when there are no tiles', () => {
    expect(findDropIndex([], { x: 100, y: 10 })).toBe(0);
  });
});

describe('moveTile', () => {
  it('inserts a tile from the bank', () => {
    expect(moveTile([4, 2], 0, 1)).toEqual([4, 0, 2]);
  });

  it('reorders a placed tile', () => {
    expect(moveTile([4, 2, 0], 4, 2)).toEqual([2, 0, 4]);
  });

  it('removes a tile when the drop index is null', () => {
    expect(moveTile([4, 2, 0], 2, null)).toEqual([4, 0]);
  });

  it('never duplicates a tile', () => {
    fc.assert(
      fc.property(fc.uniqueArray(fc.nat(9)), fc.nat(9), fc.nat(9), (order, tile, dropIndex) => {
        expect(moveTile(order, tile, dropIndex)).toHaveLength(new Set([...order, tile]).size);
      }),
    );
  });
});
