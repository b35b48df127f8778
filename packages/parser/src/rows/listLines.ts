import type { DayMention } from '../language/days';
import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import {
  countWords,
  endsMidSentence,
  getBullet,
  hasDigit,
  hasLetterOrDigit,
  hasWord,
} from '../language/phrases';
import { findTimes, isBareNumber, isCertainTime, type TimeMention } from '../language/times';
import {
  ALMANAC,
  CONTACT_DETAILS,
  METADATA,
  STREET_ADDRESS,
  SUPPLIER,
} from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import type { Line } from '../layout/types';
import { joinSplitRanges } from './joinSplitRanges';
import { extractDayField, extractLeadingDay } from './lineDays';
import { splitRepeatedItems, splitRunOnLines } from './splitRunOnLines';

/** Where a line has its time: before the title, after it, inside it or with no title. */
type TimePosition = 'leading' | 'trailing' | 'inline' | 'alone';

interface TimedText {
  time: TimeMention;
  position: TimePosition;
  /** A day that the line names, as in "Sat 2pm Ceremony". */
  day: DayMention | null;
  /** The line without its marker, day and time. */
  rest: string;
}

export interface ListLine extends Line {
  timed: TimedText | null;
  startsItem: boolean;
}

const WORD_AFTER = /^ \p{L}/u;
const ROW_NUMBER =
  /^(?:#?\d{1,3}[.):]?|(?:cue|item|q|lx|sq) ?#?\d{1,3}\w?[.):]?)\s+(?:[-–—|]\s+)?$/i;
const FIELD_SEPARATOR = /^\s*(?:$|[\t|(@,·•]|[-–—]\s)/;
const QUANTITY_BEFORE =
  /\b(?:room|suite|table|level|track|gate|channel|no|v|version|scene|rev)\.? $/i;
const TIME_PREPOSITION = /^(?:at|from|around) /i;
const DETAIL_LABEL =
  /^\W*(?:notes?|nb|comments?|details?|description|location|where|venue|address|duration|length|ends?|end time|finish|until)\b ?:/i;
const TIME_LABEL_BEFORE = /\b(?:start time|time|when|starts?)(?:: ?|(?<=\ttime)\t)$/i;
const AUXILIARY_AT_END = / (?:is|are|will be)(?= $)/;
const CALL_LABEL = /^(?:CALL(?: TIME)?|Call [Tt]ime):? $/;
const FROM_FIRST_DIGIT = /\d.*/;
const LABEL_COLON = /:\s*$/;
const LOWERCASE_WORD_AFTER = /^ \p{Ll}/u;
const BRACKET_BEFORE = /[([]\s*$/;
const BRACKET_AFTER = /^[)\]]/;
/** A time this far into a line is part of a paragraph. */
const LONGEST_SEARCHED_TEXT = 400;
const FEWEST_HEADER_BOXES = 3;

function isAddress(text: string, time: TimeMention): boolean {
  const isNumber = isBareNumber(time) || time.start?.notation === 'digits';
  return isNumber && STREET_ADDRESS.test(text.slice(time.startIndex, time.endIndex + 30));
}

function chooseTime(text: string): TimeMention | undefined {
  const times = findTimes(text).filter((time) => !isAddress(text, time));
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
      (!isBareNumber(time) || TIME_PREPOSITION.test(time.text)) &&
      !QUANTITY_BEFORE.test(text.slice(0, time.startIndex)) &&
      !(parseDuration(time.text) !== null && text.includes(`(${time.text}`)),
  );
  const certain = others.filter(isCertainTime);
  return certain.find((time) => hasDigit(time.text)) ?? certain[0] ?? others.at(-1);
}

function getPosition(before: string, after: string): TimePosition {
  const hasTitleAfter = hasLetterOrDigit(after) && parseDuration(after) === null;
  if (before === '') return hasTitleAfter ? 'leading' : 'alone';
  if (CALL_LABEL.test(before) && WORD_AFTER.test(after)) return 'leading';
  return !hasTitleAfter || FIELD_SEPARATOR.test(after) ? 'trailing' : 'inline';
}

function removeMarker(text: string): string {
  const labelled = parseLabelledValue(text);
  const isTimeLabel = labelled?.field === 'start' || labelled?.field === 'day';
  return isTimeLabel ? labelled.value : text.slice(getBullet(text).length);
}

/** Joins the text on both sides of a time. "Florist: 8am delivery" is one title, not two fields. */
function joinAroundTime(before: string, after: string, position: TimePosition): string {
  const subject = before.replace(AUXILIARY_AT_END, '');
  if (position === 'trailing') return `${subject}\t${after}`.trim();
  const isOnePhrase =
    LOWERCASE_WORD_AFTER.test(after) || (countWords(subject) === 1 && SUPPLIER.test(subject));
  return `${isOnePhrase ? subject.replace(LABEL_COLON, '') : subject} ${after}`.trim();
}

function findTimedText(lineText: string): TimedText | null {
  if (DETAIL_LABEL.test(lineText)) return null;
  const dated = extractLeadingDay(removeMarker(lineText));
  const text = dated.text.trim();
  const time = chooseTime(text.slice(0, LONGEST_SEARCHED_TEXT));
  if (!time) return null;

  const prefix = text
    .slice(0, time.startIndex)
    .replace(BRACKET_BEFORE, '')
    .replace(TIME_LABEL_BEFORE, '');
  const before = ROW_NUMBER.test(prefix) || !hasWord(prefix) ? '' : prefix;
  const after = text.slice(time.endIndex).replace(BRACKET_AFTER, '');
  const position = getPosition(before, after);
  const isRejected =
    position === 'leading'
      ? !hasWord(after)
      : METADATA.test(lineText) ||
        CONTACT_DETAILS.test(before) ||
        (isBareNumber(time) && position === 'alone');
  if (isRejected) return null;
  const rest = joinAroundTime(before, after, position);
  const field = dated.day ? { day: dated.day, text: rest } : extractDayField(rest);
  return { time, position, day: field.day, rest: field.text };
}

/** True for a line of the boxes above a call sheet's schedule, one of which gives the sunrise. */
function isInHeaderBoxes({ spans }: Line): boolean {
  return (
    spans.length >= FEWEST_HEADER_BOXES &&
    spans.some(({ text }) => hasDigit(text) && ALMANAC.test(text.replace(FROM_FIRST_DIGIT, '')))
  );
}

/** Finds the time that each line would have as an item. */
export function classifyLines(sourceLines: Line[]): ListLine[] {
  const lines = splitRepeatedItems(splitRunOnLines(joinSplitRanges(sourceLines)));
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    const isWrapped =
      previous && endsMidSentence(previous.text) && getLineGap(previous, line) < PARAGRAPH_GAP;
    const timed = isWrapped || isInHeaderBoxes(line) ? null : findTimedText(line.text);
    return { ...line, timed, startsItem: false };
  });
}
