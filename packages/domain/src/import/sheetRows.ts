import { z } from 'zod';
import { LIMITS } from '../limits';
import { parsedItemSchema, type RunSheetItem } from '../schemas';
import type { JobSchedule } from '../jobs';
import { addDays, countDaysBetween, getLocalTime, parseClockTime } from '../time';
import { buildItemTimes, EVENT_DAY_START_MINUTE, type ItemTimes } from '../timeline';

/** A row whose `dayOffset` counts from the job's start date. */
export const sheetRowSchema = parsedItemSchema
  .omit({ sourceText: true, warnings: true })
  .extend({ dayOffset: z.number().int().min(-LIMITS.daysPerJob).max(LIMITS.daysPerJob) });
export type SheetRow = z.infer<typeof sheetRowSchema>;

export function getRowTimes(row: SheetRow, schedule: JobSchedule): ItemTimes {
  const { dayOffset, startTime, endTime } = row;
  return buildItemTimes(schedule, {
    date: addDays(schedule.startDate, dayOffset),
    startTime,
    // "14:00–14:00" on a sheet is a moment, not 24 hours.
    endTime: endTime === startTime ? null : endTime,
  });
}

/** The offset of the event day that `row` belongs to: a 01:00 pack down is part of the day before. */
export function getRowEventDay({
  dayOffset,
  startTime,
}: Pick<SheetRow, 'dayOffset' | 'startTime'>): number {
  const isOvernight = startTime !== null && parseClockTime(startTime) < EVENT_DAY_START_MINUTE;
  return isOvernight ? dayOffset - 1 : dayOffset;
}

export function getItemEventDay(item: RunSheetItem, { startDate, timeZone }: JobSchedule): number {
  if (item.originalStart === null) return item.dayOffset;
  const { date, minuteOfDay } = getLocalTime(item.originalStart, timeZone);
  const dayOffset = countDaysBetween(startDate, date);
  return minuteOfDay < EVENT_DAY_START_MINUTE ? dayOffset - 1 : dayOffset;
}

/** The last event day of `rows`, within the longest job that begins on `startDate`. */
export function getLastEventDate(
  rows: readonly Pick<SheetRow, 'dayOffset' | 'startTime'>[],
  startDate: string,
): string {
  const lastEventDay = Math.max(0, ...rows.map(getRowEventDay));
  return addDays(startDate, Math.min(lastEventDay, LIMITS.daysPerJob - 1));
}
