import { z } from 'zod';
import type { PlanPeriod, PlanTier } from '../schemas';

/** The product ids in both stores. */
export const productIdSchema = z.enum([
  'event',
  'pack1',
  'pack3',
  'mini_month',
  'mini_year',
  'solo_month',
  'solo_year',
  'co_month',
  'co_year',
]);
export type ProductId = z.infer<typeof productIdSchema>;

/** What the server needs to look a purchase up in the store. */
export const receiptSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  productId: productIdSchema,
  /** StoreKit's transaction id, or Play's purchase token. */
  token: z.string().min(1).max(4096),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const PAID_TIERS = ['mini', 'solo', 'co'] as const satisfies PlanTier[];
type PaidTier = (typeof PAID_TIERS)[number];
export type BillingPeriod = Exclude<PlanPeriod, 'none'>;

export type SubscriptionId = `${PaidTier}_${BillingPeriod}`;
export type ConsumableId = Exclude<ProductId, SubscriptionId>;

export const TIER_NAMES: Record<PaidTier, string> = { mini: 'Mini', solo: 'Solo', co: 'Co' };

export const SUBSCRIPTIONS: Record<SubscriptionId, { tier: PaidTier; period: BillingPeriod }> = {
  mini_month: { tier: 'mini', period: 'month' },
  mini_year: { tier: 'mini', period: 'year' },
  solo_month: { tier: 'solo', period: 'month' },
  solo_year: { tier: 'solo', period: 'year' },
  co_month: { tier: 'co', period: 'month' },
  co_year: { tier: 'co', period: 'year' },
};

/** The user's balance that one unit of each consumable adds to. */
export const CONSUMABLES: Record<
  ConsumableId,
  { balance: 'eventCredits' | 'extraUploads'; count: number }
> = {
  event: { balance: 'eventCredits', count: 1 },
  pack1: { balance: 'extraUploads', count: 1 },
  pack3: { balance: 'extraUploads', count: 3 },
};

export function isSubscription(productId: ProductId): productId is SubscriptionId {
  return productId in SUBSCRIPTIONS;
}

/** Returns `null` unless a store's `productId` is one of this app's subscriptions. */
export function parseSubscriptionId(productId: unknown): SubscriptionId | null {
  const knownId = productIdSchema.safeParse(productId).data;
  return knownId && isSubscription(knownId) ? knownId : null;
}
