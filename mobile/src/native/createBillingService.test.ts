import { beforeEach, expect, it, vi } from 'vitest';
import { createBillingService } from './createBillingService';
import type { Spec } from './specs/NativeBilling';

const { platform, store } = vi.hoisted(() => ({
  platform: { OS: 'android' },
  store: {
    getProducts: vi.fn<Spec['getProducts']>(),
    purchase: vi.fn<Spec['purchase']>(async () => ({ status: 'cancelled' })),
    synchronize: vi.fn<Spec['synchronize']>(),
    getTransactions: vi.fn<Spec['getTransactions']>(async () => []),
    finishTransaction: vi.fn<Spec['finishTransaction']>(),
  },
}));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('./specs/NativeBilling', () => ({ nativeBilling: store }));

const billing = createBillingService();
const pack = { productId: 'pack3', token: 'pack-token', isFinished: false };
const miniPlan = { productId: 'mini_month', token: 'mini-token', isFinished: true };
const packRequest = { productId: 'pack3', accountToken: 'account' } as const;

beforeEach(() => {
  vi.resetAllMocks();
  platform.OS = 'android';
});

it('lists the three consumables and the six subscriptions', async () => {
  store.getProducts.mockImplementation(async (ids, isSubscription) =>
    ids.map((id) => ({ id, displayPrice: isSubscription ? '$2' : '$1' })),
  );
  const prices = (await billing.getProducts()).map(({ displayPrice }) => displayPrice);
  expect(prices.join('')).toBe('$1'.repeat(3) + '$2'.repeat(6));
});

it.each([
  ['ios', 'appStore'],
  ['android', 'playStore'],
])('returns an unfinished receipt on %s for the %s', async (os, storeName) => {
  platform.OS = os;
  store.purchase.mockResolvedValue({ status: 'purchased', transaction: pack });
  expect(await billing.purchase(packRequest)).toMatchObject({
    transaction: { receipt: { store: storeName, productId: 'pack3', token: 'pack-token' } },
  });
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

it.each(['cancelled', 'pending'])('reports a %s purchase', async (status) => {
  store.purchase.mockResolvedValue({ status });
  expect(await billing.purchase(packRequest)).toEqual({ status });
});

it('rejects a purchase that has no transaction', async () => {
  store.purchase.mockResolvedValue({ status: 'purchased' });
  await expect(billing.purchase(packRequest)).rejects.toThrow('no transaction');
});

it('replaces the current Play subscription on a tier change', async () => {
  store.getTransactions.mockResolvedValue([pack, miniPlan]);
  await billing.purchase({ productId: 'solo_year', accountToken: 'account' });
  expect(store.purchase).toHaveBeenCalledWith('solo_year', 'account', true, 'mini-token');
});

it('replaces no subscription when buying a pack', async () => {
  store.getTransactions.mockResolvedValue([miniPlan]);
  await billing.purchase(packRequest);
  expect(store.purchase).toHaveBeenCalledWith('pack3', 'account', false, null);
});

it('resumes an unconsumed Play purchase instead of charging again', async () => {
  store.getTransactions.mockResolvedValue([pack]);
  expect(await billing.purchase(packRequest)).toMatchObject({ status: 'purchased' });
  expect(store.purchase).not.toHaveBeenCalled();
});

it('finishes only the unfinished entitlements', async () => {
  store.getTransactions.mockResolvedValue([pack, miniPlan]);
  await Promise.all((await billing.currentEntitlements()).map(({ finish }) => finish()));
  expect(store.finishTransaction).toHaveBeenCalledExactlyOnceWith('pack-token', false);
});

it('ignores a product that this version does not know', async () => {
  store.getTransactions.mockResolvedValue([{ ...pack, productId: 'pack9' }]);
  expect(await billing.currentEntitlements()).toEqual([]);
});

it('rejects a restore when the store cannot synchronize', async () => {
  store.synchronize.mockRejectedValue(new Error('Offline'));
  await expect(billing.restore()).rejects.toThrow('Offline');
});
