import {
  formatCoordinates,
  parseCoordinates,
  type Coordinates,
  type Place,
} from '@cuelight/domain';
import { findTimeZone } from './findTimeZone';
import type { GeocodingService } from './GeocodingService';

export async function searchPlaces(
  service: GeocodingService,
  query: string,
  near: Coordinates | null,
): Promise<Place[]> {
  const coordinates = parseCoordinates(query);
  const places = coordinates
    ? [{ name: formatCoordinates(coordinates), area: '', coordinates, isApproximate: false }]
    : await service.searchPlaces(query, near);
  return Promise.all(
    places.map(async (place) => ({ ...place, timeZone: await findTimeZone(place.coordinates) })),
  );
}
