import * as fc from 'fast-check';

import { getOverlapArea, getPhotoRectangle, placeLabels } from '../photo/photoLayout';

const fraction = fc.integer({ min: 0, max: 100 }).map((percent) => percent / 100);
const position = fc.record({ x: fraction, y: fraction });
const photoSize = fc.record({
  width: fc.integer({ min: 200, max: 1280 }),
  height: fc.integer({ min: 200, max: 1280 }),
});
const FRAME = { width: 280, height: 240 };
const LABEL_SIZE = { width: 90, height: 28 };

function createLabels(positions: { x: number; y: number }[]) {
  return positions.map(({ x, y }) => ({
    anchor: { x: x * FRAME.width, y: y * FRAME.height },
    size: LABEL_SIZE,
  }));
}

it('centres and covers the frame when there is no marker', () => {
  const rectangle = getPhotoRectangle({ width: 800, height: 400 }, { width: 100, height: 100 }, []);

  expect(rectangle).toEqual({ x: -50, y: 0, width: 200, height: 100 });
});

it('keeps every marker inside the frame', () => {
  fc.assert(
    fc.property(
      photoSize,
      fc.array(position, { minLength: 1, maxLength: 8 }),
      (photo, positions) => {
        const { x, y, width, height } = getPhotoRectangle(photo, FRAME, positions);
        for (const marker of positions) {
          expect(Math.abs(x + marker.x * width - FRAME.width / 2)).toBeLessThan(
            FRAME.width / 2 + 0.01,
          );
          expect(Math.abs(y + marker.y * height - FRAME.height / 2)).toBeLessThan(
            FRAME.height / 2 + 0.01,
          );
        }
      },
    ),
  );
});

it('keeps every label inside the frame', () => {
  fc.assert(
    fc.property(fc.array(position, { minLength: 1, maxLength: 8 }), (positions) => {
      for (const label of placeLabels(createLabels(positions), FRAME)) {
        expect(getOverlapArea(label, { x: 0, y: 0, ...FRAME })).toBeCloseTo(90 * 28);
      }
    }),
  );
});

it('lets no label cover another', () => {
  fc.assert(
    fc.property(fc.array(position, { minLength: 2, maxLength: 6 }), (positions) => {
      const labels = placeLabels(createLabels(positions), FRAME);
      labels.forEach((label, index) => {
        for (const other of labels.slice(index + 1)) expect(getOverlapArea(label, other)).toBe(0);
      });
    }),
  );
});
