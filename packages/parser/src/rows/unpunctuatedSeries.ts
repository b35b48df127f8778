import { findTimes, hasPreposition, isCertainTime } from '../language/times';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import type { Line } from '../layout/types';
import { getPairs, splitWhere } from '../statistics';

const CAPITALIZED_TITLE = /^:? (?:[-–—] )?\p{Lu}/u;
const SEPARATOR_AT_END = /[,;|/•·→>] ?$/;
const ENDS_WITH_TIME = /\d(?: ?[ap]m)?$/i;
const FEWEST_ROWS = 4;
const SHORTEST_UNPUNCTUATED_SERIES = 40;

/** Returns the index of each time that a title follows with no punctuation between rows. */
function listRowStarts(text: string): number[] {
  if (text.length < SHORTEST_UNPUNCTUATED_SERIES || text.includes('\t')) return [];
  return findTimes(text)
    .filter((time) => isCertainTime(time) && !hasPreposition(time))
    .filter(
      (time) =>
        !SEPARATOR_AT_END.test(text.slice(Math.max(0, time.startIndex - 2), time.startIndex)),
    )
    .filter((time) => CAPITALIZED_TITLE.test(text.slice(time.endIndex, time.endIndex + 5)))
    .map((time) => time.startIndex);
}

/** Joins the lines of a paragraph of rows that was wrapped at arbitrary points. */
export function joinWrappedSeries(lines: Line[]): Line[] {
  const startCounts = new Map(lines.map((line) => [line, listRowStarts(line.text).length]));
  const groups = splitWhere(lines, (previous, next) => {
    const [count, nextCount] = [startCounts.get(previous) ?? 0, startCounts.get(next) ?? 0];
    const continues =
      count > 1 ? nextCount > 0 || ENDS_WITH_TIME.test(previous.text) : count > 0 && nextCount > 1;
    return !continues || getLineGap(previous, next) >= PARAGRAPH_GAP;
  });
  return groups.flatMap((group) => {
    const [first] = group;
    const isSeries = group.filter((line) => (startCounts.get(line) ?? 0) > 1).length > 1;
    return first && isSeries ? { ...first, text: group.map(({ text }) => text).join(' ') } : group;
  });
}

/** Splits "2pm Vows 3pm Drinks 6pm Dinner 8pm Band", whose line breaks a copy has lost. */
export function splitBeforeTimes(text: string): string[] {
  const starts = listRowStarts(text);
  if (starts.length < FEWEST_ROWS) return [text];
  return getPairs([0, ...starts, text.length])
    .map(([start, end]) => text.slice(start, end).trim())
    .filter(Boolean);
}
