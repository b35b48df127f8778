import type { Coordinates } from '@cuelight/domain';
import type { LocationService } from '../../mobile/src/services/LocationService';
import { SAMPLE_PLACES } from '../seeds/samplePlaces';
import { createEmitter } from './createEmitter';

export interface FakeLocation extends LocationService {
  /** `null` means that the phone has no fix. */
  setPosition(position: Coordinates | null): void;
  getPosition(): Coordinates | null;
  /** While true, `getCurrentPosition` stays pending. */
  setSearching(isSearching: boolean): void;
}

export function createFakeLocation(): FakeLocation {
  const changes = createEmitter<Coordinates>();
  let position: Coordinates | null = SAMPLE_PLACES.fernleighEstate;
  const searchEnds = createEmitter();
  let isSearching = false;
  return {
    async getCurrentPosition() {
      if (isSearching) await new Promise<void>((resolve) => searchEnds.subscribe(resolve));
      if (!position) throw new Error('The position is unavailable');
      return position;
    },
    watchPosition: changes.subscribe,
    setPosition(value) {
      position = value;
      if (value) changes.emit(value);
    },
    getPosition: () => position,
    setSearching(value) {
      isSearching = value;
      if (!value) searchEnds.emit();
    },
  };
}
