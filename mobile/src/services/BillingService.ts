import type { ProductId, Receipt } from '@cuelight/domain';

export interface StoreProduct {
  id: ProductId;
  /** The store's localized price, such as "$14.99". */
  displayPrice: string;
}

export interface PurchaseRequest {
  productId: ProductId;
  /** The user's `purchaseAccountToken`. */
  accountToken: string;
}

export interface StoreTransaction {
  receipt: Receipt;
  /** Finishes, consumes or acknowledges the transaction. Call it only after the server's grant. */
  finish(): Promise<void>;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'cancelled' }
  | { status: 'pending' };

/** The app stores' billing. Each call rejects when the store fails. */
export interface BillingService {
  getProducts(): Promise<StoreProduct[]>;
  purchase(product: PurchaseRequest): Promise<PurchaseResult>;
  /** Synchronizes with the store, which can ask for a password, then lists the entitlements. */
  restore(): Promise<StoreTransaction[]>;
  /** Active subscriptions and every unfinished transaction. It shows no prompt. */
  currentEntitlements(): Promise<StoreTransaction[]>;
}
