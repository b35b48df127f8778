import type { ClockMatch } from './clocks';

const HOUR_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const HOUR_WORD = HOUR_WORDS.join('|');
const MINUTES_BY_PHRASE: Record<string, number> = {
  'quarter to': -15,
  'quarter past': 15,
  'quarter after': 15,
  'half past': 30,
  'half after': 30,
  half: 30,
  fifteen: 15,
  thirty: 30,
  'forty five': 45,
};
const FRACTION_FIRST = String.raw`(?<fraction>quarter (?:to|past|after)|half[ -](?:past|after)|half(?= [a-z])|(?<=^|at )half) (?<nextHour>${HOUR_WORD}|1[0-2]|[1-9])(?: o['’]?clock)?`;
const HOUR_FIRST = String.raw`(?<hour>${HOUR_WORD})[ -](?:o['’]? ?clock|(?<minutes>fifteen|thirty|forty[ -]five))`;
const PART_OF_DAY = String.raw`(?: in the (?<partOfDay>morning|afternoon|evening)| ?(?<meridiem>[ap])\.?m\b\.?)?`;
const SPOKEN_CLOCK = new RegExp(
  String.raw`\b(?:${FRACTION_FIRST}|${HOUR_FIRST})${PART_OF_DAY}(?!\w|[:.]\d)`,
  'gi',
);
/** One plain search rules out most lines. */
const MAY_HAVE_SPOKEN_CLOCK = /half|quarter|clock|fifteen|thirty|forty/i;

/** Finds the times that `text` gives in words, such as "half past three" and "two o'clock". */
export function findSpokenClocks(text: string): ClockMatch[] {
  if (!MAY_HAVE_SPOKEN_CLOCK.test(text)) return [];
  return [...text.matchAll(SPOKEN_CLOCK)].map(({ 0: matched, index, groups = {} }) => {
    const hourText = (groups.hour ?? groups.nextHour ?? '').toLowerCase();
    const namedHour = Number(hourText) || HOUR_WORDS.indexOf(hourText) + 1;
    const phrase = (groups.fraction ?? groups.minutes ?? '').toLowerCase().replace('-', ' ');
    const minutes = namedHour * 60 + (MINUTES_BY_PHRASE[phrase] ?? 0);
    const period = (groups.partOfDay ?? groups.meridiem)?.toLowerCase();
    const isMorning = period === 'morning' || period === 'a';
    return {
      clock: {
        hour: Math.floor(minutes / 60) || 12,
        minute: minutes % 60,
        meridiem: period === undefined ? null : isMorning ? 'am' : 'pm',
        hasLeadingZero: false,
        notation: 'explicit',
      },
      startIndex: index,
      endIndex: index + matched.length,
    };
  });
}
