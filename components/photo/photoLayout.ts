export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Distance kept between a marker and the frame's edge. */
const MARKER_MARGIN = 20;
const LABEL_MARGIN = 6;
const LABEL_GAP = 14;
const GRID_LINE_COUNT = 12;
/** Covering a label is this many times worse than covering the same area of an anchor. */
const LABEL_OVERLAP_WEIGHT = 1000;

function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

/** Returns the largest size with the aspect ratio of `photo` that fits inside `frame`. */
export function getContainedSize(photo: Size, frame: Size): Size {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height);
  return { width: photo.width * scale, height: photo.height * scale };
}

/**
 * Returns the photo's rectangle in the frame's coordinates. The photo covers the frame, unless
 * that would crop one of `positions` (0-1 photo coordinates); then it shrinks to show them all.
 */
export function getPhotoRectangle(photo: Size, frame: Size, positions: Point[]): Rectangle {
  const xRange = getRange(positions.map(({ x }) => x));
  const yRange = getRange(positions.map(({ y }) => y));
  const axisScales = [frame.width / photo.width, frame.height / photo.height];
  const markerScale = Math.min(
    (frame.width - 2 * MARKER_MARGIN) / (xRange.length * photo.width),
    (frame.height - 2 * MARKER_MARGIN) / (yRange.length * photo.height),
  );
  const scale = clamp(
    markerScale > 0 ? markerScale : Infinity,
    Math.min(...axisScales),
    Math.max(...axisScales),
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    x: getOffset(width, frame.width, xRange.center),
    y: getOffset(height, frame.height, yRange.center),
    width,
    height,
  };
}

function getRange(values: number[]): { center: number; length: number } {
  if (values.length === 0) return { center: 0.5, length: 0 };
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  return { center: (minimum + maximum) / 2, length: maximum - minimum };
}

function getOffset(photoLength: number, frameLength: number, center: number): number {
  if (photoLength <= frameLength) return (frameLength - photoLength) / 2;
  return clamp(frameLength / 2 - center * photoLength, frameLength - photoLength, 0);
}

/**
 * Returns a rectangle inside `frame` for each label, beside its `anchor`. Each label takes the
 * first candidate position that covers the least of the earlier labels and of all anchors.
 */
export function placeLabels(labels: { anchor: Point; size: Size }[], frame: Size): Rectangle[] {
  const anchorAreas = labels.map(({ anchor }) => ({
    x: anchor.x - LABEL_GAP / 2,
    y: anchor.y - LABEL_GAP / 2,
    width: LABEL_GAP,
    height: LABEL_GAP,
  }));
  const placedLabels: Rectangle[] = [];
  for (const { anchor, size } of labels) {
    const getCost = (candidate: Rectangle): number =>
      LABEL_OVERLAP_WEIGHT * getCoveredArea(candidate, placedLabels) +
      getCoveredArea(candidate, anchorAreas);
    const candidates = getCandidates(anchor, size, frame);
    placedLabels.push(
      candidates.find((candidate) => getCost(candidate) === 0) ??
        candidates.reduce((best, candidate) =>
          getCost(candidate) < getCost(best) ? candidate : best,
        ),
    );
  }
  return placedLabels;
}

/** Returns the four positions beside `anchor`, then a grid over the frame, nearest first. */
function getCandidates(anchor: Point, size: Size, frame: Size): Rectangle[] {
  const centered = { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2 };
  const adjacentPositions = [
    { x: centered.x, y: anchor.y - LABEL_GAP - size.height },
    { x: centered.x, y: anchor.y + LABEL_GAP },
    { x: anchor.x + LABEL_GAP, y: centered.y },
    { x: anchor.x - LABEL_GAP - size.width, y: centered.y },
  ];
  const getDistance = ({ x, y }: Point): number => Math.hypot(x - centered.x, y - centered.y);
  const gridPositions = getGridLines(frame.width)
    .flatMap((x) => getGridLines(frame.height).map((y) => ({ x, y })))
    .sort((first, second) => getDistance(first) - getDistance(second));

  return [...adjacentPositions, ...gridPositions].map(({ x, y }) => ({
    x: clamp(x, LABEL_MARGIN, frame.width - size.width - LABEL_MARGIN),
    y: clamp(y, LABEL_MARGIN, frame.height - size.height - LABEL_MARGIN),
    ...size,
  }));
}

/** Returns the point on the centre line of the pill-shaped `label` that is nearest to `anchor`. */
export function getNearestPoint(label: Rectangle, anchor: Point): Point {
  const radius = label.height / 2;
  return {
    x: clamp(anchor.x, label.x + radius, label.x + label.width - radius),
    y: label.y + radius,
  };
}

function getGridLines(length: number): number[] {
  return Array.from({ length: GRID_LINE_COUNT }, (_, index) => (index * length) / GRID_LINE_COUNT);
}

function getCoveredArea(rectangle: Rectangle, obstacles: Rectangle[]): number {
  return obstacles.reduce((area, obstacle) => area + getOverlapArea(rectangle, obstacle), 0);
}

export function getOverlapArea(first: Rectangle, second: Rectangle): number {
  const width =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const height =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(width, 0) * Math.max(height, 0);
}
