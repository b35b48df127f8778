import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession';
import { useAlarmProblem } from './useAlarmProblem';

/**
 * Like `useAlarmProblem`, but it holds back the notification prompt and its warning until the user
 * has an alarm to lose, because the system prompts only once.
 */
export function useAlarmWarning(): ReturnType<typeof useAlarmProblem> {
  const { alarms } = useSession();
  const { problem, fixProblem } = useAlarmProblem();
  const hasAlarms = useStore(alarms.status, ({ plan }) => Boolean(plan?.scheduledAlarms.length));
  const isUndetermined = problem === 'notificationsUndetermined';

  useEffect(() => {
    if (isUndetermined && hasAlarms) alarms.requestPermissionOnce();
  }, [isUndetermined, hasAlarms, alarms]);

  return { problem: isUndetermined && !hasAlarms ? null : problem, fixProblem };
}
