import { estimateRoutesCallable, searchPlacesCallable } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { BOATHOUSE, VENUE } from '../fixtures/alarmFixtures';
import { createTestClient, createTestUser } from '../support';

const ROUTES = [{ origin: VENUE, destination: BOATHOUSE }];

describe('estimateRoutes', () => {
  it('returns the minutes of each route, and null where there is no road', async () => {
    const user = await createTestUser();
    const overseas = { origin: VENUE, destination: { latitude: 41.9, longitude: 12.5 } };
    expect(await user.call(estimateRoutesCallable, { routes: [...ROUTES, overseas] })).toEqual({
      driveMinutes: [35, null],
    });
  });

  it('refuses a user who is signed out', async () => {
    await expect(
      createTestClient().call(estimateRoutesCallable, { routes: ROUTES }),
    ).rejects.toMatchObject({ details: { reason: 'signedOut' } });
  });

  it('refuses a latitude that is out of range', async () => {
    const user = await createTestUser();
    const routes = [{ origin: { latitude: 91, longitude: 0 }, destination: VENUE }];
    await expect(user.call(estimateRoutesCallable, { routes })).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
  });
});

describe('searchPlaces', () => {
  it('returns a town with its zone', async () => {
    const user = await createTestUser();
    const { places } = await user.call(searchPlacesCallable, { query: 'Ravello', near: null });
    expect(places[0]).toMatchObject({
      name: 'Ravello',
      isApproximate: true,
      timeZone: 'Europe/Rome',
    });
  });

  it('returns the zone of pasted coordinates', async () => {
    const user = await createTestUser();
    const { places } = await user.call(searchPlacesCallable, { query: '52.37, 4.9', near: null });
    expect(places).toMatchObject([{ isApproximate: false, timeZone: 'Europe/Amsterdam' }]);
  });

  it('suggests no zone at sea', async () => {
    const user = await createTestUser();
    const { places } = await user.call(searchPlacesCallable, {
      query: '-40.0, -120.0',
      near: null,
    });
    expect(places).toMatchObject([{ timeZone: null }]);
  });
});
