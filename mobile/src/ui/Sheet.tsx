import { radii, spacing } from '@cuelight/theme';
import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { createStyles } from './theme';
import { useBackButton } from './useBackButton';

interface SheetProps {
  title: string;
  /** The parent must unmount the sheet in response. */
  onClose(): void;
  /** Shown beside the title. */
  action?: ReactNode;
  /** False for content that scrolls by itself, such as a wheel. */
  isScrollable?: boolean;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, a frame after
 * their parent, so a text field's state belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement {
  // The portal host renders its children without keys, so one sheet would inherit another's state.
  const sheetId = useId();
  return (
    <Portal>
      <SheetView key={sheetId} {...props} />
    </Portal>
  );
}

/** The sheet without the portal, for a caller that already covers the whole app. */
export function SheetView({
  title,
  onClose,
  action,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <View
      style={[
        styles.content,
        { paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.lg },
      ]}
    >
      <Row>
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action}
        <IconButton
          icon={X}
          label="Close sheet"
          variant="plain"
          color="textSecondary"
          onPress={onClose}
        />
      </Row>
      {children}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isScrollable}
        topInset={insets.top}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
      >
        {isScrollable ? (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        ) : (
          <BottomSheetView>{content}</BottomSheetView>
        )}
      </BottomSheet>
    </View>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: { alignItems: 'center', paddingVertical: spacing.sm + 2 },
  handleBar: { width: 40, height: 5, borderRadius: radii.pill, backgroundColor: colors.border },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg + 2 },
  title: { flex: 1 },
}));
