import type { FieldNote } from '@cuelight/domain';
import { useAccount } from '../../hooks/useSession';

const NO_NOTES: FieldNote[] = [];

/** The user's own notes on the job, ordered by `capturedAt`. */
export function useNotes(jobId: string): FieldNote[] {
  return useAccount((state) => state.notesByJobId[jobId] ?? NO_NOTES);
}
