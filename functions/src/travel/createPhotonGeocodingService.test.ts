import { expect, it } from 'vitest';
import { serveResponse } from '../../../test/fixtures/serveResponse';
import { createPhotonGeocodingService } from './createPhotonGeocodingService';
import type { GeocodedPlace } from './GeocodingService';

const AREA = { city: 'Bowral', state: 'New South Wales', country: 'Australia' };

async function searchFeature(properties: object): Promise<GeocodedPlace | undefined> {
  const geometry = { type: 'Point', coordinates: [150.42, -34.48] };
  const { url } = await serveResponse(200, { features: [{ geometry, properties }] });
  return (await createPhotonGeocodingService(url).searchPlaces('query', null))[0];
}

it('sends the encoded query and the bias', async () => {
  const { url, requests } = await serveResponse(200, { features: [] });
  await createPhotonGeocodingService(url).searchPlaces('Oak & Vine', {
    latitude: -34,
    longitude: 150,
  });
  expect(requests[0]?.url).toBe('/api?q=Oak+%26+Vine&limit=6&lat=-34&lon=150');
});

it('reads a named building, whose longitude comes first', async () => {
  const properties = { type: 'house', name: 'The Barn', housenumber: '12', street: 'Oak Road' };
  expect(await searchFeature({ ...properties, ...AREA })).toEqual({
    name: 'The Barn',
    area: '12 Oak Road, Bowral, New South Wales, Australia',
    coordinates: { latitude: -34.48, longitude: 150.42 },
    isApproximate: false,
  });
});

it('names an unnamed building by its street address', async () => {
  const place = await searchFeature({
    type: 'house',
    housenumber: '12',
    street: 'Oak Road',
    ...AREA,
  });
  expect(place?.name).toBe('12 Oak Road');
});

it('marks a town as approximate', async () => {
  expect(await searchFeature({ type: 'city', name: 'Bowral', ...AREA })).toMatchObject({
    area: 'New South Wales, Australia',
    isApproximate: true,
  });
});

it('rejects for an error status', async () => {
  const { url } = await serveResponse(400, { message: 'invalid parameter' });
  await expect(createPhotonGeocodingService(url).searchPlaces('query', null)).rejects.toThrow(
    'status 400',
  );
});
