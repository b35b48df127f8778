import BellOff from 'lucide-react-native/icons/bell-off';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../../ui/Notice';
import { ALARM_PROBLEM_TEXTS } from './findAlarmProblem';
import { useAlarmProblem } from './useAlarmProblem';

/** Stays while alarms would not ring on time. It cannot be dismissed. */
export function AlarmPermissionBanner(): ReactElement | null {
  const { alarms } = useSession();
  const { problem, fixProblem } = useAlarmProblem();
  const hasAlarms = useStore(alarms.status, ({ plan }) => Boolean(plan?.scheduledAlarms.length));
  const isUndetermined = problem === 'notificationsUndetermined';

  // The system prompts only once, so the prompt waits until the user has an alarm to lose.
  useEffect(() => {
    if (isUndetermined && hasAlarms) alarms.requestPermissionOnce();
  }, [isUndetermined, hasAlarms, alarms]);

  if (problem === null || (isUndetermined && !hasAlarms)) return null;
  const { title, consequence, actionLabel } = ALARM_PROBLEM_TEXTS[problem];
  return (
    <Notice
      tone={isUndetermined || problem === 'exactAlarmsDenied' ? 'warning' : 'error'}
      icon={BellOff}
      message={`${title}. ${consequence}`}
      action={{ label: actionLabel, onPress: fixProblem }}
    />
  );
}
