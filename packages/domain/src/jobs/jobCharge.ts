import {
  canCreateJob,
  getActiveTier,
  getAllowance,
  UPLOADS_PER_PAID_EVENT,
} from '../allowance/allowance';
import type { Job, User } from '../schemas';

/** The field values to store when a job is created. */
export interface JobCharge {
  userFields: Partial<Pick<User, 'eventCredits'>>;
  jobFields: Pick<Job, 'paidEvent' | 'eventUploadsLeft'>;
}

/** A job is free with a tier, else it spends an event credit. Returns `null` with neither. */
export function chargeJob(user: User, now: number): JobCharge | null {
  if (!canCreateJob(user, now)) return null;
  if (getActiveTier(user, now) !== 'none') {
    return { userFields: {}, jobFields: { paidEvent: false, eventUploadsLeft: 0 } };
  }
  return {
    userFields: { eventCredits: user.eventCredits - 1 },
    jobFields: { paidEvent: true, eventUploadsLeft: UPLOADS_PER_PAID_EVENT },
  };
}

/** `job` is `null` for an upload that creates its job, which must pass the job's plan gate too. */
export function getUploadsLeft(user: User, job: Job | null, now: number): number {
  const eventUploads = job ?? chargeJob(user, now)?.jobFields;
  return eventUploads ? getAllowance(user, eventUploads, now).totalLeft : 0;
}
