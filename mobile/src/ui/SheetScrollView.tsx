import {
  BottomSheetScrollView,
  SCROLLABLE_STATUS,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAwareScrollView,
  KeyboardController,
  type KeyboardAwareScrollViewProps,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedReaction } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

/** Keeps the focused field's hint or error, and a button under it, above the keyboard. */
const FOCUSED_FIELD_OFFSET = 120;

// The opposite nesting, with `createBottomSheetScrollableComponent`, attaches the sheet's gesture to
// a wrapper view and disables scrolling: kirillzyusko/react-native-keyboard-controller#1368.
const ScrollViewComponent =
  BottomSheetScrollView as KeyboardAwareScrollViewProps['ScrollViewComponent'];

/**
 * A sheet's scrolling content. The sheet grows by the keyboard's height, up to the top of the
 * screen, and the content scrolls to keep the focused field visible.
 */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { bottom } = useSafeAreaInsets();
  const { animatedScrollableStatus } = useBottomSheetInternal();

  function scrollToFocusedField(): void {
    if (KeyboardController.isVisible()) scrollViewRef.current?.assureFocusedInputVisible();
  }

  // The sheet locks the scroll offset at 0 while it grows, which undoes the keyboard's own scroll.
  useAnimatedReaction(
    () => animatedScrollableStatus.get() === SCROLLABLE_STATUS.UNLOCKED,
    (isUnlocked, wasUnlocked) => {
      if (isUnlocked && !wasUnlocked) scheduleOnRN(scrollToFocusedField);
    },
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      ScrollViewComponent={ScrollViewComponent}
      // The default mode adds an inset, which does not count towards the sheet's height.
      mode="layout"
      // The content already has padding for the home bar, which the keyboard covers.
      extraKeyboardSpace={-bottom}
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
