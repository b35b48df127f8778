import type { Alarm } from '@cuelight/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import { nativeAlarmKit, type SystemAlarm } from '../specs/NativeAlarmKit';
import { serializeAlarm } from './alarmNotification';
import { isAwaitingDelivery, isRingingAlarm, SNOOZE_MINUTES } from './alarmRules';

const ALARM_UUID_NAMESPACE = '5d0c7c0e-63b1-4f0a-9a55-0f6f2f1d8c47';

/**
 * Gives the ringing alarms to AlarmKit, which sounds in silent mode, and returns every alarm that
 * AlarmKit does not hold. The caller schedules those as notifications, so none rings twice.
 */
export async function reconcileSystemAlarms(alarms: readonly Alarm[]): Promise<readonly Alarm[]> {
  if (!nativeAlarmKit || (await nativeAlarmKit.getAuthorization()) !== 'granted') {
    return alarms;
  }
  const systemAlarms = await nativeAlarmKit.getAlarms();
  const expectedIds = new Set(alarms.filter(isRingingAlarm).map(getSystemAlarmId));
  for (const { id, fireAt, isActive } of systemAlarms) {
    if (!expectedIds.has(id) && !isActive && !isAwaitingDelivery(fireAt, Date.now())) {
      await nativeAlarmKit.cancelAlarm(id);
    }
  }

  const scheduledIds = new Set(systemAlarms.map(({ id }) => id));
  const remainingAlarms: Alarm[] = [];
  // In time order, so that the earliest alarms are the ones within AlarmKit's unpublished limit.
  for (const alarm of [...alarms].sort((first, second) => first.fireAt - second.fireAt)) {
    const id = getSystemAlarmId(alarm);
    if (!isRingingAlarm(alarm)) {
      remainingAlarms.push(alarm);
    } else if (!scheduledIds.has(id)) {
      const isSilent = alarm.style === 'vibrate';
      await nativeAlarmKit
        .scheduleAlarm(id, alarm.title, alarm.fireAt, SNOOZE_MINUTES * 60, isSilent)
        .catch(() => remainingAlarms.push(alarm));
    }
  }
  return remainingAlarms;
}

export async function listSystemAlarms(): Promise<SystemAlarm[]> {
  const isAuthorized = (await nativeAlarmKit?.getAuthorization()) === 'granted';
  return nativeAlarmKit && isAuthorized ? nativeAlarmKit.getAlarms() : [];
}

export async function cancelAllSystemAlarms(): Promise<void> {
  for (const { id } of await listSystemAlarms()) {
    await nativeAlarmKit?.cancelAlarm(id);
  }
}

/** AlarmKit does not return an alarm's content, so the id is derived from the content. */
export function getSystemAlarmId(alarm: Alarm): string {
  return createNameBasedUuid(serializeAlarm(alarm), ALARM_UUID_NAMESPACE);
}
