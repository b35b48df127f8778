import { LIMITS } from '../limits';
import type { Job, ParsedRunSheet, RunSheetItem } from '../schemas';
import { addDays, type TimeFormat } from '../time';
import { describeDaylightSaving, type ItemTimes } from '../timeline';
import { compareSheet, type ComparedRow } from './compareSheet';
import type { ConfirmedSheet } from './mergeSheet';
import type { DraftRow, ReviewDraft } from './reviewDraft';
import { getSheetDates, type SheetDates } from './sheetDates';
import { getRowTimes } from './sheetRows';

/** `row.dayOffset` counts from the job's start date. */
export interface ReviewRow extends ComparedRow<DraftRow> {
  date: string;
  /** The times that confirming stores. */
  times: ItemTimes;
  /** Why the user should check the row, in their words. */
  warnings: string[];
}

export interface Review extends SheetDates {
  rows: ReviewRow[];
  unlistedItems: { item: RunSheetItem; isRemoved: boolean }[];
  /** Why the review cannot be confirmed, in the user's words. */
  blockingMessage: string | null;
}

function listWarnings(row: DraftRow, date: string, format: TimeFormat): string[] {
  if (row.isChecked) return [];
  return [
    ...row.warnings.map(({ message }) => message),
    ...describeDaylightSaving({ date, startTime: row.startTime, endTime: row.endTime }, format),
  ];
}

function getBlockingMessage(rows: readonly DraftRow[], itemCount: number): string | null {
  if (rows.length === 0) return 'Add at least one row.';
  if (itemCount > LIMITS.itemsPerJob) {
    return `A job holds up to ${LIMITS.itemsPerJob} items. Delete ${itemCount - LIMITS.itemsPerJob} to continue.`;
  }
  if (rows.some(({ dayOffset }) => Math.abs(dayOffset) > LIMITS.daysPerJob)) {
    return `Some rows are more than ${LIMITS.daysPerJob} days from the job’s start. Change their day.`;
  }
  return null;
}

/** The user's decision lapses when the job's start date changes, because it would name another day. */
function getDecidedOffset({ firstDayOffset, jobStartDate }: ReviewDraft, job: Job): number | null {
  return jobStartDate === undefined || jobStartDate === job.startDate ? firstDayOffset : null;
}

/** Derives what confirming `draft` would do to the job. */
export function deriveReview(
  runSheet: ParsedRunSheet,
  draft: ReviewDraft,
  job: Job,
  items: readonly RunSheetItem[],
  { today, uses24HourClock }: { today: string; uses24HourClock: boolean },
): Review {
  const sheetDates = getSheetDates(runSheet, job, today);
  const decidedOffset = getDecidedOffset(draft, job);
  const firstDayOffset = decidedOffset ?? sheetDates.firstDayOffset;
  const jobRows = draft.rows.map((row) => ({ ...row, dayOffset: row.dayOffset + firstDayOffset }));
  const comparison = compareSheet(jobRows, items, job);

  const format = { timeZone: job.timeZone, uses24HourClock };
  const rows = comparison.rows.map(({ row, match, change }) => {
    const date = addDays(job.startDate, row.dayOffset);
    const times = match?.revisedItem ?? getRowTimes(row, job);
    return { row, match, change, date, times, warnings: listWarnings(row, date, format) };
  });
  const unlistedItems = comparison.unlistedItems.map(({ item, isOnSheetDay }) => ({
    item,
    isRemoved: draft.isRemovedByItemId[item.id] ?? isOnSheetDay,
  }));
  const itemCount =
    items.length +
    rows.filter(({ match }) => match === null).length -
    unlistedItems.filter(({ isRemoved }) => isRemoved).length;

  return {
    firstDayOffset,
    dateQuestion: decidedOffset === null ? sheetDates.dateQuestion : null,
    rows,
    unlistedItems,
    blockingMessage: getBlockingMessage(jobRows, itemCount),
  };
}

export function buildConfirmedSheet({ rows, unlistedItems }: Review): ConfirmedSheet {
  return {
    rows: rows.map(({ row: { id, sourceText, warnings, isChecked, ...row }, match }) => ({
      ...row,
      itemId: match?.item.id ?? null,
    })),
    removedItemIds: unlistedItems.filter(({ isRemoved }) => isRemoved).map(({ item }) => item.id),
  };
}
