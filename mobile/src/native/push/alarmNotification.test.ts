import type { Alarm } from '@cuelight/domain';
import { expect, it, vi } from 'vitest';
import { createAlarmNotification, readAlarm } from './alarmNotification';

const platform = vi.hoisted(() => ({ OS: 'ios' }));
vi.mock('react-native', () => ({ Platform: platform }));
vi.mock('@notifee/react-native', () =>
  vi.importActual('@notifee/react-native/dist/types/NotificationAndroid'),
);

const alarm: Alarm = {
  id: 'toast',
  kind: 'item',
  jobId: 'job',
  itemId: null,
  fireAt: 1000,
  title: 'Q&A <band>',
  body: '',
  style: 'sound',
};

it.each([
  { changes: {}, expected: { interruptionLevel: 'timeSensitive', sound: 'alarm.wav' } },
  { changes: { style: 'vibrate' }, expected: { sound: 'silence.wav' } },
  { changes: { kind: 'clientReminder' }, expected: { sound: 'default' } },
] as const)('maps $changes to $expected on iOS', ({ changes, expected }) => {
  platform.OS = 'ios';
  expect(createAlarmNotification({ ...alarm, ...changes }).ios).toMatchObject(expected);
});

it.each([
  { changes: {}, expected: { channelId: 'alarms', loopSound: true } },
  { changes: { style: 'vibrate' }, expected: { channelId: 'vibrating-alarms' } },
  { changes: { kind: 'clientReminder' }, expected: { channelId: 'reminders' } },
] as const)('maps $changes to $expected on Android', ({ changes, expected }) => {
  platform.OS = 'android';
  expect(createAlarmNotification({ ...alarm, ...changes }).android).toMatchObject(expected);
});

it('escapes HTML in the title on Android', () => {
  platform.OS = 'android';
  expect(createAlarmNotification(alarm).title).toBe('Q&amp;A &lt;band>');
});

it('reads the alarm back from its notification', () => {
  expect(readAlarm(createAlarmNotification(alarm))).toEqual(alarm);
});

it('reads no alarm from a notification without one', () => {
  expect(readAlarm({ id: 'other' })).toBeNull();
});
