import { findDayHeading } from '../language/days';
import { parseDuration } from '../language/durations';
import { startsInLowerCase } from '../language/phrases';
import { findTimes, isBareNumber } from '../language/times';
import { findMaximum, getMedian, getPairs, splitWhere } from '../statistics';
import { crossesBoundary, splitIntoColumns } from './columns';
import { getLineGap } from './lines';
import { findMergedLines } from './mergedCells';
import { isOnlyTime } from './timeColumns';
import type { Line, TableRow, TextRun } from './types';
import { joinCellLines } from './wrapping';

interface TableLine {
  line: Line;
  cells: (TextRun | null)[];
  /** A row has one `anchor`, the line with its time. A `banner` is a row by itself. */
  role: 'anchor' | 'banner' | 'continuation';
}

const RANGE_START = /^\d/;
const FRENCH_TIME = /^\d\d?h(?:\d\d)?$/;
const OPEN_RANGE = /(?:[-–—]|\bto|\buntil|\bapprox\.?|\baround)$/i;
const RANGE_END = /^[-–—]./;
const LONE_DASH = /^[-–—]$/;
const TIME_CONTINUATION = /^(?:\(|to\b|until\b|[ap]\.?m\.?$|approx\.?$|onwards?$|sharp$)/i;
/** Distances between lines, as multiples of the font size. */
const WIDEST_PARAGRAPH_PITCH = 1.5;
const WIDEST_PITCH_IN_ROW = 2.6;
const PITCH_TOLERANCE = 0.15;

function hasTime(cell: TextRun | null | undefined): boolean {
  return findTimes(cell?.text ?? '').some((time) => !isBareNumber(time));
}

function findTimeColumn(cellsByLine: (TextRun | null)[][]): number {
  const counts = (cellsByLine[0] ?? []).map(
    (_, column) => cellsByLine.filter((cells) => hasTime(cells[column])).length,
  );
  const highestCount = Math.max(...counts);
  return counts.findIndex((count) => count >= highestCount * 0.7);
}

/** True when the cell of "Sun" continues with "10am" on the `next` line, beside shorter cells. */
function wrapsToTime(line: Line | undefined, next: Line | undefined): boolean {
  if (!line || !next || hasTime(line.spans[0])) return false;
  return (
    next.spans.length < line.spans.length &&
    getLineGap(line, next) < WIDEST_PARAGRAPH_PITCH &&
    isOnlyTime(next.spans[0]?.text ?? '')
  );
}

function classifyLines(lines: Line[], boundaries: number[]): TableLine[] {
  const cellsByLine = lines.map((line) => splitIntoColumns(line, boundaries));
  const timeColumn = findTimeColumn(cellsByLine);
  let previousTime = '';
  return lines.map((line, index): TableLine => {
    const cells = cellsByLine[index] ?? [];
    const time = cells[timeColumn];
    const isAlone = line.spans.length === 1;
    const isWide = boundaries.some((x) => crossesBoundary(line, x));
    const isDay = findDayHeading(line.text) !== null && !hasTime(line);
    const hasTimeBelow = isDay && wrapsToTime(line, lines[index + 1]);
    if (isDay && !hasTimeBelow && (isAlone || time)) return { line, cells, role: 'banner' };
    if (!time) return { line, cells, role: isAlone && isWide ? 'banner' : 'continuation' };

    const continuesTime =
      OPEN_RANGE.test(previousTime) ||
      (findDayHeading(previousTime) !== null && wrapsToTime(lines[index - 1], line)) ||
      TIME_CONTINUATION.test(time.text) ||
      (LONE_DASH.test(time.text) &&
        getLineGap(lines[index - 1], line) < WIDEST_PARAGRAPH_PITCH &&
        isAlone) ||
      (RANGE_END.test(time.text) && RANGE_START.test(previousTime)) ||
      (parseDuration(time.text) !== null && !FRENCH_TIME.test(time.text));
    previousTime = isAlone || time.text.length > 1 ? time.text : '';
    if (continuesTime) return { line, cells, role: 'continuation' };
    return { line, cells, role: isAlone && !hasTime(time) ? 'banner' : 'anchor' };
  });
}

/** The distance between two lines, reduced when the second one reads as a continuation. */
function measureSeparation(previous: TableLine, next: TableLine, size: number): number {
  const continuesText = next.cells.some(
    (cell, column) => cell && previous.cells[column] && startsInLowerCase(cell.text),
  );
  const pitch = (next.line.middle - previous.line.middle) / size;
  return continuesText ? pitch - 2 * PITCH_TOLERANCE : pitch;
}

/**
 * Returns the lines that start a row. Cells may be aligned to the top, middle or bottom, so the
 * boundary between two anchors is the widest gap between them, and the last one of equal gaps.
 */
function findRowStarts(lines: TableLine[]): Set<TableLine> {
  const size = getMedian(lines.map(({ line }) => line.size));
  const gaps = getPairs(lines).map(([previous, next]) => ({
    previous,
    next,
    width: measureSeparation(previous, next, size),
  }));
  const stretches = splitWhere(gaps, (_, gap) => gap.previous.role !== 'continuation');
  const rowPitch = getMedian(
    stretches.map((stretch) => Math.max(...stretch.map((gap) => gap.width))),
  );
  const starts = new Set<TableLine>();
  for (const stretch of stretches) {
    const [first] = stretch;
    const last = stretch.at(-1);
    if (first?.previous.role === 'banner') starts.add(first.next);
    if (last?.next.role === 'banner') starts.add(last.next);
    if (first?.previous.role === 'anchor' && last?.next.role === 'anchor') {
      const widest = findMaximum(stretch, (gap) => gap.width)?.width ?? 0;
      const boundary = stretch.findLast((gap) => gap.width >= widest - PITCH_TOLERANCE);
      starts.add((boundary ?? last).next);
    }
    for (const { previous, next, width } of stretch) {
      const isRowGap = width > WIDEST_PARAGRAPH_PITCH && width >= rowPitch - PITCH_TOLERANCE;
      const followsHeading =
        next.role === 'anchor' &&
        starts.has(previous) &&
        previous.role === 'continuation' &&
        previous.line.size > size * 1.1 &&
        previous.line.left === next.line.left &&
        width >= rowPitch;
      if (isRowGap || followsHeading || width > WIDEST_PITCH_IN_ROW) starts.add(next);
    }
  }
  return starts;
}

/** The width of the widest text, unless the room before the next column shows that none wraps. */
function measureWrapWidths(lines: TableLine[], boundaries: number[]): number[] {
  return [...boundaries, null].map((boundary, column) => {
    const cells = lines.flatMap(({ cells, role }) => (role !== 'banner' && cells[column]) || []);
    const widest = findMaximum(cells, (cell) => cell.right - cell.left);
    if (!widest) return Infinity;
    const hasRoom = boundary !== null && boundary - widest.right > widest.size * 6;
    return hasRoom ? Infinity : widest.right - widest.left;
  });
}

function createRow(lines: TableLine[], wrapWidths: number[]): TableRow {
  const anchor = lines.find(({ role }) => role !== 'continuation') ?? lines[0];
  const middle = anchor?.line.middle ?? 0;
  if (anchor?.role === 'banner') {
    return { cells: [anchor.line.text], confidences: [anchor.line.confidence], middle };
  }
  const columns = wrapWidths.map((_, column) => lines.flatMap(({ cells }) => cells[column] ?? []));
  return {
    cells: columns.map((runs, column) => joinCellLines(runs, wrapWidths[column] ?? Infinity)),
    confidences: columns.map((runs) => Math.min(1, ...runs.map((run) => run.confidence))),
    middle,
  };
}

/** Groups the lines of a table body into rows of cells. */
export function buildTableRows(lines: Line[], boundaries: number[]): TableRow[] {
  const tableLines = classifyLines(lines, boundaries);
  const rowStarts = findRowStarts(tableLines);
  const wrapWidths = measureWrapWidths(tableLines, boundaries);
  const mergedLines = findMergedLines(tableLines.map(({ cells }) => cells));
  return splitWhere(tableLines, (_, next) => rowStarts.has(next)).map((rowLines) => ({
    ...createRow(rowLines, wrapWidths),
    hasMergedCell: rowLines.some(({ cells, role }) => role === 'anchor' && mergedLines.has(cells)),
  }));
}

/** Creates one row from `lines`, each of whose cells is a single paragraph. */
export function createRowFromLines(lines: Line[], boundaries: number[]): TableRow {
  const cellsByLine = lines.map((line) => splitIntoColumns(line, boundaries));
  const columns = Array.from({ length: boundaries.length + 1 }, (_, column) =>
    cellsByLine.flatMap((cells) => cells[column] ?? []),
  );
  return {
    cells: columns.map((runs) => runs.map((run) => run.text).join(' ')),
    confidences: columns.map((runs) => Math.min(1, ...runs.map((run) => run.confidence))),
    middle: lines[0]?.middle ?? 0,
  };
}
