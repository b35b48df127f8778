import type { Coordinates } from '@cuelight/domain';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { LocationService } from '../services/LocationService';

/** High accuracy enables GPS, the only source of a position without a signal. */
const COMMON_OPTIONS = {
  accuracy: { android: 'high', ios: 'hundredMeters' },
  showLocationDialog: false,
  forceRequestLocation: true,
} as const;

export function createLocationService(): LocationService {
  return {
    getCurrentPosition: () =>
      new Promise((resolve, reject) => {
        Geolocation.getCurrentPosition(
          (position) => resolve(toCoordinates(position)),
          ({ code, message }) => reject(new Error(`Location failed with code ${code}: ${message}`)),
          { ...COMMON_OPTIONS, timeout: 15_000, maximumAge: 120_000 },
        );
      }),
    watchPosition(listener) {
      const watchId = Geolocation.watchPosition(
        (position) => listener(toCoordinates(position)),
        undefined,
        { ...COMMON_OPTIONS, distanceFilter: 500, interval: 120_000, fastestInterval: 30_000 },
      );
      return () => Geolocation.clearWatch(watchId);
    },
  };
}

function toCoordinates({ coords }: GeoPosition): Coordinates {
  return { latitude: coords.latitude, longitude: coords.longitude };
}
