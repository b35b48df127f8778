import type { Job, JobShift } from '@cuelight/domain';
import { buildUpdatePatch, type Patch } from '../../sync/patches';
import type { SessionContext } from '../SessionContext';

export function buildShiftPatch(
  jobId: string,
  { shiftMinutes, itemShiftMinutes }: JobShift,
): Patch {
  return buildUpdatePatch('jobs', jobId, jobId, { shiftMinutes, itemShiftMinutes });
}

export function writeShift(session: SessionContext, job: Job, shift: JobShift): void {
  void session.write(`Your shift of “${job.title}”`, [buildShiftPatch(job.id, shift)]);
}
