import notifee from '@notifee/react-native';
import { cancelAllTriggers } from './notificationTriggers';
import { runAlarmTask } from './runAlarmTask';
import { cancelAllSystemAlarms } from './systemAlarms';
import { deleteAlarmTargets } from './systemAlarmTargets';

/** Also removes the due, ringing and snoozed alarms, which `PushService.schedule` retains. */
export function cancelAllAlarms(): Promise<void> {
  return runAlarmTask(async () => {
    await Promise.all([
      notifee.cancelDisplayedNotifications(),
      cancelAllTriggers(),
      cancelAllSystemAlarms(),
      deleteAlarmTargets(),
    ]);
  });
}
