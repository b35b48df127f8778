import { expect, it } from 'vitest';
import { serveResponse } from '../../../test/fixtures/serveResponse';
import { createValhallaRouteService } from './createValhallaRouteService';

const ROUTE = {
  origin: { latitude: -34.48, longitude: 150.42 },
  destination: { latitude: -34.53, longitude: 150.52 },
};
const TRIP = { trip: { summary: { time: 912.4, length: 14.2 }, status: 0 } };

async function getDriveSeconds(status: number, body: unknown): Promise<number | null> {
  const { url } = await serveResponse(status, body);
  return createValhallaRouteService(url).getDriveSeconds(ROUTE);
}

it('posts a driving request to /route below the base URL', async () => {
  const { url, requests } = await serveResponse(200, TRIP);
  await createValhallaRouteService(`${url}/valhalla/`).getDriveSeconds(ROUTE);
  expect(requests).toMatchObject([{ method: 'POST', url: '/valhalla/route' }]);
  expect(JSON.parse(requests[0]?.body ?? '')).toEqual({
    locations: [
      { lat: -34.48, lon: 150.42 },
      { lat: -34.53, lon: 150.52 },
    ],
    costing: 'auto',
    directions_type: 'none',
  });
});

it('returns the trip’s time', async () => {
  expect(await getDriveSeconds(200, TRIP)).toBe(912.4);
});

it.each([154, 170, 171, 441, 442])('returns null for error_code %i', async (errorCode) => {
  expect(await getDriveSeconds(400, { error_code: errorCode, status_code: 400 })).toBeNull();
});

it('rejects for any other error_code', async () => {
  await expect(getDriveSeconds(400, { error_code: 125 })).rejects.toThrow('error_code 125');
});

it('rejects for a gateway’s error page', async () => {
  await expect(getDriveSeconds(502, '<h1>Bad Gateway</h1>')).rejects.toThrow('status 502');
});

it('rejects for a response without a time', async () => {
  await expect(getDriveSeconds(200, { trip: {} })).rejects.toThrow();
});
