import moment from 'moment';
import type { Job, PlanTier, User } from '../schemas';

export const MONTHLY_UPLOADS: Record<PlanTier, number> = { none: 0, mini: 5, solo: 20, co: 50 };
export const UPLOADS_PER_PAID_EVENT = 3;

export interface Allowance {
  /** `none` once the plan has expired. */
  tier: PlanTier;
  monthlyLimit: number;
  monthlyUsed: number;
  monthlyLeft: number;
  resetAt: number | null;
  eventLeft: number;
  extraLeft: number;
  totalLeft: number;
}

/** The field values to store after one upload is spent. */
export interface UploadCharge {
  userFields: Partial<Pick<User, 'periodUploadsUsed' | 'periodResetAt' | 'extraUploads'>>;
  jobFields: Partial<Pick<Job, 'eventUploadsLeft'>>;
}

type EventUploads = Pick<Job, 'eventUploadsLeft'>;

export function getActiveTier(user: User, now: number): PlanTier {
  return user.planExpiresAt !== null && user.planExpiresAt <= now ? 'none' : user.planTier;
}

export function canCreateJob(user: User, now: number): boolean {
  return getActiveTier(user, now) !== 'none' || user.eventCredits > 0;
}

/**
 * Returns the first monthly anniversary of `anchorAt` after `now`. Counting from the anchor keeps
 * a plan that began on 31 January on the 31st after a shorter month.
 */
export function getNextResetAt(anchorAt: number, now: number): number {
  let monthCount = Math.max(1, moment.utc(now).diff(moment.utc(anchorAt), 'months'));
  while (moment.utc(anchorAt).add(monthCount, 'months').valueOf() <= now) monthCount += 1;
  return moment.utc(anchorAt).add(monthCount, 'months').valueOf();
}

function getCurrentPeriod(user: User, now: number): { used: number; resetAt: number | null } {
  const { periodResetAt, periodAnchorAt, periodUploadsUsed } = user;
  if (periodResetAt === null || now < periodResetAt) {
    return { used: periodUploadsUsed, resetAt: periodResetAt };
  }
  return { used: 0, resetAt: getNextResetAt(periodAnchorAt ?? periodResetAt, now) };
}

/** `job` is `null` for the allowance outside any job. */
export function getAllowance(user: User, job: EventUploads | null, now: number): Allowance {
  const tier = getActiveTier(user, now);
  const period = getCurrentPeriod(user, now);
  const monthlyLimit = MONTHLY_UPLOADS[tier];
  const monthlyLeft = Math.max(0, monthlyLimit - period.used);
  const eventLeft = job?.eventUploadsLeft ?? 0;
  return {
    tier,
    monthlyLimit,
    monthlyUsed: period.used,
    monthlyLeft,
    resetAt: tier === 'none' ? null : period.resetAt,
    eventLeft,
    extraLeft: user.extraUploads,
    totalLeft: eventLeft + monthlyLeft + user.extraUploads,
  };
}

/** Spends an event upload, else a monthly one, else an extra one. Returns `null` if none is left. */
export function chargeUpload(
  user: User,
  job: EventUploads | null,
  now: number,
): UploadCharge | null {
  const allowance = getAllowance(user, job, now);
  if (allowance.eventLeft > 0) {
    return { userFields: {}, jobFields: { eventUploadsLeft: allowance.eventLeft - 1 } };
  }
  if (allowance.monthlyLeft > 0) {
    return {
      userFields: {
        periodUploadsUsed: allowance.monthlyUsed + 1,
        periodResetAt: allowance.resetAt,
      },
      jobFields: {},
    };
  }
  if (allowance.extraLeft > 0) {
    return { userFields: { extraUploads: allowance.extraLeft - 1 }, jobFields: {} };
  }
  return null;
}
