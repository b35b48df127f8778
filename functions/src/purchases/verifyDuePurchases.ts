import { HOUR_MS } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import pLimit from 'p-limit';
import type { PurchaseServices } from './PurchaseServices';
import { refreshPurchase } from './refreshPurchase';
import { revokeVoidedPurchases } from './revokeVoidedPurchases';
import {
  getNextVerificationAt,
  getRecordReference,
  getTransactionRecords,
  type TransactionRecord,
} from './transactionRecords';

const RECORDS_PER_RUN = 2000;
const CONCURRENCY = 10;

async function verifyRecord(
  { purchase }: TransactionRecord,
  services: PurchaseServices,
): Promise<void> {
  const reference = getRecordReference(purchase.receipt);
  // Postponed first, so that a record whose verification fails cannot block the ones behind it.
  await reference.update({ nextVerificationAt: Date.now() + HOUR_MS });
  const result = await refreshPurchase(purchase.receipt, null, services);
  const isFinal = typeof result === 'string' || result.isRevoked;
  await reference.update({
    nextVerificationAt: isFinal ? null : getNextVerificationAt(result.purchase, Date.now()),
  });
}

/** Finds the renewals, expiries and refunds whose notifications were lost. */
export async function verifyDuePurchases(services: PurchaseServices): Promise<void> {
  const dueRecords = await getTransactionRecords()
    .where('nextVerificationAt', '<=', Date.now())
    .orderBy('nextVerificationAt')
    .limit(RECORDS_PER_RUN)
    .get();
  const limit = pLimit(CONCURRENCY);
  const results = await Promise.allSettled([
    revokeVoidedPurchases(services.playStore),
    ...dueRecords.docs.map((document) =>
      limit(verifyRecord, document.data() as TransactionRecord, services),
    ),
  ]);
  for (const result of results) {
    if (result.status === 'rejected')
      logger.error('Scheduled verification failed', String(result.reason));
  }
}
