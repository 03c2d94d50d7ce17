/** Draws the editor's outlines. A point is [x, y], as fractions of the photo's width and height. */

export const MIN_POINT_COUNT = 3;

/** An edge shorter than this, as a fraction of the photo, has no room for a midpoint handle. */
const MIN_SPLIT_LENGTH = 0.04;

function createElement(tagName, attributes, ...children) {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, value);
  element.append(...children);
  return element;
}

function createCircle([x, y], radius, attributes) {
  return createElement('circle', {
    cx: `${x * 100}%`,
    cy: `${y * 100}%`,
    r: radius,
    ...attributes,
  });
}

function createShape(tagName, points, className = '') {
  const shape = createElement(tagName, { points: points.join(' '), class: className });
  const viewport = { viewBox: '0 0 1 1', preserveAspectRatio: 'none', overflow: 'visible' };
  return createElement('svg', viewport, shape);
}

function createNumberTag(points, number) {
  const [x, y] = [0, 1].map((axis) => {
    const coordinates = points.map((point) => point[axis]);
    return (Math.min(...coordinates) + Math.max(...coordinates)) / 2;
  });
  const text = createElement('text', { x: `${x * 100}%`, y: `${y * 100}%` }, String(number));
  return [createCircle([x, y], 12, { class: 'tag' }), text];
}

function createHandles(points) {
  const midpoints = points.flatMap(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    if (Math.hypot(nextX - x, nextY - y) < MIN_SPLIT_LENGTH) return [];
    const midpoint = [(x + nextX) / 2, (y + nextY) / 2];
    return createCircle(midpoint, 4, { class: 'midpoint', 'data-index': index + 1 });
  });
  const vertices = points.map((point, index) =>
    createCircle(point, 6, { class: 'vertex', 'data-index': index }),
  );
  return [...midpoints, ...vertices];
}

function createOpenOutline(points, cursor) {
  if (points.length === 0) return [];
  return [
    createShape('polyline', [...points, cursor]),
    ...points.slice(1).map((point) => createCircle(point, 4)),
    createCircle(points[0], 9, { class: 'start' }),
  ];
}

/** `openPoints` is the outline being drawn, or null. `selectedIndex` is -1 without a selection. */
export function drawOverlay(canvas, { polygons, selectedIndex, openPoints, cursor }) {
  const hasHandles = !openPoints && selectedIndex >= 0;
  canvas.replaceChildren(
    ...polygons.map((points, index) =>
      createShape('polygon', points, hasHandles && index === selectedIndex ? 'selected' : ''),
    ),
    ...polygons.flatMap((points, index) => createNumberTag(points, index + 1)),
    ...(hasHandles ? createHandles(polygons[selectedIndex]) : []),
    ...createOpenOutline(openPoints ?? [], cursor),
    createCircle(cursor, 10, { class: 'cursor' }),
  );
}

export function clampPoint(point) {
  return point.map((coordinate) => Number(Math.min(1, Math.max(0, coordinate)).toFixed(4)));
}

export function getPointerPoint(canvas, { clientX, clientY }) {
  const { left, top, width, height } = canvas.getBoundingClientRect();
  return clampPoint([(clientX - left) / width, (clientY - top) / height]);
}
