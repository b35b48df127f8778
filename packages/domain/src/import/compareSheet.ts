import type { JobSchedule } from '../jobs';
import type { RunSheetItem } from '../schemas';
import { matchRows } from './matchRows';
import { reviseItem } from './reviseItem';
import { getItemDayTime, getRowDayTime, getSheetDayItems, isOvernight } from './sheetDays';
import type { SheetRow } from './sheetRows';

export type RowChange = 'added' | 'moved' | 'edited' | 'unchanged';

export interface ComparedRow<Row extends SheetRow> {
  row: Row;
  /** The item that the row revises, before and after. */
  match: { item: RunSheetItem; revisedItem: RunSheetItem } | null;
  change: RowChange;
}

/** An item from an earlier sheet that this sheet does not list. */
interface UnlistedItem {
  item: RunSheetItem;
  /** False when the sheet has no row on the item's day, as with one sheet for each day. */
  isOnSheetDay: boolean;
}

interface SheetComparison<Row extends SheetRow> {
  rows: ComparedRow<Row>[];
  unlistedItems: UnlistedItem[];
}

function getChange(item: RunSheetItem, revisedItem: RunSheetItem): RowChange {
  const isMoved =
    item.originalStart !== revisedItem.originalStart ||
    (item.originalStart === null && item.dayOffset !== revisedItem.dayOffset);
  if (isMoved) return 'moved';
  const isEdited = (['title', 'originalEnd', 'location', 'notes'] as const).some(
    (field) => item[field] !== revisedItem[field],
  );
  return isEdited ? 'edited' : 'unchanged';
}

/** A start before 05:00 can be on either day's sheet, so it also matches the items of its night. */
function matchOvernightRows(
  rows: readonly SheetRow[],
  items: readonly RunSheetItem[],
  schedule: JobSchedule,
): Map<SheetRow, RunSheetItem | null | undefined> {
  const overnightRows = rows.filter((row) => isOvernight(getRowDayTime(row)));
  const dayOffsets = new Set(overnightRows.map(({ dayOffset }) => dayOffset));
  const overnightItems = items.filter((item) => {
    const time = getItemDayTime(item, schedule);
    return isOvernight(time) && dayOffsets.has(time.dayOffset);
  });
  const matches = matchRows(overnightRows, overnightItems, schedule);
  return new Map(overnightRows.map((row, index) => [row, matches[index]]));
}

/** Compares a sheet with a job's items. An item that the user added is never unlisted. */
export function compareSheet<Row extends SheetRow>(
  rows: readonly Row[],
  items: readonly RunSheetItem[],
  schedule: JobSchedule,
): SheetComparison<Row> {
  const sheetDayItems = getSheetDayItems(rows, items, schedule);
  const otherItems = items.filter((item) => !sheetDayItems.has(item));
  const dayMatches = matchRows(rows, [...sheetDayItems], schedule);
  const unmatchedRows = rows.filter((_, index) => !dayMatches[index]);
  const overnightMatches = matchOvernightRows(unmatchedRows, otherItems, schedule);
  const matches = rows.map((row, index) => dayMatches[index] ?? overnightMatches.get(row));
  const matchedItems = new Set(matches);

  return {
    rows: rows.map((row, index) => {
      const item = matches[index];
      if (!item) return { row, match: null, change: 'added' };
      const revisedItem = reviseItem(item, row, schedule);
      return { row, match: { item, revisedItem }, change: getChange(item, revisedItem) };
    }),
    unlistedItems: items
      .filter((item) => item.source === 'upload' && !matchedItems.has(item))
      .map((item) => ({ item, isOnSheetDay: sheetDayItems.has(item) })),
  };
}
