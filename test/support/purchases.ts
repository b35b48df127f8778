import {
  COLLECTION_PATHS,
  verifyPurchaseCallable,
  type ProductId,
  type Receipt,
} from '@cuelight/domain';
import jwt from 'jsonwebtoken';
import { getDatabase } from '../../dev/backend/admin';
import type { FakePurchase } from '../../dev/servers/stores/FakePurchase';
import { buildFakePurchase, saveFakePurchase } from '../../dev/servers/stores/fakeStoreClient';
import { getFunctionUrl } from './functions';
import type { TestUser } from './testClients';

export const STORES: Receipt['store'][] = ['appStore', 'playStore'];

/** Pays in the fake store, without telling the server. */
export function payInStore(
  user: TestUser,
  store: Receipt['store'],
  productId: ProductId,
  fields: Partial<FakePurchase> = {},
): Promise<FakePurchase> {
  return saveFakePurchase(
    buildFakePurchase({ store, productId, accountToken: user.purchaseAccountToken, ...fields }),
  );
}

export function submitReceipt(user: TestUser, { store, productId, token }: Receipt) {
  return user.call(verifyPurchaseCallable, { store, productId, token });
}

export async function buyProduct(
  ...parameters: Parameters<typeof payInStore>
): Promise<FakePurchase> {
  const purchase = await payInStore(...parameters);
  await submitReceipt(parameters[0], purchase);
  return purchase;
}

export async function listPurchaseHistory(user: { id: string }): Promise<object[]> {
  const snapshot = await getDatabase().collection(COLLECTION_PATHS.purchases(user.id)).get();
  return snapshot.docs.map((document) => document.data());
}

function buildPlayNotification({
  state,
  expiresAt,
  productId,
  token: purchaseToken,
}: FakePurchase): object {
  if (state === 'refunded') return { voidedPurchaseNotification: { purchaseToken } };
  return expiresAt === null
    ? { oneTimeProductNotification: { purchaseToken, sku: productId } }
    : { subscriptionNotification: { purchaseToken } };
}

export function postNotification(store: Receipt['store'], body: object): Promise<Response> {
  return fetch(
    getFunctionUrl(
      store === 'appStore' ? 'receiveAppStoreNotification' : 'receivePlayNotification',
    ),
    {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
}

/** Sends the store's notification about `purchase`, without changing the store's own state. */
export function sendNotification(purchase: FakePurchase): Promise<Response> {
  if (purchase.store === 'playStore') {
    const data = Buffer.from(JSON.stringify(buildPlayNotification(purchase))).toString('base64');
    return postNotification('playStore', { message: { data } });
  }
  const signedTransactionInfo = jwt.sign(
    { transactionId: purchase.token, productId: purchase.productId },
    'test-key',
  );
  return postNotification('appStore', {
    signedPayload: jwt.sign({ data: { signedTransactionInfo } }, 'test-key'),
  });
}

/** Changes the purchase in its store, which then notifies the server. */
export async function changePurchase(
  purchase: FakePurchase,
  fields: Partial<FakePurchase>,
): Promise<void> {
  await sendNotification(await saveFakePurchase({ ...purchase, ...fields }));
}
