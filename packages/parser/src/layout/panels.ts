import { LIMITS } from '@cuelight/domain';
import { parseDuration } from '../language/durations';
import { classifyFieldName } from '../language/fieldNames';
import { hasWord } from '../language/phrases';
import { findLeadingTime, findTimes, isCertainTime } from '../language/times';
import { findMaximum, getPairs, getShare, splitWhere } from '../statistics';
import { findHeaderSpans } from './headers';
import { getCenter, getLineGap, groupLines } from './lines';
import { groupTimeColumns, isTimeSpan } from './timeColumns';
import type { Line, TextRun } from './types';

/** The lines of a page around, and on either side of, a gutter between two schedules. */
export interface PanelSplit {
  above: Line[];
  left: Line[];
  right: Line[];
  below: Line[];
}

const FEWEST_CARDS_IN_ROW = 2;
const FEWEST_ROWS = 3;
/** In font sizes. */
const WIDEST_GAP_TO_TITLE = 2.6;
const WIDEST_GAP_TO_CARD_TITLE = 5;
const WIDEST_OUTDENT = 2;
const MOST_GUTTER_CANDIDATES = 12;
/** The search is quadratic, and a sheet with more starts and ends than this is over the limit. */
const MOST_TIMES = 2 * LIMITS.itemsPerJob;

export function hasTitle(span: TextRun): boolean {
  const rest = span.text.slice(findLeadingTime(span.text)?.endIndex ?? 0);
  return hasWord(rest) && parseDuration(rest) === null;
}

/** A column of end times or durations fails this test: it has no titles or starts near 0:00. */
export function isSchedule(lines: Line[], fewestTimes: number): boolean {
  const widestGap = fewestTimes === 1 ? WIDEST_GAP_TO_CARD_TITLE : WIDEST_GAP_TO_TITLE;
  const clocks = lines
    .flatMap((line) => line.spans)
    .flatMap((span) => findLeadingTime(span.text)?.start ?? []);
  const timedIndexes = lines.flatMap((line, index) => (line.spans.some(isTimeSpan) ? [index] : []));
  const titledShare = getShare(timedIndexes, (index) =>
    lines
      .slice(Math.max(0, index - 1), index + 2)
      .some(
        (line) => line.spans.some(hasTitle) && Math.abs(getLineGap(line, lines[index])) < widestGap,
      ),
  );
  return (
    timedIndexes.length >= Math.max(fewestTimes, lines.length / 9) &&
    titledShare >= 0.8 &&
    getShare(clocks, (clock) => clock.hour === 0) < 0.5
  );
}

function hasSingleTableHeader(lines: Line[]): boolean {
  return lines.some((line) => {
    const fields = findHeaderSpans(line)?.map((span) => classifyFieldName(span.text)) ?? [];
    return fields.filter((field) => field === 'start').length === 1;
  });
}

/** True when the times right of the gutter are where the rows left of it end and the next start. */
function areEndTimes({ left, right }: PanelSplit): boolean {
  const [starts = [], ends = []] = [left, right].map((lines) =>
    lines.flatMap(({ spans }) => spans.find(isTimeSpan) ?? []),
  );
  const adjoiningShare = getShare(getPairs(starts), ([start, next]) =>
    ends.some((end) => end.text === next.text && Math.abs(getLineGap(start, end)) < 0.5),
  );
  return starts.length >= FEWEST_ROWS && adjoiningShare >= 0.5;
}

/** Splits at `x` the run of lines that does not cross it and has the most `isRelevant` lines. */
export function splitBand(
  lines: Line[],
  x: number,
  isRelevant: (line: Line) => boolean,
): PanelSplit | null {
  function isCrossing(line: Line): boolean {
    return line.spans.some((span) => span.left < x && span.right > x);
  }
  const bands = splitWhere(lines, (previous, next) => isCrossing(previous) || isCrossing(next));
  const band = findMaximum(bands, (bandLines) => bandLines.filter(isRelevant).length) ?? [];
  const runs = band.flatMap((line) => line.runs);
  const left = groupLines(runs.filter((run) => getCenter(run) < x));
  const right = groupLines(runs.filter((run) => getCenter(run) >= x));
  if (left.length === 0 || right.length === 0) return null;
  const startIndex = lines.findIndex((line) => line === band[0]);
  return {
    above: lines.slice(0, startIndex),
    left,
    right,
    below: lines.slice(startIndex + band.length),
  };
}

/** The left edge of a column of times, with its outdented heading or its wider centred titles. */
function findPanelLeft(column: TextRun[], spans: TextRun[]): number {
  const timeLeft = Math.min(...column.map((time) => time.left));
  const size = column[0]?.size ?? 0;
  const centered = spans.filter(
    (span) =>
      span.size < size * 2 &&
      column.some((time) => Math.abs(getCenter(time) - getCenter(span)) < size / 2),
  );
  const isCentered = centered.length >= column.length * 1.8;
  const outdented = spans.filter(
    (span) => span.right > timeLeft && timeLeft - span.left < size * WIDEST_OUTDENT,
  );
  return Math.min(...(isCentered ? centered : outdented).map((span) => span.left)) - size / 3;
}

/** A line of nothing but times, over a line with as many titles, is a row of cards. */
function hasCardRow(lines: Line[]): boolean {
  return getPairs(lines).some(
    ([{ spans }, below]) =>
      spans.length >= FEWEST_CARDS_IN_ROW &&
      spans.every((span) => findLeadingTime(span.text) && !hasTitle(span)) &&
      below.spans.length === spans.length &&
      !below.spans.some(isTimeSpan),
  );
}

function endsWithTime({ text }: TextRun): boolean {
  const time = findTimes(text).at(-1);
  return time !== undefined && isCertainTime(time) && time.endIndex === text.length;
}

/** Finds two lists that are side by side, and whose rows each end in a time. */
function findTimeLastSplit(lines: Line[]): PanelSplit | null {
  const rows = lines.flatMap((line) => line.spans.filter(endsWithTime));
  const [, secondColumn] = groupTimeColumns(rows, FEWEST_ROWS);
  if (!secondColumn) return null;
  const x = findPanelLeft(
    secondColumn,
    lines.flatMap((line) => line.spans),
  );
  return splitBand(lines, x, (line) => line.spans.some(endsWithTime));
}

/** Finds two schedules that are side by side: columns, cards or the two sides of a timeline. */
export function findPanelSplit(lines: Line[]): PanelSplit | null {
  const fewestTimes = hasCardRow(lines) ? 1 : 2;
  const spans = lines.flatMap((line) => line.spans);
  const times = spans.filter(isTimeSpan);
  if (times.length === 0) return findTimeLastSplit(lines);
  if (times.length > MOST_TIMES) return null;
  const [firstColumn, ...otherColumns] = groupTimeColumns(times, fewestTimes).slice(
    0,
    MOST_GUTTER_CANDIDATES,
  );
  if (!firstColumn || otherColumns.length === 0) return null;

  const gutters = otherColumns.map((column) => findPanelLeft(column, spans));
  const titlesComeFirst =
    getShare(firstColumn, (time) =>
      lines.some((line) => line.spans[1] === time && line.spans.slice(0, 1).some(hasTitle)),
    ) > 0.7;
  if (titlesComeFirst) gutters.unshift(Math.max(...firstColumn.map((time) => time.right + 1)));
  for (const x of gutters) {
    const split = splitBand(lines, x, (line) =>
      line.spans.some((span) => span.left >= x && isTimeSpan(span)),
    );
    if (!split || hasSingleTableHeader(lines.slice(0, lines.length - split.below.length))) continue;
    if (areEndTimes(split)) continue;
    if (isSchedule(split.left, fewestTimes) && isSchedule(split.right, fewestTimes)) return split;
  }
  return null;
}
