import { DAY_MS, getLocalDate } from '@cuelight/domain';
import type { ScopeDocuments } from './collections';

/** Covers items after midnight, a 24-hour shift and the zone's offset from UTC. */
const LISTENED_DAYS_AFTER_END = 3;
/** A finished job stays on the phone, without listeners, so that its notes export offline. */
const STORED_DAYS_AFTER_END = 30;

export function getMinimumListenedEndDate(now: number): string {
  return getLocalDate(now - LISTENED_DAYS_AFTER_END * DAY_MS, 'UTC');
}

/**
 * Returns what to keep of a job that the query for `minimumListenedEndDate` omits. Returns `scope`
 * itself when all of it stays.
 */
export function getRetainedScope(
  scope: ScopeDocuments,
  minimumListenedEndDate: string,
  now: number,
): ScopeDocuments {
  const storedSince = now - STORED_DAYS_AFTER_END * DAY_MS;
  const job = scope.jobs?.[0];
  if (job && job.endDate < minimumListenedEndDate) {
    return job.endDate >= getLocalDate(storedSince, 'UTC') ? scope : {};
  }
  // The job was deleted or revoked. The user's own notes outlive it.
  const { notes } = scope;
  if (!notes?.some(({ capturedAt }) => capturedAt >= storedSince)) return {};
  return job ? { notes } : scope;
}
