import type { ReviewRow, TimeFormat } from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { Chip } from '../../ui/Chip';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useHasLargeText } from '../../ui/useHasLargeText';
import { describeRow } from './describeRow';
import { RowWarnings } from './RowWarnings';
import { TimeBox } from './TimeBox';
import type { RowActions } from './useRowEditing';

interface ReviewRowViewProps {
  reviewRow: ReviewRow;
  shotCount: number;
  isRevision: boolean;
  format: TimeFormat;
  actions: RowActions;
}

export function ReviewRowView({
  reviewRow,
  shotCount,
  isRevision,
  format,
  actions,
}: ReviewRowViewProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isStacked = useHasLargeText();
  const { row, warnings } = reviewRow;
  const { time, details, previousTime, chip } = describeRow(
    reviewRow,
    shotCount,
    isRevision,
    format,
  );
  const spokenDetails = [...details, previousTime && `was ${previousTime}`, chip?.label];
  return (
    <>
      <Row gap={isStacked ? 'xs' : 'md'} justify="space-between" wraps={isStacked}>
        <Touchable
          aria-label={
            time === null ? `Add time, ${row.title}` : `${time}, change time of ${row.title}`
          }
          onPress={() => actions.pickTime(row)}
        >
          <TimeBox time={time} />
        </Touchable>
        {chip && isStacked && (
          <View aria-hidden>
            <Chip {...chip} />
          </View>
        )}
        <Touchable
          aria-label={[`Edit ${row.title}`, ...spokenDetails].filter(Boolean).join(', ')}
          onPress={() => actions.editRow(row)}
          style={[styles.body, isStacked && styles.fullWidth]}
        >
          <Column style={[styles.text, isNarrow && styles.fullWidth]}>
            <Text weight="semibold">{row.title}</Text>
            {(details.length > 0 || previousTime !== null) && (
              <Text variant="caption" color="textSecondary">
                {details.join(' · ')}
                {previousTime !== null && (details.length > 0 ? ' · was ' : 'Was ')}
                {previousTime !== null && (
                  <Text variant="caption" color="textSecondary" isStruck>
                    {previousTime}
                  </Text>
                )}
              </Text>
            )}
            {row.notes !== '' && (
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {row.notes}
              </Text>
            )}
          </Column>
          {chip && !isStacked && <Chip {...chip} />}
        </Touchable>
      </Row>
      {warnings.length > 0 && <RowWarnings reviewRow={reviewRow} onChange={actions.saveRow} />}
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  fullWidth: { flexBasis: '100%' },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 90, paddingVertical: 2 },
});
