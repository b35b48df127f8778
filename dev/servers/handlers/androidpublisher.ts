import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { buildGoogleError } from '../google/buildGoogleError';
import { FAKE_PLAY_ACCESS_TOKEN, type FakePurchase } from '../stores/FakePurchase';
import { purchasesByToken } from '../stores/purchasesByToken';

// The purchases resources of the Google Play Developer API.

const PURCHASE_PATH =
  /^\/v3\/applications\/([\w.]+)\/purchases\/(?:(products|subscriptions)\/(\w+)|subscriptionsv2)\/tokens\/([^/:]+)(:acknowledge)?$/;

const SUBSCRIPTION_STATES = {
  purchased: 'ACTIVE',
  pending: 'PENDING',
  gracePeriod: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
};

/** A refunded product can keep `purchaseState` 0, so it appears only among the voided purchases. */
function buildProduct(purchase: FakePurchase): androidpublisher_v3.Schema$ProductPurchase {
  return {
    orderId: `GPA.${purchase.token}`,
    purchaseState: purchase.state === 'pending' ? 2 : 0,
    purchaseTimeMillis: String(purchase.purchasedAt),
    purchaseType: purchase.isTest ? 0 : undefined,
    quantity: purchase.quantity,
    acknowledgementState: purchase.isAcknowledged ? 1 : 0,
    obfuscatedExternalAccountId: purchase.accountToken ?? undefined,
  };
}

function buildSubscription(
  purchase: FakePurchase,
): androidpublisher_v3.Schema$SubscriptionPurchaseV2 {
  const isCancelled = purchase.state === 'purchased' && !purchase.willRenew;
  return {
    subscriptionState: `SUBSCRIPTION_STATE_${isCancelled ? 'CANCELED' : SUBSCRIPTION_STATES[purchase.state]}`,
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${purchase.isAcknowledged ? 'ACKNOWLEDGED' : 'PENDING'}`,
    startTime: new Date(purchase.purchasedAt).toISOString(),
    linkedPurchaseToken: purchase.replacedToken ?? undefined,
    testPurchase: purchase.isTest ? {} : undefined,
    externalAccountIdentifiers: { obfuscatedExternalAccountId: purchase.accountToken ?? undefined },
    lineItems: [
      {
        productId: purchase.productId,
        expiryTime: new Date(purchase.expiresAt ?? 0).toISOString(),
        latestSuccessfulOrderId: `GPA.${purchase.token}..${purchase.renewalCount}`,
        autoRenewingPlan: { autoRenewEnabled: purchase.willRenew },
      },
    ],
  };
}

function listVoidedPurchases(): androidpublisher_v3.Schema$VoidedPurchasesListResponse {
  const voidedPurchases = [...purchasesByToken.values()]
    .filter(
      ({ store, state, expiresAt }) =>
        store === 'playStore' && state === 'refunded' && expiresAt === null,
    )
    .map(({ token }) => ({ purchaseToken: token }));
  return { voidedPurchases };
}

export async function handleRequest(request: Request): Promise<Response> {
  if (request.headers.get('Authorization') !== `Bearer ${FAKE_PLAY_ACCESS_TOKEN}`) {
    return buildGoogleError(401, 'authError');
  }
  const { pathname } = new URL(request.url);
  if (pathname.endsWith('/purchases/voidedpurchases')) return Response.json(listVoidedPurchases());

  const [, packageName, resource, productId, token = '', acknowledgement] =
    PURCHASE_PATH.exec(pathname) ?? [];
  const purchase = purchasesByToken.get(token);
  if (purchase?.store !== 'playStore' || purchase.appId !== packageName)
    return buildGoogleError(400, 'invalid');
  const isProduct = purchase.expiresAt === null;
  if (isProduct !== (resource === 'products') || (productId && productId !== purchase.productId)) {
    return buildGoogleError(400, 'purchaseTokenDoesNotMatchProductId');
  }
  if (purchase.failureStatus) return buildGoogleError(purchase.failureStatus, 'backendError');
  if (acknowledgement) {
    purchase.isAcknowledged = true;
    return new Response(null, { status: 204 });
  }
  return Response.json(isProduct ? buildProduct(purchase) : buildSubscription(purchase));
}
