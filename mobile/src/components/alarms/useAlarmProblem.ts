import { useStore } from 'zustand';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useDevice } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { findAlarmProblem, type AlarmProblem } from './findAlarmProblem';

export function useAlarmProblem(): { problem: AlarmProblem | null; fixProblem(): void } {
  const { alarms } = useSession();
  const fixPermission = usePermissionAction();
  const hasSchedulingFailed = useStore(alarms.status, (state) => state.hasSchedulingFailed);
  const problem = useDevice((state) => findAlarmProblem(state.permissions, hasSchedulingFailed));

  function fixProblem(): void {
    if (problem === 'schedulingFailed') void alarms.reconcile();
    else void fixPermission(problem === 'exactAlarmsDenied' ? 'exactAlarms' : 'notifications');
  }

  return { problem, fixProblem };
}
