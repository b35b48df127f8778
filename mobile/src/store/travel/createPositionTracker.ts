import {
  MINUTE_MS,
  POSITION_LIFETIME_MS,
  type Coordinates,
  type TravelState,
} from '@cuelight/domain';
import type { StoreApi } from 'zustand';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';

const READ_INTERVAL_MS = POSITION_LIFETIME_MS - MINUTE_MS;

interface PositionTracker {
  /** Stores the phone's position, unless it was read recently. Without a fix the last one stays. */
  read(): Promise<void>;
  /** Makes the next `read` ask the phone. */
  invalidate(): void;
  setWatching(isWatching: boolean): void;
  stop(): void;
}

export function createPositionTracker(
  { clock, location }: Pick<Services, 'clock' | 'location'>,
  store: StoreApi<TravelState>,
  onMove: () => void,
): PositionTracker {
  let lastReadAt = -Infinity;
  let stopWatching: Unsubscribe | null = null;
  let isStopped = false;

  function storePosition(coordinates: Coordinates): void {
    if (!isStopped) store.setState({ position: { coordinates, recordedAt: clock.now() } });
  }

  function setWatching(isWatching: boolean): void {
    if (!isWatching) {
      stopWatching?.();
      stopWatching = null;
      return;
    }
    stopWatching ??= location.watchPosition((coordinates) => {
      lastReadAt = clock.now();
      storePosition(coordinates);
      onMove();
    });
  }

  return {
    async read() {
      if (clock.now() - lastReadAt < READ_INTERVAL_MS) return;
      lastReadAt = clock.now();
      const coordinates = await location.getCurrentPosition().catch(() => null);
      if (coordinates) storePosition(coordinates);
    },
    invalidate() {
      lastReadAt = -Infinity;
    },
    setWatching,
    stop() {
      isStopped = true;
      setWatching(false);
    },
  };
}
