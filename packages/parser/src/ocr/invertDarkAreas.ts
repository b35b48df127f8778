import { getMedian, splitWhere } from '../statistics';
import { getHeight, getWidth, visitBlobs } from './blobs';
import { type GrayImage, WHITE } from './GrayImage';
import { GLYPH_HEIGHT } from './straighten';

/** The part of a pixel row that a dark area covers. `right` is exclusive. */
interface DarkRow {
  y: number;
  left: number;
  right: number;
}

const DARK_LEVEL = 150;
const SHORTEST_BAND = GLYPH_HEIGHT * 12;
const SHORTEST_RUN = GLYPH_HEIGHT * 2;
const LOWEST_AREA = GLYPH_HEIGHT * 1.3;
/** The blurred outline of an area, which would otherwise remain as a dark line. */
const OUTLINE_WIDTH = 3;

/** Returns the extent of the long dark runs of a pixel row, if much of the row is dark. */
function findDarkRow({ pixels, width }: GrayImage, y: number): DarkRow | null {
  let [left, right, runLength, darkCount] = [width, 0, 0, 0];
  for (let x = 0; x < width; x += 1) {
    runLength = (pixels[y * width + x] ?? 0) < DARK_LEVEL ? runLength + 1 : 0;
    if (runLength > 0) darkCount += 1;
    if (runLength > SHORTEST_RUN) [left, right] = [Math.min(left, x + 1 - runLength), x + 1];
  }
  return right > left && darkCount > SHORTEST_BAND ? { y, left, right } : null;
}

/** Header rows, which the rules of their table connect to much else. */
function findBands(image: GrayImage): DarkRow[][] {
  const darkRows = Array.from(
    { length: image.height },
    (_, y) => findDarkRow(image, y) ?? [],
  ).flat();
  return splitWhere(darkRows, (previous, next) => next.y - previous.y > 2)
    .filter((rows) => rows.length >= LOWEST_AREA)
    .map((rows) => {
      const left = Math.min(...rows.map((row) => row.left));
      const right = Math.max(...rows.map((row) => row.right));
      const [top, bottom] = [rows[0]?.y ?? 0, rows.at(-1)?.y ?? 0];
      return Array.from({ length: bottom - top + 1 }, (_, index) => ({
        y: top + index,
        left,
        right,
      }));
    });
}

/** Filled shapes, such as a label around a time. Letters fill less of their bounding box. */
function findShapes(image: GrayImage): DarkRow[][] {
  const shapes: DarkRow[][] = [];
  visitBlobs(image, DARK_LEVEL, (blob, pixelIndexes) => {
    const [width, height] = [getWidth(blob), getHeight(blob)];
    if (height < LOWEST_AREA || width < GLYPH_HEIGHT * 3 || blob.pixelCount < width * height * 0.62)
      return;
    const rows = Array.from({ length: height }, (_, index) => ({
      y: blob.top + index,
      left: blob.right,
      right: blob.left,
    }));
    for (const index of pixelIndexes) {
      const row = rows[Math.floor(index / image.width) - blob.top];
      if (!row) continue;
      row.left = Math.min(row.left, index % image.width);
      row.right = Math.max(row.right, (index % image.width) + 1);
    }
    shapes.push(rows);
  });
  return shapes;
}

function invertArea({ pixels, width }: GrayImage, rows: DarkRow[]): void {
  const fillLevel = Math.min(
    DARK_LEVEL,
    getMedian(rows.map(({ y, left }) => pixels[y * width + left + 2 * OUTLINE_WIDTH] ?? 0)),
  );
  for (const [rowIndex, { y, left, right }] of rows.entries()) {
    const isOutlineRow = rowIndex < OUTLINE_WIDTH || rowIndex >= rows.length - OUTLINE_WIDTH;
    for (
      let x = Math.max(0, left - OUTLINE_WIDTH);
      x < Math.min(width, right + OUTLINE_WIDTH);
      x += 1
    ) {
      const isOutline = isOutlineRow || x < left + OUTLINE_WIDTH || x >= right - OUTLINE_WIDTH;
      const lightness = Math.max(0, (pixels[y * width + x] ?? 0) - fillLevel) / (WHITE - fillLevel);
      pixels[y * width + x] = isOutline ? WHITE : WHITE * (1 - lightness);
    }
  }
}

/** Turns light text on dark fills into dark text on white, in place. */
export function invertDarkAreas(image: GrayImage): void {
  for (const rows of findShapes(image)) invertArea(image, rows);
  for (const rows of findBands(image)) invertArea(image, rows);
}
