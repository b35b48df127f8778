import { isDeepStrictEqual } from 'node:util';
import { getPlanFields, isSubscription, type Entitlement } from '@cuelight/domain';
import { getUserReference, readUser } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { getTransactionRecords, type TransactionRecord } from './transactionRecords';

function listEntitlements(records: TransactionRecord[]): Entitlement[] {
  const replacedTokens = new Set(records.map(({ purchase }) => purchase.replacedToken));
  return records.flatMap(({ purchase }) => {
    const { receipt, status, purchasedAt, expiresAt, willRenew } = purchase;
    const isEntitled = status === 'active' && !replacedTokens.has(receipt.token);
    const { productId } = receipt;
    if (!isEntitled || !isSubscription(productId) || expiresAt === null) return [];
    const renewalProductId = purchase.renewalProductId ?? productId;
    return [{ productId, purchasedAt, expiresAt, willRenew, renewalProductId }];
  });
}

/** Derives the plan from all of the user's subscriptions, so the order of events does not matter. */
export function updatePlan(uid: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const user = await readUser(uid, transaction);
    const snapshot = await transaction.get(getTransactionRecords().where('uid', '==', uid));
    const records = snapshot.docs.map((document) => document.data() as TransactionRecord);
    const fields = getPlanFields(user, listEntitlements(records), Date.now());
    if (!isDeepStrictEqual({ ...user, ...fields }, user))
      transaction.update(getUserReference(uid), fields);
  });
}
