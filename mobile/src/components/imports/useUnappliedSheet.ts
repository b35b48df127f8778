import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { useUploadsInReview } from '../../hooks/useUploads';

/** The job's sheet that awaits review, or that is unsent and so has no `uploadId`. */
export function useUnappliedSheet(jobId: string): { uploadId: string | null } | null {
  const upload = useUploadsInReview().find((candidate) => candidate.jobId === jobId);
  const isUnsent = useStore(useSession().imports, ({ attempts }) =>
    attempts.some((attempt) => attempt.jobId === jobId),
  );
  if (upload) return { uploadId: upload.id };
  return isUnsent ? { uploadId: null } : null;
}
