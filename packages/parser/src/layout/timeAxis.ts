import { listIntervals } from '../language/clocks';
import { findLeadingTime } from '../language/times';
import { getShare } from '../statistics';
import { groupTimeColumns, isOnlyTime, isRangeSpan } from './timeColumns';
import { replaceSpans } from './lines';
import type { Line, TextRun } from './types';

const FEWEST_TICKS = 4;
const TICK_MINUTES = [30, 60];

function isAxis(ticks: TextRun[]): boolean {
  const intervals = listIntervals(ticks.flatMap(({ text }) => findLeadingTime(text)?.start ?? []));
  return (
    ticks.length >= FEWEST_TICKS &&
    TICK_MINUTES.some((minutes) => getShare(intervals, (interval) => interval === minutes) === 1)
  );
}

/** Removes the scale of hours beside or above a calendar whose blocks state their own times. */
export function removeTimeAxis(lines: Line[]): Line[] {
  const timesByLine = lines.map(({ spans }) => spans.filter(({ text }) => isOnlyTime(text)));
  const times = timesByLine.flat();
  if (times.filter(isRangeSpan).length < FEWEST_TICKS) return lines;
  const columns = groupTimeColumns(times, FEWEST_TICKS).map((column) =>
    column.sort((a, b) => a.middle - b.middle),
  );
  const axis = [...columns.slice(0, 1), ...timesByLine].find(
    (ticks) => !ticks.some(isRangeSpan) && isAxis(ticks),
  );
  return axis ? replaceSpans(lines, new Map(axis.map((tick) => [tick, []]))) : lines;
}
