import { z } from 'zod';
import { dateSchema, parsedItemSchema, type ParsedRunSheet, type RowWarning } from '../schemas';
import { changeStartTime, countMidnightCrossings } from '../timeline';

/** A row whose `dayOffset` counts from the sheet's first day. */
const draftRowSchema = parsedItemSchema.extend({
  id: z.string(),
  /** True once the user has accepted the row as it is, which hides its warnings. */
  isChecked: z.boolean(),
});
export type DraftRow = z.infer<typeof draftRowSchema>;

/** The user's edits to a parsed sheet. It stays on the phone until they confirm it. */
export const reviewDraftSchema = z.object({
  rows: z.array(draftRowSchema),
  /** Days from the job's start date to the sheet's first day, once the user has decided it. */
  firstDayOffset: z.number().int().nullable(),
  /** The job's start date when the user decided `firstDayOffset`. A stored draft can lack it. */
  jobStartDate: dateSchema.optional(),
  /** The user's choice for an unlisted item, by id. */
  isRemovedByItemId: z.record(z.string(), z.boolean()),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export function buildReviewDraft({ items }: ParsedRunSheet): ReviewDraft {
  return {
    rows: items.map((item, index) => ({ ...item, id: `row-${index}`, isChecked: false })),
    firstDayOffset: null,
    isRemovedByItemId: {},
  };
}

export function buildEmptyRow(id: string, dayOffset: number): DraftRow {
  return {
    id,
    title: '',
    dayOffset,
    startTime: null,
    endTime: null,
    location: null,
    notes: '',
    sourceText: '',
    warnings: [],
    isChecked: false,
  };
}

const TIME_WARNING_CODES: RowWarning['code'][] = [
  'missingTime',
  'inferredMeridiem',
  'approximateTime',
];
const DAY_WARNING_CODES: RowWarning['code'][] = ['outOfOrder', 'ambiguousDay'];

/**
 * A row with an end keeps its duration, so a corrected am or pm corrects both times. The row changes
 * day when `startTime` is across midnight, but never to before `firstDayOffset`, the sheet's first day.
 */
export function setRowStartTime(
  row: DraftRow,
  startTime: string,
  previousTime?: string,
  firstDayOffset = 0,
): DraftRow {
  const crossingCount = countMidnightCrossings({ ...row, previousTime }, startTime);
  const dayOffset =
    row.dayOffset + crossingCount < firstDayOffset ? row.dayOffset : row.dayOffset + crossingCount;
  const warnings = row.warnings.filter(({ code }) => !TIME_WARNING_CODES.includes(code));
  return { ...changeStartTime(row, startTime), dayOffset, warnings, isChecked: false };
}

export function hasDayWarning({ warnings }: DraftRow): boolean {
  return warnings.some(({ code }) => DAY_WARNING_CODES.includes(code));
}

export function moveRowByDays(row: DraftRow, dayCount: number): DraftRow {
  const warnings = row.warnings.filter(({ code }) => !DAY_WARNING_CODES.includes(code));
  return { ...row, dayOffset: row.dayOffset + dayCount, warnings };
}

function isNotLater(first: DraftRow, second: DraftRow): boolean {
  if (first.dayOffset !== second.dayOffset) return first.dayOffset < second.dayOffset;
  if (second.startTime === null) return true;
  return first.startTime !== null && first.startTime <= second.startTime;
}

/** Replaces the row with the same id, or inserts `row` in time order. */
export function setDraftRow(draft: ReviewDraft, row: DraftRow): ReviewDraft {
  const { rows } = draft;
  if (rows.some(({ id }) => id === row.id)) {
    return { ...draft, rows: rows.map((other) => (other.id === row.id ? row : other)) };
  }
  return insertDraftRow(draft, row, rows.findLastIndex((other) => isNotLater(other, row)) + 1);
}

export function insertDraftRow(draft: ReviewDraft, row: DraftRow, index: number): ReviewDraft {
  return { ...draft, rows: [...draft.rows.slice(0, index), row, ...draft.rows.slice(index)] };
}

export function removeDraftRow(draft: ReviewDraft, rowId: string): ReviewDraft {
  return { ...draft, rows: draft.rows.filter(({ id }) => id !== rowId) };
}
