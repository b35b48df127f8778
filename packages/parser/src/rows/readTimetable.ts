import { findDay } from '../language/days';
import { collapseWhitespace, hasWord } from '../language/phrases';
import type { TableRow } from '../layout/types';
import type { Column } from './columnRoles';
import { createLooseEntry } from './drafts';
import { findRowTime, formatRow, readTrackCell, type Table } from './readTableRow';
import type { Entry } from './types';

function readCells(row: TableRow, table: Table, tracks: Column[]): Entry[] {
  return tracks
    .filter(({ index }) => hasWord(row.cells[index] ?? ''))
    .map((track) => readTrackCell(row, table, track));
}

/** Reads a table with a column for each room or team row by row, and one of days day by day. */
export function readTimetable(rows: TableRow[], table: Table): Entry[] {
  const tracks = table.columns.filter(({ role }) => role === 'track');
  const days = tracks.flatMap((track) => {
    const day = findDay(collapseWhitespace(track.name));
    return day ? { track, day } : [];
  });
  if (days.length < tracks.length) {
    return rows.flatMap((row) =>
      findRowTime(row, table) ? readCells(row, table, tracks) : createLooseEntry(formatRow(row)),
    );
  }
  const timedRows = rows.filter((row) => findRowTime(row, table));
  return [
    ...days.flatMap(({ track, day }): Entry[] => [
      { kind: 'day', day, text: '' },
      ...timedRows.flatMap((row) => readCells(row, table, [track])),
    ]),
    ...rows
      .filter((row) => !findRowTime(row, table))
      .map((row) => createLooseEntry(formatRow(row))),
  ];
}
