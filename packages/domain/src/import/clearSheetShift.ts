import type { RunSheetItem } from '../schemas';
import { getItemShiftMinutes, NO_SHIFT, setItemShifts, type JobShift } from '../shift';
import type { ScheduleSettings } from '../timeline';
import { getSheetDayItems } from './sheetDays';
import { getRowTimes, type SheetRow } from './sheetRows';

/** Returns the job's shift without that of the days that `rows` cover. `items` include the rows. */
export function clearSheetShift(
  job: ScheduleSettings,
  rows: readonly SheetRow[],
  items: readonly RunSheetItem[],
): JobShift {
  const sheetDayItems = getSheetDayItems(rows, items, job);
  // An overnight row's item can be on an event day that the sheet does not cover.
  const rowStarts = new Set(rows.map((row) => getRowTimes(row, job).originalStart));
  const otherItems = items.filter(
    (item) =>
      item.originalStart !== null && !sheetDayItems.has(item) && !rowStarts.has(item.originalStart),
  );
  return setItemShifts(
    NO_SHIFT,
    otherItems.map((item) => [item.id, getItemShiftMinutes(job, item)]),
  );
}
