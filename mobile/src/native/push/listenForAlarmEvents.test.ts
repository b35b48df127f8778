import { MINUTE_MS } from '@cuelight/domain';
import { describe, expect, it, vi } from 'vitest';
import {
  emitEvent,
  notifee,
  NOW,
  TAP_MESSAGE,
  triggers,
  vows,
} from '../../../../test/fixtures/mockPushLibraries';
import { EventType } from '@notifee/react-native';
import { createAlarmNotification } from './alarmNotification';
import { createPushService } from './createPushService';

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
