import { z } from 'zod';
import { dateSchema, idSchema } from '../schemas';
import { defineCallable, emptySchema } from './callable';

export const MAXIMUM_SELECTED_CALENDARS = 10;
export const CALENDAR_TIMEOUT_MS = 120_000;

const calendarIdSchema = z.string().min(1).max(256);

export const calendarSchema = z.object({
  id: calendarIdSchema,
  name: z.string(),
  isPrimary: z.boolean(),
  isSelected: z.boolean(),
});
export type Calendar = z.infer<typeof calendarSchema>;

export const hiddenEventSchema = z.object({
  id: idSchema,
  title: z.string(),
  startDate: dateSchema,
  isRecurring: z.boolean(),
});
export type HiddenEvent = z.infer<typeof hiddenEventSchema>;

const syncResultSchema = z.object({
  addedJobCount: z.number().int(),
  changedJobCount: z.number().int(),
});
export type CalendarSyncResult = z.infer<typeof syncResultSchema>;

/** Stores the grant and runs the first sync. A first connection selects the primary calendar. */
export const connectCalendarCallable = defineCallable({
  name: 'connectCalendar',
  request: z.object({ authCode: z.string().min(1).max(2048) }),
  response: syncResultSchema,
  timeoutMs: CALENDAR_TIMEOUT_MS,
});

export const syncCalendarCallable = defineCallable({
  name: 'syncCalendar',
  request: emptySchema,
  response: syncResultSchema,
  timeoutMs: CALENDAR_TIMEOUT_MS,
});

export const listCalendarsCallable = defineCallable({
  name: 'listCalendars',
  request: emptySchema,
  response: z.object({
    calendars: z.array(calendarSchema),
    hiddenEvents: z.array(hiddenEventSchema),
  }),
});

/** Syncs `calendarIds`, and deletes the untouched jobs of every other calendar. */
export const selectCalendarsCallable = defineCallable({
  name: 'selectCalendars',
  request: z.object({ calendarIds: z.array(calendarIdSchema).max(MAXIMUM_SELECTED_CALENDARS) }),
  response: syncResultSchema,
  timeoutMs: CALENDAR_TIMEOUT_MS,
});

/** "Not a job": deletes the job and hides its event, or its whole recurring series. */
export const hideCalendarEventCallable = defineCallable({
  name: 'hideCalendarEvent',
  request: z.object({ jobId: idSchema }),
  response: emptySchema,
});

export const unhideCalendarEventCallable = defineCallable({
  name: 'unhideCalendarEvent',
  request: z.object({ hiddenEventId: idSchema }),
  response: syncResultSchema,
  timeoutMs: CALENDAR_TIMEOUT_MS,
});

export const disconnectCalendarCallable = defineCallable({
  name: 'disconnectCalendar',
  request: emptySchema,
  response: emptySchema,
  timeoutMs: CALENDAR_TIMEOUT_MS,
});
