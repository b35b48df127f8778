import { hideCalendarEventCallable } from '@cuelight/domain';
import type { SessionContext } from '../SessionContext';

/** "Not a job". Rejects with a `RequestError`. */
export async function hideCalendarEvent(session: SessionContext, jobId: string): Promise<void> {
  await session.callFunction(hideCalendarEventCallable, { jobId });
}
