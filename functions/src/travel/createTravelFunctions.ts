import { estimateRoutesCallable, HOUR_MS, searchPlacesCallable } from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { serveCallable, type FunctionExports } from '../common/callables';
import { enforceRateLimit, type RateLimit } from '../common/rateLimit';
import { buildRefusal } from '../common/refusal';
import type { FunctionServices } from '../FunctionServices';
import { estimateDriveMinutes } from './estimateDriveMinutes';
import { searchPlaces } from './searchPlaces';

/** A motorway drive needs about one request a minute. */
export const ROUTE_RATE_LIMIT: RateLimit = { name: 'routes', maximumCount: 180, windowMs: HOUR_MS };
export const SEARCH_RATE_LIMIT: RateLimit = {
  name: 'places',
  maximumCount: 300,
  windowMs: HOUR_MS,
};

function refuseAsUnavailable(error: unknown, userMessage: string): never {
  logger.error('Travel lookup failed', error);
  throw buildRefusal('unavailable', 'lookupFailed', userMessage);
}

export function createTravelFunctions({ travel }: FunctionServices): FunctionExports {
  return {
    ...serveCallable(estimateRoutesCallable, async ({ routes }, uid) => {
      await enforceRateLimit(ROUTE_RATE_LIMIT, uid);
      const service = travel.getRouteService();
      const driveMinutes = await Promise.all(
        routes.map((route) => estimateDriveMinutes(service, route)),
      ).catch((error) => refuseAsUnavailable(error, 'Drive times aren’t available right now.'));
      return { driveMinutes };
    }),
    ...serveCallable(
      searchPlacesCallable,
      async ({ query, near }, uid) => {
        await enforceRateLimit(SEARCH_RATE_LIMIT, uid);
        const places = await searchPlaces(travel.getGeocodingService(), query, near).catch(
          (error) => refuseAsUnavailable(error, 'Address search isn’t available right now.'),
        );
        return { places };
      },
      // The gazetteer and the zone boundaries are held in memory.
      { memory: '1GiB' },
    ),
  };
}
