import { getForwardMinutes, listReadings, MINUTES_PER_DAY, NOON } from '../language/clocks';
import { EVENING, MORNING } from '../language/vocabulary';
import type { Draft } from '../rows/types';
import { findMaximum } from '../statistics';

/** The cheapest reading of the rows so far that ends with `minutes` for `draft`. */
interface Path {
  draft: Draft;
  minutes: number;
  cost: number;
  previous: Path | undefined;
}

// Costs are in hours of waiting between rows: a reading that packs the day tighter is likelier.
const OUT_OF_ORDER_COST = 4;
const TRACK_RESTART_COST = 3.5;
const MIXED_NOTATION_COST = 5;
const PADDED_AFTERNOON_COST = 0.5;
const PADDED_FIRST_AFTERNOON_COST = 3;
const IMPLAUSIBLE_COST = 40;
const CONTRADICTED_TITLE_COST = 3;
const LONGEST_USUAL_RANGE = 9 * 60;

function getHourCost(minutes: number): number {
  return minutes < 7 * 60 ? 1 : 0;
}

/** Few events start before dawn or late at night, but a sheet that starts with 04:30 means it. */
function getFirstHourCost({ time }: Draft, minutes: number): number {
  const hour = minutes / 60;
  const isPadded = Boolean(time?.start?.hasLeadingZero) && (time?.start?.hour ?? 0) >= 4;
  if (hour < 7) return hour < 5 && !isPadded ? 8 : 1.5;
  if (hour > 12 && isPadded) return PADDED_FIRST_AFTERNOON_COST;
  return hour >= 19 ? (hour - 18) / 2 : 0;
}

function getReadingCost(draft: Draft, minutes: number, is24Hour: boolean): number {
  const { start, end } = draft.time ?? {};
  if (!start) return 0;
  let cost = 0;
  const isLiteral = minutes === start.hour * 60 + start.minute;
  // A 24-hour sheet may slip into the 12-hour clock for "2:30", but not for "02:30".
  if (!isLiteral && is24Hour && start.hasLeadingZero) return IMPLAUSIBLE_COST;
  if (!isLiteral && is24Hour)
    cost += start.hour >= 10 ? 3 * MIXED_NOTATION_COST : MIXED_NOTATION_COST;
  if (!isLiteral && start.hasLeadingZero) cost += PADDED_AFTERNOON_COST;
  if (
    end?.meridiem &&
    listReadings(end).every((to) => getForwardMinutes(minutes, to) > LONGEST_USUAL_RANGE)
  ) {
    cost += IMPLAUSIBLE_COST;
  }
  if ((minutes < NOON ? EVENING : MORNING).test(draft.title) && minutes >= 3 * 60) {
    cost += CONTRADICTED_TITLE_COST;
  }
  return cost;
}

function getStepCost(from: number, to: number, startsTrack: boolean): number {
  const forward = getForwardMinutes(from, to);
  const backward = MINUTES_PER_DAY - forward;
  if (startsTrack && to < from) return Math.min(forward / 60, TRACK_RESTART_COST);
  return Math.min(forward / 60, OUT_OF_ORDER_COST + backward / 60);
}

/** Returns the start of each timed row of one day, in minutes after midnight (Viterbi search). */
export function resolveMeridiems(
  drafts: Draft[],
  trackStarts: Set<Draft>,
  is24Hour: boolean,
): Map<Draft, number> {
  let paths: Path[] = [];
  for (const draft of drafts) {
    if (!draft.time?.start) continue;
    const earlierPaths = paths;
    paths = listReadings(draft.time.start).map((minutes) => {
      function getCostVia(path: Path): number {
        return path.cost + getStepCost(path.minutes, minutes, trackStarts.has(draft));
      }
      const previous = findMaximum(earlierPaths, (path) => -getCostVia(path));
      const cost =
        (previous ? getHourCost(minutes) : getFirstHourCost(draft, minutes)) +
        getReadingCost(draft, minutes, is24Hour);
      return { draft, minutes, previous, cost: cost + (previous ? getCostVia(previous) : 0) };
    });
  }
  const starts = new Map<Draft, number>();
  for (let path = findMaximum(paths, ({ cost }) => -cost); path; path = path.previous) {
    starts.set(path.draft, path.minutes);
  }
  return starts;
}
