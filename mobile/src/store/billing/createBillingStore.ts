import {
  getActiveTier,
  isSubscription,
  productIdSchema,
  verifyPurchaseCallable,
  type ProductId,
  type PurchaseStatus,
} from '@cuelight/domain';
import createLimiter from 'p-limit';
import { z } from 'zod';
import type { StoreApi } from 'zustand';
import type {
  PurchaseRequest,
  PurchaseResult,
  StoreTransaction,
} from '../../services/BillingService';
import { buildOfflineError, RequestError } from '../../sync/createFunctionCaller';
import type { SessionContext } from '../SessionContext';

const billingStateSchema = z.object({
  /** `pending` awaits the store's approval. `unconfirmed` is paid, and awaits the server's grant. */
  incompletePurchase: z
    .object({
      productId: productIdSchema,
      status: z.enum(['pending', 'unconfirmed']),
      startedAt: z.number(),
    })
    .nullable(),
});
type BillingState = z.infer<typeof billingStateSchema>;

/** `deferred` is a plan change that begins at the next renewal. */
export type PurchaseOutcome = 'granted' | 'deferred' | 'cancelled' | 'incomplete';

/** Every call rejects with a `RequestError`. */
export interface BillingStore {
  store: StoreApi<BillingState>;
  purchaseProduct(productId: ProductId): Promise<PurchaseOutcome>;
  /** Resolves to whether the store had an active purchase. */
  restorePurchases(): Promise<boolean>;
  /** Submits interrupted purchases, and pending ones that the store has since approved. */
  completePurchases(): Promise<void>;
}

/** The only final refusal. A store's server can be late to learn of a purchase, so all others are retried. */
function isOtherAccountRefusal(error: unknown): boolean {
  return error instanceof RequestError && error.reason === 'otherAccount';
}

function throwStoreError(cause: unknown): never {
  throw new RequestError('storeFailed', 'The store couldn’t complete that. Nothing has changed.', {
    cause,
  });
}

export function createBillingStore(context: SessionContext): BillingStore {
  const { account, services } = context;
  const store = context.createLocalStore<BillingState>('billing', billingStateSchema, {
    incompletePurchase: null,
  });
  const runExclusively = createLimiter(1);
  const finishedTokens = new Set<string>();
  const refusedTokens = new Set<string>();

  /** The grant stands if finishing fails, and the next submission finishes the transaction. */
  function finishTransaction({ receipt, finish }: StoreTransaction): Promise<unknown> {
    return finish().then(
      () => finishedTokens.add(receipt.token),
      () => undefined,
    );
  }

  /** An unfinished transaction is offered again, so the store is told only after the grant. */
  async function submitTransaction(
    transaction: StoreTransaction,
  ): Promise<{ status: PurchaseStatus; productId: ProductId }> {
    const { receipt } = transaction;
    const result = await context
      .callFunction(verifyPurchaseCallable, receipt)
      .catch(async (error: unknown) => {
        if (isOtherAccountRefusal(error)) {
          refusedTokens.add(receipt.token);
          // The server has granted it to its owner, and Play cannot sell it again until it is finished.
          if (!isSubscription(receipt.productId)) await finishTransaction(transaction);
        }
        throw error;
      });
    if (result.status === 'pending') return result;
    if (store.getState().incompletePurchase?.productId === receipt.productId)
      store.setState({ incompletePurchase: null });
    await finishTransaction(transaction);
    return result;
  }

  /** One refused transaction does not block the others. Resolves to whether any is active. */
  async function submitTransactions(transactions: StoreTransaction[]): Promise<boolean> {
    const results = await Promise.allSettled(transactions.map(submitTransaction));
    if (results.some((result) => result.status === 'fulfilled' && result.value.status === 'active'))
      return true;
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    return false;
  }

  /** A Play subscription keeps its token when it renews, so a lapsed plan is always checked again. */
  function needsSubmission({ receipt }: StoreTransaction): boolean {
    if (refusedTokens.has(receipt.token)) return false;
    const { user } = account.getState();
    const hasPlan = user !== null && getActiveTier(user, services.clock.now()) !== 'none';
    return !finishedTokens.has(receipt.token) || (isSubscription(receipt.productId) && !hasPlan);
  }

  function completePurchases(): Promise<void> {
    return runExclusively(async () => {
      const transactions = await services.billing.currentEntitlements().catch(throwStoreError);
      await submitTransactions(transactions.filter(needsSubmission));
    });
  }

  function setIncomplete(productId: ProductId, status: 'pending' | 'unconfirmed'): 'incomplete' {
    store.setState({ incompletePurchase: { productId, status, startedAt: services.clock.now() } });
    return 'incomplete';
  }

  /** Charges nothing for a product that is paid for and unconfirmed. */
  async function payForProduct(request: PurchaseRequest): Promise<PurchaseResult> {
    const { incompletePurchase } = store.getState();
    const transactions =
      incompletePurchase?.productId === request.productId
        ? await services.billing.currentEntitlements()
        : [];
    const transaction = transactions.find(({ receipt }) => receipt.productId === request.productId);
    return transaction ? { status: 'purchased', transaction } : services.billing.purchase(request);
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    const accountToken = account.getState().user?.purchaseAccountToken;
    if (!accountToken || !services.connectivity.isOnline()) throw buildOfflineError();
    const result = await payForProduct({ productId, accountToken }).catch(throwStoreError);
    if (result.status === 'cancelled') return 'cancelled';
    if (result.status === 'pending') return setIncomplete(productId, 'pending');

    const grant = await submitTransaction(result.transaction).catch((error: unknown) => {
      if (isOtherAccountRefusal(error)) throw error;
      return null;
    });
    if (grant === null) return setIncomplete(productId, 'unconfirmed');
    if (grant.status === 'pending') return setIncomplete(productId, 'pending');
    if (grant.status === 'ended')
      throwStoreError(new Error(`The store reports "${productId}" as ended`));
    return grant.productId === productId ? 'granted' : 'deferred';
  }

  async function restorePurchases(): Promise<boolean> {
    if (!services.connectivity.isOnline()) throw buildOfflineError();
    return submitTransactions(await services.billing.restore().catch(throwStoreError));
  }

  /** The next launch, foreground or reconnection tries again after a failure. */
  function completeInBackground(): void {
    if (account.getState().user && services.connectivity.isOnline())
      completePurchases().catch(() => undefined);
  }

  context.onStop(services.lifecycle.onForeground(completeInBackground));
  context.onStop(
    account.subscribe((state, previous) => {
      if (state.listenerStatus === 'live' && previous.listenerStatus !== 'live')
        completeInBackground();
    }),
  );

  return {
    store,
    purchaseProduct: (productId) => runExclusively(purchaseProduct, productId),
    restorePurchases: () => runExclusively(restorePurchases),
    completePurchases,
  };
}
