import { DAY_MS, isSubscription, SUBSCRIPTIONS, type ProductId } from '@cuelight/domain';
import { getFakeServerUrl, type Backend } from '../../backend/addresses';
import { FAKE_APP_ID, type FakePurchase } from './FakePurchase';

const PERIOD_DAYS = { month: 30, year: 365 };

function getFakeExpiry(productId: ProductId, purchasedAt: number): number | null {
  return isSubscription(productId)
    ? purchasedAt + PERIOD_DAYS[SUBSCRIPTIONS[productId].period] * DAY_MS
    : null;
}

export function buildFakePurchase(
  fields: Pick<FakePurchase, 'store' | 'productId' | 'accountToken'> & Partial<FakePurchase>,
): FakePurchase {
  const purchasedAt = fields.purchasedAt ?? Date.now();
  return {
    // The App Store's transaction ids are decimal.
    token: String(Math.floor((1 + Math.random()) * 1e15)),
    state: 'purchased',
    appId: FAKE_APP_ID,
    quantity: 1,
    purchasedAt,
    expiresAt: getFakeExpiry(fields.productId, purchasedAt),
    willRenew: true,
    renewalProductId: null,
    renewalCount: 0,
    replacedToken: null,
    isTest: false,
    isAcknowledged: false,
    isAppReleased: true,
    failureStatus: null,
    ...fields,
  };
}

/** Adds the purchase to the fake stores, or replaces the one that has its token. */
export async function saveFakePurchase(
  purchase: FakePurchase,
  backend?: Backend,
): Promise<FakePurchase> {
  const response = await fetch(`${getFakeServerUrl('purchases', backend)}/${purchase.token}`, {
    method: 'PUT',
    body: JSON.stringify(purchase),
  });
  if (!response.ok) throw new Error(`Saving a fake purchase failed with status ${response.status}`);
  return purchase;
}

export async function readFakePurchase(token: string): Promise<FakePurchase> {
  return (await fetch(`${getFakeServerUrl('purchases')}/${token}`)).json() as Promise<FakePurchase>;
}
