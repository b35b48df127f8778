import { radii, spacing } from '@cuelight/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from '../../ui/ListGroup';
import { SCREEN_MARGIN } from '../../ui/Screen';
import { createStyles } from '../../ui/theme';
import type { CardPosition } from './reviewEntries';

/** One row's part of a card, since a virtualised list cannot wrap its rows in one. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: CardPosition & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  segment: {
    marginHorizontal: SCREEN_MARGIN,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  content: { paddingHorizontal: 14, paddingVertical: spacing.sm },
}));
