import { findDay } from '../language/days';
import { classifyFieldName, isHeaderRow } from '../language/fieldNames';
import { collapseWhitespace, hasWord } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { PLACE } from '../language/vocabulary';
import { getShare } from '../statistics';
import { isOnlyTime } from './timeColumns';
import type { TableRow } from './types';

const FEWEST_TIMES_ACROSS = 3;

/** True when every cell after the first is a time. The last cell rules out most rows. */
export function isTimeHeader(cells: string[]): boolean {
  const names = cells.slice(1).filter(Boolean);
  return names.length >= FEWEST_TIMES_ACROSS && names.toReversed().every(isOnlyTime);
}

function getLabel({ cells: [label = ''] }: TableRow): string {
  return collapseWhitespace(label);
}

function hasValues({ cells }: TableRow): boolean {
  return cells.slice(1).some(Boolean);
}

function createHeader(cells: string[]): TableRow {
  return { cells, confidences: [], middle: 0 };
}

/** Creates a row from the cell at each row and column index of `sources`. */
function collectCells(sources: [TableRow, number][]): TableRow {
  return {
    cells: sources.map(([row, index]) => row.cells[index] ?? ''),
    confidences: sources.map(([row, index]) => row.confidences[index] ?? 1),
    middle: 0,
  };
}

function listTimeIndexes({ cells }: TableRow): number[] {
  return cells.flatMap((cell, index) => (index > 0 && cell ? index : []));
}

/** Each of `rows` is a field, such as "Event" or "Location", and each column an item. */
function transposeFields(times: TableRow, rows: TableRow[]): TableRow[] {
  return [
    createHeader(['Time', ...rows.map(getLabel)]),
    ...listTimeIndexes(times).map((index) =>
      collectCells([times, ...rows].map((row) => [row, index])),
    ),
  ];
}

/** Each of `rows` is a day, a room or a person, and each cell an item. */
function transposeTracks(times: TableRow, rows: TableRow[]): TableRow[] {
  const indexes = listTimeIndexes(times);
  const labels = rows.map(getLabel);
  const areDays = labels.every(findDay);
  const areRooms = getShare(labels, (label) => PLACE.test(label)) >= 0.5;
  const positions = areDays
    ? rows.flatMap((row) => indexes.map((index) => ({ row, index })))
    : indexes.flatMap((index) => rows.map((row) => ({ row, index })));
  return [
    createHeader(['Time', 'Item', areDays ? 'Day' : areRooms ? 'Location' : 'Who']),
    ...positions
      .filter(({ row, index }) => row.cells[index])
      .map(({ row, index }) =>
        collectCells([
          [times, index],
          [row, index],
          [row, 0],
        ]),
      ),
  ];
}

/** True for a row of titles or details, or of the end times or durations of the columns. */
function fitsUnderTimes(row: TableRow): boolean {
  if (findLeadingTime(getLabel(row))) return false;
  const field = classifyFieldName(getLabel(row));
  return field === 'end' || field === 'duration' || !row.cells.some(isOnlyTime);
}

/** Gives a table with the times across the top a row for each item. Returns null for any other. */
export function transposeTable(rows: TableRow[]): TableRow[] | null {
  const timesIndex = rows.findIndex(({ cells }) => isTimeHeader(cells));
  const times = rows[timesIndex];
  if (!times || isOnlyTime(getLabel(times))) return null;
  const [above, below] = [rows.slice(0, timesIndex), rows.slice(timesIndex + 1)];
  const body = below.filter(hasValues);
  const hasTitles = body.some(({ cells }) =>
    cells.slice(1).some((cell) => hasWord(cell) && !isOnlyTime(cell)),
  );
  if (!hasTitles || !below.every(fitsUnderTimes) || above.some(({ cells }) => isHeaderRow(cells)))
    return null;

  const areFields = body.some((row) => {
    const field = classifyFieldName(getLabel(row));
    return field === 'title' || field === 'description';
  });
  return [
    ...above,
    ...(areFields ? transposeFields(times, body) : transposeTracks(times, body)),
    ...below.filter((row) => !hasValues(row)).map((row) => createHeader([getLabel(row)])),
  ];
}
