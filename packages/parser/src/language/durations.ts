import { getMedian } from '../statistics';

const HOURS = String.raw`(?<hours>\d{1,2}(?:[.,]\d{1,2})?) ?(?:hours?|hrs?|h)`;
const MINUTE_UNIT = String.raw` ?(?:minutes?|mins?|m|['’′])`;
const AMOUNT = String.raw`(?:${HOURS}(?:,? ?(?:and )?(?<extraMinutes>\d{1,2})(?:${MINUTE_UNIT})?)?|(?<minutes>\d{1,3})${MINUTE_UNIT})\.?`;
const QUALIFIER = String.raw`(?:(?:duration|length|allow|for|approx\.?|est\.?|about|~):? ?)*`;
const WHOLE_DURATION = new RegExp(String.raw`^[-–—|·•,]?\s*[([]?${QUALIFIER}${AMOUNT}[)\]]?$`, 'i');
const DURATION_IN_TITLE = new RegExp(
  [
    String.raw`[([][^()[\]]{2,24}[)\]]`,
    String.raw`(?<=\s[-–—|·•/]\s|,\s|\s(?=for \d))[^-–—|·•,]{2,24}$`,
    String.raw`^[^-–—|·•:]{2,16}(?=\s[-–—|·•]\s|:\s)`,
  ].join('|'),
  'g',
);
const COLON_DURATION = /^(?<first>\d{0,2}):(?<second>\d\d)(?::\d\d)?$/;
const PRIME_DURATION = /^(?<minutes>\d{1,3})['’′] ?(?<seconds>\d\d)(?:["”]|['′]{2})?$/;
const PLAIN_NUMBER = /^\d{1,3}(?:[.,]\d+)?$/;

function parseDecimal(text: string | undefined): number {
  return Number(text?.replace(',', '.') ?? 0);
}

/** Returns the minutes of a text that is only a duration with a unit, such as `(1h 30m)`. */
export function parseDuration(text: string): number | null {
  const groups = WHOLE_DURATION.exec(text.trim())?.groups;
  if (!groups) return null;
  return Math.round(
    parseDecimal(groups.hours) * 60 + parseDecimal(groups.extraMinutes ?? groups.minutes),
  );
}

/** Separates a duration that brackets or punctuation set apart from the rest of `title`. */
export function extractDuration(title: string): { title: string; minutes: number | null } {
  for (const match of title.matchAll(DURATION_IN_TITLE)) {
    const minutes = parseDuration(match[0]);
    if (minutes !== null) return { title: title.replace(match[0], ' '), minutes };
  }
  return { title, minutes: null };
}

/** How a column writes durations that have no unit: `45`, `1.5`, `1:30` or `05:00` for 5 minutes. */
export type DurationUnit = 'minutes' | 'hours' | 'hoursAndMinutes' | 'minutesAndSeconds';

const HOURS_HEADER = /\b(?:hours|hrs?|h)\b/i;
const LONGEST_PLAUSIBLE_HOURS = 9;
const MOST_OVERLAPPING_ROWS = 15;

/** `usualInterval`, the median minutes between the starts of rows, settles what `header` does not. */
export function detectDurationUnit(
  header: string,
  cells: string[],
  usualInterval: number,
): DurationUnit {
  const clocks = cells.filter((cell) => COLON_DURATION.test(cell));
  if (clocks.length === 0) return HOURS_HEADER.test(header) ? 'hours' : 'minutes';
  const firstNumbers = clocks.map((cell) => Number(cell.split(':')[0]));
  const hasSeconds =
    Math.max(...firstNumbers) > LONGEST_PLAUSIBLE_HOURS ||
    (usualInterval > 0 && getMedian(firstNumbers) * 60 > usualInterval * MOST_OVERLAPPING_ROWS);
  return hasSeconds ? 'minutesAndSeconds' : 'hoursAndMinutes';
}

export function parseDurationCell(cell: string, unit: DurationUnit): number | null {
  if (PLAIN_NUMBER.test(cell)) return Math.round(parseDecimal(cell) * (unit === 'hours' ? 60 : 1));
  const primed = PRIME_DURATION.exec(cell)?.groups;
  if (primed) return Math.round(Number(primed.minutes) + Number(primed.seconds) / 60);
  const groups = COLON_DURATION.exec(cell)?.groups;
  if (!groups) return parseDuration(cell);
  const total = Number(groups.first) * 60 + Number(groups.second);
  return unit === 'minutesAndSeconds' ? Math.round(total / 60) : total;
}
