import type { Receipt, SubscriptionId } from '@cuelight/domain';

export const FAKE_APP_ID = 'app.cuelight.mobile';
export const FAKE_PLAY_ACCESS_TOKEN = 'fake-play-access-token';

/** A purchase in the fake stores, which each store's handler renders in its own format. */
export interface FakePurchase extends Receipt {
  accountToken: string | null;
  state: 'purchased' | 'pending' | 'gracePeriod' | 'onHold' | 'expired' | 'refunded';
  appId: string;
  quantity: number;
  purchasedAt: number;
  /** `null` for a consumable. */
  expiresAt: number | null;
  willRenew: boolean;
  /** A change of plan that the App Store applies at the renewal. */
  renewalProductId: SubscriptionId | null;
  renewalCount: number;
  replacedToken: string | null;
  isTest: boolean;
  isAcknowledged: boolean;
  /** The App Store's production host answers 401 until the app's first release. */
  isAppReleased: boolean;
  /** Every lookup of the purchase answers with this HTTP status. */
  failureStatus: number | null;
}
