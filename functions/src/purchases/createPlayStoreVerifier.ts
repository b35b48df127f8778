import { isSubscription, type Receipt } from '@cuelight/domain';
import type { androidpublisher_v3, AuthPlus } from '@googleapis/androidpublisher';
import { convertProduct, convertSubscription } from './playStorePurchases';
import {
  STORE_REQUEST_TIMEOUT_MS,
  type PlayStoreVerifier,
  type StorePurchase,
} from './StoreVerifier';

export interface PlayStoreSettings {
  rootUrl: string;
  packageName: string;
  createAuth(library: AuthPlus): androidpublisher_v3.Options['auth'];
  /** Licence testers are not charged. */
  acceptsTestPurchases: boolean;
}

/** An invalid token, an unknown one, and one that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

async function createPurchasesApi({
  rootUrl,
  packageName,
  createAuth,
}: PlayStoreSettings): Promise<androidpublisher_v3.Resource$Purchases> {
  if (packageName === '') throw new Error('Play setting "packageName" is empty');
  // Every function loads this module at cold start, and few need the client.
  const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
  return androidpublisher({
    version: 'v3',
    rootUrl,
    auth: createAuth(auth),
    timeout: STORE_REQUEST_TIMEOUT_MS,
  }).purchases;
}

async function fetchPurchase(
  receipt: Receipt,
  settings: PlayStoreSettings,
): Promise<StorePurchase | null> {
  const api = await createPurchasesApi(settings);
  const { productId, token } = receipt;
  const { packageName } = settings;
  try {
    return isSubscription(productId)
      ? convertSubscription(token, (await api.subscriptionsv2.get({ packageName, token })).data)
      : convertProduct(receipt, (await api.products.get({ packageName, productId, token })).data);
  } catch (error) {
    if (UNKNOWN_TOKEN_STATUSES.includes((error as { status: number }).status)) return null;
    throw error;
  }
}

export function createPlayStoreVerifier(getSettings: () => PlayStoreSettings): PlayStoreVerifier {
  return {
    async fetchPurchase(receipt) {
      const settings = getSettings();
      const purchase = await fetchPurchase(receipt, settings);
      return purchase?.isTest && !settings.acceptsTestPurchases ? null : purchase;
    },

    async acknowledgePurchase({ productId, token }) {
      const settings = getSettings();
      const api = await createPurchasesApi(settings);
      const request = { packageName: settings.packageName, token, requestBody: {} };
      if (isSubscription(productId))
        await api.subscriptions.acknowledge({ ...request, subscriptionId: productId });
      else await api.products.acknowledge({ ...request, productId });
    },

    async listVoidedTokens() {
      const settings = getSettings();
      const api = await createPurchasesApi(settings);
      const tokens: string[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await api.voidedpurchases.list({
          packageName: settings.packageName,
          token: pageToken,
        });
        tokens.push(
          ...(data.voidedPurchases ?? []).flatMap(({ purchaseToken }) => purchaseToken ?? []),
        );
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return tokens;
    },
  };
}
