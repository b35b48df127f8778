import type { DayMention } from '../language/days';
import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import {
  endsMidSentence,
  getBullet,
  hasDigit,
  hasLetterOrDigit,
  hasWord,
} from '../language/phrases';
import { findTimes, isBareNumber, isCertainTime, type TimeMention } from '../language/times';
import { CONTACT_DETAILS, METADATA, STREET_ADDRESS } from '../language/vocabulary';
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
const BRACKET_BEFORE = /[([]\s*$/;
const BRACKET_AFTER = /^[)\]]/;
/** A time this far into a line is part of a paragraph. */
const LONGEST_SEARCHED_TEXT = 400;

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
  return !hasTitleAfter || FIELD_SEPARATOR.test(after) ? 'trailing' : 'inline';
}

function removeMarker(text: string): string {
  const labelled = parseLabelledValue(text);
  const isTimeLabel = labelled?.field === 'start' || labelled?.field === 'day';
  return isTimeLabel ? labelled.value : text.slice(getBullet(text).length);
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
  const rest = [before.replace(AUXILIARY_AT_END, ''), after]
    .join(position === 'trailing' ? '\t' : ' ')
    .trim();
  const field = dated.day ? { day: dated.day, text: rest } : extractDayField(rest);
  return { time, position, day: field.day, rest: field.text };
}

/** Finds the time that each line would have as an item. */
export function classifyLines(sourceLines: Line[]): ListLine[] {
  const lines = splitRepeatedItems(splitRunOnLines(joinSplitRanges(sourceLines)));
  return lines.map((line, index) => {
    const previous = lines[index - 1];
    const isWrapped =
      previous && endsMidSentence(previous.text) && getLineGap(previous, line) < PARAGRAPH_GAP;
    return { ...line, timed: isWrapped ? null : findTimedText(line.text), startsItem: false };
  });
}
