import { SCROLLABLE_STATUS, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { act, render } from '@testing-library/react-native';
import { useImperativeHandle, type Ref } from 'react';
import { KeyboardAwareScrollView, KeyboardController } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';
import { SheetScrollView } from './SheetScrollView';

jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  useBottomSheetInternal: jest.fn(),
}));
jest.mock('react-native-keyboard-controller', () => ({
  ...jest.requireActual('react-native-keyboard-controller/jest'),
  KeyboardAwareScrollView: jest.fn(),
}));
jest.useFakeTimers();

/** Renders a sheet that is still growing. */
async function renderLockedSheet({ isKeyboardVisible }: { isKeyboardVisible: boolean }) {
  const animatedScrollableStatus = makeMutable(SCROLLABLE_STATUS.LOCKED);
  const assureFocusedInputVisible = jest.fn();
  function FakeScrollView({ ref }: { ref: Ref<unknown> }): null {
    useImperativeHandle(ref, () => ({ assureFocusedInputVisible }));
    return null;
  }
  (KeyboardAwareScrollView as unknown as jest.Mock).mockImplementation(FakeScrollView);
  (useBottomSheetInternal as jest.Mock).mockReturnValue({ animatedScrollableStatus });
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  await render(<SheetScrollView>{null}</SheetScrollView>);
  await act(() => jest.advanceTimersByTimeAsync(100));

  async function unlockScrolling(): Promise<void> {
    animatedScrollableStatus.set(SCROLLABLE_STATUS.UNLOCKED);
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
  return { assureFocusedInputVisible, unlockScrolling };
}

it('scrolls to the focused field once the sheet has grown above the keyboard', async () => {
  const sheet = await renderLockedSheet({ isKeyboardVisible: true });
  expect(sheet.assureFocusedInputVisible).not.toHaveBeenCalled();

  await sheet.unlockScrolling();

  expect(sheet.assureFocusedInputVisible).toHaveBeenCalledTimes(1);
});

it('keeps the scroll offset when the sheet resizes without a keyboard', async () => {
  const sheet = await renderLockedSheet({ isKeyboardVisible: false });

  await sheet.unlockScrolling();

  expect(sheet.assureFocusedInputVisible).not.toHaveBeenCalled();
});
