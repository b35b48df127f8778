import type { RunSheetItem } from '../schemas';

/** An item with its effective times: the original times plus every shift that applies to it. */
export interface ScheduledItem {
  item: RunSheetItem;
  start: number | null;
  end: number | null;
  shiftMinutes: number;
  /** The date, in the job's zone, that the item is listed under. */
  date: string;
}

/** A scheduled item that has a start. It is current during `[start, currentUntil)`. */
export interface TimedItem extends ScheduledItem {
  start: number;
  currentUntil: number;
}
