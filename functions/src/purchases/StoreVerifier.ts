import type { PurchaseStatus, Receipt, SubscriptionId } from '@cuelight/domain';

export const STORE_REQUEST_TIMEOUT_MS = 15_000;

/** A purchase as its store reports it now. */
export interface StorePurchase {
  /** Its `token` is the same for every renewal, and its `productId` is the store's. */
  receipt: Receipt;
  /** Identifies the latest charge, so it changes with each renewal. */
  storeTxId: string;
  /** The `purchaseAccountToken` that the app attached, in lower case. */
  accountToken: string | null;
  status: PurchaseStatus;
  quantity: number;
  purchasedAt: number;
  /** `null` for a consumable. */
  expiresAt: number | null;
  willRenew: boolean;
  /** The product of the next renewal. `null` or absent when the store names none. */
  renewalProductId?: SubscriptionId | null;
  /** The token of the Play subscription that this one replaced. */
  replacedToken: string | null;
  /** Play refunds a purchase that stays unacknowledged for three days. */
  needsAcknowledgement: boolean;
  isTest: boolean;
}

/** Each call rejects when the store fails or the verifier is not configured. */
export interface StoreVerifier {
  /** Resolves to `null` when the store has no such purchase of this app's products. */
  fetchPurchase(receipt: Receipt): Promise<StorePurchase | null>;
}

export interface PlayStoreVerifier extends StoreVerifier {
  acknowledgePurchase(receipt: Receipt): Promise<void>;
  /** The tokens of the consumables that were refunded in the last 30 days. */
  listVoidedTokens(): Promise<string[]>;
}
