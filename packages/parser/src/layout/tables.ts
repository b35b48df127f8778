import { findDayHeading } from '../language/days';
import { areTrackNames } from '../language/fieldNames';
import { endsMidSentence } from '../language/phrases';
import { findLeadingTime, findTimes, isBareNumber } from '../language/times';
import { getShare } from '../statistics';
import {
  crossesBoundary,
  findBoundaries,
  findBoundariesUnderHeader,
  splitRunsAtBoundaries,
} from './columns';
import { createGridBlock } from './grids';
import { getLineGap } from './lines';
import { buildTableRows } from './tableRows';
import type { Block, Line, TextRun } from './types';

const FEWEST_ROWS_WITH_TIME_FIRST = 3;
/** More than the key times in the header of a call sheet, which also follow their labels. */
const FEWEST_ROWS_WITH_TIME_LAST = 8;
const WIDEST_PITCH_IN_ROW = 1.9;
const LONGEST_TIME_CELL = 22;

function isTimedLine(line: Line): boolean {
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
function findBodyRange(lines: Line[], timedLines: Line[]): [number, number] {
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

function createTable(header: TextRun[], lines: Line[], boundaries: number[]): Block {
  const headerRow = { cells: header.map((name) => name.text), confidences: [], middle: 0 };
  const rows = buildTableRows(lines, boundaries);
  return { kind: 'table', rows: header.length > 0 ? [headerRow, ...rows] : rows };
}

/** Reads the `lines` below `header` as its table. Returns null when they do not fit its columns. */
export function analyzeTableUnderHeader(header: TextRun[], lines: Line[]): Block[] | null {
  const timedLines = lines.filter((line) => isTimedLine(line) || mentionsTimeInRow(line));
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

function isTimeCell(span: TextRun | undefined): boolean {
  return (
    span !== undefined &&
    span.text.length <= LONGEST_TIME_CELL &&
    findLeadingTime(span.text) !== null
  );
}

/** The boundaries of a table with the times in its first column, and not above their titles. */
function findTimeFirstBoundaries(body: Line[], timedLines: Line[]): number[] | null {
  const timeRight = Math.min(...timedLines.map((line) => line.spans[0]?.right ?? 0));
  const boundaries = findBoundaries(
    body.filter((line) => isTimedLine(line) || line.left > timeRight),
  );
  const [boundary = -Infinity] = boundaries;
  const firstColumn = body.flatMap(({ spans }) => spans.filter((span) => span.left < boundary));
  const isTable =
    getShare(
      timedLines,
      ({ spans: [span] }) => isTimeCell(span) && (span?.right ?? 0) <= boundary,
    ) > 0.7 &&
    getShare(firstColumn, isTimeCell) > 0.45 &&
    getShare(body, ({ spans }) => isTimeCell(spans[1]) && !isTimeCell(spans[0])) < 0.25;
  return isTable ? boundaries : null;
}

/** A timetable's header may name only its rooms or days, with nothing above the times. */
function analyzeTimetable(lines: Line[], [firstRow]: Line[]): Block[] | null {
  const time = firstRow?.spans[0];
  const headerIndex = lines.findLastIndex(
    (line) =>
      time &&
      line.middle < time.middle &&
      line.left > time.right &&
      getLineGap(line, time) < 6 &&
      areTrackNames(line.spans.map((span) => span.text)),
  );
  const names = lines[headerIndex]?.spans;
  const table =
    time &&
    names &&
    analyzeTableUnderHeader([{ ...time, text: 'Time' }, ...names], lines.slice(headerIndex + 1));
  return table ? [{ kind: 'list', lines: lines.slice(0, headerIndex) }, ...table] : null;
}

/** Finds a table by its column of times, which is the first or the last. */
export function analyzeTableWithoutHeader(lines: Line[]): Block[] | null {
  const timeFirst = lines.filter(
    (line, index) =>
      findLeadingTime(line.spans[0]?.text ?? '') &&
      !(line.spans.length === 1 && endsMidSentence(lines[index - 1]?.text ?? '')),
  );
  const timeLast = lines.filter(({ spans }) => spans.length > 1 && isTimeCell(spans.at(-1)));
  const isTimeLast =
    timeLast.length >= FEWEST_ROWS_WITH_TIME_LAST && timeLast.length > timeFirst.length * 1.5;
  if (!isTimeLast && timeFirst.length < FEWEST_ROWS_WITH_TIME_FIRST) return null;

  const [startIndex, endIndex] = findBodyRange(lines, isTimeLast ? timeLast : timeFirst);
  const timetable = analyzeTimetable(lines, timeFirst);
  if (timetable) return timetable;
  const body = lines.slice(startIndex, endIndex);
  const boundaries = isTimeLast
    ? findBoundaries(timeLast)
    : findTimeFirstBoundaries(body, timeFirst);
  if (!boundaries?.length) return null;
  return [
    { kind: 'list', lines: lines.slice(0, startIndex) },
    createTable([], body, boundaries),
    { kind: 'list', lines: lines.slice(endIndex) },
  ];
}
