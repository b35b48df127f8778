import type { Job } from '@cuelight/domain';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useAccount, useSession } from '../../hooks/useSession';

const PAGE_SIZE = 30;

export interface PastJobs {
  jobs: Job[];
  /** `idle` means that a further page may exist. */
  status: 'idle' | 'loading' | 'failed' | 'complete';
  loadNextPage(): void;
  /** Replaces the pages with the first one, and keeps them if that fails. */
  reload(): void;
}

/** Pages through the jobs that ended before `today`, which the phone does not listen to. */
export function usePastJobs(today: string): PastJobs {
  const { fetchPastJobs } = useSession();
  const missingJobIds = useAccount((state) => state.missingJobIds);
  const [fetchedJobs, setFetchedJobs] = useState<Job[]>([]);
  const [status, setStatus] = useState<PastJobs['status']>('idle');
  const isLoading = useRef(false);

  const loadPageAfter = useCallback(
    async (previousJobs: Job[]): Promise<void> => {
      if (isLoading.current) return;
      isLoading.current = true;
      setStatus('loading');
      try {
        const page = await fetchPastJobs(today, previousJobs.at(-1) ?? null, PAGE_SIZE);
        setFetchedJobs([...previousJobs, ...page]);
        setStatus(page.length < PAGE_SIZE ? 'complete' : 'idle');
      } catch {
        setStatus('failed');
      } finally {
        isLoading.current = false;
      }
    },
    [fetchPastJobs, today],
  );

  return {
    jobs: useMemo(
      () => fetchedJobs.filter(({ id }) => !missingJobIds.includes(id)),
      [fetchedJobs, missingJobIds],
    ),
    status,
    loadNextPage: useCallback(() => void loadPageAfter(fetchedJobs), [loadPageAfter, fetchedJobs]),
    reload: () => void loadPageAfter([]),
  };
}
