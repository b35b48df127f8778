import { setTimeout as delay } from 'node:timers/promises';
import { buildGoogleError } from '../google/buildGoogleError';
import type { FakeCalendar, GoogleEvent } from '../google/FakeGoogleAccount';
import { findGrantedAccount } from '../google/googleAccounts';

// The read-only part of the Google Calendar API v3. Its window counts all-day events in UTC.

const DEFAULT_PAGE_SIZE = 250;

function getInstant(time: GoogleEvent['start']): number {
  return Date.parse(time?.dateTime ?? time?.date ?? '');
}

function matchesQuery(event: GoogleEvent, query: URLSearchParams): boolean {
  const eventTypes = query.getAll('eventTypes');
  return (
    (event.status !== 'cancelled' || query.get('showDeleted') === 'true') &&
    (!event.recurringEventId || query.get('singleEvents') === 'true') &&
    (eventTypes.length === 0 || eventTypes.includes(event.eventType ?? 'default')) &&
    getInstant(event.end) > Date.parse(query.get('timeMin') ?? '1970') &&
    getInstant(event.start) < Date.parse(query.get('timeMax') ?? '9999')
  );
}

/** Google guarantees only the id of a cancelled event. */
function renderEvent(event: GoogleEvent): GoogleEvent {
  return event.status === 'cancelled'
    ? { id: event.id, status: event.status }
    : { status: 'confirmed', ...event };
}

/** Filters after paging, so that a page can be empty and still have a successor, as Google's can. */
function listEvents(
  { events, timeZone }: FakeCalendar,
  query: URLSearchParams,
  pageSize: number,
): Response {
  const startIndex = Number(query.get('pageToken') ?? 0);
  const endIndex =
    startIndex + Math.min(pageSize, Number(query.get('maxResults') ?? DEFAULT_PAGE_SIZE));
  return Response.json({
    timeZone,
    items: events
      .slice(startIndex, endIndex)
      .filter((event) => matchesQuery(event, query))
      .map(renderEvent),
    nextPageToken: endIndex < events.length ? String(endIndex) : undefined,
  });
}

export async function handleRequest(request: Request): Promise<Response> {
  const account = findGrantedAccount(
    request.headers.get('Authorization')?.replace('Bearer ', '') ?? null,
  );
  if (!account) return buildGoogleError(401, 'authError');
  const { pathname, searchParams } = new URL(request.url);
  if (pathname === '/v3/users/me/calendarList') {
    return Response.json({
      items: account.calendars.map(({ events, ...entry }) => ({ ...entry, accessRole: 'owner' })),
    });
  }

  await delay(account.delayMs);
  const failure = account.failures.shift();
  if (failure) return buildGoogleError(failure.status, failure.reason);

  const [, calendarId = '', eventId] =
    /^\/v3\/calendars\/([^/]+)\/events(?:\/([^/]+))?$/.exec(pathname) ?? [];
  const calendar = account.calendars.find(({ id }) => id === decodeURIComponent(calendarId));
  if (!calendar) return buildGoogleError(404, 'notFound');
  if (eventId === undefined) return listEvents(calendar, searchParams, account.pageSize);
  const event = calendar.events.find(({ id }) => id === eventId);
  return event ? Response.json(renderEvent(event)) : buildGoogleError(404, 'notFound');
}
