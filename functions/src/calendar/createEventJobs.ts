import { buildClientDetails, buildJob, COLLECTION_PATHS } from '@cuelight/domain';
import { getClientDetailsReference } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { findAddressTimeZone } from '../travel/findAddressTimeZone';
import type { AttendedEvent } from './eventChanges';
import { getLinkReference, type EventLink } from './eventLinks';

const EVENTS_PER_BATCH = 150;
const WEDDING_PATTERN = /\b(wedding|elopement)\b/i;

/** Creating a link fails if it exists, and the batch is atomic, so no event gets a second job. */
async function commitBatch(uid: string, events: AttendedEvent[]): Promise<void> {
  const batch = getDatabase().batch();
  for (const { id: eventId, calendarId, calendarTimeZone, seriesId, details } of events) {
    const jobReference = getDatabase().collection(COLLECTION_PATHS.jobs()).doc();
    const { title, venueAddress, startDate, endDate } = details;
    const timeZone =
      details.timeZone ??
      (await findAddressTimeZone(venueAddress, calendarTimeZone)) ??
      calendarTimeZone;
    const job = buildJob({
      id: jobReference.id,
      ownerId: uid,
      source: 'calendar',
      title,
      venueAddress,
      startDate,
      endDate,
      timeZone,
      isWedding: WEDDING_PATTERN.test(title),
    });
    const link: EventLink = {
      eventId,
      calendarId,
      seriesId,
      jobId: job.id,
      details,
      jobTimeZone: timeZone,
      isRemoved: false,
      isHidden: false,
    };
    batch.create(getLinkReference(uid, eventId), link);
    batch.set(jobReference, job);
    batch.set(getClientDetailsReference(job.id), buildClientDetails());
  }
  await batch.commit();
}

export async function createEventJobs(uid: string, events: AttendedEvent[]): Promise<void> {
  const commits: Promise<void>[] = [];
  for (let index = 0; index < events.length; index += EVENTS_PER_BATCH) {
    commits.push(commitBatch(uid, events.slice(index, index + EVENTS_PER_BATCH)));
  }
  await Promise.all(commits);
}
