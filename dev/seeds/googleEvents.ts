import { addDays, getLocalDate } from '@cuelight/domain';
import type { FakeCalendar, GoogleEvent } from '../servers/google/FakeGoogleAccount';
import { updateGoogleAccount } from '../servers/google/fakeGoogleClient';
import { SAMPLE_TIME_ZONE } from './sampleTime';

export const PRIMARY_CALENDAR_ID = 'alex@example.com';

/** The server syncs by the real clock, so events are dated from today. */
export function getFutureDate(dayOffset: number): string {
  return addDays(getLocalDate(Date.now(), 'UTC'), dayOffset);
}

/** An all-day event whose id and title are `title`. */
export function buildGoogleEvent(
  title: string,
  dayOffset = 30,
  fields: GoogleEvent = {},
): GoogleEvent {
  return {
    id: title.replace(/\W/g, ''),
    summary: title,
    start: { date: getFutureDate(dayOffset) },
    end: { date: getFutureDate(dayOffset + 1) },
    ...fields,
  };
}

export function buildPrimaryCalendar(events: GoogleEvent[]): FakeCalendar {
  return {
    id: PRIMARY_CALENDAR_ID,
    summary: PRIMARY_CALENDAR_ID,
    primary: true,
    timeZone: SAMPLE_TIME_ZONE,
    events,
  };
}

/** The user's fake Google account has the user's id, which is also its auth code. */
export async function setGoogleEvents(user: { id: string }, events: GoogleEvent[]): Promise<void> {
  await updateGoogleAccount(user.id, { calendars: [buildPrimaryCalendar(events)] });
}
