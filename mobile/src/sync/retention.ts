import { DAY_MS, getLocalDate } from '@cuelight/domain';
import type { ScopeDocuments } from './collections';

/** Covers items after midnight, a 24-hour shift and the zone's offset from UTC. */
const LISTENED_DAYS_AFTER_END = 3;
/** A finished job stays on the phone, without listeners, so that its notes export offline. */
const STORED_DAYS_AFTER_END = 30;

export function getMinimumListenedEndDate(now: number): string {
  return getLocalDate(now - LISTENED_DAYS_AFTER_END * DAY_MS, 'UTC');
}

/** A scope without a job holds only notes, which outlive a deleted or revoked job. */
export function isScopeExpired({ jobs, notes = [] }: ScopeDocuments, now: number): boolean {
  const storedSince = now - STORED_DAYS_AFTER_END * DAY_MS;
  const job = jobs?.[0];
  if (job) return job.endDate < getLocalDate(storedSince, 'UTC');
  return notes.every(({ capturedAt }) => capturedAt < storedSince);
}
