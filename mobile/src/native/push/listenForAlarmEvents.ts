import type { Alarm } from '@cuelight/domain';
import notifee, { EventType, type Event } from '@notifee/react-native';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import type { PushMessage, PushService } from '../../services/PushService';
import { readAlarm, serializeAlarm, SNOOZE_ACTION } from './alarmNotification';
import { runAlarmTask } from './runAlarmTask';
import { takeAlarmTarget } from './systemAlarmTargets';

/**
 * Handles Snooze and Stop, and returns the subscription function for taps. It must run while the
 * entry file loads: for an action on a terminated app, the system loads only that file.
 */
export function listenForAlarmEvents(
  onSnooze: (alarm: Alarm) => Promise<void>,
): PushService['onMessage'] {
  const listeners = new Set<(message: PushMessage) => void>();
  let undeliveredMessage: PushMessage | null = null;
  let lastTappedAlarm: string | null = null;

  function deliverMessage(message: PushMessage): void {
    undeliveredMessage = listeners.size === 0 ? message : null;
    listeners.forEach((listener) => listener(message));
  }

  function deliverTap(alarm: Alarm | null): void {
    // Android can report the tap that launched the app as an event and as the initial notification.
    if (!alarm || serializeAlarm(alarm) === lastTappedAlarm) {
      return;
    }
    lastTappedAlarm = serializeAlarm(alarm);
    deliverMessage({ kind: alarm.kind, jobId: alarm.jobId, itemId: alarm.itemId });
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const alarm = readAlarm(detail.notification);
    if (type === EventType.PRESS) {
      deliverTap(alarm);
    } else if (type === EventType.ACTION_PRESS && alarm) {
      if (detail.pressAction?.id === SNOOZE_ACTION.id) {
        await onSnooze(alarm);
      }
      await notifee.cancelDisplayedNotification(alarm.id);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent((event) => void handleEvent(event));
  if (Platform.OS === 'ios') {
    onAppOpened(() => {
      runAlarmTask(takeAlarmTarget).then(
        (message) => message && deliverMessage(message),
        (error: unknown) => console.warn('Failed to read the alarm targets.', error),
      );
    });
  }

  return (listener) => {
    listeners.add(listener);
    if (undeliveredMessage) {
      listener(undeliveredMessage);
      undeliveredMessage = null;
    }
    if (Platform.OS === 'android') {
      void notifee
        .getInitialNotification()
        .then((initial) => deliverTap(readAlarm(initial?.notification)));
    }
    return () => void listeners.delete(listener);
  };
}

/** Ignores a return from `inactive`, which also follows an alert over the open app. */
function onAppOpened(listener: () => void): void {
  let isOpen = false;
  function handleState(state: AppStateStatus): void {
    if (state === 'background') {
      isOpen = false;
    } else if (state === 'active' && !isOpen) {
      isOpen = true;
      listener();
    }
  }
  AppState.addEventListener('change', handleState);
  handleState(AppState.currentState);
}
