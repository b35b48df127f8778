import { getPairs } from '../statistics';
import { getLineGap, replaceSpans } from './lines';
import { groupTimeColumns, isOnlyTime, isRangeSpan } from './timeColumns';
import type { Line, TextRun } from './types';

const FEWEST_RANGES = 3;
/** In font sizes. */
const WIDEST_PITCH_IN_RANGE = 1.9;

/** Pairs each time with the next when they are closer to each other than to their neighbours. */
function findRanges(column: TextRun[]): [TextRun, TextRun][] {
  const times = column.toSorted((a, b) => a.middle - b.middle);
  const ranges = getPairs(times).filter(([start, end], index) => {
    const outerPitch = Math.min(
      getLineGap(times[index - 1], start),
      getLineGap(end, times[index + 2]),
    );
    const isClose = getLineGap(start, end) < Math.min(WIDEST_PITCH_IN_RANGE, outerPitch * 0.85);
    return isClose && !isRangeSpan(start) && !isRangeSpan(end);
  });
  return ranges.length >= Math.max(FEWEST_RANGES, times.length * 0.4) ? ranges : [];
}

/** Calendar apps print the end time under the start. Moves each end to the span of its start. */
export function joinStackedRanges(lines: Line[]): Line[] {
  const times = lines.flatMap((line) => line.spans.filter(({ text }) => isOnlyTime(text)));
  const replacementsBySpan = new Map<TextRun, TextRun[]>();
  for (const [start, end] of groupTimeColumns(times, FEWEST_RANGES * 2).flatMap(findRanges)) {
    const confidence = Math.min(start.confidence, end.confidence);
    replacementsBySpan.set(start, [{ ...start, text: `${start.text}–${end.text}`, confidence }]);
    replacementsBySpan.set(end, []);
  }
  return replaceSpans(lines, replacementsBySpan);
}
