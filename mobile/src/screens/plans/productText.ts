import {
  isSubscription,
  SUBSCRIPTIONS,
  TIER_NAMES,
  UPLOADS_PER_PAID_EVENT,
  type BillingPeriod,
  type ConsumableId,
  type ProductId,
  type SubscriptionId,
} from '@cuelight/domain';

export const PERIOD_NAMES: Record<BillingPeriod, string> = { month: 'Monthly', year: 'Yearly' };

export const CONSUMABLE_TEXT: Record<
  ConsumableId,
  { name: string; summary: string; grantMessage: string }
> = {
  event: {
    name: 'One event',
    summary: `${UPLOADS_PER_PAID_EVENT} uploads`,
    grantMessage: 'Your event is ready to use',
  },
  pack1: { name: '1 upload', summary: 'Extra', grantMessage: '1 upload added' },
  pack3: { name: '3 uploads', summary: 'Extra', grantMessage: '3 uploads added' },
};

export function getProductName(productId: ProductId): string {
  return isSubscription(productId)
    ? TIER_NAMES[SUBSCRIPTIONS[productId].tier]
    : CONSUMABLE_TEXT[productId].name;
}

/** Names the period too, because a change can keep the tier. */
export function getPlanName({ tier, period }: (typeof SUBSCRIPTIONS)[SubscriptionId]): string {
  return `${TIER_NAMES[tier]} ${PERIOD_NAMES[period]}`;
}

export function getDeferralMessage(productId: SubscriptionId): string {
  return `${getPlanName(SUBSCRIPTIONS[productId])} starts when your plan renews`;
}

export function getGrantMessage(productId: ProductId): string {
  return isSubscription(productId)
    ? `You’re on ${getProductName(productId)}`
    : CONSUMABLE_TEXT[productId].grantMessage;
}
