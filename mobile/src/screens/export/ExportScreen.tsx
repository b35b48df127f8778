import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ExportScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Export" />
    </Screen>
  );
}
