import { isDeepStrictEqual } from 'node:util';
import { COLLECTION_PATHS, isSubscription, type Receipt } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { getDatabase } from '../common/firebaseAdmin';
import type { PurchaseServices } from './PurchaseServices';
import { recordPurchase } from './recordPurchase';
import type { StorePurchase } from './StoreVerifier';
import { getTombstoneReference, readRecord, type TransactionRecord } from './transactionRecords';
import { updatePlan } from './updatePlan';

async function findUidByAccountToken(accountToken: string | null): Promise<string | undefined> {
  if (accountToken === null) return undefined;
  const users = getDatabase().collection(COLLECTION_PATHS.users());
  return (await users.where('purchaseAccountToken', '==', accountToken).limit(1).get()).docs[0]?.id;
}

/** True for a deleted account's subscription, which is still billed, and for an unused promo code. */
async function isClaimable({ receipt, accountToken }: StorePurchase): Promise<boolean> {
  if (isSubscription(receipt.productId)) return true;
  return accountToken === null && !(await getTombstoneReference(receipt).get()).exists;
}

/** The account token decides. A claimable purchase belongs to the first account that presents it. */
async function findOwnerId(
  purchase: StorePurchase,
  record: TransactionRecord | undefined,
  presenterId: string | null,
): Promise<string | null> {
  const ownerId = (await findUidByAccountToken(purchase.accountToken)) ?? record?.uid;
  return ownerId ?? ((await isClaimable(purchase)) ? presenterId : null);
}

/**
 * Fetches the purchase from its store and applies it to the account that owns it, whoever asks.
 * Resolves to `unknown` when the store has no such purchase, and `unowned` when no account owns it.
 */
export async function refreshPurchase(
  receipt: Receipt,
  presenterId: string | null,
  services: PurchaseServices,
): Promise<TransactionRecord | 'unknown' | 'unowned'> {
  const fetchedAt = Date.now();
  const purchase = await services[receipt.store].fetchPurchase(receipt);
  if (!purchase) return 'unknown';
  const previous = await readRecord(purchase.receipt);
  const uid = await findOwnerId(purchase, previous, presenterId);
  if (uid === null) return 'unowned';

  const isUnchanged = previous?.uid === uid && isDeepStrictEqual(previous.purchase, purchase);
  const record = isUnchanged
    ? previous
    : await recordPurchase({ uid, purchase, fetchedAt, isRevoked: false });
  if (isSubscription(purchase.receipt.productId)) {
    await updatePlan(record.uid);
    // One Apple ID keeps its original transaction when it subscribes from another account.
    if (previous && previous.uid !== record.uid) await updatePlan(previous.uid);
  }
  if (record.purchase.status === 'active' && purchase.needsAcknowledgement) {
    // The phone also acknowledges, but it can stay closed for days after a pending payment clears.
    await services.playStore
      .acknowledgePurchase(purchase.receipt)
      .catch((error: unknown) => logger.warn('Play acknowledgement failed', String(error)));
  }
  return record;
}
