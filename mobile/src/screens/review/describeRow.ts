import {
  formatCount,
  formatTime,
  formatTimeFromDate,
  type ReviewRow,
  type TimeFormat,
} from '@cuelight/domain';
import type { Tone } from '../../ui/theme';

interface RowDescription {
  time: string | null;
  details: string[];
  /** The item's start before this sheet, when the row moves it. */
  previousTime: string | null;
  chip: { label: string; tone: Tone } | null;
}

function getChip({ warnings, change }: ReviewRow, isRevision: boolean): RowDescription['chip'] {
  if (warnings.length > 0) return { label: 'Check', tone: 'warning' };
  if (!isRevision || change === 'unchanged') return null;
  if (change === 'edited') return { label: 'Changed', tone: 'neutral' };
  return { label: change === 'added' ? 'New' : 'Moved', tone: 'travel' };
}

function describeLocation({ row, match }: ReviewRow): string | null {
  if (!match) return row.location;
  const { location } = match.revisedItem;
  const previousLocation = match.item.location;
  return previousLocation && previousLocation !== location
    ? `${location}, was ${previousLocation}`
    : location;
}

export function describeRow(
  reviewRow: ReviewRow,
  shotCount: number,
  isRevision: boolean,
  format: TimeFormat,
): RowDescription {
  const { row, match, times, date, change } = reviewRow;
  const previousStart = change === 'moved' ? (match?.item.originalStart ?? null) : null;
  const details = [
    times.originalEnd !== null && `Until ${formatTime(times.originalEnd, format)}`,
    describeLocation(reviewRow),
    match && match.item.title !== row.title && `Renamed from “${match.item.title}”`,
    row.startTime === null && times.originalStart !== null && 'Earlier time kept',
    shotCount > 0 && `${formatCount(shotCount, 'shot')} kept`,
  ];
  return {
    time:
      times.originalStart === null ? null : formatTimeFromDate(times.originalStart, date, format),
    details: details.filter((detail) => typeof detail === 'string'),
    previousTime: previousStart === null ? null : formatTimeFromDate(previousStart, date, format),
    chip: getChip(reviewRow, isRevision),
  };
}
