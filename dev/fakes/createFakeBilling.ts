import { isSubscription, productIdSchema, type ProductId, type Receipt } from '@cuelight/domain';
import type {
  BillingService,
  PurchaseRequest,
  StoreTransaction,
} from '../../mobile/src/services/BillingService';
import type { Backend } from '../backend/addresses';
import type { FakePurchase } from '../servers/stores/FakePurchase';
import { buildFakePurchase, saveFakePurchase } from '../servers/stores/fakeStoreClient';

export const PURCHASE_OUTCOMES = ['success', 'cancel', 'pending', 'failure'] as const;
export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

const PRICES: Record<ProductId, string> = {
  event: '$9.99',
  pack1: '$1.99',
  pack3: '$4.99',
  mini_month: '$7.99',
  mini_year: '$79.99',
  solo_month: '$14.99',
  solo_year: '$149.99',
  co_month: '$29.99',
  co_year: '$299.99',
};

export interface FakeBilling extends BillingService {
  getOutcome(): PurchaseOutcome;
  /** `success` also approves the pending payments, which the app finds when it next asks. */
  setOutcome(outcome: PurchaseOutcome): void;
  /** While false, `getProducts` and `restore` reject. */
  setReachable(isReachable: boolean): void;
  listUnfinishedReceipts(): Receipt[];
}

/** Follows Play's model, and registers each purchase with the fake store that the server asks. */
export function createFakeBilling(backend: Backend): FakeBilling {
  let outcome: PurchaseOutcome = 'success';
  let isReachable = true;
  let subscription: FakePurchase | null = null;
  const pendingRequests: PurchaseRequest[] = [];
  const unfinishedPurchases = new Set<FakePurchase>();

  function assertReachable(): void {
    if (!isReachable) throw new Error('The store is unreachable');
  }

  function buildTransaction(purchase: FakePurchase): StoreTransaction {
    const { store, productId, token } = purchase;
    return {
      receipt: { store, productId, token },
      finish: async () => void unfinishedPurchases.delete(purchase),
    };
  }

  async function completePayment(request: PurchaseRequest): Promise<StoreTransaction> {
    const isPlan = isSubscription(request.productId);
    const replacedToken = isPlan ? (subscription?.token ?? null) : null;
    const purchase = buildFakePurchase({ ...request, store: 'playStore', replacedToken });
    await saveFakePurchase(purchase, backend);
    if (isPlan) subscription = purchase;
    unfinishedPurchases.add(purchase);
    return buildTransaction(purchase);
  }

  async function listEntitlements(): Promise<StoreTransaction[]> {
    if (outcome === 'success') {
      for (const request of pendingRequests.splice(0)) await completePayment(request);
    }
    const purchases = new Set(unfinishedPurchases);
    if (subscription) purchases.add(subscription);
    return [...purchases].map(buildTransaction);
  }

  return {
    async getProducts() {
      assertReachable();
      return productIdSchema.options.map((id) => ({ id, displayPrice: PRICES[id] }));
    },
    async purchase(request) {
      if (outcome === 'failure') throw new Error('The store declined the payment');
      if (outcome === 'cancel') return { status: 'cancelled' };
      if (outcome === 'success')
        return { status: 'purchased', transaction: await completePayment(request) };
      pendingRequests.push(request);
      return { status: 'pending' };
    },
    async restore() {
      assertReachable();
      return listEntitlements();
    },
    currentEntitlements: listEntitlements,
    getOutcome: () => outcome,
    setOutcome(value) {
      outcome = value;
    },
    setReachable(value) {
      isReachable = value;
    },
    listUnfinishedReceipts: () =>
      [...unfinishedPurchases].map((purchase) => buildTransaction(purchase).receipt),
  };
}
