import { type Clock, getShortestInterval } from '../language/clocks';
import { countWords, hasWord } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { COMMERCIAL } from '../language/vocabulary';
import { type Entry, isDraft } from '../rows/types';
import { getMedian, getPairs, getShare } from '../statistics';

const FEWEST_DOUBTFUL_ROWS = 3;
const LONGEST_USUAL_INTERVAL = 5 * 60;
const LONGEST_USUAL_ROW_WORDS = 9;

function getOrderedShare(clocks: Clock[]): number {
  return getShare(
    getPairs(clocks),
    ([start, end]) => getShortestInterval(start, end) <= LONGEST_USUAL_INTERVAL,
  );
}

function getRoundShare(clocks: Clock[]): number {
  return getShare(clocks, (clock) => clock.minute % 5 === 0);
}

/** Minutes and seconds are seldom round. Song lengths are in no order, and chapters start at 0:00. */
function areMinutesAndSeconds(clocks: Clock[]): boolean {
  if (getRoundShare(clocks) >= 0.5 || clocks.some(({ notation }) => notation !== 'colon'))
    return false;
  const startsAtZero = clocks[0]?.hour === 0 && clocks[0].minute === 0;
  return startsAtZero || (getOrderedShare(clocks) < 0.7 && clocks.every(({ hour }) => hour < 10));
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
  if (drafts.length >= FEWEST_DOUBTFUL_ROWS) return !areMinutesAndSeconds(clocks);
  return !isCommercial && (startWithTime || (!isProse && looseTexts.length <= drafts.length));
}
