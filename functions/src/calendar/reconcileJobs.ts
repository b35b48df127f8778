import pLimit from 'p-limit';
import type { CalendarEvent } from './calendarEvents';
import type { CalendarApi, EventListing } from './createCalendarApi';
import { createEventJobs } from './createEventJobs';
import { deleteUntouchedJob } from './deleteUntouchedJob';
import { findNewEvents, hasEventChanged, indexEvents } from './eventChanges';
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

/** Makes the user's jobs match `listings`, and returns how many it added. */
export async function reconcileJobs({
  uid,
  api,
  selectedCalendarIds,
  listings,
  today,
}: Reconciliation): Promise<number> {
  const links = await readLinks(getEventLinks(uid));
  const listedEvents = indexEvents(listings.flatMap(({ events }) => events));
  const upcomingLinks = links.filter((link) => !link.isHidden && link.details.endDate >= today);
  const unlistedLinks = upcomingLinks.filter((link) => !listedEvents.has(link.eventId));
  const unlistedEvents = await fetchUnlistedEvents(api, listings, unlistedLinks);
  const eventsById = indexEvents([...listedEvents.values(), ...unlistedEvents]);

  const newEvents = findNewEvents([...listedEvents.values()], links);
  await createEventJobs(uid, newEvents);

  const limit = pLimit(CONCURRENCY);
  const updates = links.flatMap((link) => {
    const event = eventsById.get(link.eventId);
    return event && hasEventChanged(event, link) ? [limit(updateEventJob, uid, link, event)] : [];
  });
  const deletions = unlistedLinks
    .filter((link) => !selectedCalendarIds.includes(link.calendarId))
    .map((link) => limit(deleteUntouchedJob, uid, link));
  await Promise.all([...updates, ...deletions]);
  return newEvents.length;
}
