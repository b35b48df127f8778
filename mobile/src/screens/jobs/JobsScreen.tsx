import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function JobsScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Jobs" />
    </Screen>
  );
}
