import { getPairs, getShare } from '../statistics';
import { findSpokenClocks } from './spokenClocks';

/** From the most to the least certain to be a time: `2pm`, `2:30`, `2.30`, `1430`, `2`. */
export type Notation = 'explicit' | 'colon' | 'dot' | 'digits' | 'bare';

/** A time of day as written, before morning or afternoon is inferred. */
export interface Clock {
  hour: number;
  minute: number;
  meridiem: 'am' | 'pm' | null;
  hasLeadingZero: boolean;
  notation: Notation;
}

export interface ClockMatch {
  clock: Clock;
  startIndex: number;
  endIndex: number;
}

export const MINUTES_PER_DAY = 1440;
export const NOON = 720;

const NOT_INSIDE_WORD_OR_NUMBER = String.raw`(?<![\p{L}\d$£€#]|\d[:.,/]|\bT[-+])`;
const NAMED_HOUR = String.raw`(?:12(?:[:.]00)? ?)?(?<name>noon|midday|midnight|minuit|(?<=12(?:[:.]00)? ?)(?:nn|mn))`;
const DIGITS = String.raw`(?<prefix>kl\.? ?|ore )?(?<hour>\d{1,2})(?:(?<separator> ?:(?: (?!\d\d[:.]\d))?|[.;hu]| h |-(?=(?:00|1[3-9]|[2-5]\d) ?[ap]\.?m))(?<minute>\d\d)(?::\d\d)?|(?<packedMinute>\d\d))?`;
const MERIDIEM = String.raw`\.? ?(?<meridiem>[ap])\.? ?m\.?|(?<letter>[ap])`;
const UNIT = String.raw` ?(?<unit>hs|(?<=h\d\d)min|h(?! \d\d? ?m(?:ins?)?\b)|uhr|uur|o['’]?clock)|(?<=\d\d[:.]?\d\d) ?(?<hours>hrs?|hours)`;
const END_OF_TOKEN = String.raw`(?=ish\b|(?![\p{L}\d%°]|(?<=\d)[.:/,]\d))`;
const CLOCK = new RegExp(
  `${NOT_INSIDE_WORD_OR_NUMBER}(?:${NAMED_HOUR}|${DIGITS}(?:${MERIDIEM}|${UNIT})?)${END_OF_TOKEN}`,
  'giu',
);
/** One plain search rules out most titles. */
const MAY_HAVE_CLOCK = /\d|noon|mid|minuit/i;
/** French and Dutch write 14h30 and 14u30. */
const HOUR_LETTER = /[hu]/i;
const ONLY_MERIDIEM = /^[ap]\.?m\.?$/i;
const MIDNIGHT = /^(midnight|minuit|mn)$/i;
/** Broadcast and club sheets count on past midnight: 25:30 is 01:30. */
const LAST_HOUR = 27;
const FEWEST_DESCENDING_CLOCKS = 4;

type ClockGroups = Record<string, string | undefined>;

function getNotation(groups: ClockGroups): Notation {
  if (groups.meridiem ?? groups.letter ?? groups.unit ?? groups.hours ?? groups.prefix)
    return 'explicit';
  if (HOUR_LETTER.test(groups.separator ?? '')) return 'explicit';
  if (groups.separator) return groups.separator === '.' ? 'dot' : 'colon';
  return groups.packedMinute ? 'digits' : 'bare';
}

function createClock(groups: ClockGroups): Clock | null {
  if (groups.name) {
    const meridiem = MIDNIGHT.test(groups.name) ? 'am' : 'pm';
    return { hour: 12, minute: 0, meridiem, hasLeadingZero: false, notation: 'explicit' };
  }
  const hour = Number(groups.hour);
  const minute = Number(groups.minute ?? groups.packedMinute ?? 0);
  const notation = getNotation(groups);
  if (minute > 59 || hour > (notation === 'colon' ? LAST_HOUR : 24)) return null;
  if (groups.letter && hour > 12) return null;
  const letter = (groups.meridiem ?? groups.letter)?.toLowerCase();
  const meridiem = letter === undefined || hour > 12 ? null : letter === 'a' ? 'am' : 'pm';
  return { hour, minute, meridiem, hasLeadingZero: groups.hour?.[0] === '0', notation };
}

/** Finds everything in `text` that could be a time of day, plain numbers included. */
export function findClocks(text: string): ClockMatch[] {
  const matches = findSpokenClocks(text);
  if (!MAY_HAVE_CLOCK.test(text)) return matches;
  for (const match of text.matchAll(CLOCK)) {
    const clock = createClock(match.groups ?? {});
    if (clock) {
      matches.push({ clock, startIndex: match.index, endIndex: match.index + match[0].length });
    }
  }
  return matches.sort((left, right) => left.startIndex - right.startIndex);
}

/** Returns the minutes after midnight that `clock` can mean: one, or morning and afternoon. */
export function listReadings({ hour, minute, meridiem }: Clock): number[] {
  const morning = (hour % 12) * 60 + minute;
  if (meridiem) return [meridiem === 'am' ? morning : morning + NOON];
  if (hour === 0 || hour > 12) return [(hour % 24) * 60 + minute];
  return [morning, morning + NOON];
}

/** Returns the minutes from `start` to the next time that the clock shows `end`. */
export function getForwardMinutes(start: number, end: number): number {
  return (end - start + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the fewest minutes that can pass from `start` to `end`. */
export function getShortestInterval(start: Clock, end: Clock): number {
  return Math.min(
    ...listReadings(start).flatMap((from) =>
      listReadings(end).map((to) => getForwardMinutes(from, to)),
    ),
  );
}

/** Returns the fewest minutes that can pass from each of `clocks` to the next. */
export function listIntervals(clocks: Clock[]): number[] {
  return getPairs(clocks).map(([start, end]) => getShortestInterval(start, end));
}

/** True when nearly all of `clocks` are shortly before the one above them. */
export function areDescending(clocks: Clock[]): boolean {
  const descendingShare = getShare(
    getPairs(clocks),
    ([above, below]) => getShortestInterval(below, above) < getShortestInterval(above, below),
  );
  return clocks.length >= FEWEST_DESCENDING_CLOCKS && descendingShare >= 0.8;
}

/** True when `text` is an am or pm and nothing else. */
export function isMeridiem(text: string): boolean {
  return ONLY_MERIDIEM.test(text);
}

export function formatMinutes(minutes: number): string {
  const hour = Math.floor(minutes / 60) % 24;
  return `${String(hour).padStart(2, '0')}:${String(minutes % 60).padStart(2, '0')}`;
}
