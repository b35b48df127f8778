import { radii, spacing } from '@cuelight/theme';
import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { Fragment, useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { useSheetStackEntry } from './SheetStack';
import { Row } from './Stack';
import { Text } from './Text';
import { createStyles } from './theme';
import { useAnnouncement } from './useAnnouncement';
import { useBackButton } from './useBackButton';

export const SHEET_MARGIN = spacing.lg + 2;

export interface SheetHeaderProps {
  title: string;
  /** The parent must unmount the sheet in response. */
  onClose(): void;
  /** Shown beside the title. */
  action?: ReactNode;
}

export function SheetHeader({ title, action, onClose }: SheetHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <Row>
      <Text role="heading" variant="heading" numberOfLines={3} style={styles.title}>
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
  );
}

/** Renders a sheet above every screen. */
export function SheetPortal({ children }: { children: ReactNode }): ReactElement {
  // The portal host renders its children without keys, so one sheet would inherit another's state.
  const sheetId = useId();
  return (
    <Portal>
      <Fragment key={sheetId}>{children}</Fragment>
    </Portal>
  );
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

function Handle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

interface SheetFrameProps extends Omit<SheetHeaderProps, 'action'> {
  /** Whether a drag on the content, and not only on the handle, moves the sheet. */
  isContentDraggable: boolean;
  /** One of @gorhom/bottom-sheet's content components, whose height the sheet takes. */
  children: ReactNode;
}

/** The modal dialog, backdrop and handle that every sheet has. */
export function SheetFrame({
  title,
  onClose,
  isContentDraggable,
  children,
}: SheetFrameProps): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { isCovered } = useSheetStackEntry();
  useBackButton(isCovered ? null : onClose);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={isContentDraggable}
        topInset={top}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={null}
        handleComponent={Handle}
        style={styles.sheet}
      >
        {children}
      </BottomSheet>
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
  title: { flex: 1 },
}));
