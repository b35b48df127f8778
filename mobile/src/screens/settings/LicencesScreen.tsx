import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function LicencesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Licences" />
    </Screen>
  );
}
