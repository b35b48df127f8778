import {
  areTrackNames,
  classifyFieldName,
  mayBeHeaderRow,
  parseLabelledValue,
} from '../language/fieldNames';
import { endsMidSentence } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { getShare } from '../statistics';
import { findBoundaries, OVERFLOW_SHARE } from './columns';
import { getLineGap } from './lines';
import {
  analyzeTableUnderHeader,
  createTable,
  findBodyRange,
  isTimedLine,
  LONGEST_TIME_CELL,
} from './tables';
import { findMainTimeColumn } from './timeColumns';
import type { Block, Line, TextRun } from './types';

const FEWEST_ROWS_WITH_TIME_FIRST = 3;
/** More than the key times in the header of a call sheet, which also follow their labels. */
const FEWEST_ROWS_WITH_TIME_LATER = 8;

function isTimeCell(span: TextRun | undefined): boolean {
  return (
    span !== undefined &&
    span.text.length <= LONGEST_TIME_CELL &&
    findLeadingTime(span.text) !== null
  );
}

function hasTitleBesideTime({ spans }: Line): boolean {
  return spans.slice(1).some(({ text }) => parseLabelledValue(text)?.field !== 'location');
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
    (getShare(timedLines, hasTitleBesideTime) > 0.3 || getShare(firstColumn, isTimeCell) > 0.7) &&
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

/** A header with too few known names to be found alone is above the first row or its heading. */
function analyzeUnderDoubtfulHeader(lines: Line[], startIndex: number): Block[] | null {
  const headerIndex = startIndex - (lines[startIndex - 1]?.spans.length === 1 ? 2 : 1);
  const names = lines[headerIndex]?.spans ?? [];
  const table =
    mayBeHeaderRow(names.map(({ text }) => text)) &&
    analyzeTableUnderHeader(names, lines.slice(headerIndex + 1));
  return table ? [{ kind: 'list', lines: lines.slice(0, headerIndex) }, ...table] : null;
}

/** Finds the rows with the time last, in line or not. */
function findTimeLastRows(lines: Line[], timeFirstCount: number): Line[] | null {
  const rows = lines.filter(({ spans }) => spans.length > 1 && isTimeCell(spans.at(-1)));
  const isTable = rows.length >= FEWEST_ROWS_WITH_TIME_LATER && rows.length > timeFirstCount * 1.5;
  return isTable ? rows : null;
}

/** Finds the rows with a column of times after a title, or after a label that some rows may lack. */
function findLabelledRows(lines: Line[]): Line[] | null {
  const times = new Set(findMainTimeColumn(lines).filter(isTimeCell));
  const rows = lines.filter(
    ({ spans }) => spans.length > 1 && spans.some((span) => times.has(span)),
  );
  const labelledCount = rows.filter(
    ({ spans: [first] }) => !isTimeCell(first) && classifyFieldName(first?.text ?? '') !== 'start',
  ).length;
  const isTable =
    rows.length >= Math.max(FEWEST_ROWS_WITH_TIME_LATER, times.size * 0.8) &&
    labelledCount > rows.length * OVERFLOW_SHARE;
  return isTable ? rows : null;
}

/** Finds a table by its column of times. */
export function analyzeTableWithoutHeader(lines: Line[]): Block[] | null {
  const timeFirst = lines.filter(
    (line, index) =>
      findLeadingTime(line.spans[0]?.text ?? '') &&
      !(line.spans.length === 1 && endsMidSentence(lines[index - 1]?.text ?? '')),
  );
  const timeLater = findLabelledRows(lines) ?? findTimeLastRows(lines, timeFirst.length);
  if (!timeLater && timeFirst.length < FEWEST_ROWS_WITH_TIME_FIRST) return null;

  const [startIndex, endIndex] = findBodyRange(lines, timeLater ?? timeFirst);
  const headed =
    analyzeTimetable(lines, timeFirst) ?? analyzeUnderDoubtfulHeader(lines, startIndex);
  if (headed) return headed;
  const body = lines.slice(startIndex, endIndex);
  const boundaries = timeLater
    ? findBoundaries(timeLater)
    : findTimeFirstBoundaries(body, timeFirst);
  if (!boundaries?.length) return null;
  return [
    { kind: 'list', lines: lines.slice(0, startIndex) },
    createTable([], body, boundaries),
    { kind: 'list', lines: lines.slice(endIndex) },
  ];
}
