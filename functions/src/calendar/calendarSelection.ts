import type { Calendar, CalendarSyncResult, HiddenEvent } from '@cuelight/domain';
import { requireConnection, requireTier, runWithCalendarApi } from './calendarAccess';
import type { CalendarSettings } from './CalendarServices';
import { updateConnection } from './connections';
import { listHiddenEvents } from './hiddenEvents';
import { syncCalendar } from './syncCalendar';

function compareCalendars(first: Calendar, second: Calendar): number {
  return (
    Number(second.isPrimary) - Number(first.isPrimary) || first.name.localeCompare(second.name)
  );
}

export function listCalendars(
  uid: string,
  settings: CalendarSettings,
): Promise<{ calendars: Calendar[]; hiddenEvents: HiddenEvent[] }> {
  return runWithCalendarApi(uid, settings, async (api, { calendarIds }) => {
    const [calendars, hiddenEvents] = await Promise.all([
      api.listCalendars(),
      listHiddenEvents(uid),
    ]);
    return {
      calendars: calendars
        .map((calendar) => ({ ...calendar, isSelected: calendarIds.includes(calendar.id) }))
        .sort(compareCalendars),
      hiddenEvents,
    };
  });
}

/** The caller holds the user's calendar lock. */
export async function selectCalendars(
  calendarIds: string[],
  uid: string,
  settings: CalendarSettings,
): Promise<CalendarSyncResult> {
  await requireTier(uid);
  await requireConnection(uid);
  await updateConnection(uid, { calendarIds: [...new Set(calendarIds)] });
  return syncCalendar(uid, settings);
}
