import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Today" />
    </Screen>
  );
}
