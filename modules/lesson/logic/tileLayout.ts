import type { Point, Rectangle, Size } from '@/components/photo/photoLayout';

const COLUMN_GAP = 8;
const ROW_GAP = 14;
/** The distance between the last answer line and the first bank row. */
const BANK_GAP = 24;

interface BoardLayout {
  /** Each tile's slot in the bank, by tile index. */
  bankSlots: Rectangle[];
  /** Each tile's current position, by tile index. */
  positions: Point[];
  /** The y coordinate of the line under each answer row. */
  lineOffsets: number[];
  bankTop: number;
  height: number;
}

function wrapTiles(sizes: readonly Size[], width: number, top = 0): Rectangle[] {
  let x = 0;
  let y = top;
  return sizes.map((size) => {
    if (x > 0 && x + size.width > width) {
      x = 0;
      y += size.height + ROW_GAP;
    }
    const rectangle = { ...size, x, y };
    x += size.width + COLUMN_GAP;
    return rectangle;
  });
}

function wrapPlacedTiles(
  sizes: readonly Size[],
  order: readonly number[],
  width: number,
): Rectangle[] {
  return wrapTiles(
    order.flatMap((tileIndex) => sizes[tileIndex] ?? []),
    width,
  );
}

function countRows(rectangles: readonly Rectangle[]): number {
  return new Set(rectangles.map(({ y }) => y)).size;
}

/** Lays out the tiles in `order` on the answer lines, and the others in the bank below. */
export function layOutBoard(
  sizes: readonly Size[],
  order: readonly number[],
  width: number,
): BoardLayout {
  const rowPitch = (sizes[0]?.height ?? 0) + ROW_GAP;
  const placedTiles = wrapPlacedTiles(sizes, order, width);
  const bankRowCount = countRows(wrapTiles(sizes, width));
  const lineCount = Math.max(bankRowCount, countRows(placedTiles));
  const bankTop = lineCount * rowPitch - ROW_GAP / 2 + BANK_GAP;
  const bankSlots = wrapTiles(sizes, width, bankTop);
  return {
    bankSlots,
    positions: bankSlots.map((slot, tileIndex) => placedTiles[order.indexOf(tileIndex)] ?? slot),
    lineOffsets: Array.from({ length: lineCount }, (_, row) => (row + 1) * rowPitch - ROW_GAP / 2),
    bankTop,
    height: bankTop + bankRowCount * rowPitch - ROW_GAP,
  };
}

/** Returns the order after the tile at `tileIndex` is dropped with its top left at `corner`. */
export function dropTile(
  sizes: readonly Size[],
  order: readonly number[],
  width: number,
  tileIndex: number,
  corner: Point,
): number[] {
  const otherTiles = order.filter((index) => index !== tileIndex);
  const centerY = corner.y + (sizes[tileIndex]?.height ?? 0) / 2;
  if (centerY > layOutBoard(sizes, otherTiles, width).bankTop - BANK_GAP / 2) return otherTiles;

  // The left edge, unlike the centre, leaves a wide tile in its own slot when it is picked up.
  const point = { x: corner.x, y: centerY };
  const dropIndex = findDropIndex(wrapPlacedTiles(sizes, otherTiles, width), point);
  return [...otherTiles.slice(0, dropIndex), tileIndex, ...otherTiles.slice(dropIndex)];
}

/** Returns the order after a tap, which appends a bank tile or removes a placed one. */
export function toggleTile(order: readonly number[], tileIndex: number): number[] {
  return order.includes(tileIndex)
    ? order.filter((index) => index !== tileIndex)
    : [...order, tileIndex];
}

function findDropIndex(tiles: readonly Rectangle[], point: Point): number {
  const rowTile = tiles.find((tile) => point.y < tile.y + tile.height);
  if (!rowTile) return tiles.length;

  const index = tiles.findIndex((tile) => {
    const isInRow = Math.abs(tile.y - rowTile.y) < rowTile.height / 2;
    return isInRow ? point.x < tile.x + tile.width / 2 : tile.y > rowTile.y;
  });
  return index === -1 ? tiles.length : index;
}
