import jwt from 'jsonwebtoken';
import { FAKE_APP_ID, type FakePurchase } from '../stores/FakePurchase';
import { purchasesByToken } from '../stores/purchasesByToken';

// The App Store Server API, at /production and /sandbox.

const GRACE_PERIOD_MS = 16 * 24 * 60 * 60 * 1000;
const SUBSCRIPTION_STATUSES = {
  purchased: 1,
  expired: 2,
  pending: 2,
  onHold: 3,
  gracePeriod: 4,
  refunded: 5,
};

function isAuthorized(request: Request): boolean {
  const bearerToken = request.headers.get('Authorization')?.replace('Bearer ', '') ?? '';
  const { header, payload } = jwt.decode(bearerToken, { complete: true }) ?? {};
  if (header?.alg !== 'ES256' || !header.kid || typeof payload !== 'object') return false;
  const { aud, bid, iss, exp = 0 } = payload;
  return (
    aud === 'appstoreconnect-v1' && bid === FAKE_APP_ID && Boolean(iss) && exp * 1000 > Date.now()
  );
}

function signPayload(payload: object): string {
  return jwt.sign(payload, 'fake-signing-key');
}

function signTransaction(purchase: FakePurchase): string {
  return signPayload({
    transactionId:
      purchase.renewalCount === 0 ? purchase.token : `${purchase.token}${purchase.renewalCount}`,
    originalTransactionId: purchase.token,
    bundleId: purchase.appId,
    productId: purchase.productId,
    quantity: purchase.quantity,
    purchaseDate: purchase.purchasedAt,
    expiresDate: purchase.expiresAt ?? undefined,
    revocationDate: purchase.state === 'refunded' ? Date.now() : undefined,
    appAccountToken: purchase.accountToken ?? undefined,
    environment: purchase.isTest ? 'Sandbox' : 'Production',
  });
}

function buildSubscriptionStatuses(purchase: FakePurchase): object {
  const lastTransaction = {
    originalTransactionId: purchase.token,
    status: SUBSCRIPTION_STATUSES[purchase.state],
    signedTransactionInfo: signTransaction(purchase),
    signedRenewalInfo: signPayload({
      autoRenewStatus: purchase.willRenew ? 1 : 0,
      autoRenewProductId: purchase.renewalProductId ?? purchase.productId,
      gracePeriodExpiresDate:
        purchase.state === 'gracePeriod' ? (purchase.expiresAt ?? 0) + GRACE_PERIOD_MS : undefined,
    }),
  };
  return { data: [{ subscriptionGroupIdentifier: '1', lastTransactions: [lastTransaction] }] };
}

export async function handleRequest(request: Request): Promise<Response> {
  const [, environment, resource, token = ''] =
    /^\/(production|sandbox)\/inApps\/v1\/(transactions|subscriptions)\/(\d+)$/.exec(
      new URL(request.url).pathname,
    ) ?? [];
  const purchase = purchasesByToken.get(token);
  const isSandbox = environment === 'sandbox';

  if (!isAuthorized(request) || (!isSandbox && purchase?.isAppReleased === false)) {
    return new Response('Unauthenticated', { status: 401 });
  }
  if (!resource) return Response.json({ errorCode: 4000006 }, { status: 400 });
  if (
    purchase?.store !== 'appStore' ||
    purchase.isTest !== isSandbox ||
    purchase.state === 'pending'
  ) {
    return Response.json({ errorCode: 4040010 }, { status: 404 });
  }
  if (purchase.failureStatus)
    return Response.json({ errorCode: 5000001 }, { status: purchase.failureStatus });
  return Response.json(
    resource === 'transactions'
      ? { signedTransactionInfo: signTransaction(purchase) }
      : buildSubscriptionStatuses(purchase),
  );
}
