import { MINUTE_MS, type Alarm } from '@cuelight/domain';
import notifee, { AlarmType, AndroidNotificationSetting, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createAlarmNotification, readAlarm, serializeAlarm } from './alarmNotification';
import { isAwaitingDelivery, isRingingAlarm, SNOOZE_MINUTES } from './alarmRules';

const SNOOZE_ID_PREFIX = 'snooze:';
/** iOS truncates a trigger to the second, and never delivers one that is then in the past. */
const MINIMUM_DELAY_MS = 2000;

export async function canScheduleExactAlarms(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return true;
  }
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/**
 * Makes Notifee's pending triggers equal to `alarms`, except for snoozed alarms and those awaiting
 * delivery. `shouldRecreateAll` also schedules the triggers that Notifee lists as pending.
 */
export async function reconcileTriggers(
  alarms: readonly Alarm[],
  options: { isExact: boolean; shouldRecreateAll: boolean },
): Promise<void> {
  const triggers = await notifee.getTriggerNotifications();
  const pendingAlarms = triggers.flatMap(({ notification }) => readAlarm(notification) ?? []);
  const now = Date.now();

  const snoozedAlarms = pendingAlarms.filter((alarm) => isSnoozeId(alarm.id) && alarm.fireAt > now);
  const dueAlarms = pendingAlarms.filter((alarm) => isAwaitingDelivery(alarm.fireAt, now));
  const expectedAlarms = [...snoozedAlarms, ...alarms];
  const retainedIds = new Set([...expectedAlarms, ...dueAlarms].map((alarm) => alarm.id));
  const staleIds = triggers
    .flatMap(({ notification }) => notification.id ?? [])
    .filter((id) => !retainedIds.has(id));
  if (staleIds.length > 0) {
    await notifee.cancelTriggerNotifications(staleIds);
  }

  const unchanged = new Set(options.shouldRecreateAll ? [] : pendingAlarms.map(serializeAlarm));
  const missingAlarms = expectedAlarms.filter((alarm) => !unchanged.has(serializeAlarm(alarm)));
  const results = await Promise.allSettled(
    missingAlarms.map((alarm) => createTrigger(alarm, options.isExact)),
  );
  const failures = results.filter((result) => result.status === 'rejected');
  if (failures.length > 0) {
    throw new Error(`Failed to schedule ${failures.length} of ${missingAlarms.length} alarms.`, {
      cause: failures[0]?.reason,
    });
  }
}

export async function snoozeAlarm(alarm: Alarm): Promise<void> {
  const id = isSnoozeId(alarm.id) ? alarm.id : SNOOZE_ID_PREFIX + alarm.id;
  const fireAt = Date.now() + SNOOZE_MINUTES * MINUTE_MS;
  await createTrigger({ ...alarm, id, fireAt }, await canScheduleExactAlarms());
}

/** Without ids, Android clears Notifee's database after resolving, and can delete newer triggers. */
export async function cancelAllTriggers(): Promise<void> {
  const ids = await notifee.getTriggerNotificationIds();
  if (ids.length > 0) {
    await notifee.cancelTriggerNotifications(ids);
  }
}

function isSnoozeId(id: string): boolean {
  return id.startsWith(SNOOZE_ID_PREFIX);
}

async function createTrigger(alarm: Alarm, isExact: boolean): Promise<void> {
  const notification = createAlarmNotification(alarm);
  // Notifee rejects a past timestamp, and `fireAt` can pass while the list is being reconciled.
  const timestamp = Math.max(alarm.fireAt, Date.now() + MINIMUM_DELAY_MS);
  // Without the permission, Notifee drops an exact trigger and reports success.
  const type =
    isExact && isRingingAlarm(alarm)
      ? AlarmType.SET_ALARM_CLOCK
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type },
  });
}
