import { classifyFieldName, isHeaderRow } from '../language/fieldNames';
import { countWords } from '../language/phrases';
import { splitWhere } from '../statistics';
import { isOnlyTime } from './timeColumns';

interface PastedColumn {
  name: string;
  cells: string[];
}

const FEWEST_ROWS = 3;
const FEWEST_TIMES_IN_COLUMN = 4;

function isColumnName(text: string): boolean {
  return countWords(text) === 1 && classifyFieldName(text) !== null;
}

/** Returns the last run of column names in `texts`. */
function findHeader(texts: string[]): string[] {
  const groups = splitWhere(
    texts,
    (previous, next) => !classifyFieldName(previous) || !classifyFieldName(next),
  );
  return groups.findLast(isHeaderRow) ?? [];
}

/** Rebuilds a table that was pasted with a line for each cell, row by row under its header. */
function rebuildFromRows(texts: string[]): string[][] | null {
  const firstTimeIndex = texts.findIndex(isOnlyTime);
  const header = findHeader(texts.slice(0, Math.max(0, firstTimeIndex)));
  const timeColumn = header.findIndex((name) => classifyFieldName(name) === 'start');
  const headerIndex = firstTimeIndex - timeColumn - header.length;
  if (timeColumn === -1 || texts[headerIndex] !== header[0]) return null;

  const cells = texts.slice(headerIndex + header.length);
  const rows = splitWhere(
    [...cells.keys()],
    (previous, next) =>
      isOnlyTime(cells[next + timeColumn] ?? '') && !isOnlyTime(cells[previous + timeColumn] ?? ''),
  ).map((indexes) => indexes.map((index) => cells[index] ?? ''));
  // An empty cell leaves no line, so the columns of a short row are unknown.
  const fullRowCount = rows.filter((row) => row.length >= header.length).length;
  if (rows.length < FEWEST_ROWS || (timeColumn === 0 && fullRowCount < rows.length * 0.9))
    return null;
  return [
    ...texts.slice(0, headerIndex).map((text) => [text]),
    header,
    ...rows.flatMap((row) => [
      row.slice(0, header.length),
      ...row.slice(header.length).map((text) => [text]),
    ]),
  ];
}

/** Splits `lines` into the lists that may each be a column: at a blank line and around the times. */
function splitIntoColumns(lines: string[]): PastedColumn[] {
  const groups = splitWhere(
    lines,
    (previous, next) =>
      previous === '' ||
      classifyFieldName(next) === 'start' ||
      (isOnlyTime(previous) !== isOnlyTime(next) && !isColumnName(previous)),
  );
  return groups
    .map((group) => group.filter(Boolean))
    .filter((group) => group.length > 0)
    .map(([first = '', ...rest]) =>
      isColumnName(first) ? { name: first, cells: rest } : { name: '', cells: [first, ...rest] },
    );
}

/** Rebuilds a table that was pasted column by column, each with as many lines as the times. */
function rebuildFromColumns(lines: string[]): string[][] | null {
  const columns = splitIntoColumns(lines);
  const times = columns.find(
    ({ cells }) => cells.length >= FEWEST_TIMES_IN_COLUMN && cells.every(isOnlyTime),
  );
  if (!times) return null;
  const groups = splitWhere(
    columns,
    (previous, next) => previous.cells.length !== next.cells.length,
  );
  const table = groups.find((group) => group.includes(times)) ?? [];
  if (table.length < 2) return null;
  return groups.flatMap((group) =>
    group === table
      ? [
          table.map(({ name }) => name),
          ...times.cells.map((_, index) => table.map(({ cells }) => cells[index] ?? '')),
        ]
      : group.flatMap(({ name, cells }) => [name, ...cells].map((text) => [text])),
  );
}

/** Returns the cells of a table that copying has reduced to one cell a line, or null for other text. */
export function findFlattenedTable(lines: string[]): string[][] | null {
  const texts = lines.map((line) => line.trim());
  if (texts.filter(isOnlyTime).length < FEWEST_ROWS) return null;
  return rebuildFromRows(texts.filter(Boolean)) ?? rebuildFromColumns(texts);
}
