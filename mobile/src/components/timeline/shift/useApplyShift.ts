import type { JobShift } from '@cuelight/domain';
import { useSession } from '../../../hooks/useSession';
import { writeShift } from '../../../store/timeline/writeShift';
import type { JobData } from '../../../sync/AccountState';
import { useAfterShift } from '../../crew/useAfterShift';

/** Writes `shift`, then shows `message` with Undo. */
export type ApplyShift = (shift: JobShift, message: string) => void;

export function useApplyShift(jobData: JobData): ApplyShift {
  const session = useSession();
  const afterShift = useAfterShift();
  return (shift, message) => {
    const { job } = jobData;
    session.services.haptics.trigger('success');
    writeShift(session, job, shift);
    void afterShift({ previous: jobData, message, undo: () => writeShift(session, job, job) });
  };
}
