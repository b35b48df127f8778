import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { GatedAction, RootParams } from '../navigation/routes';
import { findGateReason } from '../store/billing/findGateReason';
import { useSession } from './useSession';

/** Returns the screen that performs `action`. */
export function getActionRoute(action: GatedAction): { name: keyof RootParams; params?: object } {
  if (action.kind === 'addJob') return { name: 'JobForm', params: {} };
  if (action.kind === 'upload') return { name: 'Import', params: { jobId: action.jobId } };
  return { name: 'Calendar' };
}

/** Opens the action's screen, or the plan gate, which continues the action after a purchase. */
export function usePlanGate(): (action: GatedAction) => void {
  const navigation = useNavigation();
  const { account, services } = useSession();
  return useCallback(
    (action) => {
      if (findGateReason(action, account.getState(), services.clock.now()) === null) {
        const { name, params } = getActionRoute(action);
        navigation.dispatch(CommonActions.navigate(name, params));
      } else {
        navigation.navigate('PlanGate', { action });
      }
    },
    [account, navigation, services],
  );
}
