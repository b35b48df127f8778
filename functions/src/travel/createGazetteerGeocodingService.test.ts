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

it('lists the nearest of several towns with one name first', async () => {
  const labels = await listLabels('Richmond', { latitude: 38, longitude: -77 });
  expect(labels[0]).toBe('Richmond, Virginia, United States');
});

it('distinguishes namesakes in one region by their district', async () => {
  expect(await listLabels('Richmond, UK')).toEqual([
    'Richmond, North Yorkshire, England, United Kingdom',
    'Richmond, Greater London, England, United Kingdom',
  ]);
});
