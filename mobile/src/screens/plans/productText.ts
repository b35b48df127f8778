import {
  isSubscription,
  SUBSCRIPTIONS,
  TIER_NAMES,
  UPLOADS_PER_PAID_EVENT,
  type BillingPeriod,
  type ConsumableId,
  type ProductId,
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

export function getGrantMessage(productId: ProductId): string {
  return isSubscription(productId)
    ? `You’re on ${getProductName(productId)}`
    : CONSUMABLE_TEXT[productId].grantMessage;
}
