import { deleteAccountCallable } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { createDevelopmentPurchaseServices } from '../../../dev/functions/src/services/createDevelopmentPurchaseServices';
import { readFakePurchase, saveFakePurchase } from '../../../dev/servers/stores/fakeStoreClient';
import { readUser } from '../../../functions/src/common/documents';
import { refreshPurchase } from '../../../functions/src/purchases/refreshPurchase';
import { createTestUser, type TestUser } from '../../support';
import {
  buyProduct,
  listPurchaseHistory,
  payInStore,
  STORES,
  submitReceipt,
} from '../../support/purchases';

async function deleteAccount(user: TestUser): Promise<void> {
  await user.call(deleteAccountCallable, { appleAuthorizationCode: null });
}

describe.each(STORES)('verifyPurchase with %s', (store) => {
  it.each([
    ['event', { eventCredits: 1, extraUploads: 0 }],
    ['pack3', { eventCredits: 0, extraUploads: 3 }],
    ['solo_year', { planTier: 'solo', planPeriod: 'year' }],
  ] as const)('grants %s', async (productId, expectedFields) => {
    const user = await createTestUser();
    await buyProduct(user, store, productId);
    expect(await readUser(user.id)).toMatchObject(expectedFields);
  });

  it('records a Purchase', async () => {
    const user = await createTestUser();
    await buyProduct(user, store, 'co_month');
    expect(await listPurchaseHistory(user)).toMatchObject([
      { userId: user.id, product: 'co', storeTxId: expect.any(String) },
    ]);
  });

  it('grants a replayed receipt once', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'pack3');
    await submitReceipt(user, purchase);
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 3 });
  });

  it('grants ten concurrent submissions of one receipt once', async () => {
    const user = await createTestUser();
    const purchase = await payInStore(user, store, 'pack3');
    // Called below the rate limit, whose transaction would put the submissions in sequence.
    const services = createDevelopmentPurchaseServices();
    const receipt = { store, productId: purchase.productId, token: purchase.token };
    await Promise.all(
      Array.from({ length: 10 }, () => refreshPurchase(receipt, user.id, services)),
    );
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 3 });
    expect(await listPurchaseHistory(user)).toHaveLength(1);
  });

  it.each(['pack3', 'solo_month'] as const)(
    'refuses another account’s %s receipt',
    async (productId) => {
      const [buyer, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
      const purchase = await payInStore(buyer, store, productId);
      await expect(submitReceipt(otherUser, purchase)).rejects.toMatchObject({
        details: { reason: 'otherAccount' },
      });
      expect(await readUser(otherUser.id)).toMatchObject({ extraUploads: 0, planTier: 'none' });
    },
  );

  it('refuses a receipt that the store does not know', async () => {
    const user = await createTestUser();
    await expect(
      submitReceipt(user, { store, productId: 'co_year', token: '12345' }),
    ).rejects.toMatchObject({
      details: { reason: 'purchaseNotFound' },
    });
  });

  it('refuses a purchase of another app', async () => {
    const user = await createTestUser();
    await expect(
      buyProduct(user, store, 'event', { appId: 'com.example.other' }),
    ).rejects.toMatchObject({
      details: { reason: 'purchaseNotFound' },
    });
  });

  it('grants the product that the store reports, not the one that the receipt names', async () => {
    const user = await createTestUser();
    const purchase = await payInStore(user, store, 'mini_month');
    await submitReceipt(user, { ...purchase, productId: 'co_year' });
    expect(await readUser(user.id)).toMatchObject({ planTier: 'mini', planPeriod: 'month' });
  });

  it('leaves the plan unchanged when the store fails', async () => {
    const user = await createTestUser({ planTier: 'mini' });
    await expect(buyProduct(user, store, 'co_month', { failureStatus: 500 })).rejects.toMatchObject(
      {
        details: { reason: 'storeUnavailable' },
      },
    );
    expect(await readUser(user.id)).toMatchObject({ planTier: 'mini' });
  });

  it('moves a deleted account’s subscription to the account that restores it', async () => {
    const [buyer, newUser] = await Promise.all([createTestUser(), createTestUser()]);
    const purchase = await buyProduct(buyer, store, 'solo_month');
    await deleteAccount(buyer);
    await submitReceipt(newUser, purchase);
    expect(await readUser(newUser.id)).toMatchObject({ planTier: 'solo' });
  });

  it('does not grant a deleted account’s consumable again', async () => {
    const [buyer, newUser] = await Promise.all([createTestUser(), createTestUser()]);
    const purchase = await buyProduct(buyer, store, 'event');
    await deleteAccount(buyer);
    await expect(submitReceipt(newUser, purchase)).rejects.toMatchObject({
      details: { reason: 'otherAccount' },
    });
  });

  it('does not grant a deleted account’s promo code again', async () => {
    const [buyer, newUser] = await Promise.all([createTestUser(), createTestUser()]);
    const purchase = await buyProduct(buyer, store, 'event', { accountToken: null });
    await deleteAccount(buyer);
    await expect(submitReceipt(newUser, purchase)).rejects.toMatchObject({
      details: { reason: 'otherAccount' },
    });
  });

  it.each(['event', 'solo_month'] as const)(
    'grants %s without an account token to the first account only',
    async (productId) => {
      const [firstUser, secondUser] = await Promise.all([createTestUser(), createTestUser()]);
      const purchase = await buyProduct(firstUser, store, productId, { accountToken: null });
      await expect(submitReceipt(secondUser, purchase)).rejects.toMatchObject({
        details: { reason: 'otherAccount' },
      });
    },
  );
});

describe('verifyPurchase with the App Store’s sandbox', () => {
  it.each([true, false])(
    'grants App Review’s purchase when isAppReleased is %s',
    async (isAppReleased) => {
      const user = await createTestUser();
      await buyProduct(user, 'appStore', 'solo_month', { isTest: true, isAppReleased });
      expect(await listPurchaseHistory(user)).toMatchObject([{ product: 'solo', isTest: true }]);
    },
  );
});

describe('verifyPurchase with Play', () => {
  it('refuses a licence tester’s purchase', async () => {
    const user = await createTestUser();
    await expect(buyProduct(user, 'playStore', 'event', { isTest: true })).rejects.toMatchObject({
      details: { reason: 'purchaseNotFound' },
    });
  });

  it('grants a pending purchase only after it is paid', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'playStore', 'event', { state: 'pending' });
    expect(await readUser(user.id)).toMatchObject({ eventCredits: 0 });
    await submitReceipt(user, await saveFakePurchase({ ...purchase, state: 'purchased' }));
    expect(await readUser(user.id)).toMatchObject({ eventCredits: 1 });
  });

  it.each(['event', 'solo_month'] as const)(
    'acknowledges %s after the grant',
    async (productId) => {
      const { token } = await buyProduct(await createTestUser(), 'playStore', productId);
      expect(await readFakePurchase(token)).toMatchObject({ isAcknowledged: true });
    },
  );
});
