import { MINUTE_MS } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import pLimit from 'p-limit';
import type { CalendarSettings } from './CalendarServices';
import { getConnections, readConnection, updateConnection } from './connections';
import { runWithCalendarLock } from './runWithCalendarLock';
import { syncCalendar } from './syncCalendar';
import { getNextSyncAt } from './syncSchedule';

const CONNECTIONS_PER_RUN = 3000;
const CONCURRENCY = 20;
/** No sync starts later, so each one ends within the function's timeout of nine minutes. */
const START_WINDOW_MS = 7 * MINUTE_MS;

async function syncIfDue(uid: string, settings: CalendarSettings): Promise<void> {
  const connection = await readConnection(uid);
  if (!connection || connection.nextSyncAt === null || connection.nextSyncAt > Date.now()) return;
  // Counted as a failure until it succeeds, so that a crash or a lapsed plan backs off too.
  const failureCount = connection.failureCount + 1;
  await updateConnection(uid, {
    failureCount,
    nextSyncAt: getNextSyncAt(failureCount, Date.now()),
  });
  await syncCalendar(uid, settings);
}

export async function syncDueCalendars(settings: CalendarSettings): Promise<void> {
  const startedAt = Date.now();
  const dueConnections = await getConnections()
    .where('nextSyncAt', '<=', startedAt)
    .orderBy('nextSyncAt')
    .limit(CONNECTIONS_PER_RUN)
    .select()
    .get();

  async function syncUser(uid: string): Promise<void> {
    if (Date.now() > startedAt + START_WINDOW_MS) return;
    await runWithCalendarLock(uid, () => syncIfDue(uid, settings)).catch((error: unknown) =>
      logger.warn(`Scheduled calendar sync of user ${uid} failed`, String(error)),
    );
  }

  const limit = pLimit(CONCURRENCY);
  await Promise.all(dueConnections.docs.map(({ id }) => limit(syncUser, id)));
}
