import {
  addDays,
  clientDetailsSchema,
  COLLECTION_PATHS,
  countDaysBetween,
  countMovedDays,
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
import type { CalendarEvent } from './calendarEvents';
import { getLinkReference, type EventLink } from './eventLinks';
import { mergeEvent } from './mergeEvent';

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

async function applyEvent(
  transaction: Transaction,
  job: Job,
  link: EventLink,
  event: CalendarEvent,
): Promise<boolean> {
  const details = event.details ?? link.details;
  // The job of an event without a zone was created in its calendar's.
  const base = { ...link.details, timeZone: link.details.timeZone ?? event.calendarTimeZone };
  const fields = mergeEvent(job, base, details);
  const { startDate, timeZone } = { ...job, ...fields };
  if (startDate !== job.startDate || timeZone !== job.timeZone) {
    const movedDayCount = startDate === job.startDate ? 0 : countMovedDays(base, details);
    await moveJobContents(transaction, job, { startDate, timeZone }, movedDayCount);
  }
  const isRemoved = event.details === null;
  if (isRemoved !== job.isRemovedFromCalendar) fields.isRemovedFromCalendar = isRemoved;

  const hasChanges = Object.keys(fields).length > 0;
  if (hasChanges) transaction.update(getJobReference(job.id), fields);
  return hasChanges;
}

/** Applies a changed, cancelled or restored event to its job. Resolves to whether the job changed. */
export function updateEventJob(
  uid: string,
  link: EventLink,
  event: CalendarEvent,
): Promise<boolean> {
  return getDatabase().runTransaction(async (transaction) => {
    const job = await readJob(link.jobId, transaction);
    const hasJobChanged = job ? await applyEvent(transaction, job, link, event) : false;
    transaction.update(getLinkReference(uid, link.eventId), {
      calendarId: event.calendarId,
      details: event.details ?? link.details,
      isRemoved: event.details === null,
    });
    return hasJobChanged;
  });
}
