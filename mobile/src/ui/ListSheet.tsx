import { spacing } from '@cuelight/theme';
import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from './ListGroup';
import {
  SHEET_MARGIN,
  SheetFrame,
  SheetHeader,
  SheetPortal,
  type SheetHeaderProps,
} from './SheetFrame';
import { createStyles } from './theme';

/** Enough to fill the tallest phone, so that the sheet opens at its final height. */
const INITIAL_ROW_COUNT = 18;

type ListSheetProps<Item> = Omit<SheetHeaderProps, 'action'> &
  Pick<FlatListProps<Item>, 'data' | 'keyExtractor' | 'renderItem'>;

/** A sheet of `ListRow`s that renders only the rows near the visible ones. */
export function ListSheet<Item>({ title, onClose, ...list }: ListSheetProps<Item>): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <SheetPortal>
      <SheetFrame title={title} isContentDraggable onClose={onClose}>
        <BottomSheetFlatList
          {...list}
          initialNumToRender={INITIAL_ROW_COUNT}
          windowSize={5}
          ItemSeparatorComponent={Divider}
          ListHeaderComponent={
            <View style={styles.header}>
              <SheetHeader title={title} onClose={onClose} />
            </View>
          }
          stickyHeaderIndices={[0]}
          // On Android, clipping removes a sticky header and can crash.
          removeClippedSubviews={false}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        />
      </SheetFrame>
    </SheetPortal>
  );
}

const useStyles = createStyles((colors) => ({
  // Aligns the rows' text, which has its own padding, with the title.
  content: { paddingHorizontal: spacing.xs },
  header: { paddingHorizontal: SHEET_MARGIN - spacing.xs, backgroundColor: colors.surface },
}));
