import { hasWord } from '../language/phrases';
import {
  findLeadingTime,
  findTimes,
  isBareNumber,
  isCertainTime,
  type TimeMention,
} from '../language/times';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import type { Line } from '../layout/types';
import { getPairs, splitWhere } from '../statistics';

const CONJUNCTION = /^(?:,|,? ?(?:&|and)) ?$/;
const TIME_PREPOSITION = /^(?:at|around) /i;
const CLAUSE_BOUNDARY =
  /(?<=[^\d]|\d(?=, ))(?<!(?:^|[.!] |then )at \S{1,8}(?: [ap]m)?)[,;]\s+(?:and )?(?:then )?|(?<![ap]\.m|^\d{1,3}|\b(?:mrs?|dr|st|sc|no|vs|feat|approx))[.!]\s+|\s(?:[|/•·→>]|->|\/\/|(?:and )?then|followed by)\s/i;
const CONJUNCTION_BEFORE_DIGIT = /(?:[,&]|and) ?\d/;
const CLAUSE_OPENER = /^(?:and |then )+/i;
const BARE_HOUR_FIRST = /^(?:1[0-2]|[1-9]) \p{L}/u;
const INTRODUCTION = /(?<=\D):\s(.*)/;
const CAPITALIZED_TITLE = /^:? (?:[-–—] )?\p{Lu}/u;
const SEPARATOR_AT_END = /[,;|/•·→>] ?$/;
const ENDS_WITH_TIME = /\d(?: ?[ap]m)?$/i;
const FEWEST_CLAUSES = 3;
const SHORTEST_UNPUNCTUATED_SERIES = 40;

function isYear({ start, startIndex }: TimeMention): boolean {
  return (
    start?.notation === 'digits' && start.hour === 20 && (startIndex > 0 || start.minute % 5 !== 0)
  );
}

function hasTimedTitle(text: string): boolean {
  const time = findTimes(text).find(
    (candidate) =>
      !(isBareNumber(candidate) || isYear(candidate)) || TIME_PREPOSITION.test(candidate.text),
  );
  return time !== undefined && hasWord(text.replace(time.text, ''));
}

/** Splits "dinner at 6 and speeches at 7", and not "hair and makeup at 9". */
function splitAtConjunction(text: string): string[] {
  const index = text.lastIndexOf(' and ');
  const halves = [text.slice(0, index), text.slice(index + 1)];
  return index > 0 && halves.every(hasTimedTitle) ? halves : [text];
}

/** Splits `text` into clauses with a time each. A clause without one stays with the one before. */
function splitClauses(text: string): string[] {
  const texts = text.split(CLAUSE_BOUNDARY).flatMap(splitAtConjunction);
  const isSeries = texts.filter(hasTimedTitle).length >= FEWEST_CLAUSES;
  const parts = texts.map((part) => ({
    text: part.replace(CLAUSE_OPENER, ''),
    isTimed: hasTimedTitle(part) || (isSeries && BARE_HOUR_FIRST.test(part)),
  }));
  const clauses = splitWhere(parts, (_, next) => next.isTimed).map((group) =>
    group.map((part) => part.text).join('\t'),
  );
  if (parts.filter((part) => part.isTimed).length < 2) return [text];
  // An introduction such as "Plan for Saturday: 2pm vows" is a line of its own.
  const firstIndex = parts[0]?.isTimed ? 0 : 1;
  const [introduction = '', first = ''] = clauses[firstIndex]?.split(INTRODUCTION) ?? [];
  if (hasTimedTitle(first) && !hasTimedTitle(introduction))
    clauses.splice(firstIndex, 1, introduction, first);
  return clauses;
}

/** Returns the index of each time that a title follows with no punctuation between rows. */
function listRowStarts(text: string): number[] {
  if (text.length < SHORTEST_UNPUNCTUATED_SERIES || text.includes('\t')) return [];
  return findTimes(text)
    .filter((time) => isCertainTime(time) && !TIME_PREPOSITION.test(time.text))
    .filter(
      (time) =>
        !SEPARATOR_AT_END.test(text.slice(Math.max(0, time.startIndex - 2), time.startIndex)),
    )
    .filter((time) => CAPITALIZED_TITLE.test(text.slice(time.endIndex, time.endIndex + 5)))
    .map((time) => time.startIndex);
}

/** Joins the lines of a paragraph of rows that was wrapped at arbitrary points. */
function joinWrappedSeries(lines: Line[]): Line[] {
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
function splitBeforeTimes(text: string): string[] {
  const starts = listRowStarts(text);
  if (starts.length <= FEWEST_CLAUSES) return [text];
  return getPairs([0, ...starts, text.length])
    .map(([start, end]) => text.slice(start, end).trim())
    .filter(Boolean);
}

/**
 * Gives each item of a paragraph such as "2pm vows, 3pm drinks, 5pm dinner" a line of its own. In
 * a sheet with one item a line, a second time is a remark, unless every clause starts with a time.
 */
export function splitRunOnLines(sourceLines: Line[]): Line[] {
  const lines = joinWrappedSeries(sourceLines);
  const clausesByLine = lines.map(({ text }) => {
    const rows = splitBeforeTimes(text);
    const hasClauses =
      rows.length === 1 && CLAUSE_BOUNDARY.test(text) && findTimes(text).length > 1;
    return hasClauses ? splitClauses(text) : rows;
  });
  const runOnCount = clausesByLine
    .filter((clauses) => clauses.length > 1)
    .flat()
    .filter(hasTimedTitle).length;
  if (runOnCount < FEWEST_CLAUSES) return lines;
  const singleCount = clausesByLine.filter(
    (clauses) => clauses.length === 1 && clauses.some(hasTimedTitle),
  ).length;
  return lines.flatMap((line, index) => {
    const clauses = clausesByLine[index] ?? [];
    const isSeries = clauses.length >= FEWEST_CLAUSES && clauses.every(findLeadingTime);
    const isSplit = clauses.length > 1 && (isSeries || runOnCount > singleCount * 1.5);
    return isSplit ? clauses.map((text) => ({ ...line, text })) : line;
  });
}

/** Gives "10pm, 10:30 & 11:30pm Shuttle" a line for each of its times. */
export function splitRepeatedItems(lines: Line[]): Line[] {
  return lines.flatMap((line) => {
    const [times = []] = splitWhere(
      CONJUNCTION_BEFORE_DIGIT.test(line.text) ? findTimes(line.text) : [],
      (previous, next) =>
        isBareNumber(next) ||
        !CONJUNCTION.test(line.text.slice(previous.endIndex, next.startIndex)),
    );
    const [first] = times;
    // "2pm,3pm,Vows" has a start and an end, and "1, 2pm" a row number.
    const isEnumeration = /&|and/.test(line.text.slice(0, times.at(-1)?.startIndex));
    if (!first || first.startIndex > 2 || !isEnumeration) return line;
    const title = line.text.slice(times.at(-1)?.endIndex);
    return times.map((time) => ({ ...line, text: time.text + title }));
  });
}
