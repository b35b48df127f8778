import {
  COLLECTION_PATHS,
  CONSUMABLES,
  isSubscription,
  SUBSCRIPTIONS,
  type ConsumableId,
  type User,
} from '@cuelight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getUserReference, readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';
import type { StorePurchase } from './StoreVerifier';
import {
  getNextVerificationAt,
  getRecordReference,
  readRecord,
  type TransactionRecord,
} from './transactionRecords';

/** What the server has learnt about a purchase of the user `uid`. */
type Observation = Pick<TransactionRecord, 'uid' | 'purchase' | 'fetchedAt' | 'isRevoked'>;

/** A refund takes back no more than the balance: a job that was paid for keeps working. */
function adjustBalance(
  transaction: Transaction,
  user: User,
  productId: ConsumableId,
  requestedChange: number,
): number {
  const { balance } = CONSUMABLES[productId];
  const change = Math.max(requestedChange, -user[balance]);
  if (change !== 0)
    transaction.update(getUserReference(user.id), { [balance]: user[balance] + change });
  return change;
}

function writeHistoryEntry(
  transaction: Transaction,
  uid: string,
  purchase: StorePurchase,
  grantedAt: number,
): void {
  const { store, productId } = purchase.receipt;
  const id = hashText(`${store}:${purchase.storeTxId}`);
  transaction.set(getDatabase().collection(COLLECTION_PATHS.purchases(uid)).doc(id), {
    id,
    userId: uid,
    product: isSubscription(productId) ? SUBSCRIPTIONS[productId].tier : productId,
    storeTxId: purchase.storeTxId,
    isTest: purchase.isTest,
    grantedAt,
  });
}

/**
 * Stores the observation and, in the same transaction, changes a consumable's balance by the
 * difference from what was granted before. Repeating an observation therefore grants nothing.
 */
export function recordPurchase(observation: Observation): Promise<TransactionRecord> {
  const { uid, fetchedAt } = observation;
  const { receipt, quantity } = observation.purchase;
  return getDatabase().runTransaction(async (transaction) => {
    const previous = await readRecord(receipt, transaction);
    if (previous && previous.fetchedAt > fetchedAt) return previous;
    const user = await readUser(uid, transaction);

    const now = Date.now();
    const isRevoked = observation.isRevoked || (previous?.isRevoked ?? false);
    const purchase: StorePurchase = isRevoked
      ? { ...observation.purchase, status: 'ended' }
      : observation.purchase;
    const isActive = purchase.status === 'active';

    let grantedCount = previous?.grantedCount ?? 0;
    if (!isSubscription(receipt.productId)) {
      const entitledCount = isActive ? CONSUMABLES[receipt.productId].count * quantity : 0;
      const hasStatusChanged = previous?.purchase.status !== purchase.status;
      if (hasStatusChanged) {
        grantedCount += adjustBalance(
          transaction,
          user,
          receipt.productId,
          entitledCount - grantedCount,
        );
      }
    }
    const isInHistory =
      previous?.purchase.status === 'active' && previous.purchase.storeTxId === purchase.storeTxId;
    if (isActive && !isInHistory) writeHistoryEntry(transaction, uid, purchase, now);

    const nextVerificationAt = isRevoked ? null : getNextVerificationAt(purchase, now);
    const record = { uid, purchase, fetchedAt, isRevoked, grantedCount, nextVerificationAt };
    transaction.set(getRecordReference(receipt), record);
    return record;
  });
}
