import { parse } from 'csv-parse/sync';
import { isHeaderRow } from '../language/fieldNames';
import { collapseWhitespace, hasDigit, normalizeCharacters } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { getMedian, getPairs, getShare } from '../statistics';
import { isOnlyTime } from './timeColumns';
import { isTimeHeader, transposeTable } from './transposeTable';
import type { Block } from './types';

const DELIMITERS = ['\t', '|', ';', ','];
/** Titles and ranges have these too, so they delimit only where a header and the rows agree. */
const SPACED_DELIMITERS = [' / ', ' > ', ' · ', ' • ', ' - ', ' – ', ' — '];
const HEADER_SEARCH_LINE_COUNT = 60;
const SAMPLE_LINE_COUNT = 100;
const RULE_CELL = /^[\s:=+-]*$/;

function cleanCell(cell: string): string {
  if (RULE_CELL.test(cell)) return '';
  return normalizeCharacters(cell)
    .split(/[\r\n]+/)
    .map(collapseWhitespace)
    .filter(Boolean)
    .join('\n');
}

/** Creates a table from a format that has cells of its own, such as a spreadsheet. */
export function createGridBlock(grid: string[][]): Block {
  const rows = grid
    .map((cells, index) => ({ cells: cells.map(cleanCell), confidences: [], middle: index }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));
  return { kind: 'table', rows: transposeTable(rows) ?? rows };
}

function splitCells(line: string, delimiter: string): string[] {
  return line.split(delimiter).map((cell) => cell.replaceAll('"', '').trim());
}

function hasHeader(lines: string[], delimiter: string): boolean {
  return lines
    .slice(0, HEADER_SEARCH_LINE_COUNT)
    .some(
      (line) =>
        !line.trimStart().startsWith('|') &&
        isHeaderRow(splitCells(line, delimiter)) &&
        lines.filter((other) => other.includes(delimiter)).length > lines.length / 4,
    );
}

function hasRowsLikeHeader(lines: string[], delimiter: string): boolean {
  const rows = lines.slice(0, HEADER_SEARCH_LINE_COUNT).map((line) => splitCells(line, delimiter));
  const header = rows.find((cells) => cells.length > 2 && isHeaderRow(cells));
  const timedRows = header ? rows.filter((cells) => cells.some(findLeadingTime)) : [];
  return getShare(timedRows, (cells) => cells.length === header?.length) >= 0.8;
}

/** The times are on one line, and the next has as many cells. */
function hasTimesAcross(lines: string[], delimiter: string): boolean {
  const rows = lines.slice(0, HEADER_SEARCH_LINE_COUNT).map((line) => splitCells(line, delimiter));
  return getPairs(rows).some(
    ([cells, next]) => cells.length === next.length && isTimeHeader(cells),
  );
}

/** Without a header, a delimiter must put the time in the same cell of most lines. */
function hasTimeCells(lines: string[], delimiter: string): boolean {
  const timedLines = lines.filter((line) => hasDigit(line)).slice(0, SAMPLE_LINE_COUNT);
  // In a spreadsheet's text, the lines with no tab are headings.
  const rows =
    delimiter === '\t' ? timedLines.filter((line) => line.includes(delimiter)) : timedLines;
  const timeIndexes = rows.map((line) =>
    line.includes(delimiter) ? splitCells(line, delimiter).findIndex(isOnlyTime) : -1,
  );
  // Tabs that only line text up leave the time in a different cell on each line.
  const usualIndex = getMedian(timeIndexes);
  const rowCount = timeIndexes.filter((index) => index >= 0 && index === usualIndex).length;
  // A list may have a comma after the time on every second line.
  const listRowCount = delimiter === ',' ? Math.min(lines.length, SAMPLE_LINE_COUNT) / 2 : 0;
  return rowCount > Math.max(2, rows.length * 0.7, listRowCount);
}

/** Returns the cells of `lines` when they are comma-, semicolon-, bar- or tab-separated values. */
export function findDelimitedTable(lines: string[]): string[][] | null {
  const filledLines = lines.filter((line) => line.trim() !== '');
  const delimiter =
    DELIMITERS.find((candidate) => hasHeader(filledLines, candidate)) ??
    SPACED_DELIMITERS.find((candidate) => hasRowsLikeHeader(filledLines, candidate)) ??
    DELIMITERS.find(
      (candidate) =>
        candidate !== '|' &&
        (hasTimeCells(filledLines, candidate) || hasTimesAcross(filledLines, candidate)),
    );
  if (!delimiter) return null;
  const text = lines.join('\n');
  const options = { delimiter, relax_column_count: true, relax_quotes: true };
  try {
    return parse(text, options);
  } catch {
    // A quotation mark that is never closed belongs to the text of a cell.
    return parse(text, { ...options, quote: false });
  }
}
