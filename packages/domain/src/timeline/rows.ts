import type { Job } from '../schemas';
import { findAppliedShiftConflicts } from '../shift/shiftPreview';
import { getSunEvents, type SunEvent, type SunSettings } from '../sun/sunEvents';
import { formatDate, formatDuration, formatTime, type TimeFormat } from '../time';
import { formatTimeFromDate } from './formatTimeline';
import type { ScheduledItem, TimedItem } from './types';

export interface DayRow {
  kind: 'day';
  key: string;
  date: string;
  title: string;
}

export interface ItemRow {
  kind: 'item';
  key: string;
  scheduledItem: ScheduledItem;
  /** `null` for an untimed item, as are the time labels. */
  timedItem: TimedItem | null;
  startLabel: string | null;
  /** Only for a shifted item. It names the weekday if the shift changed the date. */
  originalStartLabel: string | null;
  endLabel: string | null;
  /** Only when the job spans more than one date. */
  dayLabel: string | null;
  /** Names an overlap that a shift caused. */
  overlapLabel: string | null;
}

export interface SunRow {
  kind: 'sun';
  key: string;
  event: SunEvent;
  startLabel: string;
  endLabel: string | null;
  dayLabel: string | null;
}

export type TimelineRow = DayRow | ItemRow | SunRow;

function getOverlapLabels(timedItems: readonly TimedItem[]): Map<string, string> {
  const labelsByItemId = new Map<string, string>();
  for (const conflict of findAppliedShiftConflicts(timedItems)) {
    if (conflict.kind !== 'overlap') continue;
    const label = `Overlaps ${conflict.later.item.title} by ${formatDuration(conflict.minutes)}`;
    labelsByItemId.set(conflict.earlier.item.id, label);
  }
  return labelsByItemId;
}

function isEventBefore(event: SunEvent, { start, date }: ScheduledItem): boolean {
  return start === null ? event.date < date : event.start < start;
}

/** The items and the sun events in order, with a day row before each date's first row. */
export function buildTimelineRows(
  job: SunSettings & Pick<Job, 'startDate' | 'endDate'>,
  schedule: { scheduledItems: readonly ScheduledItem[]; timedItems: readonly TimedItem[] },
  format: TimeFormat,
): TimelineRow[] {
  const { scheduledItems, timedItems } = schedule;
  const spansSeveralDates =
    job.startDate !== job.endDate || scheduledItems.some(({ date }) => date !== job.startDate);
  const overlapLabels = getOverlapLabels(timedItems);
  const pendingSunEvents = getSunEvents(job, timedItems);
  const rows: TimelineRow[] = [];
  // `timedItems` are the scheduled items that have a start, in the same order.
  let timedIndex = 0;
  let currentDate: string | null = null;
  let dayLabel: string | null = null;

  function addDayRow(date: string): void {
    if (date === currentDate) return;
    currentDate = date;
    dayLabel = spansSeveralDates ? formatDate(date, 'dayLabel') : null;
    rows.push({ kind: 'day', key: date, date, title: formatDate(date, 'long') });
  }

  function formatOptionalTime(instant: number | null): string | null {
    return instant === null ? null : formatTimeFromDate(instant, currentDate, format);
  }

  /** `null` adds all that remain. */
  function addSunRowsBefore(nextItem: ScheduledItem | null): void {
    for (let event = pendingSunEvents[0]; event; event = pendingSunEvents[0]) {
      if (nextItem && !isEventBefore(event, nextItem)) return;
      pendingSunEvents.shift();
      addDayRow(event.date);
      rows.push({
        kind: 'sun',
        key: `${event.kind}/${event.start}`,
        event,
        startLabel: formatTime(event.start, format),
        endLabel: formatOptionalTime(event.end),
        dayLabel,
      });
    }
  }

  for (const scheduledItem of scheduledItems) {
    const { item, start, end, shiftMinutes, date } = scheduledItem;
    addSunRowsBefore(scheduledItem);
    addDayRow(date);
    rows.push({
      kind: 'item',
      key: item.id,
      scheduledItem,
      timedItem: start === null ? null : (timedItems[timedIndex++] ?? null),
      startLabel: formatOptionalTime(start),
      originalStartLabel: shiftMinutes === 0 ? null : formatOptionalTime(item.originalStart),
      endLabel: formatOptionalTime(end),
      dayLabel,
      overlapLabel: overlapLabels.get(item.id) ?? null,
    });
  }
  addSunRowsBefore(null);
  return rows;
}

/**
 * The index of the row to keep in view: the item in progress that started last, else the next
 * item. `null` once every item is over.
 */
export function findNowRowIndex(rows: readonly TimelineRow[], now: number): number | null {
  let currentIndex: number | null = null;
  for (const [index, row] of rows.entries()) {
    if (row.kind !== 'item' || row.timedItem === null) continue;
    if (row.timedItem.start > now) return currentIndex ?? index;
    if (row.timedItem.currentUntil > now) currentIndex = index;
  }
  return currentIndex;
}
