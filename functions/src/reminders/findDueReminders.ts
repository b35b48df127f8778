import {
  addDays,
  CLIENT_REMINDER_DAYS,
  clientDetailsSchema,
  COLLECTION_PATHS,
  getLocalTime,
  HOUR_MS,
  jobSchema,
  listReminders,
  listTimeZones,
  MINUTE_MS,
  REMINDER_MINUTE_OF_DAY,
  RUN_SHEET_REMINDER_DAYS,
  type Reminder,
} from '@cuelight/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions/v2';
import { getClientDetailsReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';

/** A reminder stays due for this long, so that later runs retry after a failure. */
const DUE_WINDOW_MS = 3 * HOUR_MS;

const LEAD_DAY_COUNTS = [...new Set([...RUN_SHEET_REMINDER_DAYS, CLIENT_REMINDER_DAYS])];

/** Firestore allows 30 disjunctions in a query, and two `in` filters multiply. */
const ZONES_PER_QUERY = Math.floor(30 / LEAD_DAY_COUNTS.length);

interface DueReminder extends Reminder {
  ownerId: string;
}

/** The zones in which the default reminder time is within the window, by their current date. */
function groupDueZonesByDate(now: number): Map<string, string[]> {
  const zonesByDate = new Map<string, string[]>();
  for (const timeZone of listTimeZones()) {
    const { date, minuteOfDay } = getLocalTime(now, timeZone);
    const elapsedMs = (minuteOfDay - REMINDER_MINUTE_OF_DAY) * MINUTE_MS;
    if (elapsedMs >= 0 && elapsedMs < DUE_WINDOW_MS) {
      zonesByDate.set(date, [...(zonesByDate.get(date) ?? []), timeZone]);
    }
  }
  return zonesByDate;
}

async function queryJobsAtDefaultTime(now: number): Promise<DocumentSnapshot[]> {
  const jobs = getDatabase().collection(COLLECTION_PATHS.jobs());
  const queries = [];
  for (const [date, zones] of groupDueZonesByDate(now)) {
    const startDates = LEAD_DAY_COUNTS.map((dayCount) => addDays(date, dayCount));
    for (let index = 0; index < zones.length; index += ZONES_PER_QUERY) {
      queries.push(
        jobs
          .where('deleted', '==', false)
          .where('startDate', 'in', startDates)
          .where('timeZone', 'in', zones.slice(index, index + ZONES_PER_QUERY)),
      );
    }
  }
  const snapshots = await Promise.all(queries.map((query) => query.get()));
  return snapshots.flatMap(({ docs }) => docs);
}

async function queryJobsAtChosenTime(now: number): Promise<DocumentSnapshot[]> {
  const { docs } = await getDatabase()
    .collectionGroup('private')
    .where('clientReminderAt', '>', now - DUE_WINDOW_MS)
    .where('clientReminderAt', '<=', now)
    .get();
  const jobs = await Promise.all(docs.flatMap(({ ref }) => ref.parent.parent?.get() ?? []));
  return jobs.filter(({ exists }) => exists);
}

/** One job that cannot be read, such as one with an unknown zone, must not stop everyone's mail. */
async function listDueRemindersOfJob(
  jobSnapshot: DocumentSnapshot,
  now: number,
): Promise<DueReminder[]> {
  try {
    const job = jobSchema.parse(jobSnapshot.data());
    const snapshot = await getClientDetailsReference(job.id).get();
    const clientDetails = snapshot.exists ? clientDetailsSchema.parse(snapshot.data()) : null;
    return listReminders(job, clientDetails)
      .filter(({ fireAt }) => fireAt <= now && now - fireAt < DUE_WINDOW_MS)
      .map((reminder) => ({ ...reminder, ownerId: job.ownerId }));
  } catch (error) {
    logger.error(`Failed to list the reminders of job ${jobSnapshot.id}`, error);
    return [];
  }
}

/** Reads only the jobs that can have a due reminder, so a job costs nothing until its last week. */
export async function findDueReminders(now: number): Promise<DueReminder[]> {
  const jobLists = await Promise.all([queryJobsAtDefaultTime(now), queryJobsAtChosenTime(now)]);
  const jobsById = new Map(jobLists.flat().map((job) => [job.id, job]));
  const reminderLists = await Promise.all(
    [...jobsById.values()].map((job) => listDueRemindersOfJob(job, now)),
  );
  return reminderLists.flat();
}
