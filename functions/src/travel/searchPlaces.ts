import {
  formatCoordinates,
  isTimeZone,
  parseCoordinates,
  type Coordinates,
  type Place,
} from '@cuelight/domain';
import type { GeocodingService } from './GeocodingService';

async function findTimeZone({ latitude, longitude }: Coordinates): Promise<string | null> {
  // The default data merges zones with equal clocks, and would call Amsterdam's "Europe/Brussels".
  const { find } = await import('geo-tz/all');
  // At sea the result is a nominal `Etc/GMT` zone, which no venue uses.
  return (
    find(latitude, longitude).find((name) => !name.startsWith('Etc/') && isTimeZone(name)) ?? null
  );
}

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
