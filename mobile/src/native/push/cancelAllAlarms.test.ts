import { expect, it } from 'vitest';
import { emitEvent, triggers, vows } from '../../../../test/fixtures/mockPushLibraries';
import { EventType } from '@notifee/react-native';
import { cancelAllAlarms } from './cancelAllAlarms';
import { createPushService } from './createPushService';

it('cancels a snoozed alarm', async () => {
  createPushService();
  await emitEvent(EventType.ACTION_PRESS, vows, 'snooze');
  await cancelAllAlarms();
  expect(triggers.size).toBe(0);
});

it('cancels the alarms of a schedule call in flight', async () => {
  await Promise.all([createPushService().schedule([vows]), cancelAllAlarms()]);
  expect(triggers.size).toBe(0);
});

it('leaves the alarms of a later schedule call', async () => {
  await Promise.all([cancelAllAlarms(), createPushService().schedule([vows])]);
  expect([...triggers.keys()]).toEqual(['vows']);
});
