import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Notice } from '../../ui/Notice';
import { ALARM_PROBLEM_TEXTS } from './findAlarmProblem';
import { useAlarmWarning } from './useAlarmWarning';

/** Stays while alarms would not ring on time. It cannot be dismissed. */
export function AlarmPermissionBanner(): ReactElement | null {
  const { problem, fixProblem } = useAlarmWarning();
  if (problem === null) return null;
  const { title, consequence, actionLabel } = ALARM_PROBLEM_TEXTS[problem];
  const isError = problem === 'notificationsDenied' || problem === 'schedulingFailed';
  return (
    <Notice
      tone={isError ? 'error' : 'warning'}
      icon={BellOff}
      message={`${title}. ${consequence}`}
      action={{ label: actionLabel, onPress: fixProblem }}
    />
  );
}
