import type { DeviceState } from '../../store/createDeviceStore';

export type AlarmProblem =
  'notificationsDenied' | 'notificationsUndetermined' | 'exactAlarmsDenied' | 'schedulingFailed';

interface ProblemText {
  title: string;
  consequence: string;
  actionLabel: string;
}

export const ALARM_PROBLEM_TEXTS: Record<AlarmProblem, ProblemText> = {
  notificationsDenied: {
    title: 'Notifications are off',
    consequence: 'Your alarms won’t ring.',
    actionLabel: 'Open settings',
  },
  notificationsUndetermined: {
    title: 'Allow notifications',
    consequence: 'Your alarms can’t ring without them.',
    actionLabel: 'Allow',
  },
  exactAlarmsDenied: {
    title: '“Alarms & reminders” is off',
    consequence: 'Your alarms can ring late.',
    actionLabel: 'Open settings',
  },
  schedulingFailed: {
    title: 'Couldn’t set your alarms',
    consequence: 'They may be missing or out of date.',
    actionLabel: 'Try again',
  },
};

/** The most serious reason that an alarm would not ring on time. */
export function findAlarmProblem(
  permissions: DeviceState['permissions'],
  hasSchedulingFailed: boolean,
): AlarmProblem | null {
  if (permissions.notifications === 'denied') return 'notificationsDenied';
  if (permissions.notifications === 'undetermined') return 'notificationsUndetermined';
  if (hasSchedulingFailed) return 'schedulingFailed';
  return permissions.exactAlarms === 'denied' ? 'exactAlarmsDenied' : null;
}
