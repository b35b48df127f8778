import type { Coordinates } from '@cuelight/domain';
import type { Unsubscribe } from './Unsubscribe';

/**
 * Incoming links are `https://{share host}/join/{token}`, `cuelight://join/{token}` and, from the
 * widgets, `cuelight://timeline/{jobId}`.
 */
export interface LinkService {
  getInitialUrl(): Promise<string | null>;
  onUrl(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  /** Opens driving directions in the phone's maps app. */
  openDirections(destination: Coordinates | string): Promise<void>;
  /** Opens the store's subscription management. */
  openSubscriptions(): Promise<void>;
}
