import {
  formatTimeFromDate,
  getLocalDate,
  type ScheduleChange,
  type ScheduleEntry,
  type TimeFormat,
} from '@cuelight/domain';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';

function formatTimes({ start, end }: ScheduleEntry, format: TimeFormat): string {
  if (start === null) return 'no time';
  const startText = formatTimeFromDate(start, null, format);
  if (end === null) return startText;
  return `${startText}–${formatTimeFromDate(end, getLocalDate(start, format.timeZone), format)}`;
}

function describeChange(change: ScheduleChange, format: TimeFormat): string {
  const times = formatTimes(change.entry, format);
  if (change.kind !== 'edited') return times;
  const { entry, previous } = change;
  const previousTimes = formatTimes(previous, format);
  const locationText = entry.location ? `Now at ${entry.location}` : 'Location removed';
  return [
    times !== previousTimes && `Now ${times}, was ${previousTimes}`,
    entry.title !== previous.title && `Renamed from “${previous.title}”`,
    entry.location !== previous.location && locationText,
  ]
    .filter(Boolean)
    .join('\n');
}

const CHIPS = {
  added: <Chip label="Added" tone="primary" />,
  removed: <Chip label="Removed" tone="error" />,
  edited: null,
};

interface ScheduleChangeRowProps {
  change: ScheduleChange;
  timeFormat: TimeFormat;
}

export function ScheduleChangeRow({ change, timeFormat }: ScheduleChangeRowProps): ReactElement {
  return (
    <ListRow
      title={change.entry.title}
      subtitle={describeChange(change, timeFormat)}
      trailing={CHIPS[change.kind]}
    />
  );
}
