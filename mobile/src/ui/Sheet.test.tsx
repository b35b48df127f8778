import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Sheet } from './Sheet';
import { SheetStackProvider } from './SheetStack';
import { Text } from './Text';

function TwoSheets({ onClose = () => undefined }: { onClose?(title: string): void }): ReactElement {
  return (
    <SheetStackProvider>
      <PortalProvider>
        {['Lower', 'Upper'].map((title) => (
          <Sheet key={title} title={title} onClose={() => onClose(title)}>
            <Text>Content</Text>
          </Sheet>
        ))}
      </PortalProvider>
    </SheetStackProvider>
  );
}

// The sheets' opening animations would otherwise update state after each test.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

it('hides a sheet under another from screen readers', async () => {
  await render(<TwoSheets />);
  expect(screen.getByLabelText('Lower', { includeHiddenElements: true })).toHaveProp(
    'aria-hidden',
    true,
  );
  expect(screen.getByLabelText('Upper')).toHaveProp('aria-hidden', false);
});

it('gives Android’s back button to the topmost sheet only', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set<() => unknown>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler as () => unknown);
    return { remove: () => handlers.delete(handler as () => unknown) };
  });
  const onClose = jest.fn();
  await render(<TwoSheets onClose={onClose} />);

  handlers.forEach((handler) => handler());

  expect(onClose.mock.calls).toEqual([['Upper']]);
});
