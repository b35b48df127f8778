import { getUploadsLeft, MINUTE_MS, type Job, type UploadInReview } from '@cuelight/domain';
import { useMemo } from 'react';
import { useClockSelector } from './useNow';
import { useAccount } from './useSession';

/** The uploads that await review, newest first. */
export function useUploadsInReview(): UploadInReview[] {
  const uploads = useAccount((state) => state.uploads);
  return useMemo(
    () =>
      uploads
        .filter((upload) => upload.status === 'review')
        .sort((first, second) => second.createdAt - first.createdAt),
    [uploads],
  );
}

/** `job` is `null` for an upload that creates its job. Returns `null` until the user has loaded. */
export function useUploadsLeft(job: Job | null): number | null {
  const user = useAccount((state) => state.user);
  return useClockSelector(MINUTE_MS, (now) => user && getUploadsLeft(user, job, now));
}
