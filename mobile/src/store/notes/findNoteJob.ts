import { HOUR_MS } from '@cuelight/domain';
import type { JobData } from '../../sync/AccountState';
import { findCurrentJob } from '../timeline/findCurrentJob';
import { getJobSchedule } from '../timeline/getJobSchedule';

/** How long an event can run on after its run sheet ends. */
const OVERRUN_MS = 4 * HOUR_MS;

/** The job in progress, else one that has just ended, else the next one, else the last one. */
export function findNoteJob(jobs: Record<string, JobData>, now: number): JobData | null {
  const current = findCurrentJob(jobs, now);
  if (current?.isInProgress) return current.jobData;
  const [last] = Object.values(jobs)
    .filter(({ job }) => !job.hasPlaceholderDate)
    .map((jobData) => ({ jobData, end: getJobSchedule(jobData).span.end }))
    .filter(({ end }) => end <= now)
    .sort((first, second) => second.end - first.end);
  if (last && now - last.end < OVERRUN_MS) return last.jobData;
  return current?.jobData ?? last?.jobData ?? null;
}
