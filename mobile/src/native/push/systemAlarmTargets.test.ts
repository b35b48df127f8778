import { MINUTE_MS } from '@cuelight/domain';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  alarmKit,
  appState,
  platform,
  TAP_MESSAGE,
  toast,
  vows,
} from '../../../../test/fixtures/mockPushLibraries';
import { createPushService } from './createPushService';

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
