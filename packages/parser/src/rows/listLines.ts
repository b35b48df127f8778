import { getShortestInterval } from '../language/clocks';
import { type DayMention, findDay } from '../language/days';
import { parseDuration } from '../language/durations';
import { parseLabelledValue } from '../language/fieldNames';
import {
  countWords,
  endsMidSentence,
  hasDigit,
  hasLetterOrDigit,
  hasWord,
} from '../language/phrases';
import { findLeadingTime, isBareNumber, type TimeMention } from '../language/times';
import { ALMANAC, CONTACT_DETAILS, METADATA, SUPPLIER } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import type { Line } from '../layout/types';
import { joinSplitRanges } from './joinSplitRanges';
import { extractDayField } from './lineDays';
import { removeBoilerplate } from './removeBoilerplate';
import { splitAtTime, type TimeSplit, WORD_AFTER } from './splitAtTime';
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
  boilerplate: string;
}

export interface ListLine extends Line {
  timed: TimedText | null;
  startsItem: boolean;
}

const FIELD_SEPARATOR = /^\s*(?:$|[\t|(@,·•]|[-–—]\s)/;
const LEADING_SEPARATOR = /^[\s|·•–—-]+/;
const FIELD_BOUNDARY = /[\t|·•]| [-–—] /;
const AUXILIARY_AT_END = / (?:is|are|will be)(?= $)/;
const CALL_LABEL = /^(?:CALL(?: TIME)?|Call [Tt]ime):? $/;
const FROM_FIRST_DIGIT = /\d.*/;
const LABEL_COLON = /:\s*$/;
const LOWERCASE_WORD_AFTER = /^ \p{Ll}/u;
const CAPITALIZED_TITLE = /^[^.\p{L}]*\p{Lu}/u;
/** The rest of a heading such as "3pm hour". */
const HOUR_HEADING = /^ hour\W*$/i;
const STARTS_WITH_LETTER = /^\p{L}/u;
const LONGEST_STEP_MINUTES = 3 * 60;
const FEWEST_HEADER_BOXES = 3;

function isOnlyLocation(text: string): boolean {
  const labelled = parseLabelledValue(text.replace(LEADING_SEPARATOR, ''));
  return labelled?.field === 'location' && !FIELD_BOUNDARY.test(labelled.value);
}

function getPosition(before: string, after: string): TimePosition {
  const hasTitleAfter =
    hasLetterOrDigit(after) &&
    parseDuration(after) === null &&
    (before !== '' || !isOnlyLocation(after));
  if (before === '') return hasTitleAfter ? 'leading' : 'alone';
  if (CALL_LABEL.test(before) && WORD_AFTER.test(after)) return 'leading';
  return !hasTitleAfter || FIELD_SEPARATOR.test(after) ? 'trailing' : 'inline';
}

/** Joins the text on both sides of a time. "Florist: 8am delivery" is one title, not two fields. */
function joinAroundTime(before: string, after: string, position: TimePosition): string {
  const subject = before.replace(AUXILIARY_AT_END, '');
  if (position === 'trailing') return `${subject}\t${after}`.trim();
  const isOnePhrase =
    LOWERCASE_WORD_AFTER.test(after) || (countWords(subject) === 1 && SUPPLIER.test(subject));
  return `${isOnePhrase ? subject.replace(LABEL_COLON, '') : subject} ${after}`.trim();
}

/** True for "Updated 4pm" and "Plan issued 3 May, 4pm", and not for "Radios issued 7am". */
function isMetadata(text: string): boolean {
  const index = text.search(METADATA);
  return (
    index !== -1 &&
    (countWords(text.slice(0, index)) === 0 || /hours/i.test(text) || findDay(text) !== null)
  );
}

function createTimedText(lineText: string, split: TimeSplit): TimedText | null {
  const { before, time, after, day, boilerplate } = split;
  const position = getPosition(before, after);
  const isRejected =
    position === 'leading'
      ? !hasWord(after) || HOUR_HEADING.test(after)
      : isMetadata(lineText) ||
        CONTACT_DETAILS.test(before) ||
        (isBareNumber(time) && position === 'alone');
  if (isRejected) return null;
  const rest = joinAroundTime(before, after, position);
  const field = day ? { day, text: rest } : extractDayField(rest);
  return { time, position, day: field.day, rest: field.text, boilerplate };
}

/** True for a line of the boxes above a call sheet's schedule, one of which gives the sunrise. */
function isInHeaderBoxes({ spans }: Line): boolean {
  return (
    spans.length >= FEWEST_HEADER_BOXES &&
    spans.some(({ text }) => hasDigit(text) && ALMANAC.test(text.replace(FROM_FIRST_DIGIT, '')))
  );
}

/** True when the time that `line` starts with belongs to the sentence of the line `above`. */
function continuesSentence(above: Line | undefined, line: Line): boolean {
  if (!above || !endsMidSentence(above.text) || getLineGap(above, line) >= PARAGRAPH_GAP)
    return false;
  const time = findLeadingTime(line.text);
  return !time || !(time.end || CAPITALIZED_TITLE.test(line.text.slice(time.endIndex)));
}

/** True for "Sunday Drivers 5pm" shortly after the row `above`, unlike "Sunday brunch 10am". */
function isWeekdayInTitle(split?: TimeSplit | null, above?: TimeSplit | null): boolean {
  const [start, aboveStart] = [split?.time.start, above?.time.start];
  if (!split?.day || split.day.dates.length > 0 || above?.day || !start || !aboveStart)
    return false;
  return (
    STARTS_WITH_LETTER.test(split.before) &&
    getShortestInterval(aboveStart, start) <= LONGEST_STEP_MINUTES
  );
}

/** Finds the time that each line would have as an item. */
export function classifyLines(sourceLines: Line[]): ListLine[] {
  const lines = splitRepeatedItems(splitRunOnLines(joinSplitRanges(sourceLines)));
  const splits = lines.map((line, index) => {
    const isRow = !continuesSentence(lines[index - 1], line) && !isInHeaderBoxes(line);
    return isRow ? splitAtTime(line.text) : null;
  });
  const trimmedSplits = removeBoilerplate(
    lines.map(({ text }, index) =>
      isWeekdayInTitle(splits[index], splits[index - 1])
        ? splitAtTime(text, { readsDay: false })
        : (splits[index] ?? null),
    ),
  );
  return lines.map((line, index) => {
    const split = trimmedSplits[index];
    return { ...line, timed: split ? createTimedText(line.text, split) : null, startsItem: false };
  });
}
