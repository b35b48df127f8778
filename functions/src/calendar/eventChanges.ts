import { isDeepStrictEqual } from 'node:util';
import type { CalendarEvent, EventDetails } from './calendarEvents';
import type { EventLink } from './eventLinks';

export type AttendedEvent = CalendarEvent & { details: EventDetails };

/** An event has one copy on each calendar that it is on, or was moved from. */
export function groupCopiesById(events: CalendarEvent[]): Map<string, CalendarEvent[]> {
  const copiesById = new Map<string, CalendarEvent[]>();
  for (const event of events)
    copiesById.set(event.id, [...(copiesById.get(event.id) ?? []), event]);
  return copiesById;
}

/** Returns the copy that the job follows. A cancelled copy counts only on the link's own calendar. */
export function findLinkedCopy(
  copies: CalendarEvent[],
  link: EventLink,
): CalendarEvent | undefined {
  const ownCopy = copies.find(({ calendarId }) => calendarId === link.calendarId);
  return ownCopy?.details ? ownCopy : (copies.find(({ details }) => details !== null) ?? ownCopy);
}

/** Returns the events that need a job. Of a recurring series, only the next occurrence can. */
export function findNewEvents(events: CalendarEvent[], links: EventLink[]): AttendedEvent[] {
  const linkedEventIds = new Set(links.map(({ eventId }) => eventId));
  const skippedSeriesIds = new Set(
    links.filter(({ isHidden }) => isHidden).map(({ seriesId }) => seriesId),
  );
  const candidates = events
    .filter((event): event is AttendedEvent => event.details !== null && !event.isRecurringMeeting)
    .sort((first, second) => first.details.startDate.localeCompare(second.details.startDate));

  const newEvents: AttendedEvent[] = [];
  for (const event of candidates) {
    if (event.seriesId !== null && skippedSeriesIds.has(event.seriesId)) continue;
    skippedSeriesIds.add(event.seriesId);
    if (!linkedEventIds.has(event.id)) newEvents.push(event);
    linkedEventIds.add(event.id);
  }
  return newEvents;
}

export function hasEventChanged(event: CalendarEvent, link: EventLink): boolean {
  if (event.details === null) return !link.isRemoved;
  return (
    link.isRemoved ||
    event.calendarId !== link.calendarId ||
    !isDeepStrictEqual(event.details, link.details)
  );
}
