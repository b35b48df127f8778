import { getActiveTier, getNextResetAt, MONTHLY_UPLOADS } from '../allowance/allowance';
import type { User } from '../schemas';
import { DAY_MS } from '../time';
import { SUBSCRIPTIONS, type SubscriptionId } from './products';

/** Keeps a renewing plan active while the store charges the user and notifies the server. */
export const RENEWAL_LEEWAY_MS = DAY_MS;

/** A subscription that the store reports as entitled. */
export interface Entitlement {
  productId: SubscriptionId;
  purchasedAt: number;
  expiresAt: number;
  willRenew: boolean;
  /** Differs from `productId` while a downgrade or a change of period waits for the renewal. */
  renewalProductId: SubscriptionId;
}

function getAccessEndsAt({ expiresAt, willRenew }: Entitlement): number {
  return willRenew ? expiresAt + RENEWAL_LEEWAY_MS : expiresAt;
}

function getMonthlyLimit({ productId }: Entitlement): number {
  return MONTHLY_UPLOADS[SUBSCRIPTIONS[productId].tier];
}

function getNextPlan({ productId, willRenew, renewalProductId }: Entitlement): User['nextPlan'] {
  return willRenew && renewalProductId !== productId ? SUBSCRIPTIONS[renewalProductId] : null;
}

/**
 * Returns the plan fields that `entitlements` give `user`: those of the highest tier. A renewal or
 * a tier change keeps the month's usage, and a new plan starts a new month.
 */
export function getPlanFields(user: User, entitlements: Entitlement[], now: number): Partial<User> {
  const [best] = entitlements
    .filter((entitlement) => getAccessEndsAt(entitlement) > now)
    .sort(
      (first, second) =>
        getMonthlyLimit(second) - getMonthlyLimit(first) || second.expiresAt - first.expiresAt,
    );
  if (!best) {
    const planExpiresAt =
      user.planTier === 'none' ? user.planExpiresAt : Math.min(user.planExpiresAt ?? now, now);
    return {
      planTier: 'none',
      planPeriod: 'none',
      planRenewsAt: null,
      nextPlan: null,
      planExpiresAt,
    };
  }

  const { tier, period } = SUBSCRIPTIONS[best.productId];
  const planFields = {
    planTier: tier,
    planPeriod: period,
    planRenewsAt: best.willRenew ? best.expiresAt : null,
    nextPlan: getNextPlan(best),
    planExpiresAt: getAccessEndsAt(best),
  };
  const isNewPlan = getActiveTier(user, now) === 'none' || user.periodAnchorAt === null;
  if (!isNewPlan) return planFields;
  return {
    ...planFields,
    periodAnchorAt: best.purchasedAt,
    periodResetAt: getNextResetAt(best.purchasedAt, now),
    periodUploadsUsed: 0,
  };
}

export function getActiveSubscriptionId(user: User, now: number): SubscriptionId | null {
  const tier = getActiveTier(user, now);
  return tier === 'none' || user.planPeriod === 'none' ? null : `${tier}_${user.planPeriod}`;
}
