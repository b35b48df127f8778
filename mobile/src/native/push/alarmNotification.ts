import { alarmStyleSchema, type Alarm } from '@cuelight/domain';
import {
  AndroidCategory,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';
import { isRingingAlarm, SNOOZE_MINUTES } from './alarmRules';

/** NotificationChannels.kt creates these, because Notifee cannot select the alarm audio stream. */
export const CHANNEL_IDS = { sound: 'alarms', vibrate: 'vibrating-alarms', reminder: 'reminders' };
export const ALARM_CATEGORY_ID = 'alarm';
export const SNOOZE_ACTION = { id: 'snooze', title: `Snooze ${SNOOZE_MINUTES} min` };
const STOP_ACTION = { id: 'stop', title: 'Stop' };

export const alarmSchema = z.object({
  id: z.string(),
  kind: z.enum(['item', 'leave', 'runSheetReminder', 'clientReminder', 'test']),
  jobId: z.string().nullable(),
  itemId: z.string().nullable(),
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  style: alarmStyleSchema,
}) satisfies z.ZodType<Alarm>;

/** Equal alarms give equal text, whatever the order of their properties. */
export function serializeAlarm(alarm: Alarm): string {
  return JSON.stringify(alarmSchema.parse(alarm));
}

/** Returns `null` for a notification that carries no alarm in the current format. */
export function readAlarm(notification: Notification | undefined): Alarm | null {
  try {
    return alarmSchema.parse(JSON.parse(String(notification?.data?.alarm)));
  } catch {
    return null;
  }
}

/** The notification carries its alarm, so that a tap or a snooze needs no other state. */
export function createAlarmNotification(alarm: Alarm): Notification {
  const identity = { id: alarm.id, data: { alarm: serializeAlarm(alarm) } };
  if (Platform.OS === 'ios') {
    return { ...identity, title: alarm.title, body: alarm.body, ios: getIosOptions(alarm) };
  }
  return {
    ...identity,
    title: escapeHtml(alarm.title),
    body: escapeHtml(alarm.body),
    android: getAndroidOptions(alarm),
  };
}

function getIosOptions(alarm: Alarm): NotificationIOS {
  if (!isRingingAlarm(alarm)) {
    return { sound: 'default' };
  }
  return {
    categoryId: ALARM_CATEGORY_ID,
    interruptionLevel: 'timeSensitive',
    // iOS vibrates only for a notification that has a sound.
    sound: alarm.style === 'sound' ? 'alarm.wav' : 'silence.wav',
  };
}

function getAndroidOptions(alarm: Alarm): NotificationAndroid {
  const common = { smallIcon: 'ic_notification', pressAction: { id: 'default' } };
  if (!isRingingAlarm(alarm)) {
    return { ...common, channelId: CHANNEL_IDS.reminder, category: AndroidCategory.REMINDER };
  }
  return {
    ...common,
    channelId: CHANNEL_IDS[alarm.style],
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    loopSound: true,
    lightUpScreen: true,
    actions: [SNOOZE_ACTION, STOP_ACTION].map(({ id, title }) => ({ title, pressAction: { id } })),
  };
}

/** Notifee parses the title and body as HTML on Android. */
function escapeHtml(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
}
