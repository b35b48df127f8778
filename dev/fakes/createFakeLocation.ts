import type { Coordinates } from '@cuelight/domain';
import type { LocationService } from '../../mobile/src/services/LocationService';
import { SAMPLE_PLACES } from '../seeds/samplePlaces';
import { createEmitter } from './createEmitter';

export interface FakeLocation extends LocationService {
  /** `null` means that the phone has no fix. */
  setPosition(position: Coordinates | null): void;
  getPosition(): Coordinates | null;
}

export function createFakeLocation(): FakeLocation {
  const changes = createEmitter<Coordinates>();
  let position: Coordinates | null = SAMPLE_PLACES.fernleighEstate;
  return {
    async getCurrentPosition() {
      if (!position) throw new Error('The position is unavailable');
      return position;
    },
    watchPosition: changes.subscribe,
    setPosition(value) {
      position = value;
      if (value) changes.emit(value);
    },
    getPosition: () => position,
  };
}
