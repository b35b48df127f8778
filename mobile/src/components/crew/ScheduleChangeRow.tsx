import {
  formatTimeFromDate,
  type ScheduleChange,
  type ScheduleEntry,
  type TimeFormat,
} from '@cuelight/domain';
import { spacing } from '@cuelight/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useHasLargeText } from '../../ui/useHasLargeText';

function formatInstant(instant: number | null, format: TimeFormat): string {
  return instant === null ? 'No time' : formatTimeFromDate(instant, null, format);
}

/** Describes everything but the start, which `ChangeRow` shows. */
function describeEdit(entry: ScheduleEntry, previous: ScheduleEntry, format: TimeFormat): string {
  const endText = entry.end === null ? 'No end time' : `Ends ${formatInstant(entry.end, format)}`;
  const locationText = entry.location ? `Now at ${entry.location}` : 'Location removed';
  return [
    entry.title !== previous.title && `Renamed from “${previous.title}”`,
    entry.location !== previous.location && locationText,
    entry.end !== previous.end && endText,
  ]
    .filter(Boolean)
    .join('\n');
}

interface ChangeRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'tone'> {
  time: string | null;
  oldTime: string | null;
}

/** With large text, the times move under the title, which would otherwise break inside words. */
function ChangeRow({ time, oldTime, ...row }: ChangeRowProps): ReactElement {
  const isStacked = useHasLargeText();
  const times = (
    <View
      accessible
      role="group"
      aria-label={[time, oldTime && `was ${oldTime}`].filter(Boolean).join(', ')}
      style={isStacked ? styles.timesBelow : styles.timesBeside}
    >
      {time && (
        <Text weight="bold" color="primary" isTabular>
          {time}
        </Text>
      )}
      {oldTime && (
        <Text variant="caption" color="textSecondary" isTabular isStruck>
          {oldTime}
        </Text>
      )}
    </View>
  );
  return (
    <View>
      <ListRow {...row} trailing={isStacked ? null : times} />
      {isStacked && times}
    </View>
  );
}

interface ScheduleChangeRowProps {
  change: ScheduleChange;
  timeFormat: TimeFormat;
}

export function ScheduleChangeRow({ change, timeFormat }: ScheduleChangeRowProps): ReactElement {
  const { title, start } = change.entry;
  const time = formatInstant(start, timeFormat);
  switch (change.kind) {
    case 'added':
      return <ChangeRow title={title} subtitle="Added" time={time} oldTime={null} />;
    case 'removed':
      return <ChangeRow title={title} subtitle="Removed" tone="error" time={null} oldTime={time} />;
    case 'edited': {
      const { entry, previous } = change;
      const oldTime = previous.start === start ? null : formatInstant(previous.start, timeFormat);
      const subtitle = describeEdit(entry, previous, timeFormat);
      return <ChangeRow title={title} subtitle={subtitle} time={time} oldTime={oldTime} />;
    }
  }
}

const styles = StyleSheet.create({
  timesBeside: { alignItems: 'flex-end' },
  timesBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    marginTop: -spacing.md,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
});
