import { findDay, findDayHeading } from '../language/days';
import { detectDurationUnit } from '../language/durations';
import { classifyFieldName, isHeaderRow } from '../language/fieldNames';
import { countWords, hasWord, isUpperCase, startsInLowerCase } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { CONTACT_DETAILS, METADATA, PLACE } from '../language/vocabulary';
import { createTextLines } from '../layout/analyzeText';
import type { TableRow } from '../layout/types';
import { getShare, splitWhere } from '../statistics';
import { assignColumnRoles } from './columnRoles';
import { addDetail } from './drafts';
import { readList } from './readList';
import {
  findRowDay,
  findRowTime,
  formatRow,
  getCell,
  readTableRow,
  readTrackCell,
  type Table,
} from './readTableRow';
import { type Entry, isDraft } from './types';

function countCells(row: TableRow): number {
  return row.cells.filter((cell) => countWords(cell) > 0).length;
}

function readLooseRow(row: TableRow): Entry {
  const text = formatRow(row);
  const day = findDayHeading(text);
  return day ? { kind: 'day', day, text } : { kind: 'text', text };
}

/** A row without a time is an item when it fills other columns as the timed rows do. */
function isUntimedItem(row: TableRow, table: Table): boolean {
  const title = getCell(row, table, 'title');
  return (
    hasWord(title) &&
    !startsInLowerCase(title) &&
    countCells(row) > 1 &&
    !METADATA.test(formatRow(row)) &&
    !CONTACT_DETAILS.test(title) &&
    !findDayHeading(getCell(row, table, 'start')) &&
    !/^(?:notes?|nb|total)\b/i.test(formatRow(row))
  );
}

function readRows(rows: TableRow[], table: Table): Entry[] {
  const isTimed = rows.map((row) => findRowTime(row, table) !== null);
  const firstTimedIndex = isTimed.indexOf(true);
  const lastTimedIndex = isTimed.lastIndexOf(true);
  const entries: Entry[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = entries.at(-1);
    const hasTimeCell = getCell(row, table, 'start') !== '';
    const isInBody = index >= firstTimedIndex - 1 && (index <= lastTimedIndex + 1 || !hasTimeCell);
    const day = findRowDay(row, table);
    if (isTimed[index] && countCells(row) > 1) {
      entries.push(...(day ? [day] : []), readTableRow(row, table));
    } else if (
      isInBody &&
      isUntimedItem(row, table) &&
      (previous || hasTimeCell) &&
      !isPreamble(index, firstTimedIndex, row, table)
    ) {
      entries.push(...(day ? [day] : []), readTableRow(row, table));
    } else if (
      findLeadingTime(formatRow(row))?.start &&
      (isTimed[index] || row.cells.length === 1)
    ) {
      entries.push(...readRowsAsList([row]));
    } else if (previous && isDraft(previous) && isInBody && isNoteRow(row)) {
      addNoteRow(previous, row, table);
    } else {
      entries.push(readLooseRow(row));
    }
  }
  return entries;
}

/** Above the first time, only a time that was misread marks an item. */
function isPreamble(index: number, firstTimedIndex: number, row: TableRow, table: Table): boolean {
  return index < firstTimedIndex && !/\d/.test(getCell(row, table, 'start'));
}

function isNoteRow(row: TableRow): boolean {
  const text = formatRow(row);
  return row.cells.length > 1 && row.cells[0] === '' && !isUpperCase(text) && !findDayHeading(text);
}

function addNoteRow(draft: Extract<Entry, { kind: 'draft' }>, row: TableRow, table: Table): void {
  draft.sourceLines.push(formatRow(row));
  for (const [index, cell] of row.cells.entries()) {
    const role = table.columns[index]?.role;
    if (role === 'title' && (draft.title === '' || startsInLowerCase(cell))) {
      draft.title = `${draft.title} ${cell}`.trim();
    } else if (role === 'location' && cell !== '') {
      draft.location = `${draft.location ?? ''} ${cell}`.trim();
    } else {
      for (const paragraph of cell.split('\n')) addDetail(draft, paragraph);
    }
  }
}

/** Rooms and teams share the day, so they are read row by row. Days are read column by column. */
function readTimetable(rows: TableRow[], table: Table): Entry[] {
  const tracks = table.columns.filter(({ role }) => role === 'track');
  function readTracks(row: TableRow, columns: typeof tracks): Entry[] {
    return columns
      .filter(({ index }) => hasWord(row.cells[index] ?? ''))
      .map((track) => readTrackCell(row, table, track));
  }
  if (!tracks.every(({ name }) => findDay(name))) {
    return rows.flatMap((row) =>
      findRowTime(row, table) ? readTracks(row, tracks) : readLooseRow(row),
    );
  }
  const timedRows = rows.filter((row) => findRowTime(row, table));
  return [
    ...tracks.flatMap((track): Entry[] => {
      const day = findDay(track.name.replaceAll('\n', ' '));
      const drafts = timedRows.flatMap((row) => readTracks(row, [track]));
      return day ? [{ kind: 'day', day, text: '' }, ...drafts] : drafts;
    }),
    ...rows.filter((row) => !findRowTime(row, table)).map(readLooseRow),
  ];
}

function readRowsAsList(rows: TableRow[]): Entry[] {
  const lines = createTextLines(
    rows.flatMap(({ cells }) => cells.filter(Boolean).join('\t').split('\n')),
  );
  const confidence = Math.min(1, ...rows.flatMap((row) => row.confidences));
  return readList(
    lines.map((line) => ({ ...line, confidence })),
    'leading',
  );
}

function sliceColumns(rows: TableRow[], start: number, end?: number): TableRow[] {
  return rows
    .map((row) => ({
      ...row,
      cells: row.cells.slice(start, end),
      confidences: row.confidences.slice(start, end),
    }))
    .filter((row) => countCells(row) > 0);
}

/** Returns the index of the column at which a second schedule starts beside the first, or -1. */
function findSecondSchedule(header: string[], rows: TableRow[]): number {
  const firstName = header.find(Boolean);
  if (firstName && header.filter((name) => classifyFieldName(name) === 'start').length > 1) {
    return header.indexOf(firstName, header.indexOf(firstName) + 1);
  }
  const columnsOfItems = (rows[0]?.cells ?? []).flatMap((_, index) => {
    const cells = rows.flatMap((row) => row.cells[index] || []);
    const itemShare = getShare(cells, (cell) =>
      hasWord(cell.slice(findLeadingTime(cell)?.endIndex ?? cell.length)),
    );
    return itemShare > 0.6 && cells.length > 1 ? [index] : [];
  });
  return header.length === 0 ? (columnsOfItems[1] ?? -1) : -1;
}

/** The header of a timetable names only rooms or days, and leaves its first cell empty. */
function isTimetableHeader({ cells: [corner, ...names] }: TableRow): boolean {
  return (
    corner === '' &&
    names.length > 1 &&
    !names.some((name) => findLeadingTime(name)) &&
    getShare(names, (name) => PLACE.test(name) || findDayHeading(name) !== null) > 0.5
  );
}

function readSection(section: TableRow[]): Entry[] {
  const [first] = section;
  const hasHeader = first !== undefined && (isHeaderRow(first.cells) || isTimetableHeader(first));
  const header = hasHeader ? first.cells : [];
  const rows = section.slice(hasHeader ? 1 : 0);
  const splitIndex = findSecondSchedule(header, rows);
  if (splitIndex > 0) {
    return [sliceColumns(section, 0, splitIndex), sliceColumns(section, splitIndex)].flatMap(
      (side) => [{ kind: 'text', text: '' }, ...readSection(side)],
    );
  }

  const bodyCells = rows.filter((row) => countCells(row) > 1).map((row) => row.cells);
  const columns = assignColumnRoles(header, bodyCells);
  const duration = columns.find(({ role }) => role === 'duration');
  const durationUnit = detectDurationUnit(duration?.name ?? '', duration?.values ?? []);
  const roles = columns.map(({ role }) => role);
  if (!roles.includes('start')) return readRowsAsList(section);
  if (roles.includes('track')) return readTimetable(rows, { columns, durationUnit });
  return roles.includes('title') ? readRows(rows, { columns, durationUnit }) : readRowsAsList(rows);
}

/** Reads a table. Each header row starts a section with columns of its own. */
export function readTable(rows: TableRow[]): Entry[] {
  const sections = splitWhere(
    rows,
    (previous, next) =>
      isHeaderRow(next.cells) ||
      (countCells(previous) === 1 &&
        isTimetableHeader(next) &&
        !rows.some((row) => isHeaderRow(row.cells))),
  );
  return sections.flatMap((section, index) => {
    const isTitleBlock =
      index === 0 &&
      sections.length > 1 &&
      !section.some((row) => isHeaderRow(row.cells) || findLeadingTime(formatRow(row)));
    return isTitleBlock ? section.map(readLooseRow) : readSection(section);
  });
}
