import type { GateReason } from '@cuelight/domain';
import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { getActionRoute } from '../../hooks/usePlanGate';
import { useServices } from '../../hooks/useRuntime';
import { useAccount } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/routes';
import { findGateReason } from '../../store/billing/findGateReason';
import { GateOffers } from './GateOffers';
import { GateReasonCard } from './GateReasonCard';
import { PlansLayout } from './PlansLayout';
import { useCheckout } from './useCheckout';

/** Says why the action needs a purchase, and continues it as soon as the account allows it. */
export function PlanGateScreen({ navigation, route }: ScreenProps<'PlanGate'>): ReactElement {
  const { action } = route.params;
  const jobId = action.kind === 'upload' ? action.jobId : undefined;
  const { clock } = useServices();
  const checkout = useCheckout(jobId);
  const currentReason = useAccount((state) => findGateReason(action, state, clock.now()));
  const shouldContinue = useIsFocused() && currentReason === null;

  // The last reason stays on screen during the transition to the action.
  const [reason, setReason] = useState<GateReason | null>(null);
  if (currentReason !== null && currentReason !== 'unknown' && currentReason !== reason)
    setReason(currentReason);

  useEffect(() => {
    if (!shouldContinue) return;
    const { name, params } = getActionRoute(action);
    const { routes, index } = navigation.getState();
    // A form that the server refused is still open below, with what the user typed.
    if (routes[index - 1]?.name === name) navigation.goBack();
    else navigation.dispatch(StackActions.replace(name, params));
  }, [action, navigation, shouldContinue]);

  return (
    <PlansLayout
      exit="close"
      checkout={checkout}
      renderSummary={(user) => reason && <GateReasonCard reason={reason} user={user} />}
      renderOffers={(user, prices) =>
        reason && (
          <GateOffers
            reason={reason}
            hasJob={jobId !== undefined}
            user={user}
            prices={prices}
            checkout={checkout}
          />
        )
      }
    />
  );
}
