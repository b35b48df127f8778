import type { Job, ParsedRunSheet } from '../schemas';
import { countDaysBetween } from '../time';
import { getLastEventDate } from './sheetDays';

/** What the user must decide before the rows get alarms, because a guess could be the wrong day. */
export type DateQuestion =
  /** The job's date came from an upload, and is a placeholder or has passed. */
  | { kind: 'jobDate'; sheetDate: string | null }
  /** The sheet states a date that is not one of the job's. */
  | { kind: 'conflict'; sheetDate: string }
  /** The sheet is undated and has fewer days than the job. */
  | { kind: 'firstDay' };

export interface SheetDates {
  /** Days from the job's start date to the day that the sheet's first row goes on. */
  firstDayOffset: number;
  dateQuestion: DateQuestion | null;
}

/** A dated sheet for a job with a placeholder date is a conflict instead, which offers its date. */
function needsJobDate(job: Job, sheetDate: string | null, today: string): boolean {
  if (job.hasPlaceholderDate) return sheetDate === null;
  const isDatedByUpload = job.source === 'upload' && !job.hasAppliedUpload;
  // A stored job can lack `hasPlaceholderDate` and still have one.
  const isDateUnknown = sheetDate === null && job.hasPlaceholderDate === undefined;
  return isDatedByUpload && (isDateUnknown || job.endDate < today);
}

/**
 * A sheet that shares a day with the job keeps its own dates, so a Friday rehearsal does not push
 * a Saturday ceremony to Sunday. Any other sheet begins on the job's first day.
 */
export function getSheetDates(
  { startDate: sheetDate, items }: ParsedRunSheet,
  job: Job,
  today: string,
): SheetDates {
  if (needsJobDate(job, sheetDate, today)) {
    return { firstDayOffset: 0, dateQuestion: { kind: 'jobDate', sheetDate } };
  }
  if (sheetDate === null) {
    const isShorterThanJob = getLastEventDate(items, job.startDate) < job.endDate;
    return { firstDayOffset: 0, dateQuestion: isShorterThanJob ? { kind: 'firstDay' } : null };
  }
  const isOverlapping =
    sheetDate <= job.endDate && getLastEventDate(items, sheetDate) >= job.startDate;
  return isOverlapping
    ? { firstDayOffset: countDaysBetween(job.startDate, sheetDate), dateQuestion: null }
    : { firstDayOffset: 0, dateQuestion: { kind: 'conflict', sheetDate } };
}
