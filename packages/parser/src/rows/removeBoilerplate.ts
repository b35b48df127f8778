import { findDay } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, hasDigit, hasWord, trimDecoration } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { findMaximum, getPairs, getShare } from '../statistics';
import type { TimeSplit } from './splitAtTime';

/** One for each line of a list, and null for a line with no time. */
type Splits = (TimeSplit | null)[];

const FEWEST_REPETITIONS = 4;
const LOWEST_REPEATED_SHARE = 0.7;
const LONGEST_BOILERPLATE_WORDS = 3;
const NUMBER = /\d+/g;
const FIRST_FIELD = /^[\s,|·•–—-]*[^\t|·•]*/;
const STARTS_FIELD = /^\s*(?:[-–—:|·•\t]|\p{Lu})/u;

/** Returns the splits that share the most common key, or none unless it is short and usual. */
function findRepeated(splits: Splits, getKey: (split: TimeSplit) => string): Set<TimeSplit> {
  const timed = splits.flatMap((split) => (split && isCertainTime(split.time) ? split : []));
  const groups = new Map<string, TimeSplit[]>();
  for (const split of timed) {
    const key = getKey(split);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(split);
  }
  const [key = '', group = []] = findMaximum([...groups], ([, members]) => members.length) ?? [];
  const isUsual =
    group.length >= Math.max(FEWEST_REPETITIONS, timed.length * LOWEST_REPEATED_SHARE);
  return new Set(
    isUsual && hasWord(key) && countWords(key) <= LONGEST_BOILERPLATE_WORDS ? group : [],
  );
}

function haveLinesBetween(splits: Splits, repeated: Set<TimeSplit>): boolean {
  const pairs = getPairs(splits).filter(([split]) => split && repeated.has(split));
  return getShare(pairs, ([, next]) => !next || !repeated.has(next)) > LOWEST_REPEATED_SHARE;
}

function getPrefix({ before }: TimeSplit): string {
  return before && trimDecoration(before.slice(0, findDay(before)?.startIndex));
}

function getSuffix({ after }: TimeSplit): string {
  return FIRST_FIELD.exec(after)?.[0] ?? '';
}

/** Removes the "Stop 3" before each time, or the "Scheduled" when titles have their own lines. */
function removePrefixes(splits: Splits): Splits {
  const repeated = findRepeated(splits, (split) => getPrefix(split).replace(NUMBER, '1'));
  const hasOtherTitles =
    getShare([...repeated], ({ after }) => hasWord(after) && STARTS_FIELD.test(after)) > 0.7 ||
    (haveLinesBetween(splits, repeated) && ![...repeated].map(getPrefix).some(hasDigit));
  if (!hasOtherTitles) return splits;
  return splits.map((split) =>
    split && repeated.has(split)
      ? {
          ...split,
          before: '',
          day: split.day ?? findDay(split.before),
          boilerplate: getPrefix(split),
        }
      : split,
  );
}

/** Removes the "Book now" after each time. */
function removeSuffixes(splits: Splits): Splits {
  const repeated = findRepeated(splits, (split) =>
    split.before || parseLabelledValue(split.after) ? '' : getSuffix(split),
  );
  const hasOtherTitles =
    getShare([...repeated], (split) => hasWord(split.after.slice(getSuffix(split).length))) > 0.7 ||
    haveLinesBetween(splits, repeated);
  if (!hasOtherTitles) return splits;
  return splits.map((split) =>
    split && repeated.has(split)
      ? {
          ...split,
          after: split.after.slice(getSuffix(split).length),
          boilerplate: trimDecoration(`${split.boilerplate} ${trimDecoration(getSuffix(split))}`),
        }
      : split,
  );
}

/** Titles differ from row to row. Sets aside the text beside the time that does not. */
export function removeBoilerplate(splits: Splits): Splits {
  return removeSuffixes(removePrefixes(splits));
}
