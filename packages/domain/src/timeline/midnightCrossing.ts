import { addDays, parseClockTime } from '../time';
import type { TypedTimes } from './typedTimes';

const EVENING_START_MINUTE = 18 * 60;
/** Earlier than the event day's 05:00, because hair and make-up can begin at 04:00. */
const NIGHT_END_MINUTE = 4 * 60;

/** Returns 1 from the evening to the night, −1 from the night to the evening, else 0. */
export function countMidnightCrossings(fromTime: string, toTime: string): number {
  const [fromMinute, toMinute] = [parseClockTime(fromTime), parseClockTime(toTime)];
  if (fromMinute >= EVENING_START_MINUTE && toMinute < NIGHT_END_MINUTE) return 1;
  return fromMinute < NIGHT_END_MINUTE && toMinute >= EVENING_START_MINUTE ? -1 : 0;
}

/**
 * Returns the date for a newly picked `startTime`, so that 23:45 changed to 00:15 is on the next day.
 * `initial` is what the editor opened with. A date that the user has chosen since then is kept, and
 * no crossing leads to a date before `jobStartDate`.
 */
export function getPickedStartDate(
  current: Pick<TypedTimes, 'date' | 'startTime'>,
  startTime: string,
  initial: { date: string; startTime: string },
  jobStartDate: string,
): string {
  function inferDate(clockTime: string): string {
    const date = addDays(initial.date, countMidnightCrossings(initial.startTime, clockTime));
    return date < jobStartDate ? initial.date : date;
  }
  const isDateChosen = current.date !== inferDate(current.startTime ?? initial.startTime);
  return isDateChosen ? current.date : inferDate(startTime);
}
