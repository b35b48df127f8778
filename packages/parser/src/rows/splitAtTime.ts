import type { DayMention } from '../language/days';
import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import { getBullet, hasDigit, hasLetterOrDigit, hasWord, IN_BRACKETS } from '../language/phrases';
import {
  findTimes,
  hasPreposition,
  isBareNumber,
  isCertainTime,
  type TimeMention,
} from '../language/times';
import { STREET_ADDRESS } from '../language/vocabulary';
import { extractLeadingDay, findOnlyDay } from './lineDays';

/** A line without its list marker, on either side of the time that it would have as an item. */
export interface TimeSplit {
  before: string;
  time: TimeMention;
  after: string;
  /** A day that the line names, as in "Sat 2pm Ceremony". */
  day: DayMention | null;
  /** Text that most rows repeat beside their time, which is therefore not a title. */
  boilerplate: string;
}

export const WORD_AFTER = /^ \p{L}/u;
const ROW_NUMBER =
  /^(?:#?\d{1,3}(?:\.\d\d?)?[.):]?|(?:cue|item|q|lx|sq) ?#?\d{1,3}\w?[.):]?)\s+(?:[-–—|]\s+)?$/i;
/** OCR reads the 10 of a numbered list as IO. */
const MISREAD_MARKER = /^[ILlO\d]{2}\.\s$/;
const NUMBER_WITH_LETTER = /^\d+[ap]$/i;
const NUMBERED_NOUN_BEFORE =
  /\b(?:room|suite|table|level|track|gate|channel|no|v|version|scene|sc|shot|hall|studio|rev)\.? $/i;
const DETAIL_LABEL =
  /^\W*(?:notes?|nb|comments?|details?|description|location|where|venue|address|duration|length|ends?|end time|finish|until)\b ?:/i;
const TIME_LABEL_BEFORE = /\b(?:start time|time|when|starts?)(?:: ?|(?<=\ttime)\t)$/i;
/** With no other title, "11pm - Finish" is an item and not an open range. */
const CLOSING_TITLE = / [-–—] (?:[Ff]inish|FINISH|End|END|Close|CLOSE)$/;
const BRACKET_BEFORE = /[([]\s*$/;
const BRACKET_AFTER = /^[)\]]/;
/** A time this far into a line is part of a paragraph. */
const LONGEST_SEARCHED_TEXT = 400;
const LONGEST_DURATION_MINUTES = 5 * 60;

function isAddress(text: string, time: TimeMention): boolean {
  if (!isBareNumber(time) && time.start?.notation !== 'digits') return false;
  const address = STREET_ADDRESS.exec(text.slice(time.startIndex, time.endIndex + 30));
  return address !== null && address.index < time.text.length;
}

/** True for the 7 of "Doors: 7", which is a time only if the rows around it show so. */
function isLastHour(text: string, { start, endIndex }: TimeMention): boolean {
  return endIndex === text.length && (start?.hour ?? 0) <= 12;
}

/** True for the 2.10 of "Room 2.10" and the 4A of "Scene 4A". */
function isIdentifier(text: string, time: TimeMention): boolean {
  const mayBeIdentifier = !isCertainTime(time) || NUMBER_WITH_LETTER.test(time.text);
  return (
    mayBeIdentifier &&
    !hasPreposition(time) &&
    NUMBERED_NOUN_BEFORE.test(text.slice(0, time.startIndex))
  );
}

/** "1h" is a time in French, but a duration beside another time. */
function removeDurations(times: TimeMention[]): TimeMention[] {
  const others = times.filter(
    ({ text }) => (parseDuration(text) ?? Infinity) > LONGEST_DURATION_MINUTES,
  );
  return others.some(isCertainTime) ? others : times;
}

function chooseTime(text: string): TimeMention | undefined {
  const times = removeDurations(findTimes(text)).filter((time) => !isAddress(text, time));
  const [first, second] = times;
  if (first && !hasLetterOrDigit(text.slice(0, first.startIndex))) {
    const isRowNumber =
      second && !isBareNumber(second) && ROW_NUMBER.test(text.slice(0, second.startIndex));
    if (isRowNumber && !isCertainTime(first)) return second;
    // In "Midnight snacks 10pm" and "3 course dinner 7pm", the first mention is part of the title.
    const mayBeTitle =
      isBareNumber(first) || (!hasDigit(first.text) && WORD_AFTER.test(text.slice(first.endIndex)));
    if (!mayBeTitle || !times.slice(1).some(isCertainTime)) return first;
  }
  const others = times.filter(
    (time) =>
      (!isBareNumber(time) ||
        isLastHour(text, time) ||
        time.text.endsWith('ish') ||
        hasPreposition(time)) &&
      !isIdentifier(text, time) &&
      !(parseDuration(time.text) !== null && text.includes(`(${time.text}`)),
  );
  const certain = others.filter(isCertainTime);
  return certain.find((time) => hasDigit(time.text)) ?? certain[0] ?? others.at(-1);
}

function removeMarker(text: string): string {
  const labelled = parseLabelledValue(text);
  const isTimeLabel = labelled?.field === 'start' || labelled?.field === 'day';
  return isTimeLabel ? labelled.value : text.slice(getBullet(text).length);
}

export function splitAtTime(lineText: string, { readsDay } = { readsDay: true }): TimeSplit | null {
  if (DETAIL_LABEL.test(lineText)) return null;
  const unmarked = removeMarker(lineText);
  const dated = readsDay ? extractLeadingDay(unmarked) : { day: null, text: unmarked };
  const text = dated.text.trim();
  const time = chooseTime(text.slice(0, LONGEST_SEARCHED_TEXT));
  if (!time) return null;

  const prefix = text
    .slice(0, time.startIndex)
    .replace(BRACKET_BEFORE, '')
    .replace(TIME_LABEL_BEFORE, '');
  const isTag = parseDuration(prefix) !== null || IN_BRACKETS.test(prefix.trim());
  const isMarker =
    isTag || ROW_NUMBER.test(prefix) || MISREAD_MARKER.test(prefix) || !hasWord(prefix);
  const after = text.slice(time.endIndex).replace(BRACKET_AFTER, '') + (isTag ? `\t${prefix}` : '');
  const laterDay = isMarker && !dated.day ? findOnlyDay(after) : null;
  const closingTitle = isMarker && !hasWord(after) ? CLOSING_TITLE.exec(time.text)?.[0] : '';
  return {
    before: isMarker ? '' : prefix,
    time,
    after: laterDay ? '' : closingTitle || after,
    day: dated.day ?? laterDay,
    boilerplate: '',
  };
}
