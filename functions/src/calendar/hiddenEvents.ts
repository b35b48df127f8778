import { getLocalDate, type CalendarSyncResult, type HiddenEvent } from '@cuelight/domain';
import { buildRefusal } from '../common/refusal';
import { deleteJob } from '../jobs/deleteJob';
import { requireConnection } from './calendarAccess';
import type { CalendarSettings } from './CalendarServices';
import { updateConnection } from './connections';
import { getEventLinks, getLinkId, readLinks } from './eventLinks';
import { syncCalendar } from './syncCalendar';

export async function hideCalendarEvent(
  { jobId }: { jobId: string },
  uid: string,
): Promise<object> {
  const [link] = (await getEventLinks(uid).where('jobId', '==', jobId).limit(1).get()).docs;
  if (!link)
    throw buildRefusal('not-found', 'jobNotFound', 'This job didn’t come from your calendar.');
  // Deleted first: showing a hidden event again creates a job, which must not be a second one.
  await deleteJob({ jobId }, uid);
  await link.ref.update({ isHidden: true });
  return {};
}

/** Lists the hidden events that would become a job if they were shown again. */
export async function listHiddenEvents(uid: string): Promise<HiddenEvent[]> {
  const today = getLocalDate(Date.now(), 'UTC');
  const links = await readLinks(getEventLinks(uid).where('isHidden', '==', true));
  return links
    .filter(
      ({ seriesId, details, isRemoved }) =>
        seriesId !== null || (details.endDate >= today && !isRemoved),
    )
    .map(({ eventId, seriesId, details: { title, startDate } }) => ({
      id: getLinkId(eventId),
      title,
      startDate,
      isRecurring: seriesId !== null,
    }))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));
}

/** The caller holds the user's calendar lock. */
export async function unhideCalendarEvent(
  hiddenEventId: string,
  uid: string,
  settings: CalendarSettings,
): Promise<CalendarSyncResult> {
  await requireConnection(uid);
  await updateConnection(uid, { listingHash: null });
  const link = await getEventLinks(uid).doc(hiddenEventId).get();
  if (link.get('isHidden') === true) await link.ref.delete();
  return syncCalendar(uid, settings);
}
