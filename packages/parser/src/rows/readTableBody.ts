import { findDayHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import {
  countWords,
  endsMidSentence,
  hasLetterOrDigit,
  hasWord,
  isUpperCase,
  startsInLowerCase,
} from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { CONTACT_DETAILS, METADATA } from '../language/vocabulary';
import { createTextLines } from '../layout/analyzeText';
import type { TableRow } from '../layout/types';
import { getPairs } from '../statistics';
import { moveCenteredDays } from './centeredDays';
import { detectConventions } from './conventions';
import { addDetail, createLooseEntry } from './drafts';
import { moveLocations } from './listFields';
import { classifyLines } from './listLines';
import { readList } from './readList';
import {
  DITTO,
  findRowDay,
  findRowTime,
  formatRow,
  getCell,
  readTableRow,
  type Table,
} from './readTableRow';
import { type Draft, type Entry, isDraft } from './types';

const MERIDIEM = /[ap]m/gi;
const MISREAD_TIME = /^\S{0,2}\d\S{0,7}(?: [ap]m)?$/i;
const LONGEST_HEADING_WORDS = 8;
const SUMMARY_ROW = /^(?:notes?|nb|total)\b/i;

export function countCells(row: TableRow): number {
  return row.cells.filter((cell) => hasLetterOrDigit(cell)).length;
}

/** Reads rows whose times and titles have no columns of their own. */
export function readRowsAsList(rows: TableRow[]): Entry[] {
  const texts = rows.flatMap(({ cells }) => cells.filter(Boolean).join('\t').split('\n'));
  const confidence = Math.min(1, ...rows.map((row) => Math.min(1, ...row.confidences)));
  const lines = classifyLines(createTextLines(texts).map((line) => ({ ...line, confidence })));
  return readList(lines, detectConventions(lines, []));
}

/** A row without a time is an item when it fills other columns as the timed rows do. */
function isUntimedItem(row: TableRow, table: Table): boolean {
  const title = getCell(row, table, 'title');
  const text = formatRow(row);
  return (
    hasWord(title) &&
    !startsInLowerCase(title) &&
    (countCells(row) > 1 || title.split('\n').slice(1).some(parseLabelledValue)) &&
    !METADATA.test(text) &&
    ![text, title].some((start) => SUMMARY_ROW.test(start)) &&
    !CONTACT_DETAILS.test(title) &&
    !findDayHeading(getCell(row, table, 'start'))
  );
}

function isItemInOneCell(row: TableRow): boolean {
  const text = formatRow(row);
  return (
    countCells(row) === 1 &&
    Boolean(findLeadingTime(text)?.start) &&
    hasWord(text.replace(MERIDIEM, ''))
  );
}

function isNoteRow(row: TableRow): boolean {
  const text = formatRow(row);
  if (isUpperCase(text) || findDayHeading(text)) return false;
  if (row.cells.length > 1) return row.cells[0] === '';
  return parseLabelledValue(text) !== null || countWords(text) > LONGEST_HEADING_WORDS;
}

function addNoteRow(draft: Draft, row: TableRow, table: Table): void {
  draft.sourceLines.push(formatRow(row));
  for (const [index, cell] of row.cells.entries()) {
    const role = row.cells.length > 1 ? table.columns[index]?.role : null;
    if (role === 'title' && (draft.title === '' || startsInLowerCase(cell))) {
      draft.title = `${draft.title} ${cell}`.trim();
    } else if (role === 'location' && cell !== '' && (!draft.location || startsInLowerCase(cell))) {
      draft.location = `${draft.location ?? ''} ${cell}`.trim();
    } else {
      for (const paragraph of cell.split('\n')) addDetail(draft, paragraph);
    }
  }
}

/** Reads a table that has a column of times and a column of titles. */
export function readTableBody(rows: TableRow[], table: Table): Entry[] {
  const isTimed = rows.map((row) => findRowTime(row, table) !== null);
  const [firstTimedIndex, lastTimedIndex] = [isTimed.indexOf(true), isTimed.lastIndexOf(true)];
  const entries: Entry[] = [];
  for (const [index, row] of rows.entries()) {
    const previous = entries.at(-1);
    const timeCell = getCell(row, table, 'start');
    // Just above the first time, only a time that was misread marks an item.
    const isInBody =
      index < firstTimedIndex
        ? index === firstTimedIndex - 1 && MISREAD_TIME.test(timeCell)
        : index <= lastTimedIndex ||
          (!CONTACT_DETAILS.test(formatRow(row)) &&
            (index === lastTimedIndex + 1 || timeCell === ''));
    if (isTimed[index] ? countCells(row) > 1 : isInBody && isUntimedItem(row, table)) {
      entries.push(...[findRowDay(row, table) ?? []].flat(), readTableRow(row, table));
    } else if (isTimed[index] && row.cells.length > 1 && isNoteRow(rows[index + 1] ?? row)) {
      entries.push(readTableRow(row, table));
    } else if (isItemInOneCell(row) && !endsMidSentence(formatRow(rows[index - 1] ?? row))) {
      entries.push(...readRowsAsList([row]));
    } else if (previous && isDraft(previous) && isInBody && isNoteRow(row)) {
      addNoteRow(previous, row, table);
    } else {
      entries.push(createLooseEntry(formatRow(row)));
    }
  }
  for (const [above, draft] of getPairs(entries.filter(isDraft))) {
    if (DITTO.test(draft.location ?? '')) draft.location = above.location;
  }
  if (!table.columns.some(({ role }) => role === 'location' || role === 'notes')) {
    moveLocations(entries.filter(isDraft));
  }
  return table.columns.some(({ role }) => role === 'day') ? moveCenteredDays(entries) : entries;
}
