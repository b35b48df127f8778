import {
  CALENDAR_TIMEOUT_MS,
  connectCalendarCallable,
  disconnectCalendarCallable,
  hideCalendarEventCallable,
  listCalendarsCallable,
  MINUTE_MS,
  SECOND_MS,
  selectCalendarsCallable,
  syncCalendarCallable,
  unhideCalendarEventCallable,
  type Callable,
  type CalendarSyncResult,
} from '@cuelight/domain';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { serveCallable, type FunctionExports } from '../common/callables';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import type { FunctionServices } from '../FunctionServices';
import { listCalendars, selectCalendars } from './calendarSelection';
import type { CalendarSettings } from './CalendarServices';
import { connectCalendar } from './connectCalendar';
import { disconnectCalendar } from './disconnectCalendar';
import { hideCalendarEvent, unhideCalendarEvent } from './hiddenEvents';
import { runWithCalendarLock } from './runWithCalendarLock';
import { syncCalendar } from './syncCalendar';
import { syncDueCalendars } from './syncDueCalendars';

/** Every user draws on the project's one Calendar API quota. */
const GOOGLE_REQUEST_LIMIT: RateLimit = {
  name: 'calendar',
  maximumCount: 60,
  windowMs: 10 * MINUTE_MS,
};

export function createCalendarFunctions({ calendar }: FunctionServices): FunctionExports {
  const options = {
    secrets: calendar.secrets,
    timeoutSeconds: CALENDAR_TIMEOUT_MS / SECOND_MS,
    // A sync can load the gazetteer to find the zone of an address.
    memory: '1GiB' as const,
  };

  function serveSync<Request>(
    callable: Callable<Request, CalendarSyncResult>,
    runSync: (
      request: Request,
      uid: string,
      settings: CalendarSettings,
    ) => Promise<CalendarSyncResult>,
  ): FunctionExports {
    async function handleRequest(request: Request, uid: string): Promise<CalendarSyncResult> {
      await enforceRateLimit(GOOGLE_REQUEST_LIMIT, uid);
      return runWithCalendarLock(uid, () => runSync(request, uid, calendar.getSettings()));
    }
    return serveCallable(callable, handleRequest, options);
  }

  return {
    ...serveSync(connectCalendarCallable, ({ authCode }, uid, settings) =>
      connectCalendar(authCode, uid, settings),
    ),
    ...serveSync(syncCalendarCallable, (_request, uid, settings) => syncCalendar(uid, settings)),
    ...serveSync(selectCalendarsCallable, ({ calendarIds }, uid, settings) =>
      selectCalendars(calendarIds, uid, settings),
    ),
    ...serveSync(unhideCalendarEventCallable, ({ hiddenEventId }, uid, settings) =>
      unhideCalendarEvent(hiddenEventId, uid, settings),
    ),
    ...serveCallable(hideCalendarEventCallable, hideCalendarEvent),
    ...serveCallable(
      listCalendarsCallable,
      async (_request, uid) => {
        await enforceRateLimit(GOOGLE_REQUEST_LIMIT, uid);
        return listCalendars(uid, calendar.getSettings());
      },
      options,
    ),
    ...serveCallable(
      disconnectCalendarCallable,
      async (_request, uid) => {
        await disconnectCalendar(uid, calendar);
        return {};
      },
      options,
    ),
    syncDueCalendars: onSchedule(
      { ...options, schedule: 'every 10 minutes', timeoutSeconds: 540 },
      () => syncDueCalendars(calendar.getSettings()),
    ),
  };
}
