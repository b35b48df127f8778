import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function JobDetailScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="JobDetail" />
    </Screen>
  );
}
