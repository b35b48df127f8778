import type { SunSettings } from '../sun/sunEvents';
import type { ScheduleSettings } from '../timeline/scheduledItems';
import type { TimedItem } from '../timeline/types';
import { getItemShiftMinutes, type JobShift } from './jobShift';
import { getScopeItems, shiftScope, type ShiftScope } from './shiftScope';
import {
  findShiftConflicts,
  findSunsetWarnings,
  moveInterval,
  type ItemMove,
  type ShiftConflict,
  type ShiftWarning,
} from './shiftWarnings';

export interface ShiftPreview {
  /** What applying the preview writes. */
  shift: JobShift;
  /** One for each item of the scope, in timeline order. */
  moves: ItemMove[];
  warnings: ShiftWarning[];
}

export function previewShift(
  job: ScheduleSettings & SunSettings,
  timedItems: readonly TimedItem[],
  scope: ShiftScope,
  totalMinutes: number,
): ShiftPreview {
  const shift = shiftScope(job, timedItems, scope, totalMinutes);

  function getMove(timedItem: TimedItem): ItemMove {
    const minutes = getItemShiftMinutes(shift, timedItem.item) - timedItem.shiftMinutes;
    return { timedItem, minutes };
  }

  const moves = getScopeItems(job, timedItems, scope).map(getMove);
  const conflicts = findShiftConflicts(timedItems.map(getMove));
  return { shift, moves, warnings: [...conflicts, ...findSunsetWarnings(job, moves)] };
}

/** The conflicts that the applied shifts cause, compared with the original run sheet. */
export function findAppliedShiftConflicts(timedItems: readonly TimedItem[]): ShiftConflict[] {
  if (timedItems.every(({ shiftMinutes }) => shiftMinutes === timedItems[0]?.shiftMinutes))
    return [];
  const moves = timedItems
    .map((timedItem) => {
      const original = moveInterval(timedItem, -timedItem.shiftMinutes);
      return { timedItem: { ...timedItem, ...original }, minutes: timedItem.shiftMinutes };
    })
    .sort((first, second) => first.timedItem.start - second.timedItem.start);
  return findShiftConflicts(moves);
}
