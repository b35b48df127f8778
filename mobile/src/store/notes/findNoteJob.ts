import { HOUR_MS } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { findCurrentJob } from '../timeline/findCurrentJob';
import { getJobSchedule } from '../timeline/getJobSchedule';

/** How long an event can run on after its run sheet ends. */
const OVERRUN_MS = 4 * HOUR_MS;

/** A job without times can start at any moment, so another job takes its notes only this long. */
const UNTIMED_JOB_OVERRUN_MS = HOUR_MS;

/** The time from `now` to the job's nearest item: 0 during one, and `Infinity` without any. */
function getItemDistanceMs(jobData: JobData, now: number): number {
  return getJobSchedule(jobData).timedItems.reduce(
    (least, { start, currentUntil }) =>
      Math.min(least, Math.max(0, start - now, now - currentUntil)),
    Infinity,
  );
}

/** A job with an item that is nearer to `now` than any of `currentJob`, such as one running late. */
function findNearerJob(jobs: readonly JobData[], currentJob: JobData, now: number): JobData | null {
  const hasTimedItem = getJobSchedule(currentJob).timedItems.length > 0;
  const maximumDistanceMs = hasTimedItem
    ? Math.min(OVERRUN_MS, getItemDistanceMs(currentJob, now))
    : UNTIMED_JOB_OVERRUN_MS;
  const [nearest] = jobs
    .map((jobData) => ({ jobData, distanceMs: getItemDistanceMs(jobData, now) }))
    .filter(({ distanceMs }) => distanceMs < maximumDistanceMs)
    .sort((first, second) => first.distanceMs - second.distanceMs);
  return nearest?.jobData ?? null;
}

/** The job in progress, else one that has just ended, else the next one, else the last one. */
export function findNoteJob(jobs: Record<string, JobData>, now: number): JobData | null {
  const datedJobs = Object.values(jobs).filter(({ job }) => !job.hasPlaceholderDate);
  const current = findCurrentJob(jobs, now);
  if (current?.isInProgress)
    return findNearerJob(datedJobs, current.jobData, now) ?? current.jobData;
  const [last] = datedJobs
    .map((jobData) => ({ jobData, end: getJobSchedule(jobData).span.end }))
    .filter(({ end }) => end <= now)
    .sort((first, second) => second.end - first.end);
  if (last && now - last.end < OVERRUN_MS) return last.jobData;
  return current?.jobData ?? last?.jobData ?? null;
}
