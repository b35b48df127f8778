import type { ClientDetails, Job } from '../schemas';
import { addDays, formatDate, getInstant } from '../time';

export const RUN_SHEET_REMINDER_DAYS = [7, 3, 1];
export const CLIENT_REMINDER_DAYS = 3;
export const REMINDER_MINUTE_OF_DAY = 9 * 60;

type JobStart = Pick<Job, 'startDate' | 'timeZone'>;

/** The phone shows it as a notification, and the server mails the same text. */
export interface Reminder {
  id: string;
  kind: 'runSheetReminder' | 'clientReminder';
  fireAt: number;
  title: string;
  body: string;
}

function getReminderInstant(job: JobStart, dayCount: number): number {
  const date = addDays(job.startDate, -dayCount);
  return getInstant({ date, minuteOfDay: REMINDER_MINUTE_OF_DAY }, job.timeZone);
}

export function getDefaultClientReminderAt(job: JobStart): number {
  return getReminderInstant(job, CLIENT_REMINDER_DAYS);
}

/** Returns `null` when the reminder is turned off. */
export function getClientReminderAt(
  job: JobStart,
  clientDetails: Pick<ClientDetails, 'isClientReminderEnabled' | 'clientReminderAt'>,
): number | null {
  if (!clientDetails.isClientReminderEnabled) return null;
  return clientDetails.clientReminderAt ?? getDefaultClientReminderAt(job);
}

function listRunSheetReminders(job: Job): Reminder[] {
  if (job.hasAppliedUpload) return [];
  return RUN_SHEET_REMINDER_DAYS.map((dayCount) => ({
    id: `runSheetReminder:${job.id}:${dayCount}`,
    kind: 'runSheetReminder',
    fireAt: getReminderInstant(job, dayCount),
    title: `Add the run sheet for ${job.title}`,
    body: `The job starts ${dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`}. Upload its run sheet to get your alarms.`,
  }));
}

function listClientReminders(job: Job, clientDetails: ClientDetails): Reminder[] {
  const fireAt = getClientReminderAt(job, clientDetails);
  if (fireAt === null) return [];
  return [
    {
      id: `clientReminder:${job.id}`,
      kind: 'clientReminder',
      fireAt,
      title: `Message ${clientDetails.clientName || 'your client'}`,
      body: `${job.title} is on ${formatDate(job.startDate, 'long')}.`,
    },
  ];
}

/** Lists the owner's reminders for `job`, past ones included. */
export function listReminders(job: Job, clientDetails: ClientDetails | null): Reminder[] {
  if (job.deleted || job.isRemovedFromCalendar || job.hasPlaceholderDate) return [];
  const clientReminders = clientDetails ? listClientReminders(job, clientDetails) : [];
  return [...listRunSheetReminders(job), ...clientReminders];
}
