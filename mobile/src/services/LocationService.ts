import type { Coordinates } from '@cuelight/domain';
import type { Unsubscribe } from './Unsubscribe';

/** Both calls need the `location` permission and show no prompt. */
export interface LocationService {
  /** Rejects when the phone has no fix. */
  getCurrentPosition(): Promise<Coordinates>;
  watchPosition(listener: (position: Coordinates) => void): Unsubscribe;
}
