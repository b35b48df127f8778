import { HOUR_MS, type ProductId, type PurchaseStatus, type Receipt } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import { buildRefusal } from '../common/refusal';
import type { PurchaseServices } from './PurchaseServices';
import { refreshPurchase } from './refreshPurchase';

const VERIFICATION_LIMIT: RateLimit = {
  name: 'verifyPurchase',
  maximumCount: 60,
  windowMs: HOUR_MS,
};

export async function verifyPurchase(
  receipt: Receipt,
  uid: string,
  services: PurchaseServices,
): Promise<{ status: PurchaseStatus; productId: ProductId }> {
  await enforceRateLimit(VERIFICATION_LIMIT, uid);
  const result = await refreshPurchase(receipt, uid, services).catch((error: unknown) => {
    logger.error(`Verification with ${receipt.store} failed`, String(error));
    throw buildRefusal(
      'unavailable',
      'storeUnavailable',
      'We couldn’t confirm your purchase with the store. Try again soon.',
    );
  });
  if (result === 'unknown') {
    throw buildRefusal(
      'not-found',
      'purchaseNotFound',
      'The store has no record of this purchase.',
    );
  }
  if (result === 'unowned' || result.uid !== uid) {
    throw buildRefusal(
      'permission-denied',
      'otherAccount',
      'This purchase belongs to another Cuelight account. Sign in to that account to use it.',
    );
  }
  return { status: result.purchase.status, productId: result.purchase.receipt.productId };
}
