import {
  connectCalendarCallable,
  selectCalendarsCallable,
  syncCalendarCallable,
  type CalendarSyncResult,
} from '@cuelight/domain';
import { buildOfflineError, RequestError } from '../../sync/createFunctionCaller';
import type { SessionContext } from '../SessionContext';

/** Resolves to `null` when the user closes Google's dialog. */
export async function connectCalendar(session: SessionContext): Promise<CalendarSyncResult | null> {
  const { connectivity, signIn } = session.services;
  if (!connectivity.isOnline()) throw buildOfflineError();
  const authCode = await signIn.requestCalendarAuthCode().catch((cause: unknown) => {
    throw new RequestError('consentFailed', 'Couldn’t reach Google. Try again.', { cause });
  });
  return authCode === null ? null : session.callFunction(connectCalendarCallable, { authCode });
}

/** Sends queued edits first, because the server's merge keeps only the edits that it has. */
export async function syncCalendar(session: SessionContext): Promise<CalendarSyncResult> {
  await session.waitUntilWritesSent();
  return session.callFunction(syncCalendarCallable, {});
}

/** Sends queued edits first, because the server deletes a deselected calendar's unedited jobs. */
export async function selectCalendars(
  session: SessionContext,
  calendarIds: string[],
): Promise<CalendarSyncResult> {
  await session.waitUntilWritesSent();
  return session.callFunction(selectCalendarsCallable, { calendarIds });
}
