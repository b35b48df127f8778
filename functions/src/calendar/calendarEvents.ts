import { addDays, getLocalDate, HOUR_MS, isTimeZone, LIMITS } from '@cuelight/domain';
import type { calendar_v3 } from '@googleapis/calendar';

const UNTITLED_EVENT_TITLE = 'Untitled event';
/** A recurring event that is shorter than this is taken for a meeting. */
const MINIMUM_RECURRING_DURATION_MS = 2 * HOUR_MS;

/** The interval `[startsAt, endsAt)`. */
interface EventTimes {
  startsAt: number;
  endsAt: number;
}

/** What a job takes from its event. */
export interface EventDetails {
  title: string;
  venueAddress: string;
  startDate: string;
  endDate: string;
  /** The event's own zone. A calendar's zone follows its owner's travels, so it never moves a job. */
  timeZone: string | null;
  /** `null` for an all-day event. A stored link can lack it. */
  times?: EventTimes | null;
}

export interface CalendarEvent {
  id: string;
  calendarId: string;
  calendarTimeZone: string;
  seriesId: string | null;
  isRecurringMeeting: boolean;
  /** `null` when the event is cancelled, declined, or not an ordinary event. */
  details: EventDetails | null;
}

interface EventSpan {
  startDate: string;
  endDate: string;
  times: EventTimes | null;
}

/** Both kinds of end are exclusive, so an event that ends at midnight gains no day. */
function getEventSpan(
  { start, end, endTimeUnspecified }: calendar_v3.Schema$Event,
  timeZone: string,
): EventSpan | null {
  if (start?.date) {
    return {
      startDate: start.date,
      endDate: end?.date ? addDays(end.date, -1) : start.date,
      times: null,
    };
  }
  if (!start?.dateTime) return null;
  const startsAt = Date.parse(start.dateTime);
  const endsAt = end?.dateTime && !endTimeUnspecified ? Date.parse(end.dateTime) : startsAt;
  return {
    startDate: getLocalDate(startsAt, timeZone),
    endDate: getLocalDate(endsAt - 1, timeZone),
    times: { startsAt, endsAt },
  };
}

export function clampEndDate(startDate: string, endDate: string): string {
  const latestEndDate = addDays(startDate, LIMITS.daysPerJob - 1);
  if (endDate < startDate) return startDate;
  return endDate > latestEndDate ? latestEndDate : endDate;
}

function normalizeText(text: string | null | undefined, maximumLength: number): string {
  const line = (text ?? '').trim().replace(/\s*\n\s*/g, ', ');
  // The limit can split a surrogate pair.
  return line.slice(0, maximumLength).replace(/[\uD800-\uDBFF]$/, '');
}

function isAttended({ status, eventType, attendees }: calendar_v3.Schema$Event): boolean {
  const isDeclined = attendees?.some(
    ({ self, responseStatus }) => self && responseStatus === 'declined',
  );
  return status !== 'cancelled' && (eventType ?? 'default') === 'default' && !isDeclined;
}

export function convertEvent(
  event: calendar_v3.Schema$Event,
  calendarId: string,
  calendarZoneName: string,
): CalendarEvent {
  const calendarTimeZone = isTimeZone(calendarZoneName) ? calendarZoneName : 'UTC';
  const timeZone =
    event.start?.timeZone && isTimeZone(event.start.timeZone) ? event.start.timeZone : null;
  const span = isAttended(event) ? getEventSpan(event, timeZone ?? calendarTimeZone) : null;
  const durationMs = span?.times ? span.times.endsAt - span.times.startsAt : Infinity;
  const seriesId = event.recurringEventId ?? null;
  return {
    id: event.id ?? '',
    calendarId,
    calendarTimeZone,
    seriesId,
    isRecurringMeeting: seriesId !== null && durationMs < MINIMUM_RECURRING_DURATION_MS,
    details: span && {
      title: normalizeText(event.summary, LIMITS.titleCharacters) || UNTITLED_EVENT_TITLE,
      venueAddress: normalizeText(event.location, LIMITS.addressCharacters),
      startDate: span.startDate,
      endDate: clampEndDate(span.startDate, span.endDate),
      timeZone,
      times: span.times,
    },
  };
}
