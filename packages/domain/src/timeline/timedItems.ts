import type { JobSummary } from '../schemas';
import { addDays, getStartOfDay, HOUR_MS } from '../time';
import type { ScheduledItem, TimedItem } from './types';

/** An item without an end runs until the next start, unless the interval is longer than this. */
const MAXIMUM_INFERRED_DURATION_MS = 6 * HOUR_MS;
const DEFAULT_DURATION_MS = HOUR_MS;

function inferEnd(start: number, nextStart: number): number {
  return nextStart - start <= MAXIMUM_INFERRED_DURATION_MS
    ? nextStart
    : start + DEFAULT_DURATION_MS;
}

/** The items that have a start, in the order of `scheduledItems`. */
export function getTimedItems(scheduledItems: readonly ScheduledItem[]): TimedItem[] {
  const timedItems: TimedItem[] = [];
  let followingStart = Infinity;
  let nextLaterStart = Infinity;
  for (const { item, start, end, shiftMinutes, date } of [...scheduledItems].reverse()) {
    if (start === null) continue;
    if (start < followingStart) nextLaterStart = followingStart;
    followingStart = start;
    const currentUntil = end !== null && end > start ? end : inferEnd(start, nextLaterStart);
    timedItems.push({ item, start, end, shiftMinutes, date, currentUntil });
  }
  return timedItems.reverse();
}

/** The interval `[start, end)`. */
export interface JobSpan {
  start: number;
  end: number;
}

/** The job's dates in its zone, extended to include every item. */
export function getJobSpan(
  job: Pick<JobSummary, 'startDate' | 'endDate' | 'timeZone'>,
  timedItems: readonly TimedItem[],
): JobSpan {
  return {
    start: Math.min(getStartOfDay(job.startDate, job.timeZone), timedItems[0]?.start ?? Infinity),
    end: timedItems.reduce(
      (end, { currentUntil }) => Math.max(end, currentUntil),
      getStartOfDay(addDays(job.endDate, 1), job.timeZone),
    ),
  };
}
