import { findDay } from '../language/days';
import { type DurationUnit, parseDuration, parseDurationCell } from '../language/durations';
import {
  collapseWhitespace,
  countWords,
  hasLetterOrDigit,
  trimDecoration,
} from '../language/phrases';
import { findTimes, isBareNumber } from '../language/times';
import { PLACE } from '../language/vocabulary';
import type { TableRow } from '../layout/types';
import { getShare } from '../statistics';
import type { Column } from './columnRoles';
import { addDetail, createDraft, refineTitle, setEndTime, trimLocation } from './drafts';
import type { DayEntry, Draft } from './types';

export interface Table {
  columns: Column[];
  durationUnit: DurationUnit;
}

const DAY_NUMBER = /^\d\d?$/;
export const DITTO = /^(?:["”〃]|''|ditto|same|as above)$/i;

export function getCell(row: TableRow, table: Table, role: Column['role']): string {
  const column = table.columns.find((candidate) => candidate.role === role);
  return (column && row.cells[column.index]) ?? '';
}

export function formatRow(row: TableRow): string {
  return row.cells.filter(Boolean).map(collapseWhitespace).join('  ');
}

/** The text of the start cell, without a date that precedes the time. */
function getTimeText(row: TableRow, table: Table): string {
  const cell = collapseWhitespace(getCell(row, table, 'start'));
  const day = findDay(cell);
  return day?.startIndex === 0 ? cell.slice(day.endIndex) : cell;
}

export function findRowTime(row: TableRow, table: Table): Draft['time'] {
  const text = getTimeText(row, table);
  const times = findTimes(text);
  const time = times.find((candidate) => !isBareNumber(candidate)) ?? times[0];
  if (!time) return null;
  const hasOtherWords = hasLetterOrDigit(text.replace(time.text, ''));
  if (hasOtherWords && (isBareNumber(time) || countWords(text.slice(0, time.startIndex)) > 1)) {
    return null;
  }
  return time;
}

export function findRowDay(row: TableRow, table: Table): DayEntry | null {
  const cell = collapseWhitespace(getCell(row, table, 'day'));
  const day =
    findDay(DAY_NUMBER.test(cell) ? `Day ${cell}` : cell) ??
    findDay(collapseWhitespace(getCell(row, table, 'start')));
  return day && { kind: 'day', day, text: '' };
}

function readTimeCell(draft: Draft, row: TableRow, table: Table): void {
  const text = getTimeText(row, table);
  draft.time = findRowTime(row, table);
  if (draft.time) {
    const rest = text.replace(draft.time.text, '').trim();
    draft.durationMinutes = parseDuration(trimDecoration(rest)) ?? parseDuration(rest);
    if (draft.durationMinutes === null) addDetail(draft, trimDecoration(rest));
  } else if (!hasLetterOrDigit(text) || DITTO.test(text)) {
    draft.followsPrevious = true;
  } else {
    draft.warnings.push({ code: 'missingTime', message: `Sheet says “${text.slice(0, 40)}”` });
  }
}

function readCell(draft: Draft, cell: string, column: Column, table: Table): void {
  const text = collapseWhitespace(cell);
  const minutes = column.role === 'duration' ? parseDurationCell(text, table.durationUnit) : null;
  if (minutes !== null) draft.durationMinutes = minutes;
  else if (column.role === 'location' && draft.location === null)
    draft.location = trimLocation(text) || null;
  else if (column.role === 'end' && setEndTime(draft, text.slice(findDay(text)?.endIndex))) return;
  else if (column.role === 'notes' || column.role === 'description')
    draft.notes.push(...cell.split('\n'));
  else if (column.name === '') addDetail(draft, text);
  else draft.notes.push(`${collapseWhitespace(column.name)}: ${text}`);
}

function createRowDraft(row: TableRow, table: Table, titleColumn: Column | undefined): Draft {
  const startColumn = table.columns.find(({ role }) => role === 'start');
  const [title = '', ...details] = (row.cells[titleColumn?.index ?? -1] ?? '').split('\n');
  const draft = createDraft({
    title,
    sourceLines: [formatRow(row)],
    timeConfidence: row.confidences[startColumn?.index ?? -1] ?? 1,
    titleConfidence: row.confidences[titleColumn?.index ?? -1] ?? 1,
    middle: row.middle,
  });
  readTimeCell(draft, row, table);
  const dayCell = collapseWhitespace(getCell(row, table, 'day'));
  if (hasLetterOrDigit(dayCell) && !findRowDay(row, table)) {
    draft.warnings.push({
      code: 'ambiguousDay',
      message: `Sheet says “${dayCell.slice(0, 40)}”. Which day?`,
    });
  }
  for (const detail of details) addDetail(draft, detail);
  for (const column of table.columns) {
    const cell = row.cells[column.index];
    const isReadElsewhere = ['start', 'title', 'track', 'day', 'index'].includes(column.role ?? '');
    if (cell && !isReadElsewhere) readCell(draft, cell, column, table);
  }
  if (draft.title === '') draft.title = draft.notes.shift() ?? '';
  refineTitle(draft, { hasRemarks: table.columns.every(({ name }) => name === '') });
  return draft;
}

export function readTableRow(row: TableRow, table: Table): Draft {
  return createRowDraft(
    row,
    table,
    table.columns.find(({ role }) => role === 'title'),
  );
}

/** Reads the cell of a timetable whose column is `track`. */
export function readTrackCell(row: TableRow, table: Table, track: Column): Draft {
  const draft = createRowDraft(row, table, track);
  const name = collapseWhitespace(track.name);
  if (row.hasMergedCell || findDay(name)) return draft;
  const tracks = table.columns.filter(({ role }) => role === 'track');
  const areRooms = getShare(tracks, (column) => PLACE.test(column.name)) >= 0.5;
  if (areRooms) draft.location ??= name;
  else draft.notes.unshift(name);
  return draft;
}
