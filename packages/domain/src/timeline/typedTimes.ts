import type { JobSummary, RunSheetItem } from '../schemas';
import {
  addDays,
  countDaysBetween,
  formatMinuteOfDay,
  getLocalTime,
  HOUR_MS,
  parseClockTime,
  resolveLocalTime,
  type ResolvedLocalTime,
} from '../time';
import type { ScheduledItem } from './types';

/** A time before 05:00 continues the previous date's event day. */
export const EVENT_DAY_START_MINUTE = 5 * 60;

/** A shorter break does not separate two event days. */
export const MINIMUM_NIGHT_BREAK_MS = 4 * HOUR_MS;

/** Where a time picker opens when no nearby item suggests a time. */
export const DEFAULT_START_TIME = '12:00';

/** A day and `HH:mm` clock times in the job's zone, as a user types them. */
export interface TypedTimes {
  date: string;
  startTime: string | null;
  endTime: string | null;
}

interface ResolvedTimes {
  start: ResolvedLocalTime | null;
  end: ResolvedLocalTime | null;
}

export type ItemTimes = Pick<RunSheetItem, 'originalStart' | 'originalEnd' | 'dayOffset'>;

function getClockTime(instant: number | null, timeZone: string): string | null {
  if (instant === null) return null;
  return formatMinuteOfDay(getLocalTime(instant, timeZone).minuteOfDay, true);
}

export function getTypedTimes({ date, start, end }: ScheduledItem, timeZone: string): TypedTimes {
  return { date, startTime: getClockTime(start, timeZone), endTime: getClockTime(end, timeZone) };
}

/** An `endTime` at or before `startTime` is on the next day. Without `startTime` it is ignored. */
export function resolveTypedTimes(
  { date, startTime, endTime }: TypedTimes,
  timeZone: string,
): ResolvedTimes {
  if (startTime === null) return { start: null, end: null };
  const start = resolveLocalTime({ date, minuteOfDay: parseClockTime(startTime) }, timeZone);
  if (endTime === null) return { start, end: null };
  const endDate = endTime > startTime ? date : addDays(date, 1);
  const end = resolveLocalTime({ date: endDate, minuteOfDay: parseClockTime(endTime) }, timeZone);
  return { start, end };
}

export function buildItemTimes(
  job: Pick<JobSummary, 'startDate' | 'timeZone'>,
  typedTimes: TypedTimes,
): ItemTimes {
  const { start, end } = resolveTypedTimes(typedTimes, job.timeZone);
  return {
    originalStart: start?.instant ?? null,
    // A start in a skipped hour moves forward, and can pass an end that was typed after it.
    originalEnd: start && end && end.instant > start.instant ? end.instant : null,
    dayOffset: countDaysBetween(job.startDate, typedTimes.date),
  };
}
