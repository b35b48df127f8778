import { MINUTE_MS, type CountdownSegment } from '@cuelight/domain';

/** iOS ends a Live Activity after 8 hours, and a running one can be 15 minutes old. */
const ACTIVITY_DURATION_MS = 450 * MINUTE_MS;
/** Rounding `now` keeps the result, and so the pending activities, stable between calls. */
const ROUNDING_MS = 15 * MINUTE_MS;
const LEAD_MS = 60 * MINUTE_MS;
/** Pending activities share the limit of about five with the running one and snoozed alarms. */
const MAXIMUM_START_COUNT = 2;

/**
 * Returns when to start the Live Activities that follow the one started at `now`. After an idle
 * period, such as the night, the next one starts an hour before the next entry.
 */
export function getActivityStartTimes(
  segments: readonly CountdownSegment[],
  now: number,
): number[] {
  const isRunning = segments.some((segment) => segment.startsAt <= now && now < segment.endsAt);
  let coveredUntil = isRunning ? now - (now % ROUNDING_MS) + ACTIVITY_DURATION_MS : now;
  const startTimes: number[] = [];
  for (const segment of segments) {
    const nextEntryAt = segment.upcoming[0]?.startsAt ?? segment.endsAt;
    const neededFrom = segment.current
      ? segment.startsAt
      : Math.max(segment.startsAt, nextEntryAt - LEAD_MS);
    while (
      Math.max(coveredUntil, neededFrom) < segment.endsAt &&
      startTimes.length < MAXIMUM_START_COUNT
    ) {
      const startTime = Math.max(coveredUntil, neededFrom);
      startTimes.push(startTime);
      coveredUntil = startTime + ACTIVITY_DURATION_MS;
    }
  }
  return startTimes;
}
