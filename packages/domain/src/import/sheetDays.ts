import type { JobSchedule } from '../jobs';
import { LIMITS } from '../limits';
import type { RunSheetItem } from '../schemas';
import { addDays, countDaysBetween, getLocalTime, parseClockTime } from '../time';
import { EVENT_DAY_START_MINUTE } from '../timeline';
import type { SheetRow } from './sheetRows';

const MINUTES_PER_DAY = 24 * 60;
/** After a day with entries, only a start from this time on can begin the next event day. */
const EARLIEST_CALL_MINUTE = 4 * 60;

type RowTime = Pick<SheetRow, 'dayOffset' | 'startTime'>;

/** The start of a row or an item. `minuteOfDay` is `null` without a time. */
interface DayTime {
  dayOffset: number;
  minuteOfDay: number | null;
}

export function getRowDayTime({ dayOffset, startTime }: RowTime): DayTime {
  return { dayOffset, minuteOfDay: startTime === null ? null : parseClockTime(startTime) };
}

export function getItemDayTime(item: RunSheetItem, { startDate, timeZone }: JobSchedule): DayTime {
  if (item.originalStart === null) return { dayOffset: item.dayOffset, minuteOfDay: null };
  const { date, minuteOfDay } = getLocalTime(item.originalStart, timeZone);
  return { dayOffset: countDaysBetween(startDate, date), minuteOfDay };
}

export function isOvernight({ minuteOfDay }: DayTime): boolean {
  return minuteOfDay !== null && minuteOfDay < EVENT_DAY_START_MINUTE;
}

/**
 * Returns the event day offset of each of `times`. A 01:00 pack down is part of the day before, and
 * a 04:30 crew call is part of the day that it begins.
 */
function listEventDays(times: readonly DayTime[]): number[] {
  const rangesByDay = new Map<number, { first: number; last: number }>();
  for (const { dayOffset, minuteOfDay } of times) {
    if (minuteOfDay === null || minuteOfDay < EVENT_DAY_START_MINUTE) continue;
    const { first = minuteOfDay, last = minuteOfDay } = rangesByDay.get(dayOffset) ?? {};
    rangesByDay.set(dayOffset, {
      first: Math.min(first, minuteOfDay),
      last: Math.max(last, minuteOfDay),
    });
  }

  return times.map(({ dayOffset, minuteOfDay }) => {
    if (minuteOfDay === null || minuteOfDay >= EVENT_DAY_START_MINUTE) return dayOffset;
    const range = rangesByDay.get(dayOffset);
    const previousRange = rangesByDay.get(dayOffset - 1);
    if (!range) return dayOffset - 1;
    if (!previousRange) return dayOffset;
    const minutesToNext = range.first - minuteOfDay;
    const minutesFromPrevious = MINUTES_PER_DAY - previousRange.last + minuteOfDay;
    const isEarlyCall = minuteOfDay >= EARLIEST_CALL_MINUTE && minutesToNext < minutesFromPrevious;
    return isEarlyCall ? dayOffset : dayOffset - 1;
  });
}

/** Returns the items on the event days that `rows` cover. */
export function getSheetDayItems(
  rows: readonly RowTime[],
  items: readonly RunSheetItem[],
  schedule: JobSchedule,
): Set<RunSheetItem> {
  const sheetDays = new Set(listEventDays(rows.map(getRowDayTime)));
  const itemDays = listEventDays(items.map((item) => getItemDayTime(item, schedule)));
  const isCoveredByIndex = itemDays.map((day) => sheetDays.has(day));
  return new Set(items.filter((_, index) => isCoveredByIndex[index]));
}

/** The last event day of `rows`, within the longest job that begins on `startDate`. */
export function getLastEventDate(rows: readonly RowTime[], startDate: string): string {
  const lastEventDay = Math.max(0, ...listEventDays(rows.map(getRowDayTime)));
  return addDays(startDate, Math.min(lastEventDay, LIMITS.daysPerJob - 1));
}
