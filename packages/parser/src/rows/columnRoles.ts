import { findDay, isFraction } from '../language/days';
import { parseDuration } from '../language/durations';
import { areTrackNames, classifyFieldName, type Field } from '../language/fieldNames';
import { countWords, hasLetterOrDigit, hasWord } from '../language/phrases';
import { findLeadingTime, findTimes, isBareNumber, isCertainTime } from '../language/times';
import { PLACE } from '../language/vocabulary';
import { findMaximum, getMedian, getShare } from '../statistics';

export interface Column {
  index: number;
  name: string;
  /** A `track` holds the items of one room, day or team in a timetable. */
  role: Field | 'track' | null;
  /** The cells that are not empty. */
  values: string[];
}

const CUE_NUMBER = /^\w{1,5} ?\d+\w?$|^[IVX]+\.$/;
const SHORT_DURATION = /^0?[0-2]?:\d\d(?::\d\d)?$/;
const NUMBER = /^\d{1,3}\.?$/;
const MAY_NAME_LOCATION =
  /^(?:at|set|setting|position|spot|point|ring|pitch|court|studio|building|destination|meet(?:ing point| at))$/i;
const RANGE_CONNECTOR = /^(?:[-–—]|to) ?/;
const LONGEST_PLACE_WORDS = 5;

function isTime(value: string): boolean {
  const day = findDay(value);
  return findLeadingTime(day?.startIndex === 0 ? value.slice(day.endIndex) : value) !== null;
}

function isDay(value: string): boolean {
  const day = findDay(value);
  return day?.startIndex === 0 && !hasLetterOrDigit(value.slice(day.endIndex));
}

/** Under a header such as "Pages", 3/8 is a fraction. */
function isDayColumn({ name, values }: Column): boolean {
  return getShare(values, isDay) > 0.7 && !(name !== '' && values.every(isFraction));
}

function isDurationColumn({ values }: Column): boolean {
  return (
    getShare(values, (value) => parseDuration(value) !== null || SHORT_DURATION.test(value)) > 0.8
  );
}

function isText({ values }: Column): boolean {
  return getShare(values, hasWord) > 0.5;
}

export function isPlaceList(values: string[]): boolean {
  return (
    getShare(values, (value) => PLACE.test(value)) >= 0.4 &&
    getMedian(values.map(countWords)) < LONGEST_PLACE_WORDS &&
    getShare(values, (value) => countWords(value) > LONGEST_PLACE_WORDS) < 0.25
  );
}

/** The best column for the start is not of durations, then so named, then not of plain numbers. */
function rankStartColumn(column: Column): number {
  const hasClocks = getShare(column.values, (value) => findTimes(value).some(isCertainTime)) > 0.5;
  return (
    4 * Number(!isDurationColumn(column)) + 2 * Number(column.role === 'start') + Number(hasClocks)
  );
}

function assignTimeRoles(columns: Column[]): void {
  const timeColumns = columns.filter(
    ({ role, values }) =>
      (role === null || role === 'start' || role === 'day') &&
      getShare(values, role === 'start' ? (value) => findTimes(value).length > 0 : isTime) > 0.5,
  );
  const mostValues = Math.max(...timeColumns.map(({ values }) => values.length));
  const candidates = timeColumns.filter(({ values }) => values.length >= mostValues / 2);
  const start = findMaximum(candidates, rankStartColumn);
  for (const column of columns) {
    if (column === start) column.role = 'start';
    else if (column.role !== null && column.role !== 'start') continue;
    else if (isDayColumn(column)) column.role = 'day';
    else if (isDurationColumn(column)) column.role = 'duration';
    else if (column.name === '' && start && column.index > start.index && isEndColumn(column)) {
      column.role = 'end';
    } else column.role = null;
  }
}

function isEndColumn({ values }: Column): boolean {
  return (
    getShare(values, (value) => {
      const [time] = findTimes(value);
      return time?.text === value.replace(RANGE_CONNECTOR, '') && !isBareNumber(time);
    }) > 0.7
  );
}

/** In a timetable the columns are rooms, days or teams, and each cell is an item. */
function assignTracks(columns: Column[], rowCount: number): boolean {
  const candidates = columns.filter(
    (column) =>
      (column.role === null || (column.role === 'person' && column.values.length < rowCount / 2)) &&
      column.name !== '' &&
      isText(column),
  );
  const hasFullColumn = candidates.some(({ values }) => values.length >= rowCount * 0.9);
  if (
    candidates.length < 2 ||
    (hasFullColumn && !areTrackNames(candidates.map(({ name }) => name)))
  )
    return false;
  for (const column of candidates) column.role = 'track';
  return true;
}

function isRepetitive({ values }: Column): boolean {
  return new Set(values).size <= values.length * 0.4;
}

function assignTitle(columns: Column[], rowCount: number): void {
  const textColumns = columns.filter(isText);
  const fullColumns = textColumns.filter(({ values }) => values.length >= rowCount * 0.5);
  function isVaried({ values }: Column): boolean {
    return (
      new Set(values).size > values.length * 0.7 &&
      getShare(values, (value) => CUE_NUMBER.test(value)) < 0.7
    );
  }
  const named = fullColumns.filter(({ role }) => role === 'title');
  const unnamed = fullColumns.filter(({ role }) => role === null);
  const described = fullColumns.filter(
    ({ role, name }) =>
      role === 'description' && !(MAY_NAME_LOCATION.test(name) && unnamed.some(isVaried)),
  );
  const fallback = [...named, ...described].find(
    (column) => !isRepetitive(column) || !unnamed.some(isVaried),
  );
  let title = [...named, ...described].find(isVaried) ?? fallback;
  if (!title && assignTracks(columns, rowCount)) return;
  title ??=
    unnamed.find(
      (column) => isVaried(column) && getShare(column.values, (value) => PLACE.test(value)) < 0.6,
    ) ??
    findMaximum(unnamed, ({ values }) => new Set(values).size) ??
    textColumns.find(
      ({ role }) => role !== 'start' && role !== 'end' && role !== 'day' && role !== 'duration',
    );
  for (const column of columns) {
    if (column === title) column.role = 'title';
    else if (column.role === 'title') column.role = null;
  }
}

/** Finds the locations under a header that only may mean them, or under none. */
function assignLocation(columns: Column[]): void {
  const candidates = columns.filter((column) =>
    column.name === ''
      ? column.role === null && isPlaceList(column.values)
      : (column.role === null || column.role === 'description') &&
        MAY_NAME_LOCATION.test(column.name) &&
        isText(column),
  );
  const location = findMaximum(candidates, ({ values }) =>
    getShare(values, (value) => PLACE.test(value)),
  );
  if (location) location.role = 'location';
}

/** Decides what each column holds: from its header where that fits the values, else from them. */
export function assignColumnRoles(header: string[], rows: string[][]): Column[] {
  const columnCount = Math.max(header.length, ...rows.map((cells) => cells.length));
  const columns = Array.from({ length: columnCount }, (_, index): Column => {
    const name = header[index] ?? '';
    // Paragraphs after the first are details, which say nothing about the column.
    const values = rows.flatMap((cells) => cells[index]?.split('\n')[0] || []);
    return { index, name, role: classifyFieldName(name), values };
  });
  assignTimeRoles(columns);
  const start = columns.find(({ role }) => role === 'start');
  assignTitle(columns, start?.values.length ?? rows.length);

  const unnamed = columns.filter(({ role, name }) => role === null && name === '');
  for (const column of unnamed) {
    if (getShare(column.values, (value) => NUMBER.test(value)) < 0.9) continue;
    const areMinutes = column.values.every((value) => Number(value) % 5 === 0);
    column.role = areMinutes ? 'duration' : 'index';
  }
  if (!columns.some(({ role }) => role === 'location')) assignLocation(columns);
  return columns;
}
