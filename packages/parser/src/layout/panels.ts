import { classifyFieldName } from '../language/fieldNames';
import { hasWord } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { findMaximum, getPairs, getShare, splitWhere } from '../statistics';
import { findHeaderSpans } from './headers';
import { getCenter, groupLines } from './lines';
import type { Line, TextRun } from './types';

/** The lines of a page around, and on either side of, a gutter between two schedules. */
export interface PanelSplit {
  above: Line[];
  left: Line[];
  right: Line[];
  below: Line[];
}

const FEWEST_CARDS_IN_ROW = 2;
const MOST_GUTTER_CANDIDATES = 12;

function isTimeSpan(span: TextRun): boolean {
  return Boolean(findLeadingTime(span.text)?.start);
}

function hasTitle(span: TextRun): boolean {
  return hasWord(span.text.slice(findLeadingTime(span.text)?.endIndex ?? 0));
}

/** Groups times that are above one another, from left to right. */
function groupTimeColumns(times: TextRun[], fewestTimes: number): TextRun[][] {
  return splitWhere(
    times.toSorted((a, b) => a.left - b.left),
    (previous, next) => next.left > previous.right || next.left - previous.left > next.size * 5,
  ).filter((column) => column.length >= fewestTimes);
}

/** A column of end times or durations fails this test: it has no titles or starts near 0:00. */
function isSchedule(lines: Line[], fewestTimes: number): boolean {
  const spans = lines.flatMap((line) => line.spans);
  const clocks = spans.flatMap((span) => findLeadingTime(span.text)?.start ?? []);
  const timedLineCount = lines.filter((line) => line.spans.some(isTimeSpan)).length;
  return (
    timedLineCount >= Math.max(fewestTimes, lines.length / 6) &&
    spans.filter(hasTitle).length >= timedLineCount * 0.8 &&
    getShare(clocks, (clock) => clock.hour === 0) < 0.5
  );
}

function hasSingleTableHeader(lines: Line[]): boolean {
  return lines.some((line) => {
    const fields = findHeaderSpans(line)?.map((span) => classifyFieldName(span.text)) ?? [];
    return fields.filter((field) => field === 'start').length === 1;
  });
}

function splitAtGutter(
  lines: Line[],
  x: number,
  times: Set<TextRun>,
  fewestTimes: number,
): PanelSplit | null {
  function isCrossing(line: Line): boolean {
    return line.spans.some((span) => span.left < x && span.right > x);
  }
  const bands = splitWhere(lines, (previous, next) => isCrossing(previous) || isCrossing(next));
  const band = findMaximum(
    bands,
    (bandLines) =>
      bandLines.filter((line) => line.spans.some((span) => span.left >= x && times.has(span)))
        .length,
  );
  const [firstLine] = band ?? [];
  if (!band || !firstLine) return null;
  const startIndex = lines.indexOf(firstLine);
  if (hasSingleTableHeader(lines.slice(0, startIndex + band.length))) return null;

  const runs = band.flatMap((line) => line.runs);
  const left = groupLines(runs.filter((run) => getCenter(run) < x));
  const right = groupLines(runs.filter((run) => getCenter(run) >= x));
  if (!isSchedule(left, fewestTimes) || !isSchedule(right, fewestTimes)) return null;
  const below = lines.slice(startIndex + band.length);
  return { above: lines.slice(0, startIndex), left, right, below };
}

/** The left edge of the text around a column of times, which may be centred over wider titles. */
function findPanelLeft(column: TextRun[], spans: TextRun[]): number {
  const timeLeft = Math.min(...column.map((time) => time.left));
  const size = column[0]?.size ?? 0;
  const centered = spans.filter((span) =>
    column.some((time) => Math.abs(getCenter(time) - getCenter(span)) < size / 2),
  );
  const isCentered = centered.length >= column.length * 1.8;
  return (isCentered ? Math.min(...centered.map((span) => span.left)) : timeLeft) - size / 3;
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

/** Finds two schedules that are side by side: columns, cards or the two sides of a timeline. */
export function findPanelSplit(lines: Line[]): PanelSplit | null {
  const fewestTimes = hasCardRow(lines) ? 1 : 2;
  const spans = lines.flatMap((line) => line.spans);
  const times = spans.filter(isTimeSpan);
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
    const split = splitAtGutter(lines, x, new Set(times), fewestTimes);
    if (split) return split;
  }
  return null;
}
