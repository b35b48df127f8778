import type { Alarm } from '@cuelight/domain';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import type { Spec, SystemAlarm } from '../specs/NativeAlarmKit';
import { cancelAllSystemAlarms, reconcileSystemAlarms } from './systemAlarms';

const { systemAlarms, alarmKit } = vi.hoisted(() => {
  const systemAlarms = new Map<string, SystemAlarm>();
  const alarmKit = {
    getAuthorization: vi.fn(async () => 'granted'),
    getAlarms: async () => [...systemAlarms.values()],
    scheduleAlarm: vi.fn<Spec['scheduleAlarm']>(async (id, _title, fireAt) => {
      systemAlarms.set(id, { id, fireAt, isActive: false });
    }),
    cancelAlarm: async (id: string) => void systemAlarms.delete(id),
  };
  return { systemAlarms, alarmKit };
});
vi.mock('react-native', () => ({}));
vi.mock('@notifee/react-native', () => ({}));
vi.mock('../specs/NativeAlarmKit', () => ({ nativeAlarmKit: alarmKit }));

const NOW = Date.UTC(2027, 2, 13, 4);
const alarm: Alarm = {
  id: 'leave',
  kind: 'leave',
  jobId: 'job',
  itemId: 'item',
  fireAt: NOW + 60_000,
  title: 'Leave now',
  body: '',
  style: 'vibrate',
};

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  vi.resetAllMocks();
  systemAlarms.clear();
});
afterEach(() => vi.useRealTimers());

it('schedules a vibrate-only alarm as silent, under a UUID', async () => {
  await reconcileSystemAlarms([alarm]);
  const uuid = expect.stringMatching(/^[0-9a-f-]{36}$/);
  expect(alarmKit.scheduleAlarm).toHaveBeenCalledWith(uuid, 'Leave now', alarm.fireAt, 300, true);
});

it('returns only the reminders for notifications', async () => {
  const reminder: Alarm = { ...alarm, id: 'reminder', kind: 'runSheetReminder' };
  expect(await reconcileSystemAlarms([alarm, reminder])).toEqual([reminder]);
});

it.each(['unavailable', 'undetermined', 'denied'])(
  'returns every alarm when the authorization is %s',
  async (authorization) => {
    alarmKit.getAuthorization.mockResolvedValue(authorization);
    expect(await reconcileSystemAlarms([alarm])).toEqual([alarm]);
  },
);

it('returns the latest alarm when AlarmKit reaches its limit', async () => {
  const laterAlarm = { ...alarm, id: 'later', fireAt: alarm.fireAt + 1000 };
  alarmKit.scheduleAlarm.mockResolvedValueOnce().mockRejectedValueOnce(new Error('Limit reached'));
  expect(await reconcileSystemAlarms([laterAlarm, alarm])).toEqual([laterAlarm]);
});

it('does not schedule an unchanged alarm again', async () => {
  await reconcileSystemAlarms([alarm]);
  await reconcileSystemAlarms([alarm]);
  expect(alarmKit.scheduleAlarm).toHaveBeenCalledOnce();
});

it('replaces an alarm whose time changed', async () => {
  await reconcileSystemAlarms([alarm]);
  await reconcileSystemAlarms([{ ...alarm, fireAt: NOW + 120_000 }]);
  expect([...systemAlarms.values()]).toMatchObject([{ fireAt: NOW + 120_000 }]);
});

it('retains a snoozed alarm', async () => {
  systemAlarms.set('snoozed', { id: 'snoozed', fireAt: 0, isActive: true });
  await reconcileSystemAlarms([]);
  expect(systemAlarms.size).toBe(1);
});

it('retains an alarm that is about to ring', async () => {
  systemAlarms.set('due', { id: 'due', fireAt: NOW, isActive: false });
  await reconcileSystemAlarms([]);
  expect(systemAlarms.size).toBe(1);
});

it('cancels snoozed and pending alarms on request', async () => {
  systemAlarms.set('snoozed', { id: 'snoozed', fireAt: 0, isActive: true });
  systemAlarms.set('pending', { id: 'pending', fireAt: alarm.fireAt, isActive: false });
  await cancelAllSystemAlarms();
  expect(systemAlarms.size).toBe(0);
});
