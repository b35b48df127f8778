import type { Secrets } from '../common/callables';
import type { PlayStoreVerifier, StoreVerifier } from './StoreVerifier';

export interface PurchaseServices {
  appStore: StoreVerifier;
  playStore: PlayStoreVerifier;
  secrets: Secrets;
}
