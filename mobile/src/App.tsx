import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { RuntimeContext } from './hooks/useRuntime';
import { Navigation } from './navigation/Navigation';
import type { Runtime } from './store/startRuntime';
import { ThemeProvider } from './ui/theme';

export function App({ runtime }: { runtime: Runtime }): ReactElement {
  const { isStarting, session, preferences } = useStore(runtime.store);
  const systemScheme = useColorScheme();
  const isDark = (preferences.theme === 'system' ? systemScheme : preferences.theme) === 'dark';

  useEffect(() => {
    if (!isStarting) runtime.services.lifecycle.hideSplash();
  }, [isStarting, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider palette={isDark ? 'dark' : 'light'}>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                {!isStarting && <Navigation key={session?.uid} session={session} />}
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
