import { findDayHeading } from '../language/days';
import { findLeadingTime, findTimes, isBareNumber } from '../language/times';
import { getShare } from '../statistics';
import { crossesBoundary, findBoundariesUnderHeader, splitRunsAtBoundaries } from './columns';
import { createGridBlock } from './grids';
import { getLineGap } from './lines';
import { buildTableRows } from './tableRows';
import { findMainTimeColumn, isTimeSpan } from './timeColumns';
import type { Block, Line, TextRun } from './types';

const WIDEST_PITCH_IN_ROW = 1.9;
export const LONGEST_TIME_CELL = 22;

export function isTimedLine(line: Line): boolean {
  return line.spans.some((span) => findLeadingTime(span.text));
}

function mentionsTimeInRow(line: Line): boolean {
  return line.spans.length > 1 && findTimes(line.text).some((time) => !isBareNumber(time));
}

function fitsColumns(lines: Line[], boundaries: number[]): boolean {
  const overflowShare = getShare(lines, (line) =>
    splitRunsAtBoundaries(line.runs, boundaries).some((run) =>
      boundaries.some((x) => crossesBoundary(run, x)),
    ),
  );
  return lines.length > 0 && overflowShare < 0.3;
}

/** Returns the range of `lines` from the first to the last timed row, wrapped lines included. */
export function findBodyRange(lines: Line[], timedLines: Line[]): [number, number] {
  const timed = new Set(timedLines);
  const laterSpans = timedLines.flatMap(({ spans }) => spans.slice(1));
  function startsInLaterColumn(line: Line | undefined): boolean {
    return (
      line !== undefined &&
      laterSpans.some((span) => Math.abs(span.left - line.left) < span.size) &&
      !findDayHeading(line.text)
    );
  }
  function isCloseAbove(index: number): boolean {
    return getLineGap(lines[index - 1], lines[index]) < WIDEST_PITCH_IN_ROW;
  }
  let startIndex = lines.findIndex((line) => timed.has(line));
  while (
    getLineGap(lines[startIndex - 1], lines[startIndex]) < 1 ||
    (isCloseAbove(startIndex) && startsInLaterColumn(lines[startIndex - 1]))
  ) {
    startIndex -= 1;
  }
  let endIndex = lines.findLastIndex((line) => timed.has(line)) + 1;
  while (isCloseAbove(endIndex)) endIndex += 1;
  return [startIndex, endIndex];
}

export function createTable(header: TextRun[], lines: Line[], boundaries: number[]): Block {
  const headerRow = { cells: header.map((name) => name.text), confidences: [], middle: 0 };
  const rows = buildTableRows(lines, boundaries);
  return { kind: 'table', rows: header.length > 0 ? [headerRow, ...rows] : rows };
}

/** Returns the lines with a time, up to the last that has it in the table's column of times. */
function listTimedRows(lines: Line[]): Line[] {
  const timedLines = lines.filter((line) => isTimedLine(line) || mentionsTimeInRow(line));
  const column = findMainTimeColumn(timedLines);
  const [first] = column;
  if (!first || column.length < timedLines.length * 0.7) return timedLines;
  const hasDigitTimes = findLeadingTime(first.text)?.start?.notation === 'digits';
  const lastIndex = timedLines.findLastIndex(({ spans }) =>
    spans.some(
      (span) =>
        span.left < first.right &&
        span.right > first.left &&
        (span.text.length <= LONGEST_TIME_CELL || isTimeSpan(span)) &&
        findTimes(span.text).some(
          (time) => !isBareNumber(time) && (hasDigitTimes || time.start?.notation !== 'digits'),
        ),
    ),
  );
  return timedLines.slice(0, lastIndex + 1);
}

/** Reads the `lines` below `header` as its table. Returns null when they do not fit its columns. */
export function analyzeTableUnderHeader(header: TextRun[], lines: Line[]): Block[] | null {
  const timedLines = listTimedRows(lines);
  const [, endIndex] = findBodyRange(lines, timedLines);
  const body = lines.slice(0, endIndex);
  const rest: Block = { kind: 'list', lines: lines.slice(endIndex) };
  const boundaries = findBoundariesUnderHeader(header, body);
  if (fitsColumns(timedLines, boundaries)) return [createTable(header, body, boundaries), rest];

  // Pasting a table can keep the gaps between its cells and lose their alignment.
  if (getShare(body, ({ spans }) => spans.length === header.length) < 0.7) return null;
  const grid = [header, ...body.map((line) => line.spans)].map((spans) =>
    spans.map((span) => span.text),
  );
  return [createGridBlock(grid), rest];
}

/** Reads a page that continues the table of an earlier page without repeating its `header`. */
export function analyzeContinuedTable(header: TextRun[], lines: Line[]): Block[] | null {
  const rowLines = lines.filter((line) => isTimedLine(line) && line.spans.length > 1);
  if (!fitsColumns(rowLines, findBoundariesUnderHeader(header, rowLines))) return null;
  const [startIndex] = findBodyRange(lines, rowLines);
  const table = analyzeTableUnderHeader(header, lines.slice(startIndex));
  return table && [{ kind: 'list', lines: lines.slice(0, startIndex) }, ...table];
}
