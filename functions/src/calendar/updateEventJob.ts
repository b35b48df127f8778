import {
  addDays,
  clientDetailsSchema,
  COLLECTION_PATHS,
  countDaysBetween,
  moveInstantToSchedule,
  moveItemsToSchedule,
  rebaseDayOffsets,
  runSheetItemSchema,
  type Job,
  type JobSchedule,
} from '@cuelight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getClientDetailsReference, getJobReference, readJob } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { findAddressTimeZone } from '../travel/findAddressTimeZone';
import type { CalendarEvent, EventDetails } from './calendarEvents';
import { getLinkReference, type EventLink } from './eventLinks';
import { countMovedEventDays, mergeEvent } from './mergeEvent';

/**
 * Moves the items and a chosen client reminder by `movedDayCount` days, into the zone of
 * `jobSchedule`. The phone derives the alarms from them.
 */
async function moveJobContents(
  transaction: Transaction,
  job: Job,
  jobSchedule: JobSchedule,
  movedDayCount: number,
): Promise<void> {
  const schedule = { ...jobSchedule, startDate: addDays(job.startDate, movedDayCount) };
  const itemCollection = getDatabase().collection(COLLECTION_PATHS.items(job.id));
  const detailsReference = getClientDetailsReference(job.id);
  const items = (await transaction.get(itemCollection)).docs.map((item) =>
    runSheetItemSchema.parse(item.data()),
  );
  const { clientReminderAt } = clientDetailsSchema.parse(
    (await transaction.get(detailsReference)).data(),
  );

  const itemChanges = [
    ...moveItemsToSchedule(items, job, schedule),
    ...rebaseDayOffsets(items, countDaysBetween(jobSchedule.startDate, schedule.startDate)),
  ];
  for (const { id, ...fields } of itemChanges) transaction.update(itemCollection.doc(id), fields);
  if (clientReminderAt !== null) {
    transaction.update(detailsReference, {
      clientReminderAt: moveInstantToSchedule(clientReminderAt, job, schedule),
    });
  }
}

/** Moves the job's contents as `event` requires, and resolves to the job's new field values. */
async function applyEvent(
  transaction: Transaction,
  job: Job,
  base: EventDetails,
  event: EventDetails | null,
  venueTimeZone: string | null,
): Promise<Partial<Job>> {
  const fields = event ? mergeEvent(job, base, event, venueTimeZone) : {};
  const { startDate, timeZone } = { ...job, ...fields };
  if (event && (startDate !== job.startDate || timeZone !== job.timeZone)) {
    const movedDayCount = startDate === job.startDate ? 0 : countMovedEventDays(base, event);
    await moveJobContents(transaction, job, { startDate, timeZone }, movedDayCount);
  }
  const isRemoved = event === null;
  if (isRemoved !== job.isRemovedFromCalendar) fields.isRemovedFromCalendar = isRemoved;
  return fields;
}

/** Applies a changed, cancelled or restored event to its job. Resolves to whether the job changed. */
export async function updateEventJob(
  uid: string,
  link: EventLink,
  { calendarId, calendarTimeZone, details }: CalendarEvent,
): Promise<boolean> {
  const baseTimeZone = link.details.timeZone ?? link.jobTimeZone ?? calendarTimeZone;
  const base = { ...link.details, timeZone: baseTimeZone };
  const venueTimeZone =
    details?.timeZone === null && details.venueAddress !== base.venueAddress
      ? await findAddressTimeZone(details.venueAddress, calendarTimeZone)
      : null;

  return getDatabase().runTransaction(async (transaction) => {
    const job = await readJob(link.jobId, transaction);
    const fields = job ? await applyEvent(transaction, job, base, details, venueTimeZone) : {};
    const hasJobChanged = Object.keys(fields).length > 0;
    if (hasJobChanged) transaction.update(getJobReference(link.jobId), fields);
    transaction.update(getLinkReference(uid, link.eventId), {
      calendarId,
      details: details ?? link.details,
      jobTimeZone: fields.timeZone ?? baseTimeZone,
      isRemoved: details === null,
    });
    return hasJobChanged;
  });
}
