import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function PlanGateScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="PlanGate" />
    </Screen>
  );
}
