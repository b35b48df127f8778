import { findLeadingTime } from '../language/times';
import type { TextRun } from '../layout/types';
import type { Segment } from './segments';
import { GLYPH_HEIGHT } from './straighten';

export interface Reading {
  segment: Segment;
  /** Empty when the segment is illegible. */
  words: TextRun[];
}

const FEWEST_TIMES_IN_COLUMN = 3;
const REACH = GLYPH_HEIGHT * 12;

function isInSameColumn(time: Segment, other: Segment): boolean {
  const widthRatio = (other.right - other.left) / (time.right - time.left);
  return (
    Math.abs(time.left - other.left) < GLYPH_HEIGHT &&
    Math.abs(time.baseline - other.baseline) < REACH &&
    other.glyphHeight > time.glyphHeight * 0.85 &&
    widthRatio > 0.5 &&
    widthRatio < 1.5
  );
}

/**
 * Returns the words of `readings`, with "??" for each illegible segment in a column of times. Its
 * row then reaches the review with no time, instead of passing as a note of the row above.
 */
export function markIllegibleTimes(readings: Reading[]): TextRun[] {
  const times = readings.filter(({ words }) =>
    findLeadingTime(words.map((word) => word.text).join(' ')),
  );
  return readings.flatMap(({ segment, words }) => {
    if (words.length > 0) return words;
    const neighbors = times.filter((time) => isInSameColumn(time.segment, segment));
    const neighbor = neighbors[0]?.words[0];
    if (!neighbor || neighbors.length < FEWEST_TIMES_IN_COLUMN) return [];
    const { left, right, baseline } = segment;
    return {
      ...neighbor,
      text: '??',
      left,
      right,
      middle: baseline - GLYPH_HEIGHT / 2,
      confidence: 0,
    };
  });
}
