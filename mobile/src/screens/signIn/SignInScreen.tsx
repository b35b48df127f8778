import { radii, spacing } from '@cuelight/theme';
import { useIsFocused } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { ScrollView, StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { LegalLinks } from '../../components/LegalLinks';
import { useRequest } from '../../hooks/useRequest';
import { useRuntime } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../navigation/routes';
import { signInWithApple, signInWithGoogle } from '../../store/account/signIn';
import { Button } from '../../ui/Button';
import { ErrorNotice, Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { AppleLogo, GoogleLogo } from './ProviderLogos';
import { SignInHero } from './SignInHero';

const SIGN_IN_BY_PROVIDER = { apple: signInWithApple, google: signInWithGoogle };
type Provider = keyof typeof SIGN_IN_BY_PROVIDER;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { services, store } = useRuntime();
  const isJoining = useStore(store, (state) => state.destination?.kind === 'join');
  const request = useRequest();
  const [provider, setProvider] = useState<Provider | null>(null);

  function signIn(chosenProvider: Provider): void {
    void request.run(() => {
      setProvider(chosenProvider);
      return SIGN_IN_BY_PROVIDER[chosenProvider](services);
    });
  }

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SignInHero />
      <Column gap="md" style={[styles.panel, { paddingBottom: bottom + spacing.md }]}>
        {isJoining && (
          <Notice
            tone="primary"
            icon={Users}
            message="Sign in to open the job that was shared with you."
          />
        )}
        <ErrorNotice message={request.errorMessage} />
        {services.signIn.isAppleAvailable && (
          <Button
            label="Continue with Apple"
            variant="apple"
            icon={AppleLogo}
            isLoading={request.isPending && provider === 'apple'}
            onPress={() => signIn('apple')}
          />
        )}
        <Button
          label="Continue with Google"
          variant="outline"
          icon={GoogleLogo}
          isLoading={request.isPending && provider === 'google'}
          onPress={() => signIn('google')}
        />
        <Button
          label="Email me a code"
          variant="soft"
          icon={Mail}
          onPress={() => navigation.navigate('EmailSignIn')}
        />
        <Column style={styles.footnote}>
          <Text variant="caption" color="textSecondary" align="center" maxFontSizeMultiplier={1.5}>
            Joining someone’s crew is free.
          </Text>
          <LegalLinks />
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  panel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  footnote: { marginTop: spacing.sm },
}));
