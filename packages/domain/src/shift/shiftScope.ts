import { addDays, getInstant, getLocalTime, MINUTE_MS } from '../time';
import type { ScheduleSettings } from '../timeline/scheduledItems';
import { EVENT_DAY_START_MINUTE, MINIMUM_NIGHT_BREAK_MS } from '../timeline/typedTimes';
import type { TimedItem } from '../timeline/types';
import { clampShiftMinutes, setItemShifts, type JobShift } from './jobShift';

export const SHIFT_STEP_MINUTES = 5;

export type ShiftScope =
  { kind: 'job' } | { kind: 'day'; date: string } | { kind: 'from'; itemId: string };

/** One date's items, with those that follow them after midnight. */
interface EventDay {
  date: string;
  items: TimedItem[];
}

/** From this time until 05:00, an item can be a late finish or an early start. */
const EARLIEST_DAY_START_MINUTE = 3 * 60;

/** True for an item such as hair at 04:30: nearer to its own morning than to the previous item. */
function isEarlyStart(timedItems: readonly TimedItem[], index: number, timeZone: string): boolean {
  const previous = timedItems[index - 1];
  const timedItem = timedItems[index];
  if (!previous || !timedItem) return false;
  const { date, minuteOfDay } = getLocalTime(timedItem.start, timeZone);
  if (minuteOfDay < EARLIEST_DAY_START_MINUTE) return false;
  const morningStart = getInstant({ date, minuteOfDay: EVENT_DAY_START_MINUTE }, timeZone);
  const morningItem = timedItems.find(({ start }) => start >= morningStart);
  const breakMs = timedItem.start - (previous.end ?? previous.start);
  return (
    breakMs >= MINIMUM_NIGHT_BREAK_MS &&
    (morningItem?.start ?? Infinity) - timedItem.start < breakMs
  );
}

export function getEventDays(timedItems: readonly TimedItem[], timeZone: string): EventDay[] {
  const days: EventDay[] = [];
  for (const [index, timedItem] of timedItems.entries()) {
    const day = days.at(-1);
    const { date, minuteOfDay } = getLocalTime(timedItem.start, timeZone);
    const isContinuation =
      minuteOfDay < EVENT_DAY_START_MINUTE &&
      day?.date === addDays(date, -1) &&
      !isEarlyStart(timedItems, index, timeZone);
    if (day && (day.date === date || isContinuation)) day.items.push(timedItem);
    else days.push({ date, items: [timedItem] });
  }
  return days;
}

export function isMovable({ item }: TimedItem): boolean {
  return !item.isFixed;
}

function getItemsFrom(days: readonly EventDay[], itemId: string): TimedItem[] {
  for (const { items } of days) {
    const startIndex = items.findIndex(({ item }) => item.id === itemId);
    if (startIndex === -1) continue;
    const remainingItems = items.slice(startIndex);
    const fixedIndex = remainingItems.findIndex(({ item }) => item.isFixed);
    return fixedIndex === -1 ? remainingItems : remainingItems.slice(0, fixedIndex);
  }
  return [];
}

/** The items that `scope` moves. A `from` scope ends at a fixed item or with its event day. */
export function getScopeItems(
  job: ScheduleSettings,
  timedItems: readonly TimedItem[],
  scope: ShiftScope,
): TimedItem[] {
  if (scope.kind === 'job') return timedItems.filter(isMovable);
  const days = getEventDays(timedItems, job.timeZone);
  if (scope.kind === 'from') return getItemsFrom(days, scope.itemId);
  return days.find(({ date }) => date === scope.date)?.items.filter(isMovable) ?? [];
}

/** The value that the wheel shows for `scope`: the job's shift, or that of its first item. */
export function getScopeTotal(
  job: ScheduleSettings,
  timedItems: readonly TimedItem[],
  scope: ShiftScope,
): number {
  if (scope.kind === 'job') return job.shiftMinutes;
  return getScopeItems(job, timedItems, scope)[0]?.shiftMinutes ?? 0;
}

/** Sets the total of `scope`. Its items move by the same amount, so their intervals are kept. */
export function shiftScope(
  job: ScheduleSettings,
  timedItems: readonly TimedItem[],
  scope: ShiftScope,
  totalMinutes: number,
): JobShift {
  const clampedMinutes = clampShiftMinutes(totalMinutes);
  if (scope.kind === 'job') {
    return { shiftMinutes: clampedMinutes, itemShiftMinutes: job.itemShiftMinutes };
  }
  const changeMinutes = clampedMinutes - getScopeTotal(job, timedItems, scope);
  const scopeItems = getScopeItems(job, timedItems, scope);
  // Rebuilding the map drops the entries of deleted items, which would otherwise accumulate.
  const remainingEntries = timedItems.flatMap(({ item }) => {
    const minutes = job.itemShiftMinutes[item.id];
    return minutes === undefined ? [] : [[item.id, minutes] as const];
  });
  return setItemShifts(
    { shiftMinutes: job.shiftMinutes, itemShiftMinutes: Object.fromEntries(remainingEntries) },
    scopeItems.map(({ item, shiftMinutes }) => [item.id, shiftMinutes + changeMinutes]),
  );
}

/**
 * The total of a `from` scope that starts `timedItem` in the current minute. `null` if the item is
 * fixed, already starts in this minute, or would exceed the shift limit.
 */
export function getStartsNowTotal(timedItem: TimedItem, now: number): number | null {
  const changeMinutes = Math.floor((now - timedItem.start) / MINUTE_MS);
  const totalMinutes = timedItem.shiftMinutes + changeMinutes;
  const isWithinLimit = clampShiftMinutes(totalMinutes) === totalMinutes;
  return isMovable(timedItem) && changeMinutes !== 0 && isWithinLimit ? totalMinutes : null;
}

/** The first movable item that has not started, else the last movable item. */
export function findNextMovableItem(
  timedItems: readonly TimedItem[],
  now: number,
): TimedItem | null {
  const movableItems = timedItems.filter(isMovable);
  return movableItems.find(({ start }) => start > now) ?? movableItems.at(-1) ?? null;
}

/** The event day of the item in progress or the next one, else the last event day. */
export function findCurrentEventDay(days: readonly EventDay[], now: number): EventDay | null {
  const day = days.find(({ items }) => items.some(({ currentUntil }) => currentUntil > now));
  return day ?? days.at(-1) ?? null;
}
