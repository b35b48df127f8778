import {
  addDays,
  CLIENT_DETAILS_ID,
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
  type Job,
  type Reminder,
} from '@cuelight/domain';
import { getClientDetailsReference, readJob } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';

/** A reminder stays due for this long, so that later runs retry after a failure. */
export const DUE_WINDOW_MS = 3 * HOUR_MS;

const LEAD_DAY_COUNTS = [...new Set([...RUN_SHEET_REMINDER_DAYS, CLIENT_REMINDER_DAYS])];

/** Firestore allows 30 disjunctions in a query, and two `in` filters multiply. */
const ZONES_PER_QUERY = Math.floor(30 / LEAD_DAY_COUNTS.length);

export interface DueReminder extends Reminder {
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

async function queryJobsAtDefaultTime(now: number): Promise<Job[]> {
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
  return snapshots.flatMap(({ docs }) => docs.map((job) => jobSchema.parse(job.data())));
}

async function queryJobsAtChosenTime(now: number): Promise<Job[]> {
  const { docs } = await getDatabase()
    .collectionGroup('private')
    .where('clientReminderAt', '>', now - DUE_WINDOW_MS)
    .where('clientReminderAt', '<=', now)
    .get();
  const jobIds = docs
    .filter(({ id }) => id === CLIENT_DETAILS_ID)
    .flatMap(({ ref }) => ref.parent.parent?.id ?? []);
  const jobs = await Promise.all(jobIds.map((jobId) => readJob(jobId)));
  return jobs.filter((job) => job !== null);
}

async function listDueRemindersOfJob(job: Job, now: number): Promise<DueReminder[]> {
  const snapshot = await getClientDetailsReference(job.id).get();
  const clientDetails = snapshot.exists ? clientDetailsSchema.parse(snapshot.data()) : null;
  return listReminders(job, clientDetails)
    .filter(({ fireAt }) => fireAt <= now && now - fireAt < DUE_WINDOW_MS)
    .map((reminder) => ({ ...reminder, ownerId: job.ownerId }));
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
