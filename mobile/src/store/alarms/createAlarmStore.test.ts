import { EMPTY_TRAVEL_STATE, HOUR_MS, MINUTE_MS, SECOND_MS } from '@cuelight/domain';
import { describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand';
import { buildJobData, getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import { createTestSessionContext } from '../../../../test/fixtures/createTestSessionContext';
import { createAlarmStore } from './createAlarmStore';

const ITEMS = [
  { title: 'Ceremony', start: '14:00' },
  { title: 'Photos', start: '15:00' },
  { title: 'Speeches', start: '19:00' },
];

function advanceTime(durationMs = 10): Promise<unknown> {
  return vi.advanceTimersByTimeAsync(durationMs);
}

function startAlarmStore() {
  const context = createTestSessionContext(getJobInstant('13:00'));
  const { push, countdown } = context.services;
  return {
    ...context,
    schedule: vi.spyOn(push, 'schedule'),
    show: vi.spyOn(countdown, 'show'),
    alarms: createAlarmStore(context, { store: createStore(() => EMPTY_TRAVEL_STATE) }),
    listItemIds: () => push.getScheduledAlarms().map(({ itemId }) => itemId),
  };
}

async function startWithJob(): Promise<ReturnType<typeof startAlarmStore>> {
  const session = startAlarmStore();
  session.setJobs(buildJobData(ITEMS));
  await advanceTime();
  session.schedule.mockClear();
  session.show.mockClear();
  return session;
}

it('does not change the system’s alarms or countdown until the jobs have loaded', async () => {
  const { services, schedule, show } = startAlarmStore();
  services.lifecycle.enterForeground();
  await advanceTime();
  expect([...schedule.mock.calls, ...show.mock.calls]).toEqual([]);
});

it('schedules once for a burst of changes', async () => {
  const { setJobs, schedule } = await startWithJob();
  for (const shiftMinutes of [5, 10, 15]) setJobs(buildJobData(ITEMS, { shiftMinutes }));
  await advanceTime();
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('does not schedule for a change that affects no alarm', async () => {
  const { setJobs, schedule } = await startWithJob();
  setJobs(buildJobData(ITEMS, { eventUploadsLeft: 2 }));
  await advanceTime();
  expect(schedule).not.toHaveBeenCalled();
});

describe('an unchanged list is scheduled again', () => {
  it('on each return to the foreground', async () => {
    const { services, schedule } = await startWithJob();
    services.lifecycle.enterForeground();
    await advanceTime();
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('after a zone change', async () => {
    const { services, schedule } = await startWithJob();
    services.clock.setTimeZone('Australia/Melbourne');
    await advanceTime();
    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('after a permission change', async () => {
    const { services, device, schedule } = await startWithJob();
    services.permissions.setStatus('exactAlarms', 'denied');
    await device.refresh();
    await advanceTime();
    expect(schedule).toHaveBeenCalledTimes(1);
  });
});

it('replenishes the platform’s limit as alarms pass', async () => {
  const { services, setJobs, listItemIds } = startAlarmStore();
  vi.spyOn(services.push, 'register').mockResolvedValue({ pendingLimit: 2 });
  setJobs(buildJobData(ITEMS));
  await advanceTime(51 * MINUTE_MS);
  expect(listItemIds()).toEqual(['Photos', 'Speeches']);
});

it('clears the alarms and the countdown of a revoked job', async () => {
  const { services, setJobs, listItemIds } = await startWithJob();
  setJobs();
  await advanceTime();
  expect([...listItemIds(), ...services.countdown.getSegments()]).toEqual([]);
});

it('clears the countdown when the job finishes', async () => {
  const { services } = await startWithJob();
  await advanceTime(6 * HOUR_MS + SECOND_MS);
  expect(services.countdown.getSegments()).toEqual([]);
});

describe('once the session stops', () => {
  it('a requested update schedules nothing', async () => {
    const { setJobs, stop, schedule } = await startWithJob();
    setJobs(buildJobData(ITEMS, { shiftMinutes: 5 }));
    stop();
    await advanceTime(2 * HOUR_MS);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('an update that was registering schedules nothing', async () => {
    const { services, setJobs, stop, schedule } = startAlarmStore();
    vi.spyOn(services.push, 'register').mockImplementation(async () => {
      stop();
      return { pendingLimit: 60 };
    });
    setJobs(buildJobData(ITEMS));
    await advanceTime();
    expect(schedule).not.toHaveBeenCalled();
  });
});

describe('a scheduling failure', () => {
  async function startWithFailure(): ReturnType<typeof startWithJob> {
    const session = startAlarmStore();
    session.services.push.setFailure(new Error('Scheduling failed'));
    session.setJobs(buildJobData(ITEMS));
    await advanceTime();
    return session;
  }

  it('is reported', async () => {
    const { alarms } = await startWithFailure();
    expect(alarms.status.getState().hasSchedulingFailed).toBe(true);
  });

  it('is retried until it succeeds', async () => {
    const { services, listItemIds } = await startWithFailure();
    await advanceTime(MINUTE_MS);
    services.push.setFailure(null);
    await advanceTime(MINUTE_MS);
    expect(listItemIds()).toHaveLength(3);
  });

  it('does not block the countdown', async () => {
    const { services } = await startWithFailure();
    expect(services.countdown.getSegments()).not.toEqual([]);
  });

  it('does not lose an alarm whose time passes meanwhile', async () => {
    const { services, listItemIds } = await startWithFailure();
    await advanceTime(52 * MINUTE_MS);
    services.push.setFailure(null);
    services.lifecycle.enterForeground();
    await advanceTime();
    expect(listItemIds()).toContain('Ceremony');
  });
});

it('reports a job from which no alarms can be derived', async () => {
  const { alarms, setJobs } = await startWithJob();
  setJobs(buildJobData([], { timeZone: 'Unknown/Zone' }));
  await advanceTime();
  expect(alarms.status.getState().hasSchedulingFailed).toBe(true);
});

it('retries a failed registration', async () => {
  const { services, setJobs, listItemIds } = startAlarmStore();
  vi.spyOn(services.push, 'register').mockRejectedValueOnce(new Error('Registration failed'));
  setJobs(buildJobData(ITEMS));
  await advanceTime(2 * SECOND_MS);
  expect(listItemIds()).toHaveLength(3);
});

it('adds the test alarm to the pending alarms', async () => {
  const { alarms, listItemIds } = await startWithJob();
  await Promise.all([alarms.scheduleTestAlarm(), advanceTime()]);
  expect(listItemIds()).toEqual([null, 'Ceremony', 'Photos', 'Speeches']);
});
