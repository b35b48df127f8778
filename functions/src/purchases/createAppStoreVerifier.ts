import { isSubscription, parseSubscriptionId, productIdSchema } from '@cuelight/domain';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { STORE_REQUEST_TIMEOUT_MS, type StorePurchase, type StoreVerifier } from './StoreVerifier';

export interface AppStoreSettings {
  productionUrl: string;
  sandboxUrl: string;
  bundleId: string;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, in PEM form. */
  privateKey: string;
}

const ACTIVE_STATUS = 1;
const GRACE_PERIOD_STATUS = 4;

const transactionSchema = z.object({
  transactionId: z.string(),
  originalTransactionId: z.string(),
  bundleId: z.string(),
  productId: z.string(),
  environment: z.string(),
  purchaseDate: z.number(),
  quantity: z.number().default(1),
  appAccountToken: z.string().optional(),
  expiresDate: z.number().optional(),
  revocationDate: z.number().optional(),
});

const renewalSchema = z.object({
  autoRenewStatus: z.number(),
  autoRenewProductId: z.string().optional(),
  gracePeriodExpiresDate: z.number().optional(),
});

const transactionResponseSchema = z.object({ signedTransactionInfo: z.string() });

const subscriptionResponseSchema = z.object({
  data: z.array(
    z.object({
      lastTransactions: z.array(
        z.object({
          originalTransactionId: z.string(),
          status: z.number(),
          signedTransactionInfo: z.string(),
          signedRenewalInfo: z.string(),
        }),
      ),
    }),
  ),
});

function requestResource(
  baseUrl: string,
  path: string,
  settings: AppStoreSettings,
): Promise<Response> {
  const bearerToken = jwt.sign({ bid: settings.bundleId }, settings.privateKey, {
    algorithm: 'ES256',
    keyid: settings.keyId,
    issuer: settings.issuerId,
    audience: 'appstoreconnect-v1',
    expiresIn: '5m',
  });
  return fetch(`${baseUrl}/inApps/v1/${path}`, {
    headers: { Authorization: `Bearer ${bearerToken}` },
    signal: AbortSignal.timeout(STORE_REQUEST_TIMEOUT_MS),
  });
}

/** Resolves to `null` when neither environment has the resource. */
async function fetchResource(path: string, settings: AppStoreSettings): Promise<unknown> {
  const productionResponse = await requestResource(settings.productionUrl, path, settings);
  // App Review buys in the sandbox, and production answers 401 until the app's first release.
  const isSandboxPossible = productionResponse.status === 404 || productionResponse.status === 401;
  const response = isSandboxPossible
    ? await requestResource(settings.sandboxUrl, path, settings)
    : productionResponse;
  if (response.ok) return response.json();
  if (productionResponse.status !== 401 && [400, 404].includes(response.status)) return null;
  throw new Error(
    `App Store request failed with status ${response.status} (production: ${productionResponse.status})`,
  );
}

/** The signature is not checked, because the payload comes from Apple's own host over TLS. */
function decodePurchase(signedTransactionInfo: string, bundleId: string): StorePurchase | null {
  const transaction = transactionSchema.parse(jwt.decode(signedTransactionInfo));
  const productId = productIdSchema.safeParse(transaction.productId).data;
  if (!productId || transaction.bundleId !== bundleId) return null;
  const token = isSubscription(productId)
    ? transaction.originalTransactionId
    : transaction.transactionId;
  return {
    receipt: { store: 'appStore', productId, token },
    storeTxId: transaction.transactionId,
    accountToken: transaction.appAccountToken?.toLowerCase() ?? null,
    status: transaction.revocationDate === undefined ? 'active' : 'ended',
    quantity: transaction.quantity,
    purchasedAt: transaction.purchaseDate,
    expiresAt: transaction.expiresDate ?? null,
    willRenew: false,
    replacedToken: null,
    needsAcknowledgement: false,
    isTest: transaction.environment !== 'Production',
  };
}

async function fetchSubscription(
  originalTransactionId: string,
  settings: AppStoreSettings,
): Promise<StorePurchase | null> {
  const body = await fetchResource(`subscriptions/${originalTransactionId}`, settings);
  if (body === null) return null;
  const latest = subscriptionResponseSchema
    .parse(body)
    .data.flatMap((group) => group.lastTransactions)
    .find((entry) => entry.originalTransactionId === originalTransactionId);
  const purchase = latest && decodePurchase(latest.signedTransactionInfo, settings.bundleId);
  if (!latest || !purchase) return null;

  const renewal = renewalSchema.parse(jwt.decode(latest.signedRenewalInfo));
  const isInGracePeriod = latest.status === GRACE_PERIOD_STATUS;
  return {
    ...purchase,
    status: latest.status === ACTIVE_STATUS || isInGracePeriod ? 'active' : 'ended',
    expiresAt: (isInGracePeriod ? renewal.gracePeriodExpiresDate : undefined) ?? purchase.expiresAt,
    willRenew: renewal.autoRenewStatus === 1,
    renewalProductId: parseSubscriptionId(renewal.autoRenewProductId),
  };
}

/** Calls the App Store Server API directly, because Apple's library has no setting for the host. */
export function createAppStoreVerifier(getSettings: () => AppStoreSettings): StoreVerifier {
  return {
    async fetchPurchase({ token }) {
      const settings = getSettings();
      const [missingName] = Object.entries(settings).find(([, value]) => value === '') ?? [];
      if (missingName) throw new Error(`App Store setting "${missingName}" is empty`);
      if (!/^\d+$/.test(token)) return null;

      const body = await fetchResource(`transactions/${token}`, settings);
      if (body === null) return null;
      const { signedTransactionInfo } = transactionResponseSchema.parse(body);
      const purchase = decodePurchase(signedTransactionInfo, settings.bundleId);
      return purchase && isSubscription(purchase.receipt.productId)
        ? fetchSubscription(purchase.receipt.token, settings)
        : purchase;
    },
  };
}
