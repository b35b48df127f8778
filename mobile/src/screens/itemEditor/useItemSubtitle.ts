import {
  formatDate,
  formatDuration,
  formatTimeZoneCity,
  HOUR_MS,
  MINUTE_MS,
  type TimedItem,
} from '@cuelight/domain';
import { useClockSelector } from '../../hooks/useNow';
import { useDevice } from '../../hooks/useRuntime';

/** Further from its start than this, an item shows its date instead of a countdown. */
const COUNTDOWN_WINDOW_MS = 3 * HOUR_MS;

function describeProgress({ start, end, currentUntil }: TimedItem, now: number): string | null {
  if (now >= currentUntil || start - now > COUNTDOWN_WINDOW_MS) return null;
  if (now < start) return `Starts in ${formatDuration(Math.ceil((start - now) / MINUTE_MS))}`;
  return end === null ? 'Now' : `Now · ${formatDuration(Math.ceil((end - now) / MINUTE_MS))} left`;
}

/** "Starts in 10 min" near the item's time, else its date. It names a zone that is not the phone's. */
export function useItemSubtitle(
  date: string,
  timedItem: TimedItem | null,
  timeZone: string,
): string {
  const isOtherZone = useDevice((state) => state.timeZone !== timeZone);
  const progress = useClockSelector(
    MINUTE_MS,
    (now) => timedItem && describeProgress(timedItem, now),
  );
  const text = progress ?? formatDate(date, isOtherZone ? 'short' : 'long');
  return isOtherZone ? `${text} · ${formatTimeZoneCity(timeZone)} time` : text;
}
