import { areDescending, type Clock, listIntervals, MINUTES_PER_DAY } from '../language/clocks';
import { countWords, hasWord } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { COMMERCIAL } from '../language/vocabulary';
import { type Entry, isDraft } from '../rows/types';
import { getMedian, getShare, getSum } from '../statistics';

const FEWEST_DOUBTFUL_ROWS = 3;
const MOST_TIMES_IN_LETTER = 4;
const LONGEST_USUAL_INTERVAL = 5 * 60;
const LONGEST_USUAL_ROW_WORDS = 9;

function getOrderedShare(clocks: Clock[]): number {
  return getShare(listIntervals(clocks), (minutes) => minutes <= LONGEST_USUAL_INTERVAL);
}

function getRoundShare(clocks: Clock[]): number {
  return getShare(clocks, (clock) => clock.minute % 5 === 0);
}

/** Song lengths are short and in no order, and the chapters of a recording start at 0:00. */
function areMinutesAndSeconds(clocks: Clock[]): boolean {
  if (clocks.some(({ notation }) => notation !== 'colon')) return false;
  const startsAtZero = clocks[0]?.hour === 0 && clocks[0].minute === 0;
  return (
    (startsAtZero && getRoundShare(clocks) < 0.5) ||
    (getOrderedShare(clocks) < 0.6 && clocks.every(({ hour }) => hour < 8))
  );
}

/** Planned times are in order, or else round and in rows, which those of a log or a letter are not. */
function arePlannedTimes(clocks: Clock[], isProse: boolean): boolean {
  const ascendsInOneDay =
    clocks.every(({ meridiem }) => meridiem !== null) &&
    getSum(listIntervals(clocks)) < MINUTES_PER_DAY;
  if (ascendsInOneDay || getOrderedShare(clocks) >= 0.7) return true;
  const isShortLetter = isProse && clocks.length <= MOST_TIMES_IN_LETTER;
  return getRoundShare(clocks) >= (areDescending(clocks) ? 0.9 : 0.65) && !isShortLetter;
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
  // Opening hours are times with no titles.
  if (drafts.length < entries.filter(isDraft).length * 0.3) return false;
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
  if (drafts.length >= FEWEST_DOUBTFUL_ROWS)
    return arePlannedTimes(clocks, isProse) && !areMinutesAndSeconds(clocks);
  return !isCommercial && (startWithTime || (!isProse && looseTexts.length <= drafts.length));
}
