import type { JobData } from '../../sync/AccountState';

export interface CurrentJob {
  jobData: JobData;
  isInProgress: boolean;
}

/** The job in progress, else the next one. */
export function findCurrentJob(_jobs: Record<string, JobData>, _now: number): CurrentJob | null {
  return null;
}
