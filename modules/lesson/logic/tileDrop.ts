export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point {
  width: number;
  height: number;
}

/**
 * Returns the index at which a tile dropped at `point` is inserted among `tiles`, which are laid
 * out left to right in wrapping rows and exclude the dragged tile.
 */
export function findDropIndex(tiles: readonly Rectangle[], point: Point): number {
  const rowTile = tiles.find((tile) => point.y < tile.y + tile.height);
  if (!rowTile) return tiles.length;

  const index = tiles.findIndex((tile) => {
    const isInRow = Math.abs(tile.y - rowTile.y) < rowTile.height / 2;
    return isInRow ? point.x < tile.x + tile.width / 2 : tile.y > rowTile.y;
  });
  return index === -1 ? tiles.length : index;
}

/** Returns `order` with `tileIndex` at `dropIndex`, or without it if `dropIndex` is null. */
export function moveTile(
  order: readonly number[],
  tileIndex: number,
  dropIndex: number | null,
): number[] {
  const otherTiles = order.filter((index) => index !== tileIndex);
  if (dropIndex === null) return otherTiles;
  return [...otherTiles.slice(0, dropIndex), tileIndex, ...otherTiles.slice(dropIndex)];
}
