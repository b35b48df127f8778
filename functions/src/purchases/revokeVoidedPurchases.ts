import { isSubscription } from '@cuelight/domain';
import { recordPurchase } from './recordPurchase';
import type { PlayStoreVerifier } from './StoreVerifier';
import { readRecord } from './transactionRecords';

/** Takes back the consumables that Play refunded. Only its list of voided purchases is reliable. */
export async function revokeVoidedPurchases(playStore: PlayStoreVerifier): Promise<void> {
  for (const token of await playStore.listVoidedTokens()) {
    const record = await readRecord({ store: 'playStore', token });
    if (record && !record.isRevoked && !isSubscription(record.purchase.receipt.productId)) {
      await recordPurchase({ ...record, fetchedAt: Date.now(), isRevoked: true });
    }
  }
}
