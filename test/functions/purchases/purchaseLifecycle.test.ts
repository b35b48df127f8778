import { DAY_MS, RENEWAL_LEEWAY_MS } from '@cuelight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';
import { saveFakePurchase } from '../../../dev/servers/stores/fakeStoreClient';
import { getUserReference, readUser } from '../../../functions/src/common/documents';
import { getRecordReference } from '../../../functions/src/purchases/transactionRecords';
import { updatePlan } from '../../../functions/src/purchases/updatePlan';
import { createTestUser, runScheduledFunction } from '../../support';
import {
  buyProduct,
  changePurchase,
  listPurchaseHistory,
  payInStore,
  postNotification,
  sendNotification,
  STORES,
  submitReceipt,
} from '../../support/purchases';

describe.each(STORES)('notifications from %s', (store) => {
  it('extend the plan on renewal', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'solo_month');
    const expiresAt = Date.now() + 60 * DAY_MS;
    await changePurchase(purchase, { expiresAt, renewalCount: 1 });
    expect(await readUser(user.id)).toMatchObject({
      planRenewsAt: expiresAt,
      planExpiresAt: expiresAt + RENEWAL_LEEWAY_MS,
    });
  });

  it('record each renewal as a Purchase', async () => {
    const user = await createTestUser();
    await changePurchase(await buyProduct(user, store, 'solo_month'), { renewalCount: 1 });
    expect(await listPurchaseHistory(user)).toHaveLength(2);
  });

  it('keep a cancelled plan until its expiry', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'solo_month');
    await changePurchase(purchase, { willRenew: false });
    expect(await readUser(user.id)).toMatchObject({
      planTier: 'solo',
      planRenewsAt: null,
      planExpiresAt: purchase.expiresAt,
    });
  });

  it.each([
    ['gracePeriod', 'solo'],
    ['onHold', 'none'],
    ['expired', 'none'],
    ['refunded', 'none'],
  ] as const)('turn the state %s into the tier %s', async (state, planTier) => {
    const user = await createTestUser();
    await changePurchase(await buyProduct(user, store, 'solo_month'), { state });
    expect(await readUser(user.id)).toMatchObject({ planTier });
  });

  it('grant a purchase that the phone never submitted', async () => {
    const user = await createTestUser();
    await sendNotification(await payInStore(user, store, 'pack1'));
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 1 });
  });

  it('take back the unspent part of a refunded pack', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'pack3');
    await getUserReference(user.id).update({ extraUploads: 1 });
    await changePurchase(purchase, { state: 'refunded' });
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 0 });
  });

  it('keep a refunded pack from being granted again', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'pack3');
    await changePurchase(purchase, { state: 'refunded' });
    await submitReceipt(user, purchase);
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 0 });
  });

  it('change nothing that the store does not confirm', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'pack3');
    await sendNotification({ ...purchase, state: 'refunded' });
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 3 });
  });

  it('get status 503 while the store fails, so that they are sent again', async () => {
    const purchase = await payInStore(await createTestUser(), store, 'pack1', {
      failureStatus: 500,
    });
    expect((await sendNotification(purchase)).status).toBe(503);
  });

  it('are acknowledged when they name no purchase', async () => {
    const response = await postNotification(store, {
      signedPayload: 'text',
      message: { data: 'text' },
    });
    expect(response.status).toBe(200);
  });
});

describe('a tier change', () => {
  it('follows the App Store’s latest transaction', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'appStore', 'mini_month');
    await changePurchase(purchase, { productId: 'co_year', renewalCount: 1 });
    expect(await readUser(user.id)).toMatchObject({ planTier: 'co', planPeriod: 'year' });
  });

  it('records an App Store downgrade that waits for the renewal', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'appStore', 'co_year');
    await changePurchase(purchase, { renewalProductId: 'mini_month' });
    expect(await readUser(user.id)).toMatchObject({
      planTier: 'co',
      nextPlan: { tier: 'mini', period: 'month' },
    });
  });

  it('derives no next plan from stored documents that lack the renewal fields', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'appStore', 'co_year');
    await getUserReference(user.id).update({ nextPlan: FieldValue.delete() });
    await getRecordReference(purchase).update({ 'purchase.renewalProductId': FieldValue.delete() });
    await updatePlan(user.id);
    expect(await readUser(user.id)).toMatchObject({ planTier: 'co', nextPlan: null });
  });

  it('clears the recorded downgrade when it starts', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'appStore', 'co_year', {
      renewalProductId: 'mini_month',
    });
    await changePurchase(purchase, { productId: 'mini_month', renewalCount: 1 });
    expect(await readUser(user.id)).toMatchObject({ planTier: 'mini', nextPlan: null });
  });

  it('ends the Play subscription that it replaced, even if that receipt is replayed', async () => {
    const user = await createTestUser();
    const replacedPurchase = await buyProduct(user, 'playStore', 'co_month');
    await buyProduct(user, 'playStore', 'mini_month', { replacedToken: replacedPurchase.token });
    await submitReceipt(user, replacedPurchase);
    expect(await readUser(user.id)).toMatchObject({ planTier: 'mini' });
  });
});

describe('an App Store notification', () => {
  it('returns only what was taken when a refund is reversed', async () => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, 'appStore', 'pack3');
    await getUserReference(user.id).update({ extraUploads: 1 });
    await changePurchase(purchase, { state: 'refunded' });
    await changePurchase(purchase, { state: 'purchased' });
    expect(await readUser(user.id)).toMatchObject({ extraUploads: 1 });
  });

  it('ends the former account’s plan when the Apple ID subscribes from another account', async () => {
    const [formerUser, newUser] = await Promise.all([createTestUser(), createTestUser()]);
    const purchase = await buyProduct(formerUser, 'appStore', 'solo_month');
    await changePurchase(purchase, { accountToken: newUser.purchaseAccountToken, renewalCount: 1 });
    expect([
      (await readUser(formerUser.id)).planTier,
      (await readUser(newUser.id)).planTier,
    ]).toEqual(['none', 'solo']);
  });
});

describe('verifyDuePurchases', () => {
  it.each(STORES)('finds an expiry whose notification from %s was lost', async (store) => {
    const user = await createTestUser();
    const purchase = await buyProduct(user, store, 'solo_month');
    await saveFakePurchase({ ...purchase, state: 'expired' });
    await getRecordReference(purchase).update({ nextVerificationAt: 0 });
    await runScheduledFunction('verifyDuePurchases');
    expect(await readUser(user.id)).toMatchObject({ planTier: 'none' });
  });

  it('finds a Play refund whose notification was lost', async () => {
    const user = await createTestUser();
    await saveFakePurchase({
      ...(await buyProduct(user, 'playStore', 'event')),
      state: 'refunded',
    });
    await runScheduledFunction('verifyDuePurchases');
    expect(await readUser(user.id)).toMatchObject({ eventCredits: 0 });
  });
});
