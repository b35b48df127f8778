import {
  clientDetailsSchema,
  COLLECTION_PATHS,
  moveInstantToSchedule,
  moveItemsToSchedule,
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

/** Moves the items and a chosen client reminder. The phone derives the alarms from them. */
async function moveJobContents(
  transaction: Transaction,
  job: Job,
  schedule: JobSchedule,
): Promise<void> {
  const itemCollection = getDatabase().collection(COLLECTION_PATHS.items(job.id));
  const detailsReference = getClientDetailsReference(job.id);
  const items = (await transaction.get(itemCollection)).docs.map((item) =>
    runSheetItemSchema.parse(item.data()),
  );
  const { clientReminderAt } = clientDetailsSchema.parse(
    (await transaction.get(detailsReference)).data(),
  );

  for (const { id, ...times } of moveItemsToSchedule(items, job, schedule)) {
    transaction.update(itemCollection.doc(id), times);
  }
  if (clientReminderAt !== null) {
    transaction.update(detailsReference, {
      clientReminderAt: moveInstantToSchedule(clientReminderAt, job, schedule),
    });
  }
}

/** Applies a changed, cancelled or restored event to its job, unless the job was deleted. */
export function updateEventJob(uid: string, link: EventLink, event: CalendarEvent): Promise<void> {
  const isRemoved = event.details === null;
  const details = event.details ?? link.details;
  return getDatabase().runTransaction(async (transaction) => {
    const job = await readJob(link.jobId, transaction);
    if (job) {
      const fields = mergeEvent(job, link.details, details);
      const { startDate, timeZone } = { ...job, ...fields };
      if (startDate !== job.startDate || timeZone !== job.timeZone) {
        await moveJobContents(transaction, job, { startDate, timeZone });
      }
      if (isRemoved !== job.isRemovedFromCalendar) fields.isRemovedFromCalendar = isRemoved;
      if (Object.keys(fields).length > 0) transaction.update(getJobReference(job.id), fields);
    }
    transaction.update(getLinkReference(uid, link.eventId), {
      calendarId: event.calendarId,
      details,
      isRemoved,
    });
  });
}
