import { type GrayImage, type Page, WHITE } from './GrayImage';
import { GLYPH_HEIGHT } from './straighten';

const RULE_LEVEL = 205;
const SHORTEST_HORIZONTAL_RULE = GLYPH_HEIGHT * 3.5;
const SHORTEST_VERTICAL_RULE = GLYPH_HEIGHT * 3;
const THICKEST_RULE = GLYPH_HEIGHT * 0.4;

function countDarkPixels(pixels: Uint8Array, index: number, step: number): number {
  let count = 0;
  while (count < GLYPH_HEIGHT && (pixels[index + (count + 1) * step] ?? WHITE) < RULE_LEVEL)
    count += 1;
  return count;
}

function eraseHorizontalRules({ pixels, width, height }: GrayImage): void {
  const original = pixels.slice();
  for (let y = 0; y < height; y += 1) {
    let runLength = 0;
    for (let x = 0; x <= width; x += 1) {
      const end = y * width + x;
      if (x < width && (original[end] ?? 0) < RULE_LEVEL) {
        runLength += 1;
        continue;
      }
      for (
        let index = end - runLength;
        runLength >= SHORTEST_HORIZONTAL_RULE && index < end;
        index += 1
      ) {
        // Blurred bold text has long runs too, but it is thicker than a rule.
        const thickness =
          countDarkPixels(original, index, width) + countDarkPixels(original, index, -width) + 1;
        if (thickness < THICKEST_RULE) pixels[index] = WHITE;
      }
      runLength = 0;
    }
  }
}

/** Marks the vertical rules. A run may drift by a pixel, since perspective makes rules lean. */
function findVerticalRules({ pixels, width, height }: GrayImage): Uint8Array {
  const mask = new Uint8Array(pixels.length);
  const runLengths = new Uint32Array(width);
  for (let y = 0; y <= height; y += 1) {
    for (let x = 1; x < width - 1; x += 1) {
      const index = y * width + x;
      const runLength = runLengths[x] ?? 0;
      const isDark =
        y < height &&
        Math.min(pixels[index - 1] ?? 0, pixels[index] ?? 0, pixels[index + 1] ?? 0) < RULE_LEVEL;
      runLengths[x] = isDark ? runLength + 1 : 0;
      if (isDark || runLength < SHORTEST_VERTICAL_RULE) continue;
      for (let back = 1; back <= runLength; back += 1) mask[index - back * width] = 1;
    }
  }
  return mask;
}

/** Removes the rules of a straightened page, in place. */
export function removeRules(image: GrayImage): Page {
  const verticalRules = findVerticalRules(image);
  eraseHorizontalRules(image);
  for (let index = 0; index < verticalRules.length; index += 1) {
    if (verticalRules[index] === 1) image.pixels[index] = WHITE;
  }
  return { ...image, verticalRules };
}
