import { LIMITS } from '../limits';
import type { Job, RunSheetItem } from '../schemas';
import { formatDuration } from '../time';

/** Every shift of a job. Both fields are in the job's document, so a change is one atomic write. */
export type JobShift = Pick<Job, 'shiftMinutes' | 'itemShiftMinutes'>;

/** What Reset writes. */
export const NO_SHIFT: JobShift = { shiftMinutes: 0, itemShiftMinutes: {} };

export function clampShiftMinutes(minutes: number): number {
  return Math.max(-LIMITS.shiftMinutes, Math.min(LIMITS.shiftMinutes, minutes));
}

/** The item's effective times minus its original times. */
export function getItemShiftMinutes(
  shift: JobShift,
  item: Pick<RunSheetItem, 'id' | 'isFixed'>,
): number {
  if (item.isFixed) return 0;
  return clampShiftMinutes(shift.shiftMinutes + (shift.itemShiftMinutes[item.id] ?? 0));
}

export function isShifted(shift: JobShift): boolean {
  return shift.shiftMinutes !== 0 || Object.keys(shift.itemShiftMinutes).length > 0;
}

/** Returns `shift` with the total of each item in `totalsByItemId` replaced. */
export function setItemShifts(
  shift: JobShift,
  totalsByItemId: Iterable<readonly [itemId: string, totalMinutes: number]>,
): JobShift {
  const itemShiftMinutes = { ...shift.itemShiftMinutes };
  for (const [itemId, totalMinutes] of totalsByItemId) {
    const ownMinutes = clampShiftMinutes(totalMinutes) - shift.shiftMinutes;
    if (ownMinutes === 0) delete itemShiftMinutes[itemId];
    else itemShiftMinutes[itemId] = ownMinutes;
  }
  return { shiftMinutes: shift.shiftMinutes, itemShiftMinutes };
}

/** Makes the items' effective times equal to their original times, now and after Reset. */
export function cancelItemShifts(shift: JobShift, itemIds: readonly string[]): JobShift {
  return setItemShifts(
    shift,
    itemIds.map((itemId) => [itemId, 0]),
  );
}

/** "+15 min", "−1 h 30 min" or "0 min". */
export function formatShift(minutes: number): string {
  if (minutes === 0) return formatDuration(0);
  return `${minutes > 0 ? '+' : '−'}${formatDuration(Math.abs(minutes))}`;
}

/** "15 min later" or "1 h 30 min earlier". */
export function formatShiftDirection(minutes: number): string {
  return `${formatDuration(Math.abs(minutes))} ${minutes < 0 ? 'earlier' : 'later'}`;
}
