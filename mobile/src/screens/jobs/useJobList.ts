import { getLocalDate, MINUTE_MS } from '@cuelight/domain';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useNow } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';
import { useAccount, useSession } from '../../hooks/useSession';
import { findCurrentJob } from '../../store/timeline/findCurrentJob';
import {
  groupJobsByMonth,
  listPastJobs,
  listUpcomingJobs,
  searchJobs,
  type JobListEntry,
} from './jobList';
import { usePastJobs, type PastJobs } from './usePastJobs';

export type JobPeriod = 'upcoming' | 'past';

export interface JobList {
  entries: JobListEntry[];
  pastJobs: PastJobs;
  /** `empty` means that the account has no job at all, a past one included. */
  status: 'loading' | 'empty' | 'ready';
}

/** Old jobs are not stored on the phone, so the last result applies until the server answers. */
function useHasAnyJob(hasListedJob: boolean, pastStatus: PastJobs['status']): boolean | null {
  const store = useSession().jobs;
  const lastValue = useStore(store, (state) => state.hasAnyJob);
  const hasAnyJob = hasListedJob || pastStatus === 'complete' ? hasListedJob : lastValue;
  useEffect(() => store.setState({ hasAnyJob }), [store, hasAnyJob]);
  return hasAnyJob;
}

export function useJobList(period: JobPeriod, query: string): JobList {
  const now = useNow(MINUTE_MS);
  const today = getLocalDate(
    now,
    useDevice((state) => state.timeZone),
  );
  const storedJobs = useAccount((state) => state.jobs);
  const hasLoadedJobs = useAccount((state) => state.hasLoadedJobs);
  const isLive = useAccount((state) => state.listenerStatus === 'live');
  const isOnline = useDevice((state) => state.isOnline);
  const pastJobs = usePastJobs(today);
  const { jobs: fetchedJobs, status: pastStatus, loadNextPage } = pastJobs;

  const hasListedJob = Object.keys(storedJobs).length > 0 || fetchedJobs.length > 0;
  const hasAnyJob = useHasAnyJob(hasListedJob, pastStatus);
  // An account with only old jobs is not empty, and a search has to cover every page.
  const isPageNeeded =
    !hasListedJob || (period === 'past' && (fetchedJobs.length === 0 || query.trim() !== ''));
  useEffect(() => {
    if (isLive && isPageNeeded && pastStatus === 'idle') loadNextPage();
  }, [isLive, isPageNeeded, pastStatus, loadNextPage]);

  const entries = useMemo((): JobListEntry[] => {
    if (period === 'past') {
      const jobs = searchJobs(listPastJobs(storedJobs, fetchedJobs, now), storedJobs, query);
      return groupJobsByMonth(jobs, today, true);
    }
    const jobs = searchJobs(listUpcomingJobs(storedJobs, now), storedJobs, query);
    const currentJob = findCurrentJob(storedJobs, now);
    if (!currentJob?.isInProgress || !jobs.includes(currentJob.jobData.job)) {
      return groupJobsByMonth(jobs, today, false);
    }
    const { jobData } = currentJob;
    const otherJobs = jobs.filter((job) => job !== jobData.job);
    return [{ kind: 'hero', key: 'hero', jobData }, ...groupJobsByMonth(otherJobs, today, false)];
  }, [period, query, storedJobs, fetchedJobs, now, today]);

  const isAwaitingPastJobs = hasAnyJob === null && isOnline && pastStatus !== 'failed';
  if (!hasLoadedJobs || isAwaitingPastJobs) return { entries, pastJobs, status: 'loading' };
  return { entries, pastJobs, status: hasAnyJob === false ? 'empty' : 'ready' };
}
