import { getDistanceMeters } from '@cuelight/domain';
import type { RouteService } from '../../functions/src/travel/RouteService';

const LOCAL_METERS_PER_MINUTE = 560;
const HIGHWAY_METERS_PER_MINUTE = 1400;
const LOCAL_DISTANCE_METERS = 20_000;
const MAXIMUM_DISTANCE_METERS = 1_500_000;

/** Derives the time from the straight-line distance: 20 km on local roads, the rest on a highway. */
export function createFakeRouteService(): RouteService {
  return {
    async getDriveSeconds({ origin, destination }) {
      const meters = getDistanceMeters(origin, destination);
      if (meters > MAXIMUM_DISTANCE_METERS) return null;
      const localMeters = Math.min(meters, LOCAL_DISTANCE_METERS);
      const highwayMeters = meters - localMeters;
      return (
        60 * (localMeters / LOCAL_METERS_PER_MINUTE + highwayMeters / HIGHWAY_METERS_PER_MINUTE)
      );
    },
  };
}
