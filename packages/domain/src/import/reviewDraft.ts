import { z } from 'zod';
import { parsedItemSchema, type ParsedRunSheet } from '../schemas';

/** A row whose `dayOffset` counts from the sheet's first day. */
const draftRowSchema = parsedItemSchema.extend({ id: z.string() });
export type DraftRow = z.infer<typeof draftRowSchema>;

/** The user's edits to a parsed sheet. It stays on the phone until they confirm it. */
export const reviewDraftSchema = z.object({
  rows: z.array(draftRowSchema),
  /** Days from the job's start date to the sheet's first day, once the user has chosen it. */
  firstDayOffset: z.number().int().nullable(),
  /** The user's choice for an unlisted item, by id. */
  isRemovedByItemId: z.record(z.string(), z.boolean()),
});
export type ReviewDraft = z.infer<typeof reviewDraftSchema>;

export function buildReviewDraft({ items }: ParsedRunSheet): ReviewDraft {
  return {
    rows: items.map((item, index) => ({ ...item, id: `row-${index}` })),
    firstDayOffset: null,
    isRemovedByItemId: {},
  };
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
