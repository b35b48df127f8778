import {
  formatTimeFromDate,
  type ScheduleChange,
  type ScheduleEntry,
  type TimeFormat,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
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
function ChangeRow({ time, oldTime, subtitle, ...row }: ChangeRowProps): ReactElement {
  const timeTexts = [time, oldTime && `was ${oldTime}`].filter(Boolean);
  if (useHasLargeText()) {
    return <ListRow {...row} subtitle={[...timeTexts, subtitle].filter(Boolean).join('\n')} />;
  }
  const times = (
    <Column accessible role="group" aria-label={timeTexts.join(', ')} align="flex-end">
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
    </Column>
  );
  return <ListRow {...row} subtitle={subtitle} trailing={times} />;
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
