import { DAY_MS, getLocalDate, type CalendarSyncResult } from '@cuelight/domain';
import { getUserReference } from '../common/documents';
import { hashText } from '../common/hashText';
import { runWithCalendarApi } from './calendarAccess';
import type { CalendarSettings } from './CalendarServices';
import { updateConnection } from './connections';
import { reconcileJobs } from './reconcileJobs';
import { getNextSyncAt } from './syncSchedule';

/** The phone listens to every unfinished job, so later events wait until they enter the window. */
const WINDOW_MS = 365 * DAY_MS;

/** The caller holds the user's calendar lock. Nothing is applied unless every page was fetched. */
export function syncCalendar(uid: string, settings: CalendarSettings): Promise<CalendarSyncResult> {
  return runWithCalendarApi(uid, settings, async (api, connection) => {
    const now = Date.now();
    const selectedCalendarIds = connection.calendarIds;
    const responses = await Promise.all(
      selectedCalendarIds.map((id) => api.listEvents(id, now, now + WINDOW_MS)),
    );
    const listings = responses.filter((listing) => listing !== null);

    // The date is in the hash so that events outside the window are checked daily.
    const today = getLocalDate(now, 'UTC');
    const listingHash = hashText(JSON.stringify({ today, selectedCalendarIds, listings }));
    let result: CalendarSyncResult = { addedJobCount: 0, changedJobCount: 0 };
    if (listingHash !== connection.listingHash) {
      // An interrupted run leaves jobs that match neither listing.
      await updateConnection(uid, { listingHash: null });
      result = await reconcileJobs({ uid, api, selectedCalendarIds, listings, today });
    }

    await updateConnection(uid, {
      listingHash,
      failureCount: 0,
      nextSyncAt: getNextSyncAt(0, now),
    });
    await getUserReference(uid).update({ calendarSyncedAt: now, calendarNeedsReconnect: false });
    return result;
  });
}
