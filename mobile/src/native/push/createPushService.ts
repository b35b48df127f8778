import type { Alarm } from '@cuelight/domain';
import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import type { PushService } from '../../services/PushService';
import { ALARM_CATEGORY_ID, SNOOZE_ACTION } from './alarmNotification';
import { listenForAlarmEvents } from './listenForAlarmEvents';
import { canScheduleExactAlarms, reconcileTriggers, snoozeAlarm } from './notificationTriggers';
import { runAlarmTask } from './runAlarmTask';
import { reconcileSystemAlarms } from './systemAlarms';
import { saveAlarmTargets } from './systemAlarmTargets';

const RESERVED_SNOOZE_COUNT = 4;

export function createPushService(): PushService {
  let previousIsExact: boolean | null = null;

  async function reconcileAlarms(alarms: readonly Alarm[]): Promise<void> {
    const futureAlarms = alarms.filter((alarm) => alarm.fireAt > Date.now());
    const isExact = await canScheduleExactAlarms();
    // On Android, Notifee lists its own database, which outlives the alarms that a force-stop or
    // a revoked permission removes from the system. Both end the process.
    const shouldRecreateAll = Platform.OS === 'android' && isExact !== previousIsExact;
    const options = { isExact, shouldRecreateAll };

    const notificationAlarms = await reconcileSystemAlarms(futureAlarms).catch(async (error) => {
      // AlarmKit's state is unknown, and a duplicate alarm is preferable to a missing one.
      await reconcileTriggers(futureAlarms, options);
      throw error;
    });
    // Notifee stores a trigger before it schedules it, so a failure invalidates its list too.
    previousIsExact = null;
    await reconcileTriggers(notificationAlarms, options);
    previousIsExact = isExact;

    if (Platform.OS === 'ios') {
      // The alarms ring without their targets, so this is no scheduling failure.
      await saveAlarmTargets(
        futureAlarms.filter((alarm) => !notificationAlarms.includes(alarm)),
      ).catch((error: unknown) => console.warn('Failed to save the alarm targets.', error));
    }
  }

  return {
    async register() {
      await notifee.setNotificationCategories([
        { id: ALARM_CATEGORY_ID, actions: [SNOOZE_ACTION] },
      ]);
      const platformLimit = Platform.OS === 'ios' ? 64 : 50;
      return { pendingLimit: platformLimit - RESERVED_SNOOZE_COUNT };
    },
    onMessage: listenForAlarmEvents((alarm) => runAlarmTask(snoozeAlarm, alarm)),
    schedule: (alarms) => runAlarmTask(reconcileAlarms, alarms),
  };
}
