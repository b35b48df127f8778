import { buildUser, type ProductId } from '@cuelight/domain';
import { expect, it, vi } from 'vitest';
import { createTestSessionContext } from '../../../../test/fixtures/createTestSessionContext';
import type { StoreTransaction } from '../../services/BillingService';
import { RequestError } from '../../sync/createFunctionCaller';
import { createBillingStore } from './createBillingStore';

/** The store charges for `productId`, and the server refuses its receipt with `reason`. */
function startBillingStore(productId: ProductId, reason: string) {
  const context = createTestSessionContext(0);
  const finish = vi.fn(async () => undefined);
  const transaction: StoreTransaction = {
    receipt: { store: 'appStore', productId, token: '1' },
    finish,
  };
  const purchase = vi.fn(async () => ({ status: 'purchased', transaction }));
  Object.assign(context.services, {
    billing: { purchase, currentEntitlements: async () => [transaction] },
  });
  Object.assign(context.account.getState(), {
    user: buildUser({ id: 'user', purchaseAccountToken: 'token', createdAt: 0 }),
  });
  context.callFunction.mockRejectedValue(new RequestError(reason, 'Refused'));
  return {
    billing: createBillingStore(context),
    callFunction: context.callFunction,
    purchase,
    finish,
  };
}

it('submits a purchase again that the store’s server did not know at first', async () => {
  const { billing, callFunction, finish } = startBillingStore('event', 'purchaseNotFound');
  await billing.purchaseProduct('event');
  callFunction.mockResolvedValue({ status: 'active', productId: 'event' });
  await billing.completePurchases();
  expect(finish).toHaveBeenCalledOnce();
});

it('charges once when an unconfirmed product is bought again', async () => {
  const { billing, purchase } = startBillingStore('event', 'storeUnavailable');
  await billing.purchaseProduct('event');
  await billing.purchaseProduct('event');
  expect(purchase).toHaveBeenCalledOnce();
});

it('finishes another account’s consumable, so that the store can sell it again', async () => {
  const { billing, finish } = startBillingStore('event', 'otherAccount');
  await expect(billing.completePurchases()).rejects.toThrow('otherAccount');
  expect(finish).toHaveBeenCalledOnce();
});

it('leaves another account’s subscription unfinished', async () => {
  const { billing, finish } = startBillingStore('solo_month', 'otherAccount');
  await expect(billing.completePurchases()).rejects.toThrow('otherAccount');
  expect(finish).not.toHaveBeenCalled();
});
