import { DAY_MS, HOUR_MS, MINUTE_MS } from '@cuelight/domain';

const SYNC_INTERVAL_MS = 3 * HOUR_MS;
const FIRST_RETRY_DELAY_MS = 15 * MINUTE_MS;
const JITTER_FRACTION = 0.2;

/** The delay doubles with each consecutive failure, up to a day. Jitter spreads users over time. */
export function getNextSyncAt(failureCount: number, now: number): number {
  const delayMs =
    failureCount === 0
      ? SYNC_INTERVAL_MS
      : Math.min(DAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return now + Math.round(delayMs * (1 + Math.random() * JITTER_FRACTION));
}
