import { containsPosition, findObjectAt, findLabelAnchor } from '../logic/hitTest';

function createOutline(points: string) {
  return { polygon: points.split(' ').map((point) => point.split(',').map(Number)) };
}

const TABLE = createOutline('0,0 1,0 1,1 0,1');
const BOTTLE = createOutline('0.4,0.2 0.4,0.6 0.6,0.6 0.6,0.2');
const ARCH = createOutline('0,0 1,0 1,1 0.7,1 0.7,0.3 0.3,0.3 0.3,1 0,1');

it('hits a leg of a concave polygon', () => {
  expect(containsPosition(ARCH, { x: 0.1, y: 0.8 })).toBe(true);
});

it('misses the opening of a concave polygon', () => {
  expect(containsPosition(ARCH, { x: 0.5, y: 0.8 })).toBe(false);
});

it('selects the smallest of overlapping polygons', () => {
  expect(findObjectAt([TABLE, BOTTLE], { x: 0.5, y: 0.4 })).toBe(BOTTLE);
});

it('hits the larger polygon too where another overlaps it', () => {
  expect(containsPosition(TABLE, { x: 0.5, y: 0.4 })).toBe(true);
});

it('selects nothing outside every polygon', () => {
  expect(findObjectAt([BOTTLE], { x: 0.1, y: 0.1 })).toBeUndefined();
});

it('anchors a label at the highest vertex of a polygon', () => {
  const polygon = [
    [0.2, 0.8],
    [0.5, 0.1],
    [0.9, 0.7],
  ];

  expect(findLabelAnchor({ polygon })).toEqual({ x: 0.5, y: 0.1 });
});

it('anchors a label inside an object that touches the top of the photo', () => {
  const position = { x: 0.5, y: 0.2 };

  expect(findLabelAnchor({ ...ARCH, position })).toBe(position);
});
