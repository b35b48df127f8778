import { getMedian, getQuantile } from '../statistics';
import { type Blob, getHeight, getWidth, visitBlobs } from './blobs';
import type { GrayImage } from './GrayImage';
import { GLYPH_HEIGHT } from './straighten';

/** Words that follow one another on a line. `right` and `bottom` are exclusive. */
export interface Segment {
  left: number;
  top: number;
  right: number;
  bottom: number;
  baseline: number;
  glyphHeight: number;
  darkestLevel: number;
}

const INK_LEVEL = 178;
const FAINTEST_TEXT_LEVEL = 155;
/** Lengths in glyph heights. */
const WIDEST_WORD_SPACE = 1.3;
const TALLEST_LETTER = 5;
const TALLEST_MARK = 0.42;

function isLetter(blob: Blob): boolean {
  return getHeight(blob) > GLYPH_HEIGHT * TALLEST_MARK;
}

function isGraphic(blob: Blob): boolean {
  const [width, height] = [getWidth(blob), getHeight(blob)];
  return (
    height > GLYPH_HEIGHT * TALLEST_LETTER ||
    (height > GLYPH_HEIGHT * 1.6 &&
      (width < height / 7 || blob.pixelCount < width * height * 0.1)) ||
    (!isLetter(blob) && width > GLYPH_HEIGHT * 1.8) ||
    blob.pixelCount < 5
  );
}

/** Two marks never join, so that dot leaders separate a title from its time. */
function areAdjacent(first: Blob, second: Blob): boolean {
  const [small, large] = getHeight(first) < getHeight(second) ? [first, second] : [second, first];
  if (!isLetter(large) || (isLetter(small) && getHeight(large) > getHeight(small) * 2.4))
    return false;
  const middle = (small.top + small.bottom) / 2;
  const inset = isLetter(small) ? getHeight(large) * 0.1 : -1;
  const widestSpace = Math.max(GLYPH_HEIGHT, getHeight(small) * 0.8) * WIDEST_WORD_SPACE;
  return (
    middle > large.top + inset &&
    middle < large.bottom - inset &&
    second.left - first.right < widestSpace
  );
}

function createSegment(blobs: Blob[]): Segment {
  const letters = blobs.filter(isLetter);
  const baseline = getQuantile(
    letters.map((blob) => blob.bottom),
    0.35,
  );
  return {
    left: Math.min(...blobs.map((blob) => blob.left)),
    top: Math.min(...blobs.map((blob) => blob.top)),
    right: Math.max(...blobs.map((blob) => blob.right)),
    bottom: Math.max(...blobs.map((blob) => blob.bottom)),
    baseline,
    glyphHeight: getQuantile(letters.map(getHeight), 0.8),
    darkestLevel: getMedian(letters.map((blob) => blob.darkestLevel)),
  };
}

function groupAdjacentBlobs(blobs: Blob[]): Blob[][] {
  const groupsByBlob = new Map<Blob, Blob[]>();
  let reachable: Blob[] = [];
  for (const blob of blobs.toSorted((a, b) => a.left - b.left)) {
    reachable = reachable.filter(
      (other) => blob.left - other.right < GLYPH_HEIGHT * TALLEST_LETTER,
    );
    const neighbors = reachable.filter((other) => areAdjacent(other, blob));
    const [group = [], ...otherGroups] = new Set(
      neighbors.map((other) => groupsByBlob.get(other) ?? []),
    );
    for (const member of [blob, ...otherGroups.flat()]) {
      group.push(member);
      groupsByBlob.set(member, group);
    }
    reachable.push(blob);
  }
  return [...new Set(groupsByBlob.values())];
}

/**
 * Finds the pieces of text on a straightened page. Tesseract's own page analysis skips lines and
 * mixes up table cells without a trace, so it is given one segment at a time.
 */
export function findSegments(page: GrayImage): Segment[] {
  const blobs: Blob[] = [];
  visitBlobs(page, INK_LEVEL, (blob) => {
    if (!isGraphic(blob)) blobs.push(blob);
  });
  return groupAdjacentBlobs(blobs)
    .filter((group) => group.some(isLetter))
    .map(createSegment)
    .filter(
      (segment) =>
        segment.darkestLevel < FAINTEST_TEXT_LEVEL &&
        segment.right - segment.left > (segment.bottom - segment.top) * 0.45,
    );
}
