import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function JobFormScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="JobForm" />
    </Screen>
  );
}
