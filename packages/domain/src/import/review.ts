import { LIMITS } from '../limits';
import type { Job, ParsedRunSheet, RunSheetItem } from '../schemas';
import { addDays, parseClockTime, resolveLocalTime } from '../time';
import { compareSheet, type ComparedRow } from './compareSheet';
import type { ConfirmedSheet } from './mergeSheet';
import type { DraftRow, ReviewDraft } from './reviewDraft';
import { getSheetDates, type SheetDates } from './sheetDates';

/** `row.dayOffset` counts from the job's start date. */
export interface ReviewRow extends ComparedRow<DraftRow> {
  date: string;
  /** Why the user should check the row, in their words. */
  warnings: string[];
}

export interface Review extends SheetDates {
  rows: ReviewRow[];
  unlistedItems: { item: RunSheetItem; isRemoved: boolean }[];
  /** Why the review cannot be confirmed, in the user's words. */
  blockingMessage: string | null;
}

const CLOCK_CHANGE_WARNINGS = {
  exact: [],
  skipped: ['The clocks go forward and skip this time, so it moves with them.'],
  repeated: ['The clocks go back, so this time happens twice. The first is used.'],
};

function listWarnings(row: DraftRow, date: string, timeZone: string): string[] {
  const messages = row.warnings.map(({ message }) => message);
  if (row.startTime === null) return messages;
  const { status } = resolveLocalTime(
    { date, minuteOfDay: parseClockTime(row.startTime) },
    timeZone,
  );
  return [...messages, ...CLOCK_CHANGE_WARNINGS[status]];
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

/** Derives what confirming `draft` would do to the job. */
export function deriveReview(
  runSheet: ParsedRunSheet,
  draft: ReviewDraft,
  job: Job,
  items: readonly RunSheetItem[],
): Review {
  const sheetDates = getSheetDates(runSheet, job);
  const firstDayOffset = draft.firstDayOffset ?? sheetDates.firstDayOffset;
  const jobRows = draft.rows.map((row) => ({ ...row, dayOffset: row.dayOffset + firstDayOffset }));
  const comparison = compareSheet(jobRows, items, job);

  const rows = comparison.rows.map((comparedRow) => {
    const date = addDays(job.startDate, comparedRow.row.dayOffset);
    return { ...comparedRow, date, warnings: listWarnings(comparedRow.row, date, job.timeZone) };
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
    conflictingDate: sheetDates.conflictingDate,
    rows,
    unlistedItems,
    blockingMessage: getBlockingMessage(jobRows, itemCount),
  };
}

export function buildConfirmedSheet({ rows, unlistedItems }: Review): ConfirmedSheet {
  return {
    rows: rows.map(({ row: { id, sourceText, warnings, ...row }, match }) => ({
      ...row,
      itemId: match?.item.id ?? null,
    })),
    removedItemIds: unlistedItems.filter(({ isRemoved }) => isRemoved).map(({ item }) => item.id),
  };
}
