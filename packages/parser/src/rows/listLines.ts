import { type DayMention, findDay } from '../language/days';
import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, getBullet, hasWord, trimDecoration } from '../language/phrases';
import { findTimes, isBareNumber, isCertainTime, type TimeMention } from '../language/times';
import { ALMANAC, CONTACT_DETAILS, METADATA, STREET_ADDRESS } from '../language/vocabulary';
import type { Line } from '../layout/types';

/** Where a line has its time: before the title, after it, inside it or with no title. */
export type TimePosition = 'leading' | 'trailing' | 'inline' | 'alone';

export interface TimedText {
  time: TimeMention;
  position: TimePosition;
  /** A day that precedes the time, as in "Sat 2pm Ceremony". */
  day: DayMention | null;
  /** The line without its marker, day and time. */
  rest: string;
}

export interface ListLine extends Line {
  timed: TimedText | null;
}

const ROW_NUMBER =
  /^(?:#?\d{1,3}[.):]?|(?:cue|item|q|lx|sq) ?#?\d{1,3}\w?[.):]?)\s+(?:[-–—|]\s+)?$/i;
const FIELD_SEPARATOR = /^\s*(?:$|[\t|(@,·•]|[-–—]\s)/;
const QUANTITY_BEFORE =
  /\b(?:room|suite|table|level|track|gate|channel|no|v|version|scene|rev)\.? $/i;
const LONGEST_TIMED_LINE = 600;

function findLeadingDay(text: string): DayMention | null {
  const day = findDay(text);
  return day && countWords(text.slice(0, day.startIndex)) === 0 ? day : null;
}

function chooseTime(text: string): TimeMention | undefined {
  const times = findTimes(text);
  const [first, second] = times;
  const startsWithNumber = first && !isCertainTime(first) && first.start?.notation !== 'dot';
  if (
    second &&
    !isBareNumber(second) &&
    startsWithNumber &&
    ROW_NUMBER.test(text.slice(0, second.startIndex))
  ) {
    return second;
  }
  if (
    first &&
    countWords(text.slice(0, first.startIndex)) === 0 &&
    !(isBareNumber(first) && times.some(isCertainTime))
  ) {
    return first;
  }
  const others = times.filter(
    (time) =>
      (!isBareNumber(time) || /^(?:at|from|around) /i.test(time.text)) &&
      !QUANTITY_BEFORE.test(text.slice(0, time.startIndex)) &&
      (parseDuration(time.text) === null || !text.includes(`(${time.text}`)),
  );
  return others.find(isCertainTime) ?? others.at(-1);
}

function getPosition(before: string, after: string): TimePosition {
  const hasTitleBefore = countWords(before) > 0;
  const hasTitleAfter =
    countWords(after) > 0 &&
    parseDuration(trimDecoration(after)) === null &&
    parseDuration(after) === null;
  if (!hasTitleBefore) return hasTitleAfter ? 'leading' : 'alone';
  return !hasTitleAfter || FIELD_SEPARATOR.test(after.replace(/^[)\]]/, ''))
    ? 'trailing'
    : 'inline';
}

function findTimedText(lineText: string): TimedText | null {
  const labelled = parseLabelledValue(lineText);
  const isTimeLabel = labelled?.field === 'start' || labelled?.field === 'day';
  const isDetail =
    labelled && !isTimeLabel && labelled.field !== 'title' && labelled.field !== 'person';
  if (isDetail && !/^(?:set|stage|hall|room|end|finish|scene|cue)\b/i.test(lineText)) return null;
  if (labelled?.field === 'end') return null;

  const unmarked = isTimeLabel ? labelled.value : lineText.slice(getBullet(lineText).length);
  const day = findLeadingDay(unmarked);
  const text = unmarked.slice(day?.endIndex ?? 0, LONGEST_TIMED_LINE).trim();
  const time = chooseTime(text);
  if (!time) return null;

  const prefix = text.slice(0, time.startIndex);
  const before = ROW_NUMBER.test(prefix) || countWords(prefix) === 0 ? '' : prefix;
  const after = unmarked
    .slice(day?.endIndex ?? 0)
    .trim()
    .slice(time.endIndex);
  const position = getPosition(before, after);
  if (position !== 'leading' && (METADATA.test(lineText) || CONTACT_DETAILS.test(before)))
    return null;
  if (
    !isCertainTime(time) &&
    time.start &&
    STREET_ADDRESS.exec(text)?.index !== undefined &&
    STREET_ADDRESS.test(text.slice(time.startIndex, time.endIndex + 30)) &&
    time.start.notation !== 'dot'
  )
    return null;
  if (position === 'leading' && !hasWord(after)) return null;
  if (isBareNumber(time) && position === 'alone') return null;
  if (day && !isCertainTime(time) && position !== 'leading') return null;

  const separator = position === 'trailing' && parseDuration(after) === null ? '\t' : ' ';
  const rest = `${before.replace(/[([]\s*$/, '')}${separator}${after.replace(/^[)\]]/, '')}`;
  return { time, position, day, rest: rest.trim() };
}

export function classifyListLine(line: Line): ListLine {
  return { ...line, timed: findTimedText(line.text) };
}

export function isAlmanacLine({ timed }: ListLine): boolean {
  return timed !== null && ALMANAC.test(timed.rest.split(/[\t/|]/)[0] ?? '');
}
