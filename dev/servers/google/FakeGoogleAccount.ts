import type { calendar_v3 } from '@googleapis/calendar';

export const FAKE_OAUTH_CLIENT = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };

export const CALENDAR_SCOPES = [
  'https://www.googleapis.com/auth/calendar.events.readonly',
  'https://www.googleapis.com/auth/calendar.calendarlist.readonly',
];

export type GoogleEvent = calendar_v3.Schema$Event;

export interface FakeCalendar {
  id: string;
  summary: string;
  timeZone: string;
  primary?: boolean;
  /** Recurring events are given as their instances. */
  events: GoogleEvent[];
}

export interface FakeFailure {
  status: number;
  reason: string;
}

/** An account's id is also the auth code that connects it. */
export interface FakeGoogleAccount {
  calendars: FakeCalendar[];
  /** The scopes that the user allows in the consent dialog. */
  scopes: string[];
  /** True from consent until revocation. While true, a code yields no refresh token. */
  hasGrant: boolean;
  /** The most events on a page. */
  pageSize: number;
  /** The answers to the next requests for events, in order. `null` lets a request succeed. */
  failures: (FakeFailure | null)[];
  /** How long each request for events takes. */
  delayMs: number;
}

export function buildFakeGoogleAccount(fields: Partial<FakeGoogleAccount>): FakeGoogleAccount {
  return {
    calendars: [],
    scopes: CALENDAR_SCOPES,
    hasGrant: false,
    pageSize: 2500,
    failures: [],
    delayMs: 0,
    ...fields,
  };
}
