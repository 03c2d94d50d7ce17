import type { PhotoReference, Position } from '@/lib/api/schema';

/** Magnifies the marked object, so that the words of one photo get different thumbnails. */
const MARKER_ZOOM = 1.8;
const PHOTO_CENTER = { x: 0.5, y: 0.5 };

type PhotoFrame = { left: number; top: number; width: number; height: number };

/** Returns the photo's frame within a square of `size`. It covers the square, around `position`. */
export function computeThumbnailCrop(
  photo: Pick<PhotoReference, 'width' | 'height'>,
  position: Position | null,
  size: number,
): PhotoFrame {
  const scale = ((position ? MARKER_ZOOM : 1) * size) / Math.min(photo.width, photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const { x, y } = position ?? PHOTO_CENTER;
  const computeOffset = (length: number, fraction: number): number =>
    Math.min(0, Math.max(size - length, size / 2 - fraction * length));
  return { left: computeOffset(width, x), top: computeOffset(height, y), width, height };
}
