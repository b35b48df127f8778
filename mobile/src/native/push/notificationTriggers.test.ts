import { MINUTE_MS } from '@cuelight/domain';
import { expect, it, vi } from 'vitest';
import { notifee, NOW, toast, triggers, vows } from '../../../../test/fixtures/mockPushLibraries';
import { AlarmType } from '@notifee/react-native';
import { createPushService } from './createPushService';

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
