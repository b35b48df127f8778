import { addDays, parseClockTime } from '../time';
import type { TypedTimes } from './typedTimes';

const EVENING_START_MINUTE = 18 * 60;
/** Earlier than the event day's 05:00, because hair and make-up can begin at 04:00. */
const NIGHT_END_MINUTE = 4 * 60;

/** What a start is changed from. The other times are those of the item before it on its date. */
interface InitialStart {
  startTime: string | null;
  previousTime?: string;
  /** Only if that item ends on the next date. */
  previousOvernightEndTime?: string;
}

function crossesMidnight(fromTime: string, toTime: string): boolean {
  return (
    parseClockTime(fromTime) >= EVENING_START_MINUTE && parseClockTime(toTime) < NIGHT_END_MINUTE
  );
}

function followsOvernightEnd(endTime: string, pickedTime: string): boolean {
  return pickedTime === endTime || parseClockTime(pickedTime) < NIGHT_END_MINUTE;
}

/** Returns 1 from the evening to the night, and −1 for a timed item from the night to the evening. */
export function countMidnightCrossings(
  { startTime, previousTime, previousOvernightEndTime }: InitialStart,
  pickedTime: string,
): number {
  if (startTime === null && previousOvernightEndTime !== undefined) {
    return followsOvernightEnd(previousOvernightEndTime, pickedTime) ? 1 : 0;
  }
  if (startTime === null) return previousTime && crossesMidnight(previousTime, pickedTime) ? 1 : 0;
  if (crossesMidnight(startTime, pickedTime)) return 1;
  return crossesMidnight(pickedTime, startTime) ? -1 : 0;
}

/**
 * Returns the date for `pickedTime`, so that 23:45 changed to 00:15 is on the next day. `initial` is
 * what the editor opened with. A date that the user has chosen since then is kept, and no crossing
 * leads to a date before `jobStartDate`.
 */
export function getPickedStartDate(
  current: Pick<TypedTimes, 'date' | 'startTime'>,
  pickedTime: string,
  initial: InitialStart & { date: string },
  jobStartDate: string,
): string {
  function inferDate(clockTime: string | null): string {
    if (clockTime === null) return initial.date;
    const date = addDays(initial.date, countMidnightCrossings(initial, clockTime));
    return date < jobStartDate ? initial.date : date;
  }
  const isDateChosen = current.date !== inferDate(current.startTime);
  return isDateChosen ? current.date : inferDate(pickedTime);
}
