import { clamp, getMedian, getQuantile } from '../statistics';
import { type Blob, getHeight, getWidth, visitBlobs } from './blobs';
import type { EvenImage } from './evenLighting';
import { type GrayImage, WHITE } from './GrayImage';

/** The blobs that look like letters, or like words where blur has joined the letters. */
export interface Glyphs {
  blobs: Blob[];
  /** The level at the core of a typical stroke. */
  strokeLevel: number;
}

const FAINTEST_INK_LEVEL = 190;
const SMALLEST_SIDE = 5;
const LARGEST_SIDE_SHARE = 0.08;
const MOST_ELONGATION = 9;
const MOST_BLOBS = 40_000;
const NEIGHBORHOOD_SIDE = 96;
const EDGE_DISTANCE = 16;
const BRIGHTEST_MARGIN_NOISE = 228;

function hasGlyphShape(blob: Blob, image: GrayImage): boolean {
  const longSide = Math.max(getWidth(blob), getHeight(blob));
  const shortSide = Math.min(getWidth(blob), getHeight(blob));
  return (
    shortSide >= SMALLEST_SIDE &&
    longSide <= shortSide * MOST_ELONGATION &&
    shortSide <= Math.max(image.width, image.height) * LARGEST_SIDE_SHARE &&
    blob.pixelCount >= longSide * shortSide * 0.2
  );
}

/** Print has clean paper around it. Wood grain and fabric do not. */
function isOnPaper(blob: Blob, { pixels, width, height }: GrayImage): boolean {
  const margin = Math.min(getWidth(blob), getHeight(blob)) * 1.5;
  let cleanCount = 0;
  for (let index = 0; index < 49; index += 1) {
    const x = blob.left - margin + ((getWidth(blob) + 2 * margin) * (index % 7)) / 6;
    const y = blob.top - margin + ((getHeight(blob) + 2 * margin) * Math.floor(index / 7)) / 6;
    const level =
      pixels[clamp(Math.floor(y), 0, height - 1) * width + clamp(Math.floor(x), 0, width - 1)] ?? 0;
    if (level > BRIGHTEST_MARGIN_NOISE) cleanCount += 1;
  }
  return cleanCount >= 22;
}

/** The texture of a desk looks like a row of letters where it meets the edge of the page. */
function isAtPaperEdge(blob: Blob, lighting: EvenImage): boolean {
  const [x, y] = [(blob.left + blob.right) / 2, (blob.top + blob.bottom) / 2];
  const levels = [
    lighting.getPaperLevel(blob.left - EDGE_DISTANCE, y),
    lighting.getPaperLevel(blob.right + EDGE_DISTANCE, y),
    lighting.getPaperLevel(x, blob.top - EDGE_DISTANCE),
    lighting.getPaperLevel(x, blob.bottom + EDGE_DISTANCE),
  ];
  return Math.min(...levels) < Math.max(...levels) * 0.78;
}

export function findGlyphs(lighting: EvenImage): Glyphs {
  const { image } = lighting;
  const candidates: Blob[] = [];
  visitBlobs(image, FAINTEST_INK_LEVEL, (blob) => {
    if (hasGlyphShape(blob, image) && isOnPaper(blob, image) && !isAtPaperEdge(blob, lighting))
      candidates.push(blob);
  });
  const strokeLevel = getQuantile(
    candidates.map((blob) => blob.darkestLevel),
    0.3,
  );
  const faintestLevel = strokeLevel + (WHITE - strokeLevel) * 0.55;
  const blobs = candidates
    .filter((blob) => blob.darkestLevel <= faintestLevel)
    .slice(0, MOST_BLOBS);
  return { blobs, strokeLevel };
}

/** Pairs each blob with the nearest one of a similar size, which is the next letter in its word. */
export function findNeighborPairs(blobs: Blob[]): [Blob, Blob][] {
  function getKey(x: number, y: number): number {
    return Math.floor(y / NEIGHBORHOOD_SIDE) * 4096 + Math.floor(x / NEIGHBORHOOD_SIDE);
  }
  const blobsByKey = new Map<number, Blob[]>();
  for (const blob of blobs) {
    const key = getKey(blob.left, blob.top);
    const neighborhood = blobsByKey.get(key) ?? [];
    blobsByKey.set(key, neighborhood);
    neighborhood.push(blob);
  }
  return blobs.flatMap((blob): [Blob, Blob][] => {
    let nearest: Blob | undefined;
    let nearestGap = Math.min(getWidth(blob), getHeight(blob)) * 1.2;
    for (const offset of [-4097, -4096, -4095, -1, 0, 1, 4095, 4096, 4097]) {
      for (const other of blobsByKey.get(getKey(blob.left, blob.top) + offset) ?? []) {
        const gapX = Math.max(0, other.left - blob.right, blob.left - other.right);
        const gapY = Math.max(0, other.top - blob.bottom, blob.top - other.bottom);
        if (other !== blob && gapX + gapY < nearestGap)
          [nearest, nearestGap] = [other, gapX + gapY];
      }
    }
    return nearest ? [[blob, nearest]] : [];
  });
}

function isDot(blob: Blob): boolean {
  const [width, height] = [getWidth(blob), getHeight(blob)];
  return (
    Math.max(width, height) < Math.min(width, height) * 1.6 &&
    blob.pixelCount > width * height * 0.68
  );
}

/** The dots of leaders can outnumber the letters, and `isDot` misses some, so height is the weight. */
function measureMedianHeight(blobs: Blob[]): number {
  const letters = blobs.filter((blob) => !isDot(blob));
  const heights = (letters.length > 0 ? letters : blobs).map(getHeight);
  return getMedian(heights.flatMap((height) => Array<number>(height).fill(height)));
}

/** The height of a typical letter, between the x-height and the cap height. */
export function measureGlyphHeight(blobs: Blob[]): number {
  const median = measureMedianHeight(blobs);
  const heights = blobs
    .map(getHeight)
    .filter((height) => height > median / 2 && height < median * 2);
  return getQuantile(heights, 0.8);
}
