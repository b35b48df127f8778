import type { RowWarning } from '@cuelight/domain';
import {
  areDescending,
  getForwardMinutes,
  listReadings,
  MINUTES_PER_DAY,
} from '../language/clocks';
import { MORNING_AFTER } from '../language/vocabulary';
import type { Draft } from '../rows/types';
import type { DaySection } from './resolveDays';
import { resolveMeridiems } from './resolveMeridiems';

/** Times are minutes after the midnight that starts the section's day, so they can exceed a day. */
export interface ScheduledRow {
  draft: Draft;
  dayOffset: number;
  start: number | null;
  end: number | null;
  warnings: RowWarning[];
}

const HOUR = 60;
const DAWN = 6 * HOUR;
const LATE_AFTERNOON = 15 * HOUR;
const EVENING = 18 * HOUR;
const LONGEST_OVERNIGHT_GAP = 8 * HOUR;

/** Places a time of day on the day of `previous`, the day after it or back on the first day. */
function placeAfter(previous: number, minutes: number, draft: Draft, startsTrack: boolean): number {
  const previousMinutes = previous % MINUTES_PER_DAY;
  const midnight = previous - previousMinutes;
  if (minutes >= previousMinutes) {
    const isBackBeforeMidnight = previousMinutes < DAWN && minutes >= EVENING;
    const restartsDay = startsTrack && minutes >= DAWN && !MORNING_AFTER.test(draft.title);
    const returns =
      midnight > 0 && (isBackBeforeMidnight || (restartsDay && previousMinutes < DAWN));
    return midnight + minutes - (returns ? MINUTES_PER_DAY : 0);
  }
  const isNight =
    (minutes < DAWN - (startsTrack ? HOUR : 0) && previousMinutes >= LATE_AFTERNOON) ||
    (minutes < 3 * HOUR && previousMinutes >= DAWN);
  const isOvernight =
    !startsTrack && getForwardMinutes(previousMinutes, minutes) <= LONGEST_OVERNIGHT_GAP;
  const isMorningAfter =
    !startsTrack &&
    previousMinutes >= EVENING + 3 * HOUR &&
    minutes <= 12 * HOUR &&
    MORNING_AFTER.test(draft.title);
  return midnight + minutes + (isNight || isOvernight || isMorningAfter ? MINUTES_PER_DAY : 0);
}

function getEnd(draft: Draft, start: number, is24Hour: boolean): number | null {
  const clock = draft.time?.end;
  if (!clock) return draft.durationMinutes ? start + draft.durationMinutes : null;
  const readings =
    is24Hour && clock.hasLeadingZero && !clock.meridiem
      ? listReadings(clock).slice(0, 1)
      : listReadings(clock);
  const length = Math.min(
    ...readings.map((end) => getForwardMinutes(start % MINUTES_PER_DAY, end)),
  );
  return length > 0 ? start + length : null;
}

function warnAboutOrder(previous: number, start: number, startsTrack: boolean): RowWarning[] {
  const isNextMorning = start % MINUTES_PER_DAY >= DAWN && start % MINUTES_PER_DAY < 13 * HOUR;
  const crossesMidnight =
    Math.floor(start / MINUTES_PER_DAY) > Math.floor(previous / MINUTES_PER_DAY);
  const followsNight =
    previous >= MINUTES_PER_DAY && previous % MINUTES_PER_DAY < DAWN && start - previous > 4 * HOUR;
  if (isNextMorning && (crossesMidnight || followsNight)) {
    return [{ code: 'ambiguousDay', message: 'Placed on the next day. Is that right?' }];
  }
  if (start >= previous) {
    return start - previous >= 11 * HOUR
      ? [{ code: 'outOfOrder', message: 'Much later than the row above. Check the time.' }]
      : [];
  }
  if (previous >= EVENING + 3 * HOUR && isNextMorning) {
    return [{ code: 'ambiguousDay', message: 'Kept on the same day. Is it the next morning?' }];
  }
  return startsTrack ? [] : [{ code: 'outOfOrder', message: 'Earlier than the row above' }];
}

function followRow(draft: Draft, above: ScheduledRow & { start: number }): [number, RowWarning] {
  const runsBackToBack =
    above.end !== null && above.draft.durationMinutes !== null && draft.durationMinutes !== null;
  return runsBackToBack
    ? [
        above.end ?? above.start,
        { code: 'missingTime', message: 'No time given. Starts when the row above ends?' },
      ]
    : [above.start, { code: 'missingTime', message: 'No time given. Same as the row above?' }];
}

/** Gives the rows under one day heading their times, carrying those after midnight over. */
export function scheduleDay(section: DaySection, is24Hour: boolean): ScheduledRow[] {
  // A line-up may list the headliner first.
  const isReversed =
    section.trackStarts.size === 0 &&
    areDescending(section.drafts.flatMap(({ time }) => time?.start ?? []));
  const drafts = isReversed ? section.drafts.toReversed() : section.drafts;
  const minutesByDraft = resolveMeridiems(drafts, section.trackStarts, is24Hour);
  let above: (ScheduledRow & { start: number }) | null = null;
  let startsTrack = false;
  return drafts.map((draft) => {
    startsTrack ||= section.trackStarts.has(draft);
    const minutes = minutesByDraft.get(draft);
    const warnings: RowWarning[] = [];
    let start = minutes ?? null;
    if (above && minutes !== undefined) {
      start = placeAfter(above.start, minutes, draft, startsTrack);
      warnings.push(...warnAboutOrder(above.start, start, startsTrack));
    } else if (above && draft.followsPrevious && !startsTrack) {
      const [inherited, warning] = followRow(draft, above);
      start = inherited;
      warnings.push(warning);
    }
    if (start === null) return { draft, dayOffset: section.dayOffset, start, end: null, warnings };

    const dayOffset = section.dayOffset + Math.floor(start / MINUTES_PER_DAY);
    const sharesEnd = draft.followsPrevious && start === above?.start && above.draft.time?.end;
    const end = getEnd(draft, start, is24Hour) ?? (sharesEnd ? (above?.end ?? null) : null);
    above = { draft, dayOffset, start, end, warnings };
    startsTrack = false;
    return above;
  });
}
