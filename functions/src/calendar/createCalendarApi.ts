import type { Calendar } from '@cuelight/domain';
import type { calendar_v3 } from '@googleapis/calendar';
import { convertEvent, type CalendarEvent } from './calendarEvents';
import type { CalendarSettings } from './CalendarServices';
import { createOAuthClient } from './googleAuthorization';
import { classifyGoogleError } from './googleErrors';

const RETRY_COUNT = 3;
const MAXIMUM_JITTER_MS = 500;
const EVENT_FIELDS =
  'id,status,summary,location,start,end,endTimeUnspecified,eventType,recurringEventId,attendees(self,responseStatus)';

export interface CalendarApi {
  listCalendars(): Promise<Omit<Calendar, 'isSelected'>[]>;
  /** Resolves to `null` when the calendar was deleted or is no longer shared with the user. */
  listEvents(calendarId: string, startsAt: number, endsAt: number): Promise<EventListing | null>;
  /** Finds an event outside the window too. A deleted event has no `details`. */
  fetchEvent(listing: EventListing, eventId: string): Promise<CalendarEvent>;
}

export interface EventListing {
  calendarId: string;
  timeZone: string;
  events: CalendarEvent[];
}

/** A page can be empty and still have a successor. */
async function listPages<Page extends { nextPageToken?: string | null }>(
  fetchPage: (pageToken: string | undefined) => Promise<{ data: Page }>,
): Promise<Page[]> {
  const pages: Page[] = [];
  let pageToken: string | undefined;
  do {
    const { data } = await fetchPage(pageToken);
    pages.push(data);
    pageToken = data.nextPageToken ?? undefined;
  } while (pageToken);
  return pages;
}

function ignoreMissing(error: unknown): null {
  if (classifyGoogleError(error) === 'missing') return null;
  throw error;
}

async function createClient(
  settings: CalendarSettings,
  refreshToken: string,
): Promise<calendar_v3.Calendar> {
  const { calendar } = await import('@googleapis/calendar');
  return calendar({
    version: 'v3',
    rootUrl: settings.rootUrl,
    auth: await createOAuthClient(settings, refreshToken),
    retryConfig: {
      retryDelay: Math.random() * MAXIMUM_JITTER_MS,
      // The default does not retry the rate limits that Google reports with status 403.
      shouldRetry: (error) =>
        classifyGoogleError(error) === 'transient' &&
        (error.config.retryConfig?.currentRetryAttempt ?? 0) < RETRY_COUNT,
    },
  });
}

export async function createCalendarApi(
  settings: CalendarSettings,
  refreshToken: string,
): Promise<CalendarApi> {
  const client = await createClient(settings, refreshToken);
  return {
    async listCalendars() {
      const pages = await listPages((pageToken) =>
        client.calendarList.list({ pageToken, maxResults: 250, minAccessRole: 'reader' }),
      );
      return pages
        .flatMap((page) => page.items ?? [])
        .flatMap(({ id, summary, summaryOverride, primary }) =>
          id ? [{ id, name: summaryOverride ?? summary ?? id, isPrimary: primary === true }] : [],
        );
    },

    async listEvents(calendarId, startsAt, endsAt) {
      const pages = await listPages((pageToken) =>
        client.events.list({
          calendarId,
          pageToken,
          timeMin: new Date(startsAt).toISOString(),
          timeMax: new Date(endsAt).toISOString(),
          singleEvents: true,
          showDeleted: true,
          eventTypes: ['default'],
          maxResults: 2500,
          fields: `nextPageToken,timeZone,items(${EVENT_FIELDS})`,
        }),
      ).catch(ignoreMissing);
      if (!pages) return null;
      const timeZone = pages[0]?.timeZone ?? 'UTC';
      const events = pages
        .flatMap((page) => page.items ?? [])
        .map((event) => convertEvent(event, calendarId, timeZone));
      return { calendarId, timeZone, events };
    },

    async fetchEvent({ calendarId, timeZone }, eventId) {
      const response = await client.events
        .get({ calendarId, eventId, fields: EVENT_FIELDS })
        .catch(ignoreMissing);
      return convertEvent(
        response?.data ?? { id: eventId, status: 'cancelled' },
        calendarId,
        timeZone,
      );
    },
  };
}
