import type { Coordinates } from '@cuelight/domain';

/** The venues are fictional. The coordinates are in the Southern Highlands and Sydney. */
export const SAMPLE_PLACES = {
  fernleighEstate: { latitude: -34.4794, longitude: 150.4183 },
  boathouse: { latitude: -34.6468, longitude: 150.4825 },
  sydney: { latitude: -33.8688, longitude: 151.2093 },
} satisfies Record<string, Coordinates>;
