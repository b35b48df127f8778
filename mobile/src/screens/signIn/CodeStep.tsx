import { SIGN_IN_CODE_LENGTH } from '@cuelight/domain';
import { fontFamilies, textVariants } from '@cuelight/theme';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useRuntime';
import { requestSignInCode, signInWithCode } from '../../store/account/signIn';
import { Button } from '../../ui/Button';
import { ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/ToastProvider';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const services = useServices();
  const showToast = useToast();
  const request = useRequest();
  const [code, setCode] = useState('');

  function submit(digits: string): void {
    void request.run(() => signInWithCode(services, email, digits));
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    request.clearError();
    if (digits.length === SIGN_IN_CODE_LENGTH) submit(digits);
  }

  async function resendCode(): Promise<void> {
    await requestSignInCode(services, email);
    setCode('');
    showToast({ message: 'A new code is on its way.' });
  }

  return (
    <>
      <ScreenScroll>
        <Column gap="xs">
          <Text role="heading" variant="title">
            Check your email
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.5}>
            We sent a {SIGN_IN_CODE_LENGTH}-digit code to {email}.
          </Text>
        </Column>
        <TextField
          label="Code"
          value={code}
          onChangeText={changeCode}
          errorMessage={request.errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={styles.code}
        />
        <Row justify="space-between" wraps>
          <Button
            label="Send a new code"
            variant="text"
            isCompact
            onPress={() => void request.run(resendCode)}
          />
          <Button label="Change email" variant="text" isCompact onPress={onChangeEmail} />
        </Row>
      </ScreenScroll>
      <ScreenFooter>
        <Button
          label="Sign in"
          isLoading={request.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submit(code)}
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.bold,
    fontSize: textVariants.title.fontSize,
    fontVariant: ['tabular-nums'],
    letterSpacing: 8,
    textAlign: 'center',
  },
});
