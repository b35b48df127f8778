import { spacing } from '@cuelight/theme';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import type { JobData } from '../../sync/AccountState';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { SCREEN_MARGIN } from '../../ui/Screen';
import { SectionHeader } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CardSegment } from './CardSegment';
import type { ReviewEntry } from './reviewEntries';
import { ReviewRowView } from './ReviewRowView';
import { UnlistedItemView } from './UnlistedItemView';
import type { RowActions } from './useRowEditing';

interface ReviewListProps {
  entries: ReviewEntry[];
  jobData: JobData;
  actions: RowActions;
  header: ReactElement;
  footer: ReactElement;
}

export function ReviewList({
  entries,
  jobData,
  actions,
  header,
  footer,
}: ReviewListProps): ReactElement {
  const { job, items, checklistEntries } = jobData;
  const format = useTimeFormat(job.timeZone);
  const shotCountsByItemId = useMemo(() => {
    const counts = new Map<string | undefined, number>();
    for (const { itemId } of checklistEntries) counts.set(itemId, (counts.get(itemId) ?? 0) + 1);
    return counts;
  }, [checklistEntries]);

  function renderEntry(entry: ReviewEntry): ReactElement {
    switch (entry.kind) {
      case 'heading':
        return (
          <View style={styles.heading}>
            <SectionHeader title={entry.title} detail={entry.detail} />
          </View>
        );
      case 'addRow':
        return (
          <Button
            label="Add a row"
            icon={Plus}
            variant="soft"
            isCompact
            onPress={() => actions.addRow('')}
            style={styles.addRow}
          />
        );
      case 'row':
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <ReviewRowView
              reviewRow={entry.reviewRow}
              shotCount={shotCountsByItemId.get(entry.reviewRow.match?.item.id) ?? 0}
              isRevision={items.length > 0}
              format={format}
              actions={actions}
            />
          </CardSegment>
        );
      case 'unlisted':
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <UnlistedItemView
              unlistedItem={entry.unlistedItem}
              shotCount={shotCountsByItemId.get(entry.unlistedItem.item.id) ?? 0}
              format={format}
              onChange={actions.setItemRemoved}
            />
          </CardSegment>
        );
      case 'line':
        return (
          <CardSegment isFirst={entry.isFirst} isLast={entry.isLast}>
            <Touchable
              aria-label={`Add as a row: ${entry.text}`}
              onPress={() => actions.addRow(entry.text)}
              style={styles.line}
            >
              <Text variant="caption" style={styles.lineText}>
                {entry.text}
              </Text>
              <Icon source={Plus} size={16} color="textSecondary" />
            </Touchable>
          </CardSegment>
        );
    }
  }

  return (
    <FlashList
      data={entries}
      renderItem={({ item }) => renderEntry(item)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_MARGIN },
  heading: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing.lg, paddingBottom: spacing.sm },
  addRow: { marginHorizontal: SCREEN_MARGIN, marginTop: spacing.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginVertical: -spacing.sm,
  },
  lineText: { flex: 1, paddingVertical: spacing.sm },
  footer: { padding: SCREEN_MARGIN },
});
