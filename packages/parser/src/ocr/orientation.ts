import { getShare, getSum } from '../statistics';
import { type Blob, getHeight } from './blobs';
import { createImage, type GrayImage, type Page } from './GrayImage';

export function isSideways(pairs: [Blob, Blob][]): boolean {
  const stackedShare = getShare(
    pairs,
    ([a, b]) =>
      Math.abs(a.top + a.bottom - b.top - b.bottom) > Math.abs(a.left + a.right - b.left - b.right),
  );
  return stackedShare > 0.5;
}

/** Latin letters share a baseline more often than a top edge. Capitals share both. */
export function isUpsideDown(pairs: [Blob, Blob][]): boolean {
  const votes = pairs.map(([a, b]) => {
    const difference = Math.abs(a.bottom - b.bottom) - Math.abs(a.top - b.top);
    return Math.abs(difference) > getHeight(a) * 0.15 ? Math.sign(difference) : 0;
  });
  return getSum(votes) > 2 * Math.sqrt(votes.filter(Boolean).length);
}

export function rotateClockwise({ pixels, width, height }: GrayImage): GrayImage {
  const result = createImage(height, width);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      result.pixels[x * height + height - 1 - y] = pixels[y * width + x] ?? 0;
    }
  }
  return result;
}

export function rotateBlobClockwise(blob: Blob, imageHeight: number): Blob {
  return {
    ...blob,
    left: imageHeight - blob.bottom,
    right: imageHeight - blob.top,
    top: blob.left,
    bottom: blob.right,
  };
}

export function rotateHalfTurn(page: Page): Page {
  return {
    ...page,
    pixels: page.pixels.toReversed(),
    verticalRules: page.verticalRules.toReversed(),
  };
}
