import isPointInPolygon from 'point-in-polygon';

import type { DailyObject, Position } from '@/lib/api/schema';

/** As a fraction of the photo's height. */
const MIN_LABEL_CLEARANCE = 0.1;

type Outlined = Pick<DailyObject, 'polygon'>;

/** `position` and the polygon are in 0-1 photo coordinates. */
export function containsPosition({ polygon }: Outlined, { x, y }: Position): boolean {
  return isPointInPolygon([x, y], polygon);
}

/** Where polygons overlap, returns the smallest, such as the bottle on the table. */
export function findObjectAt<Item extends Outlined>(
  objects: readonly Item[],
  position: Position,
): Item | undefined {
  return objects
    .filter((object) => containsPosition(object, position))
    .sort((first, second) => computeArea(first) - computeArea(second))[0];
}

/**
 * Returns the polygon's highest vertex, so that a label above it leaves the object uncovered.
 * Where no label fits above that vertex, returns the object's own `position`.
 */
export function findLabelAnchor({
  polygon,
  position,
}: Outlined & { position: Position }): Position {
  const [x, y] = polygon.reduce((top, vertex) => (vertex[1] < top[1] ? vertex : top));
  return y < MIN_LABEL_CLEARANCE ? position : { x, y };
}

/** The shoelace formula. */
function computeArea({ polygon }: Outlined): number {
  const doubledArea = polygon.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = polygon[(index + 1) % polygon.length] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
  return Math.abs(doubledArea) / 2;
}
