import { z } from 'zod';
import { LIMITS } from '../limits';
import { parsedItemSchema } from '../schemas';
import type { JobSchedule } from '../jobs';
import { addDays } from '../time';
import { buildItemTimes, type ItemTimes } from '../timeline';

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
