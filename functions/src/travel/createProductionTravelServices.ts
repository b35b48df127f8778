import { defineString } from 'firebase-functions/params';
import { createGazetteerGeocodingService } from './createGazetteerGeocodingService';
import { createPhotonGeocodingService } from './createPhotonGeocodingService';
import { createValhallaRouteService } from './createValhallaRouteService';
import type { TravelServices } from './TravelServices';

export function createProductionTravelServices(): TravelServices {
  const valhallaUrl = defineString('VALHALLA_URL', {
    default: '',
    description: 'The base URL of your Valhalla server. If empty, users type drive times.',
  });
  const photonUrl = defineString('PHOTON_URL', {
    default: '',
    description: 'The base URL of your Photon server. If empty, search finds towns only.',
  });
  return {
    getRouteService: () =>
      valhallaUrl.value() ? createValhallaRouteService(valhallaUrl.value()) : null,
    getGeocodingService: () =>
      photonUrl.value()
        ? createPhotonGeocodingService(photonUrl.value())
        : createGazetteerGeocodingService(),
  };
}
