import type { Job, RunSheetItem } from '../schemas';
import { cancelItemShifts, type JobShift } from '../shift/jobShift';
import {
  addDays,
  countDaysBetween,
  formatMinuteOfDay,
  getLocalDate,
  parseClockTime,
} from '../time';
import { LIMITS } from '../limits';
import type { ScheduleSettings } from './scheduledItems';
import { buildItemTimes, getTypedTimes, type ItemTimes, type TypedTimes } from './typedTimes';
import type { ScheduledItem } from './types';

const MINUTES_PER_DAY = 24 * 60;

/** The fields of the item editor that decide when an item happens. */
export interface ItemTiming extends TypedTimes {
  isFixed: boolean;
}

/** Both parts must be written together. */
interface TimingChange {
  itemFields: ItemTimes & Pick<RunSheetItem, 'isFixed'>;
  shift: JobShift;
}

export function clampDayOffset(dayOffset: number): number {
  return Math.max(-LIMITS.daysPerJob, Math.min(LIMITS.daysPerJob, dayOffset));
}

export function getItemTiming(scheduledItem: ScheduledItem, timeZone: string): ItemTiming {
  return { ...getTypedTimes(scheduledItem, timeZone), isFixed: scheduledItem.item.isFixed };
}

/**
 * Stores `timing` as the item's original times and cancels its shift, so that the item shows the
 * typed times now and after Reset. `null` if `timing` is what the item already shows.
 */
export function changeItemTiming(
  job: ScheduleSettings,
  scheduledItem: ScheduledItem,
  timing: ItemTiming,
): TimingChange | null {
  const shown = getItemTiming(scheduledItem, job.timeZone);
  const isStartKept = timing.date === shown.date && timing.startTime === shown.startTime;
  const isEndKept = isStartKept && timing.endTime === shown.endTime;
  if (isEndKept && timing.isFixed === shown.isFixed) return null;

  // Resolving an unchanged clock time again could select the other occurrence of a repeated hour.
  const typed = buildItemTimes(job, timing);
  const originalStart = isStartKept ? scheduledItem.start : typed.originalStart;
  const end = isEndKept ? scheduledItem.end : typed.originalEnd;
  return {
    itemFields: {
      originalStart,
      originalEnd: originalStart !== null && end !== null && end > originalStart ? end : null,
      dayOffset: clampDayOffset(typed.dayOffset),
      isFixed: timing.isFixed,
    },
    shift: cancelItemShifts(job, [scheduledItem.item.id]),
  };
}

/** Adds `minutes` to an `HH:mm` clock time, wrapping at midnight. */
export function addClockMinutes(clockTime: string, minutes: number): string {
  const minuteOfDay = (parseClockTime(clockTime) + minutes) % MINUTES_PER_DAY;
  return formatMinuteOfDay(minuteOfDay < 0 ? minuteOfDay + MINUTES_PER_DAY : minuteOfDay, true);
}

/** Sets the start and moves the end with it, so that the duration is kept. */
export function changeStartTime<Times extends Omit<TypedTimes, 'date'>>(
  times: Times,
  startTime: string | null,
): Times {
  if (startTime === null || times.startTime === null || times.endTime === null) {
    return { ...times, startTime, endTime: null };
  }
  const changeMinutes = parseClockTime(startTime) - parseClockTime(times.startTime);
  return { ...times, startTime, endTime: addClockMinutes(times.endTime, changeMinutes) };
}

/** The date that a new item opens on: the job's date that is nearest to `now`. */
export function getDefaultItemDate(
  { startDate, endDate, timeZone }: Pick<Job, 'startDate' | 'endDate' | 'timeZone'>,
  now: number,
): string {
  const today = getLocalDate(now, timeZone);
  if (today < startDate) return startDate;
  return today > endDate ? endDate : today;
}

/** The job's dates, the day before and the day after, and `currentDate` if it is none of them. */
export function listItemDates(
  job: Pick<Job, 'startDate' | 'endDate'>,
  currentDate: string,
): string[] {
  const dateCount = countDaysBetween(job.startDate, job.endDate) + 3;
  const dates = Array.from({ length: dateCount }, (_, index) => addDays(job.startDate, index - 1));
  return [...new Set([...dates, currentDate])].sort();
}
