import { isSubscription } from '@cuelight/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getDatabase } from '../common/firebaseAdmin';
import {
  getTombstoneReference,
  getTransactionRecords,
  type TransactionRecord,
} from './transactionRecords';

async function deleteRecord(snapshot: QueryDocumentSnapshot): Promise<void> {
  const { receipt, accountToken } = (snapshot.data() as TransactionRecord).purchase;
  const batch = getDatabase().batch().delete(snapshot.ref);
  // A consumable with an account token needs no tombstone, because no other account has that token.
  if (accountToken === null && !isSubscription(receipt.productId)) {
    batch.set(getTombstoneReference(receipt), {});
  }
  await batch.commit();
}

export async function deletePurchaseData(uid: string): Promise<void> {
  const records = await getTransactionRecords().where('uid', '==', uid).get();
  await Promise.all(records.docs.map(deleteRecord));
}
