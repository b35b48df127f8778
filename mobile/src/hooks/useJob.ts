import { useEffect } from 'react';
import type { JobData } from '../sync/AccountState';
import { useAccount, useSession } from './useSession';

/** Keeps the job, a past one included, loaded and listened to while the component is mounted. */
export function useJob(jobId: string): JobData | undefined {
  const { openJob } = useSession();
  useEffect(() => openJob(jobId), [openJob, jobId]);
  return useAccount((state) => state.jobs[jobId]);
}
