import type { TravelLeg } from '../travel/types';
import type { TimedItem } from './types';

type PhaseKind = 'unscheduled' | 'before' | 'leaveNow' | 'inProgress' | 'gap' | 'finished';

export interface TimelinePhase {
  kind: PhaseKind;
  /** Every item in progress, latest start first. */
  current: TimedItem[];
  /** The first item that has not started. */
  next: TimedItem | null;
  /** When to leave for `next`, if there is a drive to it. */
  leaveAt: number | null;
}

function findLeaveTime(legs: Iterable<TravelLeg>, itemId: string): number | null {
  for (const leg of legs) if (leg.itemId === itemId) return leg.drive?.leaveAt ?? null;
  return null;
}

export function getTimelinePhase(
  timedItems: readonly TimedItem[],
  now: number,
  legs: Iterable<TravelLeg> = [],
): TimelinePhase {
  const current = timedItems
    .filter(({ start, currentUntil }) => start <= now && now < currentUntil)
    .sort((first, second) => second.start - first.start);
  const next = timedItems.find(({ start }) => start > now) ?? null;
  const leaveAt = next && findLeaveTime(legs, next.item.id);

  function getKind(): PhaseKind {
    if (timedItems.length === 0) return 'unscheduled';
    if (leaveAt !== null && leaveAt <= now) return 'leaveNow';
    if (current.length > 0) return 'inProgress';
    if (next === null) return 'finished';
    return next === timedItems[0] ? 'before' : 'gap';
  }

  return { kind: getKind(), current, next, leaveAt };
}
