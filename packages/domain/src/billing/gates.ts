import { canCreateJob, getActiveTier } from '../allowance/allowance';
import { getUploadsLeft } from '../jobs/jobCharge';
import type { Job, User } from '../schemas';

export type GateReason = 'jobNeedsPlan' | 'noUploadsLeft' | 'calendarNeedsPlan';

/** Returns why the user cannot do it yet, or `null`. `job` is `null` when the upload creates the job. */
export function getGateReason(
  kind: 'addJob' | 'upload' | 'calendar',
  user: User,
  job: Job | null,
  now: number,
): GateReason | null {
  if (kind === 'calendar') return getActiveTier(user, now) === 'none' ? 'calendarNeedsPlan' : null;
  if (job === null && !canCreateJob(user, now)) return 'jobNeedsPlan';
  return kind === 'upload' && getUploadsLeft(user, job, now) === 0 ? 'noUploadsLeft' : null;
}
