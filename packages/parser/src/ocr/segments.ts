import { getMedian, getQuantile } from '../statistics';
import { type Blob, getHeight, getWidth, visitBlobs } from './blobs';
import type { Page } from './GrayImage';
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
  isBeforeRule: boolean;
}

const INK_LEVEL = 178;
const WIDEST_PAPER_LEVEL_RANGE = 40;
const MARGIN_OFFSETS = [1, 3, 6, 10];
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

function hasRuleBetween(
  { verticalRules, width }: Page,
  left: number,
  right: number,
  y: number,
): boolean {
  const rowStart = Math.floor(y) * width;
  return (
    right > left &&
    verticalRules.subarray(rowStart + left, rowStart + Math.min(right, width)).includes(1)
  );
}

function isRuleRemnant(blob: Blob, page: Page): boolean {
  const isThin = getWidth(blob) < GLYPH_HEIGHT / 4;
  return (
    isThin &&
    [blob.top - 2, blob.bottom + 2].some((y) =>
      hasRuleBetween(page, blob.left - 2, blob.right + 2, y),
    )
  );
}

/** Print has a row of plain paper near its top and its bottom. The grain of a desk has none. */
function hasPlainMargins({ pixels, width }: Page, { left, right, top, bottom }: Segment): boolean {
  function isPlainRow(y: number): boolean {
    const levels = pixels
      .slice(Math.max(0, y) * width + left, Math.max(0, y) * width + right)
      .sort();
    return (
      (levels[Math.floor(levels.length * 0.8)] ?? 0) -
        (levels[Math.floor(levels.length * 0.2)] ?? 0) <
      WIDEST_PAPER_LEVEL_RANGE
    );
  }
  return (
    MARGIN_OFFSETS.some((offset) => isPlainRow(top - offset)) &&
    MARGIN_OFFSETS.some((offset) => isPlainRow(bottom + offset))
  );
}

function createSegment(blobs: Blob[], page: Page): Segment {
  const letters = blobs.filter(isLetter);
  const baseline = getQuantile(
    letters.map((blob) => blob.bottom),
    0.35,
  );
  const right = Math.max(...blobs.map((blob) => blob.right));
  return {
    left: Math.min(...blobs.map((blob) => blob.left)),
    top: Math.min(...blobs.map((blob) => blob.top)),
    right,
    bottom: Math.max(...blobs.map((blob) => blob.bottom)),
    baseline,
    glyphHeight: getQuantile(letters.map(getHeight), 0.8),
    darkestLevel: getMedian(letters.map((blob) => blob.darkestLevel)),
    isBeforeRule: hasRuleBetween(
      page,
      right,
      right + GLYPH_HEIGHT * 2,
      baseline - GLYPH_HEIGHT / 2,
    ),
  };
}

function groupAdjacentBlobs(blobs: Blob[], page: Page): Blob[][] {
  const groupsByBlob = new Map<Blob, Blob[]>();
  let reachable: Blob[] = [];
  for (const blob of blobs.toSorted((a, b) => a.left - b.left)) {
    reachable = reachable.filter(
      (other) => blob.left - other.right < GLYPH_HEIGHT * TALLEST_LETTER,
    );
    const neighbors = reachable.filter(
      (other) =>
        areAdjacent(other, blob) &&
        !hasRuleBetween(page, other.right, blob.left, (blob.top + blob.bottom) / 2),
    );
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

function isInside(inner: Segment, outer: Segment): boolean {
  return (
    inner.left > outer.left &&
    inner.right < outer.right &&
    inner.top >= outer.top - GLYPH_HEIGHT / 2 &&
    inner.bottom <= outer.bottom
  );
}

/**
 * Finds the pieces of text on a straightened page. Tesseract's own page analysis skips lines and
 * mixes up table cells without a trace, so it is given one segment at a time.
 */
export function findSegments(page: Page): Segment[] {
  const blobs: Blob[] = [];
  visitBlobs(page, INK_LEVEL, (blob) => {
    if (!isGraphic(blob) && !isRuleRemnant(blob, page)) blobs.push(blob);
  });
  const segments = groupAdjacentBlobs(blobs, page)
    .filter((group) => group.some(isLetter))
    .map((group) => createSegment(group, page))
    .filter(
      (segment) =>
        segment.darkestLevel < FAINTEST_TEXT_LEVEL &&
        segment.right - segment.left > (segment.bottom - segment.top) * 0.45 &&
        hasPlainMargins(page, segment),
    );
  // The dots and apostrophes of large type are as big as the letters of body text.
  const large = segments.filter((segment) => segment.glyphHeight > GLYPH_HEIGHT * 1.5);
  return segments.filter((segment) => !large.some((other) => isInside(segment, other)));
}
