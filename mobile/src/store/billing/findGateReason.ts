import { getGateReason, type GateReason } from '@cuelight/domain';
import type { AccountState } from '../../sync/AccountState';

interface Action {
  kind: Parameters<typeof getGateReason>[0];
  jobId?: string;
}

/** Returns `null` when the action is allowed, and `unknown` until the user and the job have loaded. */
export function findGateReason(
  { kind, jobId }: Action,
  { user, jobs }: AccountState,
  now: number,
): GateReason | 'unknown' | null {
  const job = jobId === undefined ? null : jobs[jobId]?.job;
  return user && job !== undefined ? getGateReason(kind, user, job, now) : 'unknown';
}
