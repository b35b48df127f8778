import { isMeridiem, listIntervals } from '../language/clocks';
import { detectDurationUnit } from '../language/durations';
import {
  areTrackNames,
  classifyFieldName,
  isCastListHeader,
  isHeaderRow,
  mayBeHeaderRow,
} from '../language/fieldNames';
import { hasWord } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import type { TableRow } from '../layout/types';
import { getMedian, getShare, splitWhere } from '../statistics';
import { assignColumnRoles, type Column } from './columnRoles';
import { createLooseEntry } from './drafts';
import { countCells, readRowsAsList, readTableBody } from './readTableBody';
import { formatRow } from './readTableRow';
import { readTimetable } from './readTimetable';
import { type Entry, TRACK_BREAK } from './types';

const ENDS_WITH_DIGIT = /\d$/;

/** Moves an am or pm that has a cell of its own to the time in the cell before it. */
function joinMeridiemCells(row: TableRow): TableRow {
  const cells = [...row.cells];
  for (const [index, cell] of row.cells.entries()) {
    const previous = cells[index - 1] ?? '';
    if (isMeridiem(cell) && ENDS_WITH_DIGIT.test(previous)) {
      cells.splice(index - 1, 2, `${previous} ${cell}`, '');
    }
  }
  return { ...row, cells };
}

function readLooseRows(rows: TableRow[]): Entry[] {
  return rows.map((row) => createLooseEntry(formatRow(row)));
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

function hasTimeAndTitle(cell: string): boolean {
  const time = findLeadingTime(cell);
  return time !== null && hasWord(cell.slice(time.endIndex));
}

/** Returns the index of the column at which a second schedule starts beside the first, or -1. */
function findSecondSchedule(header: string[], rows: TableRow[]): number {
  const firstName = header.find(Boolean);
  if (firstName) {
    const startCount = header.filter((name) => classifyFieldName(name) === 'start').length;
    const index = header.indexOf(firstName, header.indexOf(firstName) + 2);
    return startCount > 1 && index < header.length - 1 ? index : -1;
  }
  const columnsOfItems = (rows[0]?.cells ?? []).flatMap((_, index) => {
    const cells = rows.flatMap((row) => row.cells[index] || []);
    return cells.length > 1 && getShare(cells, hasTimeAndTitle) > 0.6 ? [index] : [];
  });
  return columnsOfItems[1] ?? -1;
}

/** The header of a timetable may name only rooms or days, and leave its first cell empty. */
function isTimetableHeader({ cells: [corner, ...names] }: TableRow): boolean {
  return corner === '' && areTrackNames(names.filter(Boolean));
}

function canBeHeader(row: TableRow): boolean {
  return isHeaderRow(row.cells) || mayBeHeaderRow(row.cells) || isTimetableHeader(row);
}

function measureUsualInterval(columns: Column[]): number {
  const cells = columns.find(({ role }) => role === 'start')?.values ?? [];
  return getMedian(listIntervals(cells.flatMap((cell) => findLeadingTime(cell)?.start ?? [])));
}

function readSection(section: TableRow[]): Entry[] {
  const [first] = section;
  const hasHeader = first !== undefined && canBeHeader(first);
  const header = hasHeader ? first.cells : [];
  const rows = section.slice(hasHeader ? 1 : 0).map(joinMeridiemCells);
  if (isCastListHeader(header)) return readLooseRows(section);
  const splitIndex = findSecondSchedule(header, rows);
  if (splitIndex > 0) {
    const sides = [sliceColumns(section, 0, splitIndex), sliceColumns(section, splitIndex)];
    return sides.flatMap((side) => [TRACK_BREAK, ...readSection(side)]);
  }

  const bodyCells = rows.filter((row) => countCells(row) > 1).map((row) => row.cells);
  const columns = assignColumnRoles(header, bodyCells);
  const duration = columns.find(({ role }) => role === 'duration');
  const durationUnit = duration
    ? detectDurationUnit(duration.name, duration.values, measureUsualInterval(columns))
    : 'minutes';
  const table = { columns, durationUnit };
  const roles = columns.map(({ role }) => role);
  if (roles.includes('start') && roles.includes('track')) return readTimetable(rows, table);
  if (roles.includes('start') && roles.includes('title')) return readTableBody(rows, table);
  return readRowsAsList(section);
}

/** Reads a table. Each header row starts a section with columns of its own. */
export function readTable(rows: TableRow[]): Entry[] {
  const headers = new Set(rows.filter((row) => isHeaderRow(row.cells)));
  const firstTimedIndex = rows.findIndex((row) => row.cells.some(findLeadingTime));
  const aboveTimes = rows[firstTimedIndex - 1];
  if (headers.size === 0 && aboveTimes && canBeHeader(aboveTimes)) headers.add(aboveTimes);

  const sections = splitWhere(rows, (_, next) => headers.has(next));
  return sections.flatMap((section) => {
    const isTitleBlock =
      headers.size > 0 &&
      !section.some((row) => headers.has(row) || findLeadingTime(formatRow(row)));
    return isTitleBlock ? readLooseRows(section) : readSection(section);
  });
}
