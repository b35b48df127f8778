import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function NotesScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="Notes" />
    </Screen>
  );
}
