import type { RunSheetItem } from '../schemas';
import {
  getEventDays,
  getItemShiftMinutes,
  NO_SHIFT,
  setItemShifts,
  type JobShift,
} from '../shift';
import { getScheduledItems, getTimedItems, type ScheduleSettings } from '../timeline';

/**
 * Returns the job's shift once a revised sheet has turned `previousItems` into `items`. A newly timed
 * item moves with the item before it on its event day or, if that is fixed or missing, with the next.
 */
export function shiftAddedItems(
  job: ScheduleSettings,
  previousItems: readonly RunSheetItem[],
  items: readonly RunSheetItem[],
): JobShift {
  const knownIds = new Set(
    previousItems.filter(({ originalStart }) => originalStart !== null).map(({ id }) => id),
  );
  const isKnown = ({ id }: RunSheetItem): boolean => knownIds.has(id);
  const unshiftedItems = getTimedItems(getScheduledItems({ ...job, ...NO_SHIFT }, items));

  const totalsByItemId = new Map<string, number>();
  for (const day of getEventDays(unshiftedItems, job.timeZone)) {
    const dayItems = day.items.map(({ item }) => item);
    for (const [index, item] of dayItems.entries()) {
      if (isKnown(item)) continue;
      const previousItem = dayItems.slice(0, index).filter(isKnown).at(-1);
      const nextItem = dayItems.slice(index).find(isKnown);
      const neighbor = [previousItem, nextItem].find((other) => other && !other.isFixed);
      if (neighbor) totalsByItemId.set(item.id, getItemShiftMinutes(job, neighbor));
    }
  }
  return setItemShifts(job, totalsByItemId);
}
