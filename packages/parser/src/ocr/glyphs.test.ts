import { expect, it } from 'vitest';
import type { Blob } from './blobs';
import { measureGlyphHeight } from './glyphs';

function createSquares(count: number, side: number): Blob[] {
  const square = {
    left: 0,
    top: 0,
    right: side,
    bottom: side,
    pixelCount: side * side,
    darkestLevel: 0,
  };
  return Array<Blob>(count).fill(square);
}

it('measures the letters when the dots of leaders outnumber them', () => {
  expect(measureGlyphHeight([...createSquares(100, 6), ...createSquares(20, 24)])).toBe(24);
});
