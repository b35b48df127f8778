import type { GrayImage } from './GrayImage';

/** A connected area of ink. `right` and `bottom` are exclusive. */
export interface Blob {
  left: number;
  top: number;
  right: number;
  bottom: number;
  pixelCount: number;
  darkestLevel: number;
}

export function getWidth(blob: Blob): number {
  return blob.right - blob.left;
}

export function getHeight(blob: Blob): number {
  return blob.bottom - blob.top;
}

/**
 * Finds the connected areas darker than `inkLevel`. `onBlob` receives each one with the indexes of
 * its pixels, which are valid only during the call.
 */
export function visitBlobs(
  { pixels, width, height }: GrayImage,
  inkLevel: number,
  onBlob: (blob: Blob, pixelIndexes: Int32Array) => void,
): void {
  const visited = new Uint8Array(pixels.length);
  const queue = new Int32Array(pixels.length);
  let queueLength = 0;
  function enqueue(index: number): void {
    if (visited[index] === 1 || (pixels[index] ?? inkLevel) >= inkLevel) return;
    visited[index] = 1;
    queue[queueLength] = index;
    queueLength += 1;
  }

  for (let seed = 0; seed < pixels.length; seed += 1) {
    if ((pixels[seed] ?? inkLevel) >= inkLevel || visited[seed] === 1) continue;
    const blob = {
      left: width,
      top: height,
      right: 0,
      bottom: 0,
      pixelCount: 0,
      darkestLevel: inkLevel,
    };
    queueLength = 0;
    enqueue(seed);
    for (let position = 0; position < queueLength; position += 1) {
      const index = queue[position] ?? 0;
      const x = index % width;
      const y = (index - x) / width;
      blob.left = Math.min(blob.left, x);
      blob.right = Math.max(blob.right, x + 1);
      blob.top = Math.min(blob.top, y);
      blob.bottom = Math.max(blob.bottom, y + 1);
      blob.darkestLevel = Math.min(blob.darkestLevel, pixels[index] ?? 0);
      if (x > 0) enqueue(index - 1);
      if (x < width - 1) enqueue(index + 1);
      if (y > 0) enqueue(index - width);
      if (y < height - 1) enqueue(index + width);
    }
    blob.pixelCount = queueLength;
    onBlob(blob, queue.subarray(0, queueLength));
  }
}
