import type { Job, ParsedRunSheet } from '../schemas';
import { countDaysBetween } from '../time';
import { getLastEventDate } from './sheetRows';

export interface SheetDates {
  /** Days from the job's start date to the day that the sheet's first row goes on. */
  firstDayOffset: number;
  /** The date that the sheet states, when it is not one of the job's days. */
  conflictingDate: string | null;
}

/**
 * A sheet that shares a day with the job keeps its own dates, so a Friday rehearsal does not push
 * a Saturday ceremony to Sunday. Any other sheet begins on the job's first day.
 */
export function getSheetDates(
  { startDate, items }: Pick<ParsedRunSheet, 'startDate' | 'items'>,
  job: Pick<Job, 'startDate' | 'endDate'>,
): SheetDates {
  if (startDate === null) return { firstDayOffset: 0, conflictingDate: null };
  const isOverlapping =
    startDate <= job.endDate && getLastEventDate(items, startDate) >= job.startDate;
  return isOverlapping
    ? { firstDayOffset: countDaysBetween(job.startDate, startDate), conflictingDate: null }
    : { firstDayOffset: 0, conflictingDate: startDate };
}
