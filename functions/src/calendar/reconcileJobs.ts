import type { CalendarSyncResult } from '@cuelight/domain';
import pLimit from 'p-limit';
import type { CalendarEvent } from './calendarEvents';
import type { CalendarApi, EventListing } from './createCalendarApi';
import { createEventJobs } from './createEventJobs';
import { deleteUntouchedJob } from './deleteUntouchedJob';
import { findLinkedCopy, findNewEvents, groupCopiesById, hasEventChanged } from './eventChanges';
import { getEventLinks, readLinks, type EventLink } from './eventLinks';
import { updateEventJob } from './updateEventJob';

const CONCURRENCY = 10;

interface Reconciliation {
  uid: string;
  api: CalendarApi;
  selectedCalendarIds: string[];
  listings: EventListing[];
  /** In UTC. */
  today: string;
}

/** A listing omits both an event that moved out of the window and one that was deleted long ago. */
function fetchUnlistedEvents(
  api: CalendarApi,
  listings: EventListing[],
  links: EventLink[],
): Promise<CalendarEvent[]> {
  const limit = pLimit(CONCURRENCY);
  return Promise.all(
    listings.flatMap((listing) =>
      links
        .filter((link) => link.calendarId === listing.calendarId && !link.isRemoved)
        .map((link) => limit(() => api.fetchEvent(listing, link.eventId))),
    ),
  );
}

/** Makes the user's jobs match `listings`. */
export async function reconcileJobs({
  uid,
  api,
  selectedCalendarIds,
  listings,
  today,
}: Reconciliation): Promise<CalendarSyncResult> {
  const links = await readLinks(getEventLinks(uid));
  const listedEvents = listings.flatMap(({ events }) => events);
  const listedCopiesById = groupCopiesById(listedEvents);
  const unlistedLinks = links
    .filter((link) => !link.isHidden && link.details.endDate >= today)
    .filter((link) => !findLinkedCopy(listedCopiesById.get(link.eventId) ?? [], link));
  const unlistedEvents = await fetchUnlistedEvents(api, listings, unlistedLinks);
  const copiesById = groupCopiesById([...listedEvents, ...unlistedEvents]);

  const newEvents = findNewEvents(listedEvents, links);
  await createEventJobs(uid, newEvents);

  const limit = pLimit(CONCURRENCY);
  const updates = links.flatMap((link) => {
    const event = findLinkedCopy(copiesById.get(link.eventId) ?? [], link);
    return event && hasEventChanged(event, link) ? [limit(updateEventJob, uid, link, event)] : [];
  });
  const deletions = unlistedLinks
    .filter((link) => !selectedCalendarIds.includes(link.calendarId))
    .map((link) => limit(deleteUntouchedJob, uid, link));
  const [jobChanges] = await Promise.all([Promise.all(updates), Promise.all(deletions)]);
  return { addedJobCount: newEvents.length, changedJobCount: jobChanges.filter(Boolean).length };
}
