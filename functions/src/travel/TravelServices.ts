import type { GeocodingService } from './GeocodingService';
import type { RouteService } from './RouteService';

/** These are functions because configuration has no value while the functions load. */
export interface TravelServices {
  /** `null` when no routing server is configured. */
  getRouteService(): RouteService | null;
  getGeocodingService(): GeocodingService;
}
