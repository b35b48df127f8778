import { PortalProvider } from '@gorhom/portal';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { SyncIssueBanner } from '../components/SyncIssueBanner';
import { useRuntime } from '../hooks/useRuntime';
import { ActiveSessionContext } from '../hooks/useSession';
import type { Session } from '../store/startSession';
import { ConfirmProvider } from '../ui/ConfirmProvider';
import { BehindSheets, SheetStackProvider } from '../ui/SheetStack';
import { useColors, useIsDark } from '../ui/theme';
import { ToastProvider } from '../ui/ToastProvider';
import { openDestination } from './openDestination';
import { SignedInNavigator, SignedOutNavigator } from './RootNavigator';
import type { RootParams } from './routes';

function useNavigationTheme(): Theme {
  const { background, surface, text, border, primary } = useColors();
  const isDark = useIsDark();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, card: surface, text, border, primary },
    }),
    [isDark, background, surface, text, border, primary],
  );
}

export function Navigation({ session }: { session: Session | null }): ReactElement {
  const runtime = useRuntime();
  const navigation = useNavigationContainerRef<RootParams>();
  const destination = useStore(runtime.store, (state) => state.destination);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !session || !destination) return;
    runtime.store.setState({ destination: null });
    openDestination(navigation, destination);
  }, [isReady, session, destination, navigation, runtime]);

  return (
    <ActiveSessionContext value={session}>
      <NavigationContainer
        ref={navigation}
        theme={useNavigationTheme()}
        onReady={() => setIsReady(true)}
      >
        <SheetStackProvider>
          <ConfirmProvider>
            <ToastProvider>
              <PortalProvider>
                <BehindSheets>
                  {session ? <SignedInNavigator /> : <SignedOutNavigator />}
                  {session && <SyncIssueBanner />}
                </BehindSheets>
              </PortalProvider>
            </ToastProvider>
          </ConfirmProvider>
        </SheetStackProvider>
      </NavigationContainer>
    </ActiveSessionContext>
  );
}
