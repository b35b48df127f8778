import { spacing } from '@cuelight/theme';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from './theme';

export const SCREEN_MARGIN = spacing.lg;

/** The space under the caret for the rest of its field and for a hint or an error. */
const FOCUSED_FIELD_MARGIN = 48;

/** The height of the screen's `ScreenFooter` when it rests on the keyboard; 0 without a footer. */
const FooterHeightContext = createContext(0);
const SetFooterHeightContext = createContext<(height: number) => void>(() => undefined);

/** The padding that lets the end of a list scroll clear of the floating tab bar or the home bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const { bottom } = useSafeAreaInsets();
  return (tabBarHeight ?? bottom) + spacing.lg;
}

export function Screen({ children }: { children: ReactNode }): ReactElement {
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      <FooterHeightContext value={footerHeight}>
        <View style={[styles.screen, { paddingTop: top }]}>{children}</View>
      </FooterHeightContext>
    </SetFooterHeightContext>
  );
}

/** A screen's scrolling content, with margins and with gaps between its children. */
export function ScreenScroll({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** Holds the primary action within thumb reach, above the keyboard when it is open. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const setFooterHeight = useContext(SetFooterHeightContext);
  useEffect(() => () => setFooterHeight(0), [setFooterHeight]);
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
        style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.xs,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
