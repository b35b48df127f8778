import { z } from 'zod';
import type { JobSchedule } from '../jobs';
import { LIMITS } from '../limits';
import { buildItem, idSchema, type RunSheetItem } from '../schemas';
import { SORT_KEY_STEP } from '../timeline';
import { reviseItem } from './reviseItem';
import { getRowTimes, sheetRowSchema, type SheetRow } from './sheetRows';

/** What the user confirmed in the review, so that the server stores what the phone showed. */
export const confirmedSheetSchema = z.object({
  /** `itemId` is the item that the row revises, or `null` for a new one. */
  rows: z.array(sheetRowSchema.extend({ itemId: idSchema.nullable() })).min(1),
  removedItemIds: z.array(idSchema).max(LIMITS.itemsPerJob),
});
export type ConfirmedSheet = z.infer<typeof confirmedSheetSchema>;

interface MergedSheet {
  /** Every item of the job after the merge, in `sortKey` order. */
  items: RunSheetItem[];
  removedItems: RunSheetItem[];
}

type MergeJob = JobSchedule & { id: string };

function buildRowItem(row: SheetRow, job: MergeJob, id: string): RunSheetItem {
  const { title, location, notes } = row;
  const fields = { id, jobId: job.id, title, location, notes, sortKey: 0 };
  return buildItem({ ...fields, ...getRowTimes(row, job), source: 'upload' });
}

/** Gives an unresolved location the position that the user confirmed for the same text. */
function reusePositions(
  items: RunSheetItem[],
  knownItems: readonly RunSheetItem[],
): RunSheetItem[] {
  const resolvedItemsByLocation = new Map(
    knownItems
      .filter(({ location, locationStatus }) => location && locationStatus !== 'unresolved')
      .map((item) => [item.location?.toLowerCase(), item]),
  );
  return items.map((item) => {
    const resolvedItem = resolvedItemsByLocation.get(item.location?.toLowerCase());
    if (!resolvedItem || item.locationStatus !== 'unresolved') return item;
    const { lat, lng, locationStatus } = resolvedItem;
    return { ...item, lat, lng, locationStatus };
  });
}

/** `items` are in `sortKey` order. A row whose item no longer exists becomes a new item. */
export function mergeSheet(
  { rows, removedItemIds }: ConfirmedSheet,
  items: readonly RunSheetItem[],
  job: MergeJob,
  createId: () => string,
): MergedSheet {
  const unmatchedItemsById = new Map(items.map((item) => [item.id, item]));
  const rowItems = rows.map((row) => {
    const item = row.itemId === null ? undefined : unmatchedItemsById.get(row.itemId);
    if (!item) return buildRowItem(row, job, createId());
    unmatchedItemsById.delete(item.id);
    return reviseItem(item, row, job);
  });

  // An item that is not on the sheet stays after the matched item that preceded it.
  const removedIds = new Set(removedItemIds);
  const removedItems: RunSheetItem[] = [];
  const leadingItems: RunSheetItem[] = [];
  const followersById = new Map<string, RunSheetItem[]>();
  let followers = leadingItems;
  for (const item of items) {
    if (!unmatchedItemsById.has(item.id)) {
      followers = [];
      followersById.set(item.id, followers);
    } else if (item.source === 'upload' && removedIds.has(item.id)) {
      removedItems.push(item);
    } else {
      followers.push(item);
    }
  }

  const orderedItems = [
    ...leadingItems,
    ...reusePositions(rowItems, items).flatMap((item) => [
      item,
      ...(followersById.get(item.id) ?? []),
    ]),
  ];
  return {
    items: orderedItems.map((item, index) => ({ ...item, sortKey: index * SORT_KEY_STEP })),
    removedItems,
  };
}
