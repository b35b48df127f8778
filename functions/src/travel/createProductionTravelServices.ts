import type { TravelServices } from './TravelServices';

export function createProductionTravelServices(): TravelServices {
  return {};
}
