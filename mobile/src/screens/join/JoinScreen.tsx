import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function JoinScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Join" />
    </Screen>
  );
}
