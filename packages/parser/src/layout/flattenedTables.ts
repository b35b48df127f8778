import { classifyFieldName, isHeaderRow } from '../language/fieldNames';
import { splitWhere } from '../statistics';
import { isOnlyTime } from './timeColumns';

const FEWEST_ROWS = 3;
const FEWEST_TIMES_IN_COLUMN = 4;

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

/** Rebuilds a table that was pasted column by column: all the times, then as many titles. */
function rebuildFromColumns(texts: string[]): string[][] | null {
  const groups = splitWhere(texts, (previous, next) => isOnlyTime(previous) !== isOnlyTime(next));
  const timeGroups = groups.filter(([first = '']) => isOnlyTime(first));
  const [times = []] = timeGroups;
  const index = groups.indexOf(times);
  const titles = groups[index + 1] ?? [];
  if (
    timeGroups.length > 1 ||
    times.length < FEWEST_TIMES_IN_COLUMN ||
    titles.length !== times.length
  )
    return null;
  return [
    ...(groups[index - 1] ?? []).map((text) => [text]),
    ...times.map((time, rowIndex) => [time, titles[rowIndex] ?? '']),
  ];
}

/** Returns the cells of a table that copying has reduced to one cell a line, or null for other text. */
export function findFlattenedTable(lines: string[]): string[][] | null {
  const texts = lines.map((line) => line.trim()).filter(Boolean);
  if (texts.filter(isOnlyTime).length < FEWEST_ROWS) return null;
  return rebuildFromRows(texts) ?? rebuildFromColumns(texts);
}
