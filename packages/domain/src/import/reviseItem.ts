import type { JobSchedule } from '../jobs';
import { LIMITS } from '../limits';
import type { RunSheetItem } from '../schemas';
import type { ItemTimes } from '../timeline';
import { getRowTimes, type SheetRow } from './sheetRows';

function reviseTimes(item: RunSheetItem, times: ItemTimes): Partial<ItemTimes> {
  if (times.originalStart === null) return item.originalStart === null ? times : {};
  const isEndKept = times.originalEnd === null && times.originalStart === item.originalStart;
  return isEndKept ? {} : times;
}

function reviseLocation(item: RunSheetItem, location: string | null): Partial<RunSheetItem> {
  if (location === null || location.toLowerCase() === item.location?.toLowerCase()) return {};
  return { location, lat: null, lng: null, locationStatus: 'unresolved', driveMinutes: null };
}

function reviseNotes(itemNotes: string, rowNotes: string): string {
  const newLines = rowNotes.split('\n').filter((line) => !itemNotes.includes(line));
  return [itemNotes, ...newLines]
    .filter((text) => text !== '')
    .join('\n')
    .slice(0, LIMITS.notesCharacters);
}

/** Returns `item` with what `row` states. What the row leaves out stays as it is. */
export function reviseItem(item: RunSheetItem, row: SheetRow, schedule: JobSchedule): RunSheetItem {
  return {
    ...item,
    ...reviseTimes(item, getRowTimes(row, schedule)),
    ...reviseLocation(item, row.location),
    title: row.title,
    notes: reviseNotes(item.notes, row.notes),
  };
}
