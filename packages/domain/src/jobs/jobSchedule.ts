import type { Job, RunSheetItem } from '../schemas';
import { addDays, countDaysBetween, getInstant, getLocalTime } from '../time';
import { clampDayOffset } from '../timeline';

export type JobSchedule = Pick<Job, 'startDate' | 'timeZone'>;

type MovedItemTimes = Pick<RunSheetItem, 'id' | 'originalStart' | 'originalEnd'>;

type DateRange = Pick<Job, 'startDate' | 'endDate'>;

function containsRange(outer: DateRange, inner: DateRange): boolean {
  return outer.startDate <= inner.startDate && inner.endDate <= outer.endDate;
}

/** Returns how many days a job moved. One that only gained or lost days has not moved. */
export function countMovedDays(from: DateRange, to: DateRange): number {
  const isResized = containsRange(from, to) || containsRange(to, from);
  return isResized ? 0 : countDaysBetween(from.startDate, to.startDate);
}

/** Keeps each item's date when `addedDayCount` days are added before the job's start date. */
export function rebaseDayOffsets(
  items: readonly RunSheetItem[],
  addedDayCount: number,
): Pick<RunSheetItem, 'id' | 'dayOffset'>[] {
  if (addedDayCount === 0) return [];
  return items.map(({ id, dayOffset }) => ({
    id,
    dayOffset: clampDayOffset(dayOffset + addedDayCount),
  }));
}

/** Returns the instant with the same clock time, and the same day of the job, under `to`. */
export function moveInstantToSchedule(instant: number, from: JobSchedule, to: JobSchedule): number {
  // Resolving the clock time again would move the second occurrence of a repeated hour.
  if (from.startDate === to.startDate && from.timeZone === to.timeZone) return instant;
  const { date, minuteOfDay } = getLocalTime(instant, from.timeZone);
  const movedDate = addDays(date, countDaysBetween(from.startDate, to.startDate));
  return getInstant({ date: movedDate, minuteOfDay }, to.timeZone);
}

/** Returns the new times of the items that a change of start date or zone moves. */
export function moveItemsToSchedule(
  items: readonly RunSheetItem[],
  from: JobSchedule,
  to: JobSchedule,
): MovedItemTimes[] {
  return items.flatMap(({ id, originalStart, originalEnd }) => {
    if (originalStart === null) return [];
    const start = moveInstantToSchedule(originalStart, from, to);
    // A start in a skipped daylight-saving hour moves forward, possibly past the end.
    const end =
      originalEnd === null ? null : Math.max(start, moveInstantToSchedule(originalEnd, from, to));
    const isMoved = start !== originalStart || end !== originalEnd;
    return isMoved ? [{ id, originalStart: start, originalEnd: end }] : [];
  });
}
