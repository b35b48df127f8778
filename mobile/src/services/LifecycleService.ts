import type { Unsubscribe } from './Unsubscribe';

export interface LifecycleService {
  onForeground(listener: () => void): Unsubscribe;
  onBackground(listener: () => void): Unsubscribe;
  hideSplash(): void;
}
