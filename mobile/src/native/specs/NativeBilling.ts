import { TurboModuleRegistry, type TurboModule } from 'react-native';

export type NativeProduct = {
  id: string;
  displayPrice: string;
};

export type NativeTransaction = {
  productId: string;
  /** StoreKit's transaction id, or Play's purchase token. */
  token: string;
  isFinished: boolean;
};

export type NativePurchaseResult = {
  /** `purchased`, `cancelled` or `pending`. */
  status: string;
  transaction?: NativeTransaction;
};

/** StoreKit needs neither `isSubscription` nor `replacedToken`; Play Billing needs both. */
export interface Spec extends TurboModule {
  getProducts(productIds: string[], isSubscription: boolean): Promise<NativeProduct[]>;
  purchase(
    productId: string,
    accountToken: string,
    isSubscription: boolean,
    replacedToken: string | null,
  ): Promise<NativePurchaseResult>;
  synchronize(): Promise<void>;
  /** Active subscriptions and unfinished transactions. Pending payments are excluded. */
  getTransactions(): Promise<NativeTransaction[]>;
  finishTransaction(token: string, isSubscription: boolean): Promise<void>;
}

export const nativeBilling = TurboModuleRegistry.getEnforcing<Spec>('CuelightBilling');
