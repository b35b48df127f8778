import { type Clock, listReadings } from '../language/clocks';
import { splitWhere } from '../statistics';
import { type Draft, type Entry, isDraft } from './types';

/** An earlier time than this continues the evening above it. */
const DAWN_MINUTES = 5 * 60;

/** Splits `drafts` wherever the times start again from the morning. */
function splitIntoDays(drafts: Draft[]): Draft[][] {
  const is24Hour = drafts.some(({ time }) => (time?.start?.hour ?? 0) > 12);
  function listMinutes(clock: Clock): number[] {
    return is24Hour && !clock.meridiem ? [clock.hour * 60 + clock.minute] : listReadings(clock);
  }
  return splitWhere(drafts, (previous, next) => {
    if (!previous.time?.start || !next.time?.start) return false;
    const previousReadings = listMinutes(previous.time.start);
    const minutes = Math.max(...listMinutes(next.time.start));
    const followsNight = Math.max(...previousReadings) < DAWN_MINUTES;
    return minutes >= DAWN_MINUTES && (followsNight || minutes < Math.min(...previousReadings));
  });
}

/**
 * A date cell that is merged over a day's rows is printed halfway down them. When there is one date
 * for each run of ascending times, moves each date above the first row of its run.
 */
export function moveCenteredDays(entries: Entry[]): Entry[] {
  const firstDayIndex = entries.findIndex((entry) => entry.kind === 'day');
  if (firstDayIndex < entries.findIndex(isDraft)) return entries;
  const days = entries.filter((entry) => entry.kind === 'day');
  const runs = splitIntoDays(entries.filter(isDraft));
  if (runs.length !== days.length) return entries;
  const dayByFirstRow = new Map<Entry | undefined, Entry | undefined>(
    runs.map(([first], index) => [first, days[index]]),
  );
  return entries
    .filter((entry) => entry.kind !== 'day')
    .flatMap((entry) => [dayByFirstRow.get(entry) ?? [], entry].flat());
}
