import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function PlansScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Plans" />
    </Screen>
  );
}
