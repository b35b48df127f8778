import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Screen, ScreenFooter, ScreenScroll } from './Screen';
import { Text } from './Text';

const FOOTER_HEIGHT = 180;

function Form({ hasFooter }: { hasFooter: boolean }): ReactElement {
  return (
    <Screen>
      <ScreenScroll testID="fields" />
      {hasFooter && (
        <ScreenFooter>
          <Text>Not saved yet</Text>
        </ScreenFooter>
      )}
    </Screen>
  );
}

async function renderFormWithFooter(): Promise<void> {
  await render(<Form hasFooter />);
  await fireEvent(screen.getByText('Not saved yet'), 'layout', {
    nativeEvent: { layout: { height: FOOTER_HEIGHT } },
  });
}

it('keeps the focused field above a tall footer', async () => {
  await renderFormWithFooter();

  expect(screen.getByTestId('fields').props.bottomOffset).toBeGreaterThan(FOOTER_HEIGHT);
});

it('reserves no space for a footer that was removed', async () => {
  await renderFormWithFooter();

  await screen.rerender(<Form hasFooter={false} />);

  expect(screen.getByTestId('fields').props.bottomOffset).toBeLessThan(FOOTER_HEIGHT);
});
