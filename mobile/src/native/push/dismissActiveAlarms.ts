import notifee from '@notifee/react-native';
import { cancelSnoozedTriggers } from './notificationTriggers';
import { cancelActiveSystemAlarms } from './systemAlarms';

/** Removes the ringing, delivered and snoozed alarms, which `PushService.schedule` retains. */
export async function dismissActiveAlarms(): Promise<void> {
  await Promise.all([
    notifee.cancelDisplayedNotifications(),
    cancelSnoozedTriggers(),
    cancelActiveSystemAlarms(),
  ]);
}
