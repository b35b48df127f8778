import { addDays, countDaysBetween, LIMITS } from '@cuelight/domain';
import { type DayMention, findDay } from '../language/days';
import { METADATA } from '../language/vocabulary';
import { type Draft, type Entry, isDraft } from '../rows/types';
import { findMaximum } from '../statistics';

/** Consecutive rows under one day heading. */
export interface DaySection {
  dayOffset: number;
  drafts: Draft[];
  /** The drafts that follow a heading or other loose text, where a parallel track can start. */
  trackStarts: Set<Draft>;
}

interface CurrentDay {
  offset: number;
  date: string | null;
  weekday: number | null;
  dayNumber: number | null;
}

const SUBJECT = /^subject:/i;
/** When a note was edited or an e-mail was sent, which its app prints above the text. */
const MESSAGE_TIMESTAMP = /^(?:[^,]{6,14}|date: .{6,20}),? 20\d\d(?: at \d| \d\d?:\d\d:)/i;
const WRONG_WEEKDAY_PENALTY_DAYS = 200;

function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

/** Returns the reading of `mention` that agrees with its weekday and is nearest `referenceDate`. */
function resolveDate(mention: DayMention, referenceDate: string): string | null {
  const referenceYear = Number(referenceDate.slice(0, 4));
  const dates = mention.dates.flatMap(({ year, month, day }) =>
    (year ? [year] : [referenceYear, referenceYear + 1, referenceYear - 1])
      .map((candidateYear) => new Date(Date.UTC(candidateYear, month - 1, day)))
      .filter((date) => date.getUTCDate() === day)
      .map((date) => date.toISOString().slice(0, 10)),
  );
  const best = findMaximum(dates, (date) => {
    const days = countDaysBetween(referenceDate, date);
    const hasWrongWeekday = mention.weekday !== null && mention.weekday !== getWeekday(date);
    // A run sheet describes the future more often than the past.
    return -(days < 0 ? -3 * days : days) - (hasWrongWeekday ? WRONG_WEEKDAY_PENALTY_DAYS : 0);
  });
  return best ?? null;
}

/** The day of the first row, from the text above it. */
function resolveFirstDay(entries: Entry[], referenceDate: string): CurrentDay {
  const preamble = entries.filter(
    (entry) => !isDraft(entry) && !MESSAGE_TIMESTAMP.test(entry.text),
  );
  const headings = preamble.flatMap((entry) => (entry.kind === 'day' ? entry.day : []));
  const remarks = preamble.flatMap((entry) =>
    entry.kind === 'text' && (!METADATA.test(entry.text) || SUBJECT.test(entry.text))
      ? (findDay(entry.text) ?? [])
      : [],
  );
  const heading = headings.at(-1);
  const last = preamble.at(-1);
  // A letter's own date has no weekday and is not directly above the rows.
  const dated = findMaximum(
    [...headings.toReversed(), ...remarks].filter((day) => day.dates.length > 0),
    (day) =>
      Number(
        day.weekday !== null ||
          (last?.kind === 'day' && last.day === day) ||
          resolveDate(day, referenceDate) === referenceDate,
      ),
  );
  let date = dated ? resolveDate(dated, referenceDate) : null;
  if (date && heading && heading !== dated && heading.weekday !== null) {
    // "Friday" under a title dated Saturday is the day before.
    date = addDays(date, ((heading.weekday - getWeekday(date) + 10) % 7) - 3);
  }
  const weekday = date ? getWeekday(date) : (heading?.weekday ?? null);
  return { offset: 0, date, weekday, dayNumber: heading?.dayNumber ?? null };
}

/** A sheet's only date can follow a row, as when it is centred above several columns. */
function findMisplacedDate(entries: Entry[]): Entry[] {
  const days = entries.filter((entry) => entry.kind === 'day');
  const [heading] = days;
  if (!heading || days.length > 1 || heading.day.dates.length === 0) return [];
  const laterRowCount = entries.slice(entries.indexOf(heading)).filter(isDraft).length;
  return heading.text !== '' && laterRowCount > entries.filter(isDraft).length / 2 ? days : [];
}

function countDaysTo(mention: DayMention, current: CurrentDay, referenceDate: string): number {
  const date = resolveDate(mention, current.date ?? referenceDate);
  if (date && current.date) return countDaysBetween(current.date, date);
  if (mention.dayNumber !== null && current.dayNumber !== null) {
    return mention.dayNumber - current.dayNumber;
  }
  const weekday = date ? getWeekday(date) : mention.weekday;
  if (weekday !== null && current.weekday !== null) {
    const days = (weekday - current.weekday + 7) % 7;
    // A sheet sorted by supplier returns to days that it has already covered.
    return days >= 4 && current.offset + days - 7 >= 0 ? days - 7 : days;
  }
  if (mention.dayNumber !== null) return mention.dayNumber - 1 - current.offset;
  return 1;
}

function advanceDay(mention: DayMention, current: CurrentDay, referenceDate: string): CurrentDay {
  const days = countDaysTo(mention, current, referenceDate);
  const date = current.date ? addDays(current.date, days) : resolveDate(mention, referenceDate);
  return {
    offset: current.offset + days,
    date,
    weekday: date
      ? getWeekday(date)
      : (mention.weekday ?? (current.weekday === null ? null : (current.weekday + days + 700) % 7)),
    dayNumber: mention.dayNumber ?? (current.dayNumber === null ? null : current.dayNumber + days),
  };
}

/** Groups the rows by day. Offset 0 is the earliest day, and `startDate` is its date if stated. */
export function resolveDays(
  entries: Entry[],
  referenceDate: string,
): { sections: DaySection[]; startDate: string | null } {
  const firstIndex = entries.findIndex(isDraft);
  const preamble = entries.slice(0, firstIndex);
  let current = resolveFirstDay(preamble, referenceDate);
  if (current.weekday === null && current.dayNumber === null) {
    current = resolveFirstDay(
      [...preamble, ...findMisplacedDate(entries.slice(firstIndex))],
      referenceDate,
    );
  }
  let lastUsed = current;
  const sections: DaySection[] = [];
  let followsText = false;
  for (const entry of entries.slice(firstIndex)) {
    if (entry.kind === 'day') {
      const next = advanceDay(entry.day, current, referenceDate);
      // A heading dated months away is a deadline or a misreading. A row's own date is trusted.
      const isRemote = Math.abs(next.offset - current.offset) > 2 * LIMITS.daysPerJob;
      if (!isRemote || entry.text === '') current = next;
    }
    if (!isDraft(entry)) {
      followsText ||= entry.kind === 'text' || entry.text !== '';
      continue;
    }
    if (sections.at(-1)?.dayOffset !== current.offset) {
      sections.push({ dayOffset: current.offset, drafts: [], trackStarts: new Set() });
    }
    sections.at(-1)?.drafts.push(entry);
    if (followsText) sections.at(-1)?.trackStarts.add(entry);
    followsText = false;
    lastUsed = current;
  }

  const earliestOffset = Math.min(...sections.map((section) => section.dayOffset));
  return {
    sections: sections.map((section) => ({
      ...section,
      dayOffset: section.dayOffset - earliestOffset,
    })),
    startDate: lastUsed.date && addDays(lastUsed.date, earliestOffset - lastUsed.offset),
  };
}
