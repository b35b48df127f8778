import { countWords, hasLetterOrDigit, hasWord, isUpperCase } from './phrases';
import { METADATA } from './vocabulary';

export interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

/** What a text says about a day. */
export interface DayMention {
  /** Two readings for a numeric date such as 03/06/27, day first and month first. */
  dates: DateParts[];
  /** 0 is Sunday. */
  weekday: number | null;
  /** The 2 of "Day 2". */
  dayNumber: number | null;
  /** 1 for "the next day". */
  daysAfterPrevious: number | null;
  startIndex: number;
  endIndex: number;
}

const LOCALES = ['en', 'fr', 'de', 'es', 'it', 'nl'];
const NUMBER_WORDS = ['zero', 'one', 'two', 'three', 'four', 'five', 'six', 'seven'];

/** Maps each name of `dates`, in every locale and abbreviated in English, to the date's index. */
function indexNames(field: 'month' | 'weekday', dates: number[]): Map<string, number> {
  const formats = [
    ...LOCALES.map(
      (locale) => new Intl.DateTimeFormat(locale, { [field]: 'long', timeZone: 'UTC' }),
    ),
    new Intl.DateTimeFormat('en', { [field]: 'short', timeZone: 'UTC' }),
  ];
  return new Map(
    formats.flatMap((format) =>
      dates.map((date, index) => [format.format(date).toLowerCase(), index] as const),
    ),
  );
}

const MONTHS = indexNames(
  'month',
  Array.from({ length: 12 }, (_, index) => Date.UTC(2023, index)),
).set('sept', 8);
// 1 January 2023 was a Sunday.
const WEEKDAYS = indexNames(
  'weekday',
  Array.from({ length: 7 }, (_, index) => Date.UTC(2023, 0, 1 + index)),
)
  .set('tues', 2)
  .set('weds', 3)
  .set('thur', 4)
  .set('thurs', 4);

const MONTH = `(?:${[...MONTHS.keys()].join('|')})(?!\\p{L})\\.?`;
const WEEKDAY = `(?<weekday>${[...WEEKDAYS.keys()].join('|')})(?![\\p{L}'’])\\.?`;
const ORDINAL = '(?:st|nd|rd|th|er)';
const NOT_A_TIME = String.raw`(?![\d:]|\.\d| ?[ap]\.?m\b|h)`;
const YEAR = String.raw`(?:(?:,? |-| de )(?<year>20[2-9]\d)(?![\d:]))?`;
const DATE_PATTERNS = [
  String.raw`(?<year>20\d\d)[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?:T(?=\d))?`,
  String.raw`(?<first>\d\d?)(?<separator> ?[./] ?|-)(?<second>\d\d?)\k<separator>(?<year>20\d\d|\d\d)(?![\d:]|\.\d| ?[ap]m)`,
  String.raw`(?<day>\d\d?)${ORDINAL}?(?: ?[-–&] ?\d\d?${ORDINAL}?)?\.?[ -]?(?:of |de )?(?<monthName>${MONTH})(?:-(?<shortYear>\d\d)\b)?${YEAR}`,
  String.raw`(?<monthName>${MONTH}) ?(?<day>\d\d?)${ORDINAL}?${NOT_A_TIME}(?:[-–]\d\d?(?=,))?${YEAR}`,
  String.raw`(?<first>\d\d?)/(?<second>\d\d?)(?![\d/]| ?(?:pages?|pgs?|hours?))`,
].map((pattern) => new RegExp(String.raw`(?<![\p{L}\d:./])${pattern}`, 'iu'));
const WEEKDAY_PATTERN = new RegExp(
  String.raw`(?<!\p{L})${WEEKDAY}(?: (?:the )?\d\d?${ORDINAL})?`,
  'iu',
);
const DAY_NUMBER = new RegExp(
  String.raw`\b(?:day|jour|tag|día) ?#?(?<number>\d\d?|${NUMBER_WORDS.join('|')})\b(?![:.]\d)(?: of \d+)?`,
  'i',
);
const NEXT_DAY =
  /\b(?:the )?(?:(?:next|following) (?:day|morning)|(?:day|morning) after|lendemain)\b/i;
/** One search rules out most lines, which spares them the eight searches for the parts. */
const MAY_MENTION_DAY = new RegExp(
  String.raw`\d ?[./-] ?\d|day|jour|tag|día|morning|lendemain|${[...MONTHS.keys(), ...WEEKDAYS.keys()].join('|')}`,
  'i',
);
const JOINER = /^[\s,.:|/()–—-]*(?:the |le |den )?$/i;
const STARTS_WITH_SEPARATOR = /^\s*(?:[-–—:|·•/(,]|\t|$)|^ (?:morning|afternoon|evening|night)$/i;
const ENDS_WITH_SEPARATOR = /(?:[-–—:|·•/(,]\s*|\t)$/;
const LONGEST_HEADING_WORDS = 12;

function listDateReadings(groups: Record<string, string | undefined>): DateParts[] {
  const yearText = groups.year ?? groups.shortYear;
  const year = yearText ? 2000 + (Number(yearText) % 100) : null;
  const monthIndex = MONTHS.get(groups.monthName?.toLowerCase().replace('.', '') ?? '');
  const month = monthIndex === undefined ? Number(groups.month) : monthIndex + 1;
  const readings = groups.first
    ? [
        { year, day: Number(groups.first), month: Number(groups.second) },
        { year, day: Number(groups.second), month: Number(groups.first) },
      ]
    : [{ year, day: Number(groups.day), month }];
  return readings.filter(
    (date) => date.month >= 1 && date.month <= 12 && date.day >= 1 && date.day <= 31,
  );
}

function findDate(text: string): RegExpExecArray | undefined {
  return DATE_PATTERNS.map((pattern) => pattern.exec(text))
    .filter((match) => match !== null)
    .filter((match) => listDateReadings(match.groups ?? {}).length > 0)
    .sort((left, right) => left.index - right.index)[0];
}

/** Finds the first mention of a day: adjacent parts such as "Day 2 - Friday 19 March" are one. */
export function findDay(text: string): DayMention | null {
  if (!MAY_MENTION_DAY.test(text)) return null;
  const date = findDate(text);
  const weekday = WEEKDAY_PATTERN.exec(text);
  const dayNumber = DAY_NUMBER.exec(text);
  const nextDay = NEXT_DAY.exec(text);
  const parts = [date, weekday, dayNumber, nextDay]
    .filter((match) => match !== null && match !== undefined)
    .sort((left, right) => left.index - right.index);
  const [first] = parts;
  if (!first) return null;

  let endIndex = first.index;
  const adjacentParts = parts.filter((part) => {
    if (!JOINER.test(text.slice(endIndex, part.index))) return false;
    endIndex = Math.max(endIndex, part.index + part[0].length);
    return true;
  });
  const number = dayNumber?.groups?.number?.toLowerCase();
  return {
    dates:
      date && (adjacentParts.includes(date) || !weekday) ? listDateReadings(date.groups ?? {}) : [],
    weekday: WEEKDAYS.get(weekday?.groups?.weekday?.toLowerCase() ?? '') ?? null,
    dayNumber: number ? Number(number) || Math.max(0, NUMBER_WORDS.indexOf(number)) : null,
    daysAfterPrevious: nextDay ? 1 : null,
    startIndex: first.index,
    endIndex,
  };
}

const FRACTION = /^\d\d?\/\d\d?$/;

export function isFraction(text: string): boolean {
  return FRACTION.test(text);
}

/** With no weekday or year, 2/8 may as well be a fraction or a page number. */
export function mayBeFraction(text: string, day: DayMention): boolean {
  return isFraction(text.slice(day.startIndex, day.endIndex));
}

/** Returns the day that `text` announces, or null when it only refers to one in passing. */
export function findDayHeading(text: string): DayMention | null {
  const day = findAnnouncedDay(text);
  return day && !mayBeFraction(text, day) ? day : null;
}

/** Returns the day of a heading such as "Rehearsal - 6/12", whose date may be a fraction. */
export function findShortDateHeading(text: string): DayMention | null {
  const day = findAnnouncedDay(text);
  return day && mayBeFraction(text, day) && hasWord(text) ? day : null;
}

function findAnnouncedDay(text: string): DayMention | null {
  if (countWords(text) > LONGEST_HEADING_WORDS || METADATA.test(text)) return null;
  const day = findDay(text);
  if (!day) return null;
  const before = text.slice(0, day.startIndex);
  const after = text.slice(day.endIndex);
  const isFullDate = day.dates.length > 0 && day.weekday !== null;
  if (!hasLetterOrDigit(before)) {
    const isSetApart = STARTS_WITH_SEPARATOR.test(after) || !hasLetterOrDigit(after);
    const isNumbered = day.dates.length > 0 || day.dayNumber !== null;
    const isShortTitle =
      countWords(text) <= 3 && text.slice(day.startIndex, day.endIndex).length > 5;
    return isSetApart || isNumbered || isShortTitle || isUpperCase(text) ? day : null;
  }
  if (hasLetterOrDigit(after) && !STARTS_WITH_SEPARATOR.test(after)) return null;
  const isShortLabel = countWords(before) <= 2 && (isFullDate || day.dayNumber !== null);
  return ENDS_WITH_SEPARATOR.test(before) || isShortLabel || isUpperCase(text) ? day : null;
}
