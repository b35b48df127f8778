import type { Job, RunSheetItem } from '../schemas';
import { getItemShiftMinutes, type JobShift } from '../shift/jobShift';
import { addDays, getLocalDate, getStartOfDay, MINUTE_MS } from '../time';
import type { ScheduledItem } from './types';

export type ScheduleSettings = JobShift & Pick<Job, 'startDate' | 'timeZone'>;

export const SORT_KEY_STEP = 1000;

/** A `sortKey` that follows every one of `documents`. */
export function getNextSortKey(documents: readonly { sortKey: number }[]): number {
  return documents.reduce((highest, { sortKey }) => Math.max(highest, sortKey), 0) + SORT_KEY_STEP;
}

type GetDate = (instant: number) => string;

/** `getLocalDate` for instants that mostly share the date of the previous one. */
function createDateLookup(timeZone: string): GetDate {
  let day = { date: '', start: Infinity, end: -Infinity };
  return (instant) => {
    if (instant < day.start || instant >= day.end) {
      const date = getLocalDate(instant, timeZone);
      const start = getStartOfDay(date, timeZone);
      day = { date, start, end: getStartOfDay(addDays(date, 1), timeZone) };
    }
    return day.date;
  };
}

function scheduleItem(job: ScheduleSettings, item: RunSheetItem, getDate: GetDate): ScheduledItem {
  if (item.originalStart === null) {
    const date = addDays(job.startDate, item.dayOffset);
    return { item, start: null, end: null, shiftMinutes: 0, date };
  }
  const shiftMinutes = getItemShiftMinutes(job, item);
  const shiftMs = shiftMinutes * MINUTE_MS;
  const start = item.originalStart + shiftMs;
  const end = item.originalEnd === null ? null : item.originalEnd + shiftMs;
  return { item, start, end, shiftMinutes, date: getDate(start) };
}

/**
 * Maps each untimed item to the timed item that it is listed with: the nearest one before it in
 * the run sheet on the same original date, else the nearest one after it.
 */
function findAnchors(
  itemsInSheetOrder: readonly ScheduledItem[],
  getDate: GetDate,
): Map<ScheduledItem, ScheduledItem> {
  const anchors = new Map<ScheduledItem, ScheduledItem>();
  if (itemsInSheetOrder.every(({ start }) => start !== null)) return anchors;

  const firstByDate = new Map<string, ScheduledItem>();
  const previousByDate = new Map<string, ScheduledItem>();
  const leadingItems: ScheduledItem[] = [];
  for (const scheduledItem of itemsInSheetOrder) {
    const { originalStart } = scheduledItem.item;
    if (originalStart === null) {
      const previous = previousByDate.get(scheduledItem.date);
      if (previous) anchors.set(scheduledItem, previous);
      else leadingItems.push(scheduledItem);
    } else {
      const originalDate = getDate(originalStart);
      if (!firstByDate.has(originalDate)) firstByDate.set(originalDate, scheduledItem);
      previousByDate.set(originalDate, scheduledItem);
    }
  }
  for (const scheduledItem of leadingItems) {
    const first = firstByDate.get(scheduledItem.date);
    if (first) anchors.set(scheduledItem, first);
  }
  return anchors;
}

/** The items that are not deleted, ordered by effective start and then by `sortKey`. */
export function getScheduledItems(
  job: ScheduleSettings,
  items: readonly RunSheetItem[],
): ScheduledItem[] {
  const getDate = createDateLookup(job.timeZone);
  const scheduledItems = items
    .filter((item) => !item.deleted)
    .sort((first, second) => first.sortKey - second.sortKey)
    .map((item) => scheduleItem(job, item, getDate));

  const anchors = findAnchors(scheduledItems, getDate);
  for (const [untimedItem, anchor] of anchors) untimedItem.date = anchor.date;

  function getSortInstant(scheduledItem: ScheduledItem): number {
    return (
      scheduledItem.start ??
      anchors.get(scheduledItem)?.start ??
      getStartOfDay(scheduledItem.date, job.timeZone)
    );
  }

  // `Array.prototype.sort` is stable, so equal instants stay in `sortKey` order.
  return scheduledItems.sort((first, second) => getSortInstant(first) - getSortInstant(second));
}
