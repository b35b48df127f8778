import { spacing } from '@cuelight/theme';
import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  SHEET_MARGIN,
  SheetFrame,
  SheetHeader,
  SheetPortal,
  type SheetHeaderProps,
} from './SheetFrame';
import { SheetScrollView } from './SheetScrollView';

interface SheetProps extends SheetHeaderProps {
  /** False for content that scrolls by itself, such as a wheel. It cannot hold a text field. */
  isScrollable?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. Its children render in a portal, a frame after
 * their parent, so a text field's state belongs in a component inside the sheet.
 */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetPortal>
      <SheetView {...props} />
    </SheetPortal>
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
  const { bottom } = useSafeAreaInsets();

  const content = (
    <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
      <SheetHeader title={title} action={action} onClose={onClose} />
      {children}
    </View>
  );

  return (
    <SheetFrame title={title} isContentDraggable={isScrollable} onClose={onClose}>
      {isScrollable ? (
        <SheetScrollView>{content}</SheetScrollView>
      ) : (
        <BottomSheetView>{content}</BottomSheetView>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingHorizontal: SHEET_MARGIN } });
