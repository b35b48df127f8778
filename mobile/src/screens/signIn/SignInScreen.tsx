import type { ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <ScreenHeader title="SignIn" />
    </Screen>
  );
}
