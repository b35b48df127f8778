import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Calendar" />
    </Screen>
  );
}
