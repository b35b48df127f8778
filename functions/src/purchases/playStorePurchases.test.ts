import { describe, expect, it } from 'vitest';
import { convertSubscription } from './playStorePurchases';

const SOLO_ITEM = { productId: 'solo_month', expiryTime: '2027-02-01T00:00:00Z' };

describe('convertSubscription', () => {
  it('finds the account of a subscription that was bought again in the Play Store', () => {
    const purchase = convertSubscription('token', {
      lineItems: [SOLO_ITEM],
      outOfAppPurchaseContext: {
        expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: 'account' },
      },
    });
    expect(purchase?.accountToken).toBe('account');
  });

  it('keeps the current product during a deferred plan change', () => {
    const purchase = convertSubscription('token', {
      lineItems: [{ productId: 'mini_month' }, SOLO_ITEM],
    });
    expect(purchase?.receipt.productId).toBe('solo_month');
  });

  it('names the product that a deferred plan change renews to', () => {
    const purchase = convertSubscription('token', {
      lineItems: [{ ...SOLO_ITEM, deferredItemReplacement: { productId: 'mini_month' } }],
    });
    expect(purchase?.renewalProductId).toBe('mini_month');
  });

  it('replaces no subscription while its own payment is pending', () => {
    const purchase = convertSubscription('token', {
      subscriptionState: 'SUBSCRIPTION_STATE_PENDING',
      linkedPurchaseToken: 'previous',
      lineItems: [SOLO_ITEM],
    });
    expect(purchase?.replacedToken).toBeNull();
  });
});
