import { createGazetteerGeocodingService } from '../../../../functions/src/travel/createGazetteerGeocodingService';
import type { TravelServices } from '../../../../functions/src/travel/TravelServices';
import { createFakeRouteService } from '../../../../test/fakes/createFakeRouteService';

export function createDevelopmentTravelServices(): TravelServices {
  return {
    getRouteService: createFakeRouteService,
    getGeocodingService: createGazetteerGeocodingService,
  };
}
