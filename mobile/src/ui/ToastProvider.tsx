import { radii, spacing } from '@cuelight/theme';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Action } from './Notice';
import { SCREEN_MARGIN } from './Screen';
import { Text } from './Text';
import { createStyles, ThemeProvider } from './theme';
import { Touchable } from './Touchable';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
/** Clears the tab bar with its raised button, and a screen's footer. */
const BOTTOM_OFFSET = 92;

interface Toast {
  message: string;
  /** Such as Undo. */
  actions?: Action[];
}

type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** A new toast replaces the one that is showing, and `null` dismisses it. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast was called outside ToastProvider');
  return showToast;
}

function ToastView({ toast, onClose }: { toast: Toast; onClose(): void }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const position = { bottom: Math.max(keyboardHeight, bottom) + BOTTOM_OFFSET };
  return (
    <View role="status" style={[styles.toast, position]}>
      <Text weight="medium" maxFontSizeMultiplier={1.5} style={styles.message}>
        {toast.message}
      </Text>
      {toast.actions?.map(({ label, onPress }) => (
        <Touchable
          key={label}
          onPress={() => {
            onClose();
            onPress();
          }}
        >
          <Text weight="bold" color="primary" align="center" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      () => setToast(null),
      toast.actions ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      <ThemeProvider palette="hero">
        {toast && <ToastView toast={toast} onClose={() => setToast(null)} />}
      </ThemeProvider>
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.primaryContainer,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: { flex: 1, paddingVertical: 14 },
}));
