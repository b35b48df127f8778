import type { Unsubscribe } from './Unsubscribe';

export interface ConnectivityService {
  /** True until the phone reports otherwise. */
  isOnline(): boolean;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}
