import { MINUTE_MS, type TimedItem } from '@cuelight/domain';
import { radii, spacing, type ColorName } from '@cuelight/theme';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useClockSelector } from '../../../hooks/useNow';
import { Chip } from '../../../ui/Chip';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { createStyles } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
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

export function TimelineItemRow(props: ItemRowContent): ReactElement {
  const { row, checklist, alarmLead, canEdit } = props;
  const { item } = row.scheduledItem;
  const styles = useStyles();
  const navigation = useNavigation();
  const status = useClockSelector(MINUTE_MS, (now) => getItemStatus(row.timedItem, now));
  const detail = [item.location, row.endLabel && `until ${row.endLabel}`]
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
          <Row justify="space-between" wraps style={styles.heading}>
            <Text
              variant="headline"
              color={status === 'past' ? 'textSecondary' : 'text'}
              numberOfLines={3}
              style={styles.title}
            >
              {item.title}
            </Text>
            <Row gap="xs" wraps style={styles.chips}>
              {item.isFixed && <Chip icon={Lock} label="Fixed" />}
              {checklist && <ChecklistChip checklist={checklist} />}
              {status === 'upcoming' && (
                <Chip
                  icon={alarmLead === null ? BellOff : Bell}
                  label={String(alarmLead ?? 'Off')}
                />
              )}
            </Row>
          </Row>
          {detail !== '' && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {detail}
            </Text>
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

const useStyles = createStyles((colors) => ({
  card: {
    gap: 2,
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
  heading: { minHeight: 26, rowGap: 2 },
  title: { flexShrink: 1, paddingVertical: 2 },
  chips: { flexShrink: 1 },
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
