import { latitudeSchema, longitudeSchema } from '@cuelight/domain';
import { z } from 'zod';
import { MAXIMUM_PLACE_COUNT, type GeocodedPlace, type GeocodingService } from './GeocodingService';
import { requestServer } from './requestServer';

/** The values of `properties.type` whose position is the centre of an area. */
const AREA_TYPES = ['locality', 'district', 'city', 'county', 'state', 'country'];

const featureSchema = z.object({
  geometry: z.object({ coordinates: z.tuple([longitudeSchema, latitudeSchema]) }),
  properties: z
    .object({
      type: z.string(),
      name: z.string(),
      housenumber: z.string(),
      street: z.string(),
      city: z.string(),
      state: z.string(),
      country: z.string(),
    })
    .partial(),
});
const responseSchema = z.object({ features: z.array(featureSchema) });

function toPlace({ geometry, properties }: z.infer<typeof featureSchema>): GeocodedPlace {
  const [longitude, latitude] = geometry.coordinates;
  const { type = '', housenumber, street, city, state, country } = properties;
  const streetAddress = [housenumber, street].filter(Boolean).join(' ');
  const [name = '', ...areaParts] = new Set(
    [properties.name, streetAddress, city, state, country].filter(Boolean),
  );
  return {
    name,
    area: areaParts.join(', '),
    coordinates: { latitude, longitude },
    isApproximate: AREA_TYPES.includes(type),
  };
}

export function createPhotonGeocodingService(baseUrl: string): GeocodingService {
  return {
    async searchPlaces(query, near) {
      const parameters = new URLSearchParams({
        q: query,
        limit: String(MAXIMUM_PLACE_COUNT),
        ...(near && { lat: String(near.latitude), lon: String(near.longitude) }),
      });
      const response = await requestServer(baseUrl, `/api?${parameters}`);
      if (!response.ok) throw new Error(`Photon responded with status ${response.status}`);
      const { features } = responseSchema.parse(await response.json());
      return features.map(toPlace).filter(({ name }) => name !== '');
    },
  };
}
