import { type DayMention, findShortDateHeading } from '../language/days';
import type { Entry } from '../rows/types';
import { getPairs } from '../statistics';

const MILLISECONDS_PER_DAY = 86_400_000;
const LONGEST_GAP_DAYS = 3;
/** A leap year, in which every day and month is a valid date. */
const COMPARISON_YEAR = 2024;

function listDayIndexes({ dates }: DayMention): number[] {
  return dates.map(
    ({ month, day }) => Date.UTC(COMPARISON_YEAR, month - 1, day) / MILLISECONDS_PER_DAY,
  );
}

function isShortlyBefore(earlier: DayMention, later: DayMention): boolean {
  return listDayIndexes(earlier).some((from) =>
    listDayIndexes(later).some((to) => to > from && to - from <= LONGEST_GAP_DAYS),
  );
}

/** "Rehearsal - 6/12" may end in a fraction. A series of such lines with close dates is of days. */
export function markShortDateHeadings(entries: Entry[]): Entry[] {
  const days = entries.map((entry) =>
    entry.kind === 'text' ? findShortDateHeading(entry.text) : null,
  );
  const pairs = getPairs(days.filter((day) => day !== null));
  const isSeries = pairs.length > 0 && pairs.every((pair) => isShortlyBefore(...pair));
  if (!isSeries) return entries;
  return entries.map((entry, index) => {
    const day = days[index];
    return day && entry.kind === 'text' ? { kind: 'day', day, text: entry.text } : entry;
  });
}
