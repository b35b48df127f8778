import { MINUTE_MS, type TimedItem } from '@cuelight/domain';
import { radii, spacing, type ColorName } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import TextIcon from 'lucide-react-native/icons/text-align-start';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';
import { useClockSelector } from '../../../hooks/useNow';
import { Chip } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useHasLargeText } from '../../../ui/useHasLargeText';
import { ChecklistChip } from '../../checklists/ChecklistChip';
import { describeItemRow, type ItemRowContent, type ItemStatus } from './describeItemRow';
import { RowFrame, RowTime } from './RowFrame';

const TIME_COLORS: Record<ItemStatus, ColorName> = {
  past: 'textSecondary',
  current: 'primary',
  upcoming: 'text',
  untimed: 'text',
};

function getItemStatus(timedItem: TimedItem | null, now: number): ItemStatus {
  if (timedItem === null) return 'untimed';
  if (now < timedItem.start) return 'upcoming';
  return now < timedItem.currentUntil ? 'current' : 'past';
}

function MissingTime({ canEdit }: { canEdit: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.missingTime, canEdit && styles.addTime]}>
      <Text
        variant="label"
        color={canEdit ? 'primary' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {canEdit ? 'Add time' : 'No time'}
      </Text>
    </View>
  );
}

function ItemRowView(props: ItemRowContent): ReactElement {
  const { row, checklist, alarmLead, canEdit } = props;
  const { item } = row.scheduledItem;
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useIsNarrowLayout();
  const hasLargeText = useHasLargeText();
  const status = useClockSelector(MINUTE_MS, (now) => getItemStatus(row.timedItem, now));
  const detail = [row.endLabel && `Until ${row.endLabel}`, item.location]
    .filter(Boolean)
    .join(' · ');
  const time =
    row.startLabel === null ? (
      <MissingTime canEdit={canEdit} />
    ) : (
      <RowTime
        label={row.startLabel}
        color={TIME_COLORS[status]}
        originalLabel={row.originalStartLabel}
        dayLabel={row.dayLabel}
      />
    );

  return (
    <Touchable
      aria-label={describeItemRow(props, status)}
      onPress={() => navigation.navigate('ItemEditor', { jobId: item.jobId, itemId: item.id })}
    >
      <RowFrame marker={status} time={time}>
        <View style={[styles.card, status === 'current' && styles.currentCard]}>
          <View style={isStacked ? styles.stacked : styles.sideBySide}>
            <View style={styles.text}>
              <Text
                variant="headline"
                color={status === 'past' ? 'textSecondary' : 'text'}
                numberOfLines={3}
              >
                {item.title}
              </Text>
              {detail !== '' && (
                <Text variant="caption" color="textSecondary" numberOfLines={2}>
                  {detail}
                </Text>
              )}
            </View>
            <View style={isStacked ? styles.chipRow : styles.chipColumn}>
              {status === 'upcoming' && (
                <Chip
                  icon={alarmLead === null ? BellOff : Bell}
                  label={String(alarmLead ?? 'Off')}
                />
              )}
              {checklist && <ChecklistChip checklist={checklist} />}
              {item.isFixed && <Chip icon={Lock} label="Fixed" />}
            </View>
          </View>
          {item.notes !== '' && status !== 'past' && (
            <Row gap="xs" align="flex-start">
              {!hasLargeText && <Icon source={TextIcon} size={16} color="textSecondary" />}
              <Text
                variant="caption"
                color="textSecondary"
                numberOfLines={status === 'current' ? 3 : 1}
                style={styles.notes}
              >
                {item.notes}
              </Text>
            </Row>
          )}
          {row.overlapLabel && status !== 'past' && (
            <Row>
              <Chip icon={TriangleAlert} tone="warning" label={row.overlapLabel} />
            </Row>
          )}
        </View>
      </RowFrame>
    </Touchable>
  );
}

/** Memoised, because the list renders again for each new position and route estimate. */
export const TimelineItemRow = memo(ItemRowView);

const useStyles = createStyles((colors) => ({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md - 1,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  currentCard: {
    borderColor: colors.primary,
    backgroundColor: colors.surface,
    boxShadow: `0 3px 10px ${colors.shadow}`,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.sm },
  stacked: { gap: 2 },
  text: { flexGrow: 1, flexShrink: 1, gap: 2, paddingVertical: 2 },
  notes: { flex: 1 },
  chipColumn: { alignItems: 'flex-end', gap: spacing.xs },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  missingTime: { alignSelf: 'stretch', marginTop: -spacing.sm, paddingVertical: 2 },
  addTime: {
    minHeight: 40,
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
  },
}));
