import { expect, it } from 'vitest';
import { HOME, VENUE } from '../../../test/fixtures/alarmFixtures';
import { estimateDriveMinutes } from './estimateDriveMinutes';

const ROUTE = { origin: HOME, destination: VENUE };

it('rounds up to a whole minute', async () => {
  expect(await estimateDriveMinutes({ getDriveSeconds: async () => 601 }, ROUTE)).toBe(11);
});

it('gives no figure for a drive of over 24 hours', async () => {
  expect(await estimateDriveMinutes({ getDriveSeconds: async () => 86_401 }, ROUTE)).toBeNull();
});

it('gives no figure without a routing server', async () => {
  expect(await estimateDriveMinutes(null, ROUTE)).toBeNull();
});
