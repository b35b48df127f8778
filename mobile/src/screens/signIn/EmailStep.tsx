import { emailSchema } from '@cuelight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FormTextField } from '../../components/FormTextField';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useRuntime';
import { requestSignInCode } from '../../store/account/signIn';
import { Button } from '../../ui/Button';
import { ErrorNotice } from '../../ui/Notice';
import { ScreenFooter, ScreenScroll } from '../../ui/Screen';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

const emailFormSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function EmailStep({ initialEmail, onSent }: EmailStepProps): ReactElement {
  const services = useServices();
  const request = useRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });

  const submit = handleSubmit(({ email }) =>
    request.run(async () => {
      await requestSignInCode(services, email);
      onSent(email);
    }),
  );

  return (
    <>
      <ScreenScroll>
        <Column gap="xs">
          <Text role="heading" variant="title">
            What’s your email?
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.5}>
            We’ll send you a code. There’s no password to remember.
          </Text>
        </Column>
        <FormTextField
          control={control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          enterKeyHint="send"
          onSubmitEditing={() => void submit()}
        />
        <ErrorNotice message={request.errorMessage} />
      </ScreenScroll>
      <ScreenFooter>
        <Button label="Send code" isLoading={request.isPending} onPress={() => void submit()} />
      </ScreenFooter>
    </>
  );
}
