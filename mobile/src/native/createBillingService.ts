import { isSubscription, productIdSchema, type ProductId } from '@cuelight/domain';
import { Platform } from 'react-native';
import type {
  BillingService,
  PurchaseRequest,
  PurchaseResult,
  StoreProduct,
  StoreTransaction,
} from '../services/BillingService';
import { nativeBilling, type NativeTransaction } from './specs/NativeBilling';

export function createBillingService(): BillingService {
  return {
    getProducts,
    purchase: purchaseProduct,
    async restore() {
      await nativeBilling.synchronize();
      return getEntitlements();
    },
    currentEntitlements: getEntitlements,
  };
}

function isProductId(id: string): id is ProductId {
  return productIdSchema.safeParse(id).success;
}

async function getProducts(): Promise<StoreProduct[]> {
  const subscriptionIds = productIdSchema.options.filter(isSubscription);
  const consumableIds = productIdSchema.options.filter((id) => !isSubscription(id));
  const products = await Promise.all([
    nativeBilling.getProducts(consumableIds, false),
    nativeBilling.getProducts(subscriptionIds, true),
  ]);
  return products
    .flat()
    .flatMap(({ id, displayPrice }) => (isProductId(id) ? [{ id, displayPrice }] : []));
}

async function purchaseProduct(request: PurchaseRequest): Promise<PurchaseResult> {
  const { productId, accountToken } = request;
  // Play refuses a product that is still owned, and bills two subscriptions unless one replaces
  // the other. The App Store handles both cases itself.
  const ownedTransactions = Platform.OS === 'android' ? await nativeBilling.getTransactions() : [];
  const sameProduct = ownedTransactions.find((owned) => owned.productId === productId);
  if (sameProduct) {
    return { status: 'purchased', transaction: toStoreTransaction(sameProduct) };
  }
  const replaced = isSubscription(productId)
    ? ownedTransactions.find(
        (owned) => isProductId(owned.productId) && isSubscription(owned.productId),
      )
    : undefined;

  const { status, transaction } = await nativeBilling.purchase(
    productId,
    accountToken,
    isSubscription(productId),
    replaced?.token ?? null,
  );
  if (status === 'purchased' && transaction) {
    return { status, transaction: toStoreTransaction(transaction) };
  }
  if (status === 'cancelled' || status === 'pending') {
    return { status };
  }
  throw new Error(`Purchase of "${productId}" returned status "${status}" and no transaction.`);
}

async function getEntitlements(): Promise<StoreTransaction[]> {
  const transactions = await nativeBilling.getTransactions();
  return transactions.filter(({ productId }) => isProductId(productId)).map(toStoreTransaction);
}

function toStoreTransaction(transaction: NativeTransaction): StoreTransaction {
  const { token, isFinished } = transaction;
  const productId = productIdSchema.parse(transaction.productId);
  return {
    receipt: {
      store: Platform.OS === 'ios' ? 'appStore' : 'playStore',
      productId,
      token,
    },
    async finish() {
      if (!isFinished) {
        await nativeBilling.finishTransaction(token, isSubscription(productId));
      }
    },
  };
}
