import { parseSubscriptionId, type PurchaseStatus, type Receipt } from '@cuelight/domain';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { StorePurchase } from './StoreVerifier';

const PRODUCT_STATUSES: Record<number, PurchaseStatus> = { 0: 'active', 2: 'pending' };
const TEST_PURCHASE_TYPE = 0;

/** Every other state has no access. A cancelled subscription has it until `expiryTime`. */
const SUBSCRIPTION_STATUSES: Record<string, PurchaseStatus> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_PENDING: 'pending',
};

export function convertProduct(
  receipt: Receipt,
  product: androidpublisher_v3.Schema$ProductPurchase,
): StorePurchase | null {
  if (product.productId && product.productId !== receipt.productId) return null;
  return {
    receipt,
    storeTxId: product.orderId ?? receipt.token,
    accountToken: product.obfuscatedExternalAccountId?.toLowerCase() ?? null,
    status: PRODUCT_STATUSES[product.purchaseState ?? -1] ?? 'ended',
    quantity: product.quantity ?? 1,
    purchasedAt: Number(product.purchaseTimeMillis ?? 0),
    expiresAt: null,
    willRenew: false,
    replacedToken: null,
    needsAcknowledgement: product.acknowledgementState === 0,
    isTest: product.purchaseType === TEST_PURCHASE_TYPE,
  };
}

export function convertSubscription(
  token: string,
  subscription: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StorePurchase | null {
  // A deferred plan change lists both products, and the new one has no expiry until it begins.
  const lineItems = (subscription.lineItems ?? [])
    .map((item) => ({ ...item, expiresAt: item.expiryTime ? Date.parse(item.expiryTime) : 0 }))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  const [lineItem] = lineItems;
  const productId = parseSubscriptionId(lineItem?.productId);
  if (!lineItem || !productId) return null;

  const state = subscription.subscriptionState ?? '';
  const hasBeenPaid = !state.startsWith('SUBSCRIPTION_STATE_PENDING');
  // A user who subscribes again in the Play Store has only the expired subscription's identifiers.
  const accountIdentifiers =
    subscription.externalAccountIdentifiers ??
    subscription.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  return {
    receipt: { store: 'playStore', productId, token },
    storeTxId: lineItem.latestSuccessfulOrderId ?? token,
    accountToken: accountIdentifiers?.obfuscatedExternalAccountId?.toLowerCase() ?? null,
    status: SUBSCRIPTION_STATUSES[state] ?? 'ended',
    quantity: 1,
    purchasedAt: subscription.startTime ? Date.parse(subscription.startTime) : 0,
    expiresAt: lineItem.expiresAt,
    willRenew: lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled === true),
    renewalProductId: parseSubscriptionId(lineItem.deferredItemReplacement?.productId),
    replacedToken: hasBeenPaid ? (subscription.linkedPurchaseToken ?? null) : null,
    needsAcknowledgement: subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    isTest: Boolean(subscription.testPurchase),
  };
}
