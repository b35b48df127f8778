import { DAY_MS, HOUR_MS, type Receipt } from '@cuelight/domain';
import type { CollectionReference, DocumentReference, Transaction } from 'firebase-admin/firestore';
import { readDocument } from '../common/documents';
import { getDatabase } from '../common/firebaseAdmin';
import { hashText } from '../common/hashText';
import type { StorePurchase } from './StoreVerifier';

const VERIFICATION_INTERVAL_MS = 7 * DAY_MS;
/** Both stores retry a failed renewal for up to 60 days. */
const BILLING_RETRY_PERIOD_MS = 60 * DAY_MS;
const REFUND_PERIOD_MS = 90 * DAY_MS;

/** `storeTransactions/{id}`: one consumable, or one subscription with all its renewals. */
export interface TransactionRecord {
  uid: string;
  purchase: StorePurchase;
  /** When the request for `purchase` began. An answer to an earlier request is discarded. */
  fetchedAt: number;
  /** Play voided the purchase. Looking its token up can still report it as active. */
  isRevoked: boolean;
  /** What a consumable currently contributes to the user's balance, spent units included. */
  grantedCount: number;
  nextVerificationAt: number | null;
}

type RecordKey = Pick<Receipt, 'store' | 'token'>;

export function getTransactionRecords(): CollectionReference {
  return getDatabase().collection('storeTransactions');
}

function getRecordId({ store, token }: RecordKey): string {
  return hashText(`${store}:${token}`);
}

export function getRecordReference(receipt: RecordKey): DocumentReference {
  return getTransactionRecords().doc(getRecordId(receipt));
}

/** An empty document that marks a promo code's consumable as granted to an account since deleted. */
export function getTombstoneReference(receipt: RecordKey): DocumentReference {
  return getDatabase().collection('storeTransactionTombstones').doc(getRecordId(receipt));
}

export async function readRecord(
  receipt: RecordKey,
  transaction?: Transaction,
): Promise<TransactionRecord | undefined> {
  const snapshot = await readDocument(getRecordReference(receipt), transaction);
  return snapshot.data() as TransactionRecord | undefined;
}

/** Returns when to ask the store again in case a notification is lost, or `null` for never. */
export function getNextVerificationAt(
  { status, purchasedAt, expiresAt }: StorePurchase,
  now: number,
): number | null {
  if (status === 'pending') return now + DAY_MS;
  if (expiresAt === null) {
    return now < purchasedAt + REFUND_PERIOD_MS ? now + VERIFICATION_INTERVAL_MS : null;
  }
  if (now > expiresAt + BILLING_RETRY_PERIOD_MS) return null;
  if (status === 'ended') return now + DAY_MS;
  return Math.max(now + HOUR_MS, Math.min(expiresAt, now + VERIFICATION_INTERVAL_MS));
}
