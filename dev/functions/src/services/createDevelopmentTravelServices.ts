import type { TravelServices } from '../../../../functions/src/travel/TravelServices';

export function createDevelopmentTravelServices(): TravelServices {
  return {};
}
