import { MINUTE_MS, SECOND_MS, type Job, type Route } from '@cuelight/domain';
import { expect, it, vi } from 'vitest';
import {
  AT_BOATHOUSE,
  buildJobData,
  getJobInstant,
  HOME,
} from '../../../../test/fixtures/alarmFixtures';
import { createTestSessionContext } from '../../../../test/fixtures/createTestSessionContext';
import { createTravelStore } from './createTravelStore';

const ITEMS = [
  { title: 'Ceremony', start: '15:00' },
  { title: 'Reception', start: '18:00', ...AT_BOATHOUSE },
];

function advanceTime(durationMs = 10): Promise<unknown> {
  return vi.advanceTimersByTimeAsync(durationMs);
}

/** Starts at 08:00 at home. The server answers every route with `minutes`. */
async function startTravelStore(jobFields: Partial<Job> = {}, minutes: number | null = 90) {
  const context = createTestSessionContext(getJobInstant('08:00'));
  context.services.location.setPosition(HOME);
  context.callFunction.mockImplementation(async (_callable, { routes }: { routes: Route[] }) => ({
    driveMinutes: routes.map(() => minutes),
  }));
  context.setJobs(buildJobData(ITEMS, jobFields));
  const travel = createTravelStore(context);
  await advanceTime();
  return {
    ...context,
    travel,
    getLiveEstimate: () => travel.store.getState().liveEstimates.Ceremony,
  };
}

it('estimates all of a job’s legs in one request', async () => {
  const { callFunction } = await startTravelStore();
  expect(callFunction.mock.calls).toMatchObject([[{}, { routes: { length: 2 } }]]);
});

it('recomputes after 30 minutes on the day', async () => {
  const { callFunction } = await startTravelStore();
  await advanceTime(45 * MINUTE_MS);
  expect(callFunction).toHaveBeenCalledTimes(2);
});

it('does not recompute every 30 minutes before the day', async () => {
  const { callFunction } = await startTravelStore({ startDate: '2027-03-17' });
  await advanceTime(120 * MINUTE_MS);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

it('recomputes when the user moves more than 2 km', async () => {
  const { services, getLiveEstimate } = await startTravelStore();
  const position = { ...HOME, latitude: HOME.latitude - 0.03 };
  services.location.setPosition(position);
  await advanceTime();
  expect(getLiveEstimate()?.origin).toEqual(position);
});

it('keeps the last estimate when a lookup fails', async () => {
  const { callFunction, getLiveEstimate } = await startTravelStore();
  const estimate = getLiveEstimate();
  callFunction.mockRejectedValue(new Error('Request failed'));
  await advanceTime(45 * MINUTE_MS);
  expect(getLiveEstimate()).toBe(estimate);
});

it('retries a failed lookup within seconds', async () => {
  const { travel, callFunction, getLiveEstimate } = await startTravelStore({
    startDate: '2027-06-01',
  });
  callFunction.mockRejectedValueOnce(new Error('Request failed'));
  travel.watchJob('job');
  await advanceTime(2 * SECOND_MS);
  expect(getLiveEstimate()?.minutes).toBe(90);
});

it('recomputes on reconnecting', async () => {
  const { services, getLiveEstimate } = await startTravelStore();
  services.connectivity.setOnline(false);
  await advanceTime(60 * MINUTE_MS);
  services.connectivity.setOnline(true);
  await advanceTime();
  expect(getLiveEstimate()?.computedAt).toBeGreaterThanOrEqual(getJobInstant('09:00'));
});

it('does not ask again each minute for a route that does not exist', async () => {
  const { callFunction } = await startTravelStore({}, null);
  await advanceTime(10 * MINUTE_MS);
  expect(callFunction).toHaveBeenCalledTimes(1);
});

it('makes no request for a job that is more than a week ahead', async () => {
  const { callFunction } = await startTravelStore({ startDate: '2027-06-01' });
  expect(callFunction).not.toHaveBeenCalled();
});

it('estimates a distant job while it is on screen', async () => {
  const { travel, getLiveEstimate } = await startTravelStore({ startDate: '2027-06-01' });
  travel.watchJob('job');
  await advanceTime();
  expect(getLiveEstimate()?.minutes).toBe(90);
});

it('deletes the position and its estimates when location is denied', async () => {
  const { services, device, travel } = await startTravelStore();
  services.permissions.setStatus('location', 'denied');
  await device.refresh();
  await advanceTime();
  const { position, liveEstimates } = travel.store.getState();
  expect({ position, liveEstimates }).toEqual({ position: null, liveEstimates: {} });
});

it('makes no request after the session stops', async () => {
  const { stop, callFunction } = await startTravelStore();
  stop();
  await advanceTime(120 * MINUTE_MS);
  expect(callFunction).toHaveBeenCalledTimes(1);
});
