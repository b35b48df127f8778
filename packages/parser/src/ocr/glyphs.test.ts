import { expect, it } from 'vitest';
import type { Blob } from './blobs';
import { measureGlyphHeight } from './glyphs';

function createSquares(count: number, side: number, inkShare: number): Blob[] {
  const square = {
    left: 0,
    top: 0,
    right: side,
    bottom: side,
    pixelCount: side * side * inkShare,
    darkestLevel: 0,
  };
  return Array<Blob>(count).fill(square);
}

it('measures the letters when the dots of leaders outnumber them', () => {
  expect(measureGlyphHeight([...createSquares(100, 6, 0.8), ...createSquares(20, 24, 0.4)])).toBe(
    24,
  );
});

it('measures the body text when a heading has more ink', () => {
  expect(measureGlyphHeight([...createSquares(100, 20, 0.4), ...createSquares(10, 90, 0.4)])).toBe(
    20,
  );
});
