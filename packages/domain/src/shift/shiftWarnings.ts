import { getEveningSunEvents, type SunSettings } from '../sun/sunEvents';
import { formatDuration, formatTime, getLocalDate, MINUTE_MS, type TimeFormat } from '../time';
import type { TimedItem } from '../timeline/types';

/** An item as it is before a shift, and how far the shift moves it. */
export interface ItemMove {
  timedItem: TimedItem;
  minutes: number;
}

/** `earlier` preceded `later` before the shift. */
export type ShiftConflict =
  | { kind: 'overlap'; earlier: TimedItem; later: TimedItem; minutes: number }
  | { kind: 'reordered'; earlier: TimedItem; later: TimedItem };

interface SunsetWarning {
  kind: 'startsAfterSunset' | 'endsAfterSunset';
  timedItem: TimedItem;
  sunset: number;
}

export type ShiftWarning = ShiftConflict | SunsetWarning;

interface Interval {
  start: number;
  end: number | null;
}

export function moveInterval({ start, end }: Interval, minutes: number): Interval {
  const moveMs = minutes * MINUTE_MS;
  return { start: start + moveMs, end: end === null ? null : end + moveMs };
}

/** An item without an end overlaps the remainder of an item that it starts in. */
function getOverlapMs(first: Interval, second: Interval): number {
  if (second.start < first.start) return getOverlapMs(second, first);
  if (first.end === null) return 0;
  return Math.max(0, Math.min(first.end, second.end ?? first.end) - second.start);
}

function findConflict(earlierMove: ItemMove, laterMove: ItemMove): ShiftConflict | null {
  if (earlierMove.minutes <= laterMove.minutes) return null;
  const earlier = earlierMove.timedItem;
  const later = laterMove.timedItem;
  // Only the difference between the two moves matters, so `later` is the frame of reference.
  const movedEarlier = moveInterval(earlier, earlierMove.minutes - laterMove.minutes);
  const overlapMs = getOverlapMs(movedEarlier, later);
  if (overlapMs > getOverlapMs(earlier, later)) {
    return { kind: 'overlap', earlier, later, minutes: Math.round(overlapMs / MINUTE_MS) };
  }
  const isReordered = earlier.start < later.start && movedEarlier.start >= later.start;
  return isReordered ? { kind: 'reordered', earlier, later } : null;
}

function findFirstConflict(
  move: ItemMove,
  moves: readonly ItemMove[],
  startIndex: number,
  smallestMove: number,
): ShiftConflict | null {
  const { start, end } = move.timedItem;
  const latestAffectedStart = (end ?? start) + (move.minutes - smallestMove) * MINUTE_MS;
  for (let index = startIndex; ; index += 1) {
    const laterMove = moves[index];
    if (!laterMove || laterMove.timedItem.start > latestAffectedStart) return null;
    const conflict = findConflict(move, laterMove);
    if (conflict) return conflict;
  }
}

/**
 * The first overlap or change of order that the moves cause for each item. `moves` holds every
 * timed item, in its order before the shift.
 */
export function findShiftConflicts(moves: readonly ItemMove[]): ShiftConflict[] {
  const smallestMove = moves.reduce((least, { minutes }) => Math.min(least, minutes), Infinity);
  const conflicts: ShiftConflict[] = [];
  // Consecutive items that move equally cannot conflict, so each search starts after their run.
  let runEndIndex = 0;

  moves.forEach((move, index) => {
    if (move.minutes === smallestMove) return;
    if (runEndIndex <= index) {
      runEndIndex = index + 1;
      while (moves[runEndIndex]?.minutes === move.minutes) runEndIndex += 1;
    }
    const conflict = findFirstConflict(move, moves, runEndIndex, smallestMove);
    if (conflict) conflicts.push(conflict);
  });
  return conflicts;
}

/** The items of a wedding that start or end by sunset, and would do so after it once moved. */
export function findSunsetWarnings(job: SunSettings, moves: readonly ItemMove[]): SunsetWarning[] {
  const sunsetsByDate = new Map<string, number | null>();

  function getSunset(date: string): number | null {
    if (!sunsetsByDate.has(date)) {
      const sunset = getEveningSunEvents(job, date).find(({ kind }) => kind === 'sunset');
      sunsetsByDate.set(date, sunset?.start ?? null);
    }
    return sunsetsByDate.get(date) ?? null;
  }

  return moves.flatMap((move): SunsetWarning[] => {
    const { timedItem } = move;
    const ownSunset = move.minutes === 0 ? null : getSunset(timedItem.date);
    if (ownSunset === null || timedItem.start > ownSunset) return [];
    const { start, end } = moveInterval(timedItem, move.minutes);
    const sunset = getSunset(getLocalDate(start, job.timeZone));
    if (sunset === null) return [];
    if (start > sunset) return [{ kind: 'startsAfterSunset', timedItem, sunset }];
    const endsAfterSunset = (timedItem.end ?? Infinity) <= ownSunset && (end ?? start) > sunset;
    return endsAfterSunset ? [{ kind: 'endsAfterSunset', timedItem, sunset }] : [];
  });
}

export function formatShiftWarning(warning: ShiftWarning, format: TimeFormat): string {
  switch (warning.kind) {
    case 'overlap':
      return `${warning.earlier.item.title} would overlap ${warning.later.item.title} by ${formatDuration(warning.minutes)}`;
    case 'reordered':
      return `${warning.earlier.item.title} would no longer come before ${warning.later.item.title}`;
    case 'startsAfterSunset':
      return `${warning.timedItem.item.title} would start after sunset (${formatTime(warning.sunset, format)})`;
    case 'endsAfterSunset':
      return `${warning.timedItem.item.title} would run past sunset (${formatTime(warning.sunset, format)})`;
  }
}
