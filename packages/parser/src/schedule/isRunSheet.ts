import { type Clock, listIntervals, MINUTES_PER_DAY } from '../language/clocks';
import { countWords, hasWord } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { COMMERCIAL } from '../language/vocabulary';
import { type Entry, isDraft } from '../rows/types';
import { getMedian, getShare, getSum } from '../statistics';

const FEWEST_DOUBTFUL_ROWS = 3;
const LONGEST_USUAL_INTERVAL = 5 * 60;
const LONGEST_USUAL_ROW_WORDS = 9;

function getOrderedShare(clocks: Clock[]): number {
  return getShare(listIntervals(clocks), (minutes) => minutes <= LONGEST_USUAL_INTERVAL);
}

function getRoundShare(clocks: Clock[]): number {
  return getShare(clocks, (clock) => clock.minute % 5 === 0);
}

/**
 * Planned times are round or in order. The times of a log and the lengths of songs are neither, and
 * the chapters of a recording start at 0:00.
 */
function arePlannedTimes(clocks: Clock[]): boolean {
  if (getRoundShare(clocks) >= 0.65) return true;
  const [first] = clocks;
  const startsAtZero = first?.notation === 'colon' && first.hour === 0 && first.minute === 0;
  const ascendsInOneDay =
    clocks.every(({ meridiem }) => meridiem !== null) &&
    getSum(listIntervals(clocks)) < MINUTES_PER_DAY;
  return !startsAtZero && (ascendsInOneDay || getOrderedShare(clocks) >= 0.7);
}

/** Numbers such as 2.30 and 1430 are times when they are round, and in order or clearly no prices. */
function areUsualTimes(clocks: Clock[], entries: Entry[]): boolean {
  const hasPaddedHour = clocks.some(({ hasLeadingZero }) => hasLeadingZero);
  const hasSeveralDays = entries.filter((entry) => entry.kind === 'day').length > 1;
  return (
    clocks.length >= FEWEST_DOUBTFUL_ROWS &&
    getRoundShare(clocks) >= 0.5 &&
    (getOrderedShare(clocks) >= 0.7 || hasPaddedHour || hasSeveralDays)
  );
}

/** Tells a schedule from prices, clause numbers and prose that mentions a time or two. */
export function isRunSheet(entries: Entry[]): boolean {
  const drafts = entries
    .filter(isDraft)
    .filter((draft) => draft.time?.start && hasWord(draft.title));
  const times = drafts.flatMap((draft) => draft.time ?? []);
  const looseTexts = entries.flatMap((entry) => (isDraft(entry) ? [] : entry.text));
  const isCommercial = looseTexts.some((text) => COMMERCIAL.test(text));
  const isProse =
    getMedian(drafts.map((draft) => countWords(draft.sourceLines[0] ?? ''))) >
    LONGEST_USUAL_ROW_WORDS;
  const clocks = times.flatMap((time) => time.start ?? []);
  const startWithTime = times.every((time) => time.startIndex === 0);

  if (getShare(times, isCertainTime) < 0.3) {
    return areUsualTimes(clocks, entries) && !(isCommercial && (isProse || !startWithTime));
  }
  if (drafts.length >= FEWEST_DOUBTFUL_ROWS) return arePlannedTimes(clocks);
  return !isCommercial && (startWithTime || (!isProse && looseTexts.length <= drafts.length));
}
