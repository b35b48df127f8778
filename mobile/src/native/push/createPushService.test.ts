import { beforeEach, describe, expect, it } from 'vitest';
import { alarmKit, platform, triggers, vows } from '../../../../test/fixtures/mockPushLibraries';
import { createPushService } from './createPushService';

it.each([
  { system: 'android', pendingLimit: 46 },
  { system: 'ios', pendingLimit: 60 },
])('reserves four pending alarms for snoozes on $system', async ({ system, pendingLimit }) => {
  platform.OS = system;
  expect(await createPushService().register()).toEqual({ pendingLimit });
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
