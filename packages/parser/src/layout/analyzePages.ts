import { findDayHeading } from '../language/days';
import { findLeadingTime, findTimes, isBareNumber } from '../language/times';
import { getShare, splitWhere } from '../statistics';
import {
  crossesBoundary,
  findBoundaries,
  findBoundariesUnderHeader,
  findHeaderSpans,
  splitRunsAtBoundaries,
} from './columns';
import { groupLines } from './lines';
import { findPageFurniture } from './pageFurniture';
import { findPanelSplit } from './panels';
import { buildTableRows } from './tableRows';
import type { Block, Line, TextRun } from './types';

const FEWEST_ROWS_WITHOUT_HEADER = 3;
/** How far from the nearest time a table's first or last line can be, in font sizes a line. */
const WIDEST_PITCH_IN_ROW = 1.9;

/** The columns of the last table with a header, which a page without one may continue. */
interface OpenTable {
  header: TextRun[];
  boundaries: number[];
}

interface LayoutState {
  openTable: OpenTable | null;
}

function isTimedLine(line: Line): boolean {
  return line.spans.some((span) => findLeadingTime(span.text));
}

function hasTimeInRow(line: Line): boolean {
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
  const timeRight = Math.min(...timedLines.map((line) => line.spans[0]?.right ?? 0));
  function extend(startIndex: number, step: 1 | -1): number {
    const line = lines[startIndex];
    const next = lines[startIndex + step];
    if (!line || !next || (step === -1 && next.left < timeRight)) return startIndex;
    const isClose = Math.abs(next.middle - line.middle) < line.size * WIDEST_PITCH_IN_ROW;
    const isAligned = timedLines.some(({ spans }) =>
      spans.some((span) => Math.abs(span.left - next.left) < span.size),
    );
    const isInRow = isClose && (step === 1 || (isAligned && !findDayHeading(next.text)));
    return isInRow ? extend(startIndex + step, step) : startIndex;
  }
  const timed = new Set(timedLines);
  return [
    extend(
      lines.findIndex((line) => timed.has(line)),
      -1,
    ),
    extend(
      lines.findLastIndex((line) => timed.has(line)),
      1,
    ) + 1,
  ];
}

function createTable(lines: Line[], { header, boundaries }: OpenTable): Block {
  const headerRows = header.slice(0, 1).map(({ middle }) => ({
    cells: header.map((name) => name.text),
    confidences: [],
    middle,
  }));
  return { kind: 'table', rows: [...headerRows, ...buildTableRows(lines, boundaries)] };
}

function analyzeTableUnderHeader(
  header: TextRun[],
  lines: Line[],
  state: LayoutState,
): Block[] | null {
  const timedLines = lines.filter((line) => isTimedLine(line) || hasTimeInRow(line));
  const boundaries = findBoundariesUnderHeader(header, timedLines);
  if (!fitsColumns(timedLines, boundaries)) return null;
  state.openTable = { header, boundaries };
  const [, endIndex] = findBodyRange(lines, timedLines);
  return [
    createTable(lines.slice(0, endIndex), state.openTable),
    { kind: 'list', lines: lines.slice(endIndex) },
  ];
}

/** True when the times have a column to themselves, and are not above their titles. */
function hasTimeColumn(lines: Line[], timedLines: Line[], boundary: number | undefined): boolean {
  if (boundary === undefined) return false;
  const firstColumn = lines.flatMap(({ spans }) => spans.filter((span) => span.left < boundary));
  return (
    getShare(timedLines, (line) => (line.spans[0]?.right ?? 0) <= boundary) > 0.7 &&
    getShare(firstColumn, (span) => findLeadingTime(span.text) !== null) > 0.45 &&
    getShare(timedLines, ({ spans: [span] }) => (span?.text.length ?? 0) <= 22) > 0.7
  );
}

function analyzeWithoutHeader(lines: Line[], state: LayoutState): Block[] {
  const list: Block[] = [{ kind: 'list', lines }];
  const rowLines = lines.filter((line) => isTimedLine(line) && line.spans.length > 1);
  if (state.openTable && fitsColumns(rowLines, state.openTable.boundaries)) {
    const [startIndex] = findBodyRange(lines, rowLines);
    const table = analyzeTableUnderHeader(state.openTable.header, lines.slice(startIndex), state);
    if (table) return [{ kind: 'list', lines: lines.slice(0, startIndex) }, ...table];
  }

  const timedLines = lines.filter((line) => findLeadingTime(line.spans[0]?.text ?? ''));
  if (timedLines.length < FEWEST_ROWS_WITHOUT_HEADER) return list;
  const [startIndex, endIndex] = findBodyRange(lines, timedLines);
  const body = lines.slice(startIndex, endIndex);
  const timeRight = Math.min(...timedLines.map((line) => line.spans[0]?.right ?? 0));
  const boundaries = findBoundaries(
    body.filter((line) => isTimedLine(line) || line.left > timeRight),
  );
  if (!hasTimeColumn(body, timedLines, boundaries[0])) return list;
  return [
    { kind: 'list', lines: lines.slice(0, startIndex) },
    createTable(body, { header: [], boundaries }),
    { kind: 'list', lines: lines.slice(endIndex) },
  ];
}

/** Finds the tables that have a header. `analyzeRest` receives the lines outside them. */
export function analyzeTables(
  lines: Line[],
  analyzeRest: (lines: Line[]) => Block[],
  state: LayoutState = { openTable: null },
): Block[] {
  return splitWhere(lines, (_, next) => findHeaderSpans(next) !== null).flatMap((section) => {
    const header = section[0] && findHeaderSpans(section[0]);
    return (
      (header && analyzeTableUnderHeader(header, section.slice(1), state)) ?? analyzeRest(section)
    );
  });
}

function analyzeLines(lines: Line[], state: LayoutState): Block[] {
  const split = findPanelSplit(lines);
  if (!split) return analyzeTables(lines, (rest) => analyzeWithoutHeader(rest, state), state);
  const panels = [split.left, split.right].map((side) => analyzeLines(side, { openTable: null }));
  return [
    ...analyzeLines(split.above, state),
    { kind: 'panels', panels },
    ...analyzeLines(split.below, { openTable: null }),
  ];
}

/** Finds the tables, lists and side-by-side panels in the positioned text of a PDF or photos. */
export function analyzePages(pages: TextRun[][]): Block[] {
  const linesByPage = pages.map(groupLines);
  const furniture = findPageFurniture(linesByPage);
  const state: LayoutState = { openTable: null };
  return linesByPage.flatMap((lines) =>
    analyzeLines(
      lines.filter((line) => !furniture.has(line)),
      state,
    ),
  );
}
