import type { Alarm } from '@cuelight/domain';
import type { Event, Notification, TimestampTrigger } from '@notifee/react-native';
import { AlarmType, EventType } from '@notifee/react-native';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import type { Spec, SystemAlarm } from '../specs/NativeAlarmKit';
import { createAlarmNotification } from './alarmNotification';
import { cancelAllAlarms } from './cancelAllAlarms';
import { createPushService } from './createPushService';

const { platform, triggers, notifee, alarmKit } = vi.hoisted(() => {
  const triggers = new Map<string, { notification: Notification; trigger: TimestampTrigger }>();
  const notifee = {
    getNotificationSettings: vi.fn(async () => ({ android: { alarm: 1 } })),
    getTriggerNotifications: async () => [...triggers.values()],
    getTriggerNotificationIds: async () => [...triggers.keys()],
    createTriggerNotification: vi.fn(
      async (notification: Notification, trigger: TimestampTrigger) => {
        triggers.set(String(notification.id), { notification, trigger });
      },
    ),
    cancelTriggerNotifications: async (ids: string[]) => ids.forEach((id) => triggers.delete(id)),
    cancelDisplayedNotification: vi.fn(),
    cancelDisplayedNotifications: vi.fn(),
    setNotificationCategories: vi.fn(),
    getInitialNotification: vi.fn(async (): Promise<unknown> => null),
    onBackgroundEvent: vi.fn<(handler: (event: Event) => Promise<void>) => void>(),
    onForegroundEvent: vi.fn(),
  };
  const alarmKit = {
    getAuthorization: vi.fn(async () => 'unavailable'),
    getAlarms: vi.fn(async (): Promise<SystemAlarm[]> => []),
    scheduleAlarm: vi.fn<Spec['scheduleAlarm']>(async () => {}),
  };
  return { platform: { OS: 'android' }, triggers, notifee, alarmKit };
});

const storedValues = vi.hoisted(() => new Map<string, string>());
const appState = vi.hoisted(() => ({ currentState: 'background', addEventListener: vi.fn() }));

vi.mock('react-native', () => ({ AppState: appState, Platform: platform }));
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storedValues.get(key) ?? null,
    setItem: async (key: string, value: string) => storedValues.set(key, value),
    removeItem: async (key: string) => storedValues.delete(key),
  },
}));
vi.mock('../specs/NativeAlarmKit', () => ({ nativeAlarmKit: alarmKit }));
vi.mock('@notifee/react-native', async () => ({
  ...(await vi.importActual('@notifee/react-native/dist/types/Notification')),
  ...(await vi.importActual('@notifee/react-native/dist/types/NotificationAndroid')),
  ...(await vi.importActual('@notifee/react-native/dist/types/Trigger')),
  default: notifee,
}));

const NOW = Date.UTC(2027, 2, 13, 4);
const MINUTE_MS = 60_000;
const vows: Alarm = {
  id: 'vows',
  kind: 'item',
  jobId: 'job',
  itemId: 'item',
  fireAt: NOW + 10 * MINUTE_MS,
  title: 'Vows in 10 min',
  body: 'Chapel',
  style: 'sound',
};
const toast: Alarm = { ...vows, id: 'toast', fireAt: NOW + 60 * MINUTE_MS };
const TAP_MESSAGE = { kind: 'item', jobId: 'job', itemId: 'item' };

async function emitEvent(type: EventType, alarm: Alarm, actionId = 'default'): Promise<void> {
  const detail = { notification: createAlarmNotification(alarm), pressAction: { id: actionId } };
  await notifee.onBackgroundEvent.mock.lastCall?.[0]({ type, detail });
}

beforeEach(() => {
  vi.useFakeTimers({ now: NOW });
  vi.resetAllMocks();
  triggers.clear();
  storedValues.clear();
  appState.currentState = 'background';
  platform.OS = 'android';
});
afterEach(() => vi.useRealTimers());

describe('schedule', () => {
  it('uses an alarm-clock trigger for an item alarm', async () => {
    await createPushService().schedule([vows]);
    expect(triggers.get('vows')?.trigger).toMatchObject({
      timestamp: vows.fireAt,
      alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
    });
  });

  it('uses an inexact trigger without the exact-alarm permission', async () => {
    notifee.getNotificationSettings.mockResolvedValue({ android: { alarm: 0 } });
    await createPushService().schedule([vows]);
    expect(triggers.get('vows')?.trigger.alarmManager).toEqual({
      type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    });
  });

  it('upgrades an inexact trigger once the permission is granted', async () => {
    const push = createPushService();
    notifee.getNotificationSettings.mockResolvedValueOnce({ android: { alarm: 0 } });
    await push.schedule([vows]);
    await push.schedule([vows]);
    expect(triggers.get('vows')?.trigger.alarmManager).toEqual({ type: AlarmType.SET_ALARM_CLOCK });
  });

  it('does not schedule an unchanged alarm again', async () => {
    const push = createPushService();
    await push.schedule([vows]);
    await push.schedule([vows]);
    expect(notifee.createTriggerNotification).toHaveBeenCalledOnce();
  });

  it('schedules a listed alarm again in a new Android process', async () => {
    await createPushService().schedule([vows]);
    await createPushService().schedule([vows]);
    expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(2);
  });

  it('restores an alarm that the system no longer lists', async () => {
    const push = createPushService();
    await push.schedule([vows]);
    triggers.clear();
    await push.schedule([vows]);
    expect([...triggers.keys()]).toEqual(['vows']);
  });

  it('moves an alarm whose time changed', async () => {
    const push = createPushService();
    await push.schedule([vows]);
    await push.schedule([{ ...vows, fireAt: toast.fireAt }]);
    expect(triggers.get('vows')?.trigger.timestamp).toBe(toast.fireAt);
  });

  it('ends with the last of two concurrent lists', async () => {
    const push = createPushService();
    await Promise.all([push.schedule([vows]), push.schedule([toast])]);
    expect([...triggers.keys()]).toEqual(['toast']);
  });

  it('skips an alarm whose time has passed', async () => {
    await createPushService().schedule([{ ...vows, fireAt: NOW }]);
    expect(triggers.size).toBe(0);
  });

  it.each([
    { delayMinutes: 2, expectedCount: 1 },
    { delayMinutes: 61, expectedCount: 0 },
  ])(
    'leaves $expectedCount undelivered alarms pending $delayMinutes minutes after their time',
    async ({ delayMinutes, expectedCount }) => {
      const push = createPushService();
      await push.schedule([vows]);
      vi.setSystemTime(vows.fireAt + delayMinutes * MINUTE_MS);
      await push.schedule([]);
      expect(triggers.size).toBe(expectedCount);
    },
  );

  it('schedules the other alarms and rejects when one fails', async () => {
    notifee.createTriggerNotification.mockRejectedValueOnce(new Error('Limit reached'));
    await expect(createPushService().schedule([vows, toast])).rejects.toThrow('1 of 2 alarms');
    expect([...triggers.keys()]).toEqual(['toast']);
  });
});

describe('on iOS 26', () => {
  beforeEach(() => {
    platform.OS = 'ios';
  });

  it('cancels the notification of an alarm that AlarmKit takes', async () => {
    const push = createPushService();
    await push.schedule([vows]);
    alarmKit.getAuthorization.mockResolvedValue('granted');
    await push.schedule([vows]);
    expect(triggers.size).toBe(0);
  });

  it('schedules notifications and rejects when AlarmKit fails', async () => {
    alarmKit.getAuthorization.mockResolvedValue('granted');
    alarmKit.getAlarms.mockRejectedValue(new Error('Daemon unavailable'));
    await expect(createPushService().schedule([vows])).rejects.toThrow('Daemon unavailable');
    expect([...triggers.keys()]).toEqual(['vows']);
  });
});

describe('snooze', () => {
  it('rings again in five minutes without any call from the app', async () => {
    createPushService();
    await emitEvent(EventType.ACTION_PRESS, vows, 'snooze');
    expect(triggers.get('snooze:vows')?.trigger.timestamp).toBe(NOW + 5 * MINUTE_MS);
  });

  it('survives the next schedule call', async () => {
    const push = createPushService();
    await emitEvent(EventType.ACTION_PRESS, vows, 'snooze');
    await push.schedule([]);
    expect([...triggers.keys()]).toEqual(['snooze:vows']);
  });

  it('does not follow Stop', async () => {
    createPushService();
    await emitEvent(EventType.ACTION_PRESS, vows, 'stop');
    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('vows');
    expect(triggers.size).toBe(0);
  });

  it('has capacity reserved within the platform limit', async () => {
    expect(await createPushService().register()).toEqual({ pendingLimit: 46 });
  });
});

describe('cancelAllAlarms', () => {
  it('cancels a snoozed alarm', async () => {
    createPushService();
    await emitEvent(EventType.ACTION_PRESS, vows, 'snooze');
    await cancelAllAlarms();
    expect(triggers.size).toBe(0);
  });

  it('is not overtaken by a schedule call in flight', async () => {
    await Promise.all([createPushService().schedule([vows]), cancelAllAlarms()]);
    expect(triggers.size).toBe(0);
  });

  it('leaves the alarms of a later schedule call', async () => {
    await Promise.all([cancelAllAlarms(), createPushService().schedule([vows])]);
    expect([...triggers.keys()]).toEqual(['vows']);
  });
});

describe('opening the app for an AlarmKit alarm', () => {
  const listener = vi.fn();

  async function enterStates(...states: string[]): Promise<void> {
    states.forEach((state) => appState.addEventListener.mock.lastCall?.[1](state));
    await vi.runAllTimersAsync();
  }

  beforeEach(async () => {
    platform.OS = 'ios';
    alarmKit.getAuthorization.mockResolvedValue('granted');
    const push = createPushService();
    push.onMessage(listener);
    await push.schedule([vows, toast]);
  });

  it('delivers an alarm that was just stopped, once', async () => {
    vi.setSystemTime(vows.fireAt + 20_000);
    await enterStates('active', 'background', 'active');
    expect(listener).toHaveBeenCalledExactlyOnceWith(TAP_MESSAGE);
  });

  it('delivers a snoozed alarm in a new process, after a background refresh', async () => {
    const id = String(alarmKit.scheduleAlarm.mock.calls[0]?.[0]);
    alarmKit.getAlarms.mockResolvedValue([{ id, fireAt: vows.fireAt, isActive: true }]);
    vi.setSystemTime(vows.fireAt + 3 * MINUTE_MS);
    await createPushService().schedule([toast]);
    appState.currentState = 'active';
    createPushService().onMessage(listener);
    await vi.runAllTimersAsync();
    expect(listener).toHaveBeenCalledExactlyOnceWith(TAP_MESSAGE);
  });

  it('ignores an alarm that was stopped minutes ago', async () => {
    vi.setSystemTime(vows.fireAt + 3 * MINUTE_MS);
    await enterStates('active');
    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores an alarm that rings over the open app', async () => {
    await enterStates('active');
    vi.setSystemTime(vows.fireAt);
    await enterStates('inactive', 'active');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('onMessage', () => {
  it('delivers a tap that preceded the subscription', async () => {
    const push = createPushService();
    const listener = vi.fn();
    await emitEvent(EventType.PRESS, vows);
    push.onMessage(listener);
    expect(listener).toHaveBeenCalledExactlyOnceWith(TAP_MESSAGE);
  });

  it('delivers the launching tap once when Android reports it twice', async () => {
    notifee.getInitialNotification.mockResolvedValue({
      notification: createAlarmNotification(vows),
    });
    const listener = vi.fn();
    createPushService().onMessage(listener);
    await vi.runAllTimersAsync();
    await emitEvent(EventType.PRESS, vows);
    expect(listener).toHaveBeenCalledExactlyOnceWith(TAP_MESSAGE);
  });
});
