import * as fc from 'fast-check';

import { computeThumbnailCrop } from '../logic/thumbnailCrop';

const SIZE = 52;

it('centres the marker', () => {
  const crop = computeThumbnailCrop({ width: 1280, height: 960 }, { x: 0.3, y: 0.6 }, SIZE);

  expect(crop.left + 0.3 * crop.width).toBeCloseTo(SIZE / 2);
  expect(crop.top + 0.6 * crop.height).toBeCloseTo(SIZE / 2);
});

it('covers the square for any photo and marker', () => {
  const length = fc.integer({ min: 100, max: 1280 });
  const fraction = fc.double({ min: 0, max: 1, noNaN: true });
  const photos = fc.record({ width: length, height: length });
  const positions = fc.option(fc.record({ x: fraction, y: fraction }));

  fc.assert(
    fc.property(photos, positions, (photo, position) => {
      const { left, top, width, height } = computeThumbnailCrop(photo, position, SIZE);

      expect(Math.max(left, top)).toBeLessThanOrEqual(0);
      expect(Math.min(left + width, top + height)).toBeGreaterThan(SIZE - 0.001);
    }),
  );
});
