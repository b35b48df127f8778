import { formatCount, type Review, type RowChange } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Stack';
import { Touchable } from '../../ui/Touchable';
import { isMarked } from './reviewEntries';

interface ReviewSummaryProps {
  review: Review;
  isRevision: boolean;
  isFiltered: boolean;
  onToggleFilter(): void;
}

export function ReviewSummary({
  review,
  isRevision,
  isFiltered,
  onToggleFilter,
}: ReviewSummaryProps): ReactElement {
  const { rows, unlistedItems } = review;
  const countRows = (kind: RowChange): number =>
    rows.filter(({ change }) => change === kind).length;
  const markedCount = rows.filter(isMarked).length;
  const changes = [
    { count: countRows('moved'), label: 'moved', tone: 'travel' },
    { count: countRows('added'), label: 'new', tone: 'travel' },
    { count: countRows('edited'), label: 'changed', tone: 'neutral' },
    {
      count: unlistedItems.filter(({ isRemoved }) => isRemoved).length,
      label: 'removed',
      tone: 'error',
    },
  ] as const;
  const presentChanges = changes.filter(({ count }) => isRevision && count > 0);

  return (
    <Row wraps style={styles.chips}>
      <Chip label={formatCount(rows.length, 'item')} tone="primary" />
      {presentChanges.map(({ count, label, tone }) => (
        <Chip key={label} label={`${count} ${label}`} tone={tone} />
      ))}
      {isRevision && presentChanges.length === 0 && (
        <Chip label="Same as your timeline" icon={Check} />
      )}
      {markedCount > 0 && (
        <Touchable
          aria-label={`${markedCount} to check, ${isFiltered ? 'show all rows' : 'show only these'}`}
          onPress={() => onToggleFilter()}
          style={styles.filter}
        >
          <Chip
            label={`${markedCount} to check`}
            icon={isFiltered ? X : TriangleAlert}
            tone="warning"
          />
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { paddingTop: spacing.xs },
  // The 44-point target overlaps the gaps.
  filter: { marginVertical: -spacing.xs },
});
