import { isDeepStrictEqual } from 'node:util';
import type { CalendarEvent, EventDetails } from './calendarEvents';
import type { EventLink } from './eventLinks';

export type AttendedEvent = CalendarEvent & { details: EventDetails };

/** Keeps one copy of each event. Moving an event leaves a cancelled copy on its former calendar. */
export function indexEvents(events: CalendarEvent[]): Map<string, CalendarEvent> {
  const eventsById = new Map<string, CalendarEvent>();
  for (const event of events) {
    if (!eventsById.get(event.id)?.details) eventsById.set(event.id, event);
  }
  return eventsById;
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
  }
  return newEvents;
}

export function hasEventChanged(event: CalendarEvent, link: EventLink): boolean {
  if (event.details === null) return !link.isRemoved && event.calendarId === link.calendarId;
  return (
    link.isRemoved ||
    event.calendarId !== link.calendarId ||
    !isDeepStrictEqual(event.details, link.details)
  );
}
