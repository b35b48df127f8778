import type { JobData } from '../../sync/AccountState';
import { getJobSchedule } from './getJobSchedule';

interface CurrentJob {
  jobData: JobData;
  isInProgress: boolean;
}

interface Candidate extends CurrentJob {
  isFinished: boolean;
  /** The start of the first item that is not over; the end of the job if it has no such item. */
  activeAt: number;
}

function buildCandidate(jobData: JobData, now: number): Candidate {
  const { timedItems, span } = getJobSchedule(jobData);
  const activeItem = timedItems.find(({ currentUntil }) => currentUntil > now);
  const isInProgress = span.start <= now;
  return {
    jobData,
    isInProgress,
    isFinished: timedItems.length > 0 && !activeItem,
    activeAt: activeItem?.start ?? (isInProgress ? span.end : span.start),
  };
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return (
    Number(second.isInProgress) - Number(first.isInProgress) ||
    Number(first.isFinished) - Number(second.isFinished) ||
    first.activeAt - second.activeAt
  );
}

/** The job in progress, else the next one. Of two on one day, it is the one with the next item. */
export function findCurrentJob(jobs: Record<string, JobData>, now: number): CurrentJob | null {
  const [candidate] = Object.values(jobs)
    .filter((jobData) => !jobData.job.hasPlaceholderDate && now < getJobSchedule(jobData).span.end)
    .map((jobData) => buildCandidate(jobData, now))
    .sort(compareCandidates);
  return candidate ? { jobData: candidate.jobData, isInProgress: candidate.isInProgress } : null;
}
