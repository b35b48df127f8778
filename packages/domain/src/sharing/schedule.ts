import hashText from '@emotion/hash';
import { z } from 'zod';
import { instantSchema } from '../schemas';
import type { ScheduledItem } from '../timeline/types';

/** What a crew member needs to know about an item, small enough to keep as "last seen". */
export const scheduleEntrySchema = z.object({
  id: z.string(),
  title: z.string(),
  location: z.string().nullable(),
  start: instantSchema.nullable(),
  end: instantSchema.nullable(),
});
export type ScheduleEntry = z.infer<typeof scheduleEntrySchema>;

export function buildSchedule(scheduledItems: readonly ScheduledItem[]): ScheduleEntry[] {
  return scheduledItems.map(({ item, start, end }) => ({
    id: item.id,
    title: item.title,
    location: item.location,
    start,
    end,
  }));
}

/** Equal on two phones when their effective times are equal. Titles and order are ignored. */
export function hashSchedule(schedule: readonly ScheduleEntry[]): string {
  const times = schedule
    .filter(({ start }) => start !== null)
    .map(({ id, start, end }) => `${id}:${start}:${end}`);
  return hashText(times.sort().join());
}
