import { groupLines } from '../layout/lines';
import type { TextRun } from '../layout/types';
import { getMedian } from '../statistics';
import {
  findAlignment,
  getOffset,
  measureExtent,
  measureSharpness,
  NO_ALIGNMENT,
} from './alignment';
import { GLYPH_HEIGHT } from './straighten';

const STEEPEST_SLOPE = 0.16;
const BIN_SIZE = GLYPH_HEIGHT / 4;
/** Centred text has no margin to find, and any correction improves it a little by chance. */
const LEAST_IMPROVEMENT = 1.25;

/** Makes the columns of a page vertical, where perspective has made them lean or converge. */
export function straightenColumns(words: TextRun[]): TextRun[] {
  const spans = groupLines(words).flatMap((line) => line.spans);
  const centerX = getMedian(spans.map((span) => span.left));
  const centerY = getMedian(spans.map((span) => span.middle));
  const points = spans.map((span) => ({
    along: span.middle - centerY,
    across: span.left - centerX,
  }));
  const alignment = findAlignment(points, BIN_SIZE, STEEPEST_SLOPE);
  const extent = measureExtent(points);
  const improvement =
    measureSharpness(points, alignment, BIN_SIZE, extent) /
    measureSharpness(points, NO_ALIGNMENT, BIN_SIZE, extent);
  if (!(improvement >= LEAST_IMPROVEMENT)) return words;

  return words.map((word) => {
    const along = word.middle - centerY;
    return {
      ...word,
      left: centerX + getOffset({ along, across: word.left - centerX }, alignment),
      right: centerX + getOffset({ along, across: word.right - centerX }, alignment),
    };
  });
}
