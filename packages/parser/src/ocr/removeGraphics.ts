import { splitWhere } from '../statistics';
import { type GrayImage, WHITE } from './GrayImage';
import { GLYPH_HEIGHT } from './straighten';

const INK_LEVEL = 150;
const RULE_LEVEL = 205;
const SHORTEST_HORIZONTAL_RULE = GLYPH_HEIGHT * 3.5;
const SHORTEST_VERTICAL_RULE = GLYPH_HEIGHT * 3;
const SHORTEST_BAND = GLYPH_HEIGHT * 12;

interface DarkRow {
  y: number;
  left: number;
  right: number;
}

/** Returns the extent of the long dark runs of a pixel row, if the row is mostly dark there. */
function findDarkRow({ pixels, width }: GrayImage, y: number): DarkRow | null {
  let [left, right, runLength, darkCount] = [width, 0, 0, 0];
  for (let x = 0; x < width; x += 1) {
    runLength = (pixels[y * width + x] ?? 0) < INK_LEVEL ? runLength + 1 : 0;
    if (runLength > 0) darkCount += 1;
    if (runLength > GLYPH_HEIGHT * 2) [left, right] = [Math.min(left, x + 1 - runLength), x + 1];
  }
  return right - left > GLYPH_HEIGHT * 2 && darkCount > SHORTEST_BAND ? { y, left, right } : null;
}

/** Turns the light text of dark header bands into dark text on white. */
function invertDarkBands(image: GrayImage): void {
  const { pixels, width, height } = image;
  const darkRows = Array.from({ length: height }, (_, y) => findDarkRow(image, y) ?? []).flat();
  for (const band of splitWhere(darkRows, (previous, next) => next.y - previous.y > 2)) {
    if (band.length < GLYPH_HEIGHT * 1.2) continue;
    const left = Math.min(...band.map((row) => row.left));
    const right = Math.max(...band.map((row) => row.right));
    const middle = band[band.length >> 1]?.y ?? 0;
    const levels = pixels.slice(middle * width + left, middle * width + right).sort();
    const bandLevel = Math.min(INK_LEVEL, levels[levels.length >> 2] ?? 0);
    for (let y = band[0]?.y ?? 0; y <= (band.at(-1)?.y ?? 0); y += 1) {
      for (let index = y * width + left; index < y * width + right; index += 1) {
        const lightness = Math.max(0, (pixels[index] ?? 0) - bandLevel) / (WHITE - bandLevel);
        pixels[index] = WHITE * (1 - lightness);
      }
    }
  }
}

/** Marks the runs of at least `shortest` dark pixels among `count` pixels that are `step` apart. */
function markRuns(
  pixels: Uint8Array,
  mask: Uint8Array,
  first: number,
  step: number,
  count: number,
  shortest: number,
): void {
  let runLength = 0;
  for (let position = 0; position <= count; position += 1) {
    if (position < count && (pixels[first + position * step] ?? 0) < RULE_LEVEL) {
      runLength += 1;
      continue;
    }
    if (runLength >= shortest) {
      for (let back = 1; back <= runLength; back += 1) mask[first + (position - back) * step] = 1;
    }
    runLength = 0;
  }
}

function countDarkPixels(pixels: Uint8Array, index: number, step: number): number {
  let count = 0;
  while (count < GLYPH_HEIGHT && (pixels[index + (count + 1) * step] ?? WHITE) < RULE_LEVEL)
    count += 1;
  return count;
}

function eraseRules({ pixels, width, height }: GrayImage): void {
  const horizontal = new Uint8Array(pixels.length);
  const vertical = new Uint8Array(pixels.length);
  for (let y = 0; y < height; y += 1)
    markRuns(pixels, horizontal, y * width, 1, width, SHORTEST_HORIZONTAL_RULE);
  for (let x = 0; x < width; x += 1)
    markRuns(pixels, vertical, x, width, height, SHORTEST_VERTICAL_RULE);
  const original = pixels.slice();
  for (let index = 0; index < pixels.length; index += 1) {
    if (vertical[index] === 1) pixels[index] = WHITE;
    if (horizontal[index] !== 1) continue;
    // Blurred bold text has long runs too, but it is thicker than a rule.
    const thickness =
      countDarkPixels(original, index, width) + countDarkPixels(original, index, -width) + 1;
    if (thickness < GLYPH_HEIGHT * 0.4) pixels[index] = WHITE;
  }
}

/** Removes the rules and dark bands of a straightened page, in place. Tesseract misreads text near graphics. */
export function removeGraphics(image: GrayImage): void {
  invertDarkBands(image);
  eraseRules(image);
}
