import { HOUR_MS, type Alarm } from '@cuelight/domain';

export const SNOOZE_MINUTES = 5;

/** Android can deliver an inexact alarm up to an hour after its time. */
const MAXIMUM_DELIVERY_DELAY_MS = HOUR_MS;

/** Item, leave and test alarms ring; reminders are ordinary notifications. */
export function isRingingAlarm(alarm: Alarm): boolean {
  return alarm.kind === 'item' || alarm.kind === 'leave' || alarm.kind === 'test';
}

/**
 * An alarm leaves the expected list at `fireAt`, which can be before the system has delivered it.
 * Cancelling it in that interval would lose it.
 */
export function isAwaitingDelivery(fireAt: number, now: number): boolean {
  return fireAt <= now && now - fireAt < MAXIMUM_DELIVERY_DELAY_MS;
}
