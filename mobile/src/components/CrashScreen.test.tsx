import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';
import { ThemeProvider } from '../ui/theme';
import { CrashScreen } from './CrashScreen';

it('renders the app again after a rendering error', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content(): ReactElement {
    if (shouldThrow) throw new Error('Rendering failed');
    return <Text>Jobs</Text>;
  }
  await render(
    <SafeAreaProvider>
      <ThemeProvider palette="light">
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <Content />
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>,
  );
  shouldThrow = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Reopen Cuelight' }));
  expect(screen.getByText('Jobs')).toBeTruthy();
});
