import type { Coordinates } from '@cuelight/domain';
import { expect, it } from 'vitest';
import { createGazetteerGeocodingService } from './createGazetteerGeocodingService';

async function listLabels(query: string, near: Coordinates | null = null): Promise<string[]> {
  const places = await createGazetteerGeocodingService().searchPlaces(query, near);
  return places.map(({ name, area }) => `${name}, ${area}`);
}

it.each([
  ['Fernleigh Estate, Bowral NSW', 'Bowral, New South Wales, Australia'],
  ['12 Windsor Road, Richmond VIC 3121', 'Richmond, Victoria, Australia'],
  ['Villa Cimbrone, 84010 Ravello SA, Italy', 'Ravello, Campania, Italy'],
  ['350 5th Ave, New York, NY 10118, USA', 'New York City, New York, United States'],
  ['Austin, TX', 'Austin, Texas, United States'],
  ['sao paulo brazil', 'São Paulo, São Paulo, Brazil'],
  ['Pokolb', 'Pokolbin, New South Wales, Australia'],
])('finds the town of "%s"', async (query, expectedLabel) => {
  expect((await listLabels(query))[0]).toBe(expectedLabel);
});

it.each(['The Chapel', 'Bridal suite', '12 Windsor Road', '???'])(
  'finds no town for "%s"',
  async (query) => {
    expect(await listLabels(query)).toEqual([]);
  },
);

it.each([
  ['London', 'London, England, United Kingdom'],
  ['Washington', 'Washington, District of Columbia, United States'],
  ['Melb', 'Melbourne, Victoria, Australia'],
])('lists the largest town for "%s" first', async (query, expectedLabel) => {
  expect((await listLabels(query))[0]).toBe(expectedLabel);
});

it('lists a nearby town before a larger one', async () => {
  const toronto = { latitude: 43.65, longitude: -79.38 };
  expect((await listLabels('London', toronto))[0]).toBe('London, Ontario, Canada');
});

it('lists the largest town first when none is nearby', async () => {
  const sydney = { latitude: -33.87, longitude: 151.21 };
  expect((await listLabels('London', sydney))[0]).toBe('London, England, United Kingdom');
});

it('distinguishes namesakes in one region by their district', async () => {
  expect(await listLabels('Richmond, UK')).toEqual([
    'Richmond, North Yorkshire, England, United Kingdom',
    'Richmond, Greater London, England, United Kingdom',
  ]);
});
