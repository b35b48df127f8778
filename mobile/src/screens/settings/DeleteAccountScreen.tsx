import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="DeleteAccount" />
    </Screen>
  );
}
