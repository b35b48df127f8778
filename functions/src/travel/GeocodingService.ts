import type { Coordinates, Place } from '@cuelight/domain';

export type GeocodedPlace = Omit<Place, 'timeZone'>;

export const MAXIMUM_PLACE_COUNT = 6;

export interface GeocodingService {
  /** The best matches first, preferring those close to `near`. Rejects when the lookup fails. */
  searchPlaces(query: string, near: Coordinates | null): Promise<GeocodedPlace[]>;
}
