import type { Job, RunSheetItem } from '../schemas';
import { addDays, countDaysBetween, getInstant, getLocalTime } from '../time';

export type JobSchedule = Pick<Job, 'startDate' | 'timeZone'>;

export type MovedItemTimes = Pick<RunSheetItem, 'id' | 'originalStart' | 'originalEnd'>;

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
