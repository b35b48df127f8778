import {
  addDays,
  formatDate,
  hasDayWarning,
  moveRowByDays,
  type DraftRow,
  type ReviewRow,
} from '@cuelight/domain';
import { radii, spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { createStyles } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

interface WarningActionProps {
  label: string;
  rowTitle: string;
  onPress(): void;
}

function WarningAction({ label, rowTitle, onPress }: WarningActionProps): ReactElement {
  return (
    <Touchable aria-label={`${label}, ${rowTitle}`} onPress={() => onPress()}>
      <Text variant="label" weight="bold" color="warning">
        {label}
      </Text>
    </Touchable>
  );
}

interface RowWarningsProps {
  reviewRow: ReviewRow;
  onChange(row: DraftRow): void;
}

/** Why a row is marked, the text that it was read from, and the one-tap answers. */
export function RowWarnings({
  reviewRow: { row, date, warnings },
  onChange,
}: RowWarningsProps): ReactElement {
  const styles = useStyles();
  const dayChanges = row.dayOffset > 0 ? [-1, 1] : [1];
  return (
    <View style={styles.panel}>
      <Text variant="caption" weight="semibold">
        {warnings.join('\n')}
      </Text>
      {row.sourceText !== '' && (
        <Text variant="caption" numberOfLines={3}>
          On the sheet: “{row.sourceText}”
        </Text>
      )}
      <View style={styles.actions}>
        <WarningAction
          label={row.startTime === null ? 'Leave without a time' : 'Looks right'}
          rowTitle={row.title}
          onPress={() => onChange({ ...row, isChecked: true })}
        />
        {hasDayWarning(row) &&
          dayChanges.map((dayCount) => (
            <WarningAction
              key={dayCount}
              label={`Move to ${formatDate(addDays(date, dayCount), 'dayLabel')}`}
              rowTitle={row.title}
              onPress={() => onChange(moveRowByDays(row, dayCount))}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm + 2,
    borderRadius: radii.small,
    backgroundColor: colors.warningContainer,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
  },
}));
