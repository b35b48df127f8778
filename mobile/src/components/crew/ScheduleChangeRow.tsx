import {
  formatTimeFromDate,
  type ScheduleChange,
  type ScheduleEntry,
  type TimeFormat,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { ListRow } from '../../ui/ListRow';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

function formatInstant(instant: number | null, format: TimeFormat): string {
  return instant === null ? 'No time' : formatTimeFromDate(instant, null, format);
}

/** Describes everything but the start, which has its own column. */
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

function StartTimes({
  time,
  oldTime,
}: {
  time: string | null;
  oldTime: string | null;
}): ReactElement {
  const label = [time, oldTime && `was ${oldTime}`].filter(Boolean).join(', ');
  return (
    <Column accessible role="group" aria-label={label} align="flex-end">
      {time && (
        <Text weight="bold" color="primary" isTabular maxFontSizeMultiplier={1.3}>
          {time}
        </Text>
      )}
      {oldTime && (
        <Text
          variant="caption"
          color="textSecondary"
          isTabular
          isStruck
          maxFontSizeMultiplier={1.3}
        >
          {oldTime}
        </Text>
      )}
    </Column>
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
      return (
        <ListRow
          title={title}
          subtitle="Added"
          trailing={<StartTimes time={time} oldTime={null} />}
        />
      );
    case 'removed':
      return (
        <ListRow
          title={title}
          subtitle="Removed"
          tone="error"
          trailing={<StartTimes time={null} oldTime={time} />}
        />
      );
    case 'edited': {
      const { entry, previous } = change;
      const oldTime = previous.start === start ? null : formatInstant(previous.start, timeFormat);
      return (
        <ListRow
          title={title}
          subtitle={describeEdit(entry, previous, timeFormat)}
          trailing={<StartTimes time={time} oldTime={oldTime} />}
        />
      );
    }
  }
}
