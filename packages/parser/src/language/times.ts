import { type Clock, type ClockMatch, findClocks, getShortestInterval } from './clocks';
import { hasLetterOrDigit } from './phrases';

/** A time, a range or a placeholder such as TBC, with the words that qualify it. */
export interface TimeMention {
  /** Null for a placeholder. */
  start: Clock | null;
  end: Clock | null;
  isApproximate: boolean;
  text: string;
  startIndex: number;
  endIndex: number;
}

const WORD = /\p{L}{2}/u;
const PLACEHOLDER =
  /(?:\btime:? )?(?:\bT\.?B\.?[ACD]\b\.?|\bto be (?:confirmed|announced|advised|decided|determined)\b|\?\?:\?\?|^\?{2,})/gi;
/** The remains of a time that was mistyped or misread, at the start of a row: `7:5pm`, `6:75`. */
const MALFORMED_TIME =
  /^(?:\d\d?[:;]\w{1,3}(?: ?[ap]m)?|(?:\S{0,5}\d\S{0,4}|[^\s\p{L}]{0,3})[ap]m|\S{1,2}pm|\S{1,2}: ?\w\w ?[ap]m)(?=\s+[-–—|*•]\s|\t|:? \p{Lu}|$)/u;
/** The same at the end of a row, as OCR reads old-style numerals: `s:ispm`, `mpm`. */
const MALFORMED_LAST_TIME = /(?<=[-–—~\t] ?)(?:\w\w?:\w\w ?[ap]m|\w{1,2}pm|[mnu]am)$/;
const TIME_ZONE = String.raw`(?:[ECMP][SD]?T|(?:A[ECWK]|NZ|[AHN])[SD]T|GMT|BST|UTC|[CEW]ES?T|(?:[GIJK]S|SG|HK|SAS)T)\b`;
const RANGE_CONNECTOR = new RegExp(
  String.raw`^(?:ish)?\s*(?:[-–—~〜→>=]{1,2}|to|until|till?|'til|thru|through|bis|tot|alle|às|à|a|[|,;]?\s*(?:ends?|finish)(?: time)?:?)\s*(?:~|approx\.? )?$`,
  'i',
);
const TIME_PREPOSITION = /^(?:at|from|around) /i;
const BETWEEN_BEFORE = /\bbetween $/i;
const ONLY_WHITESPACE = /^\s+$/;
const TIGHT_DASH = /^[-–—]$/;
const FIELD_END = /^(?:\s*$|\t|\s*[-–—:|)\]]\s)/;
const LOWERCASE_WORD = /^ \p{Ll}/u;
const CAPITALIZED_WORD = /^ \p{Lu}/u;
const STARTS_WITH_CAPITAL = /^\p{Lu}/u;
const QUALIFIER_BEFORE =
  /(?:(?:\b(?:at|from|by|between|a las|ab|um|von|van|dalle|das|de|à)|@) ?)?(?<approximate>(?:[~≈±]|\b(?:approx(?:imately)?\.?|around|about|circa|ca?\.|est\.?|roughly|vers|^after|^no later than)) ?)?$/i;
const QUALIFIER_AFTER = new RegExp(
  String.raw`^(?:(?<approximate>[- ]?ish\b|\?| ?\((?:approx\.?|approximately|ish|est\.?|tbc)\)| approx(?:imately)?\b\.?)| (?:sharp|prompt|onwards?)\b| ?[-–—] ?(?:\?+|tb[acd](?=:|\t| [-–—|] ))| ?(?:[-–—]|to|till?|until) ?(?:late|close|end|finish|onwards?)(?=\s*$|\t|\s*[-–—:|]|(?<=late) (?!night|lunch|check|bar|snack|arrival|show|supper))|\+(?!\d))*`,
  'i',
);
/** Of a time given in several zones, the first is the event's. */
const ZONE_AFTER = new RegExp(
  String.raw`^ \(?${TIME_ZONE}\)?(?: ?[/(|] ?[\d:.apmAPM –-]{3,22} ${TIME_ZONE}\)?)*`,
);
const UNIT_AFTER =
  /^[ -]?(?:min(?:ute)?s?|hours?|hrs?|secs?|seconds|guests(?! (?:arriv|seat|depart|leav))|pax|people|courses?|piece|km|miles?|x|€)(?![\p{L}])/iu;
/** The words before a time that a revision has replaced. */
const SUPERSEDED_BEFORE =
  /\b(?:was|previously|originally|instead of|not|(?:moved|changed) from):? $/i;
const NUMBERED_NOUN_BEFORE = /\b(?:part|act|set|session|round|scene|room|shuttle|bus|group) $/i;
const HIGHEST_PART_NUMBER = 5;
const LONGEST_PART_MINUTES = 3 * 60;
/** North American numbers, and any that start with 0 and end in groups of three or more digits. */
const PHONE_NUMBER =
  /(?:\(\d{3}\) ?|\b\d{3}-)\d{3}-\d{4}\b|\b[1-9]\d\d-0\d{3}\b|\b0\d{2,4} \d{3} \d{3,4}\b/;
/** The characters before the last group of "(555) 410-2200", and those of the whole number. */
const PHONE_PREFIX_LENGTH = 10;
const PHONE_NUMBER_LENGTH = 14;
const QUALIFIER_LENGTH = 24;

/** In "Set 1 - 8:15pm", the 1 numbers the set. In "Set 8 - 10pm", the 8 is its start. */
function isPartNumber(text: string, start: ClockMatch, end: ClockMatch): boolean {
  return (
    start.clock.notation === 'bare' &&
    start.clock.hour <= HIGHEST_PART_NUMBER &&
    NUMBERED_NOUN_BEFORE.test(getTextBefore(text, start)) &&
    getShortestInterval(start.clock, end.clock) > LONGEST_PART_MINUTES
  );
}

function isRange(text: string, start: ClockMatch, end: ClockMatch): boolean {
  const connector = text.slice(start.endIndex, end.startIndex);
  const rest = text.slice(end.endIndex);
  const { notation } = end.clock;
  if (ONLY_WHITESPACE.test(connector)) {
    return notation !== 'bare' && notation === start.clock.notation && !isNamedTitle(text, end);
  }
  if (connector === ' and ') return BETWEEN_BEFORE.test(getTextBefore(text, start));
  if (!RANGE_CONNECTOR.test(connector)) return false;
  if (TIGHT_DASH.test(connector)) return true;
  if (isPartNumber(text, start, end)) return false;
  // "3 - 4:30pm Drinks" is a range, "2pm - 3 course meal" and "11pm - Midnight snack" are not.
  if (notation === 'bare') {
    const isShortRange =
      !start.clock.meridiem && getShortestInterval(start.clock, end.clock) <= LONGEST_PART_MINUTES;
    return (
      FIELD_END.test(rest) || WORD.test(connector) || (isShortRange && CAPITALIZED_WORD.test(rest))
    );
  }
  if (notation === 'digits') return start.clock.notation === 'digits';
  // In "Look back at 2026 - 9:20am", the year is part of the title.
  if (start.clock.notation === 'digits' && WORD.test(getTextBefore(text, start))) return false;
  return !isNamedTitle(text, end);
}

function isNamedTitle(text: string, match: ClockMatch): boolean {
  return (
    STARTS_WITH_CAPITAL.test(text.charAt(match.startIndex)) &&
    LOWERCASE_WORD.test(text.slice(match.endIndex))
  );
}

function getTextBefore(text: string, { startIndex }: ClockMatch): string {
  return text.slice(Math.max(0, startIndex - QUALIFIER_LENGTH), startIndex);
}

function isInPhoneNumber(text: string, { startIndex }: ClockMatch): boolean {
  const context = text.slice(
    Math.max(0, startIndex - PHONE_PREFIX_LENGTH),
    startIndex + PHONE_NUMBER_LENGTH,
  );
  return PHONE_NUMBER.test(context);
}

function isTimeOfDay(text: string, match: ClockMatch): boolean {
  if (SUPERSEDED_BEFORE.test(getTextBefore(text, match))) return false;
  const { notation } = match.clock;
  if (notation === 'digits' && isInPhoneNumber(text, match)) return false;
  return (
    notation === 'explicit' || notation === 'colon' || !UNIT_AFTER.test(text.slice(match.endIndex))
  );
}

function createMention(text: string, start: ClockMatch, end: ClockMatch | null): TimeMention {
  const before = QUALIFIER_BEFORE.exec(getTextBefore(text, start));
  const zoneEndIndex = skipTimeZone(text, (end ?? start).endIndex);
  const after = QUALIFIER_AFTER.exec(text.slice(zoneEndIndex));
  const startIndex = start.startIndex - (before?.[0].length ?? 0);
  const endIndex = zoneEndIndex + (after?.[0].length ?? 0);
  return {
    start: start.clock,
    end: end?.clock ?? null,
    isApproximate: Boolean(before?.groups?.approximate ?? after?.groups?.approximate),
    text: text.slice(startIndex, endIndex),
    startIndex,
    endIndex,
  };
}

function skipTimeZone(text: string, index: number): number {
  return index + (ZONE_AFTER.exec(text.slice(index))?.[0].length ?? 0);
}

function createPlaceholder(match: RegExpExecArray): TimeMention {
  const endIndex = skipTimeZone(match.input, match.index + match[0].length);
  return {
    start: null,
    end: null,
    isApproximate: false,
    text: match.input.slice(match.index, endIndex),
    startIndex: match.index,
    endIndex,
  };
}

/** Finds the time mentions of `text` in order. Callers judge the doubtful notations by context. */
export function findTimes(text: string): TimeMention[] {
  const clocks = findClocks(text).filter((match) => isTimeOfDay(text, match));
  const mentions: TimeMention[] = [];

  for (const [index, start] of clocks.entries()) {
    if (start.startIndex < (mentions.at(-1)?.endIndex ?? 0)) continue;
    const next = clocks[index + 1];
    mentions.push(createMention(text, start, next && isRange(text, start, next) ? next : null));
  }
  const malformed = MALFORMED_TIME.exec(text);
  if (
    malformed &&
    !mentions.some((time) => time.startIndex < malformed[0].length && !isBareNumber(time))
  ) {
    return [createPlaceholder(malformed)];
  }
  const malformedLast = clocks.length === 0 && text.endsWith('m') && MALFORMED_LAST_TIME.exec(text);
  if (malformedLast) return [createPlaceholder(malformedLast)];
  if (text.search(PLACEHOLDER) === -1) return mentions;
  const placeholders = [...text.matchAll(PLACEHOLDER)].map(createPlaceholder);
  return [...mentions, ...placeholders].sort((a, b) => a.startIndex - b.startIndex);
}

/** True when the notation alone shows that `time` is no price, count or street number. */
export function isCertainTime({ start, end }: TimeMention): boolean {
  return [start, end].some(
    (clock) => clock?.notation === 'explicit' || clock?.notation === 'colon',
  );
}

export function hasPreposition({ text }: TimeMention): boolean {
  return TIME_PREPOSITION.test(text);
}

export function isBareNumber(time: TimeMention): boolean {
  return time.start?.notation === 'bare' && (time.end?.notation ?? 'bare') === 'bare';
}

/** Returns the time that `text` starts with, ignoring punctuation. A bare number is not one. */
export function findLeadingTime(text: string): TimeMention | null {
  const [time] = findTimes(text);
  if (!time || isBareNumber(time)) return null;
  return hasLetterOrDigit(text.slice(0, time.startIndex)) ? null : time;
}
