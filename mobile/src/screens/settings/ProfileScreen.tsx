import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Profile" />
    </Screen>
  );
}
