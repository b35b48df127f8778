import { useState, type ReactElement } from 'react';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function EmailSignInScreen(): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(sentTo: string): void {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in by email" exit="back" />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onSent={showCodeStep} />
      )}
    </Screen>
  );
}
