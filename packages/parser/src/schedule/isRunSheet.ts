import { getShortestInterval } from '../language/clocks';
import { countWords, hasWord } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { COMMERCIAL } from '../language/vocabulary';
import { type Entry, isDraft } from '../rows/types';
import { getMedian, getPairs, getShare } from '../statistics';

const FEWEST_DOUBTFUL_ROWS = 3;
const LONGEST_USUAL_INTERVAL = 5 * 60;
const LONGEST_USUAL_ROW_WORDS = 9;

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

  if (getShare(times, isCertainTime) >= 0.3) {
    if (drafts.length >= FEWEST_DOUBTFUL_ROWS) return true;
    const startWithTime = times.every((time) => time.startIndex === 0);
    return !isCommercial && (startWithTime || (!isProse && looseTexts.length <= drafts.length));
  }
  const clocks = times.flatMap((time) => time.start ?? []);
  const orderedShare = getShare(
    getPairs(clocks),
    ([start, end]) => getShortestInterval(start, end) <= LONGEST_USUAL_INTERVAL,
  );
  const roundShare = getShare(clocks, (clock) => clock.minute % 5 === 0);
  const hasUsualTimes =
    clocks.length >= FEWEST_DOUBTFUL_ROWS && orderedShare >= 0.7 && roundShare >= 0.5;
  return hasUsualTimes && !(isCommercial && (isProse || times.some((time) => time.startIndex > 0)));
}
