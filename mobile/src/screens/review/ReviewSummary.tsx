import { formatCount, type Review, type RowChange } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/Chip';
import { SegmentedControl, type Segment } from '../../ui/SegmentedControl';
import { Column, Row } from '../../ui/Stack';
import { isMarked, type RowFilter } from './reviewEntries';

interface ReviewSummaryProps {
  review: Review;
  isRevision: boolean;
  filter: RowFilter;
  onChangeFilter(filter: RowFilter): void;
}

export function ReviewSummary({
  review,
  isRevision,
  filter,
  onChangeFilter,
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
  const filters: Segment<RowFilter>[] = [{ value: 'all', label: 'All rows' }];
  if (presentChanges.length > 0) filters.push({ value: 'changed', label: 'Changes' });
  if (markedCount > 0) filters.push({ value: 'marked', label: 'To check' });

  return (
    <Column gap="sm" style={styles.summary}>
      <Row wraps>
        <Chip label={formatCount(rows.length, 'item')} tone="primary" />
        {presentChanges.map(({ count, label, tone }) => (
          <Chip key={label} label={`${count} ${label}`} tone={tone} />
        ))}
        {isRevision && presentChanges.length === 0 && (
          <Chip label="Same as your timeline" icon={Check} />
        )}
        {markedCount > 0 && (
          <Chip label={`${markedCount} to check`} icon={TriangleAlert} tone="warning" />
        )}
      </Row>
      {filters.length > 1 && (
        <SegmentedControl
          label="Rows to show"
          segments={filters}
          value={filter}
          onChange={onChangeFilter}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: spacing.xs } });
