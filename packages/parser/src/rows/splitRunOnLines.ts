import { hasWord } from '../language/phrases';
import {
  findLeadingTime,
  findTimes,
  hasPreposition,
  isBareNumber,
  type TimeMention,
} from '../language/times';
import type { Line } from '../layout/types';
import { splitWhere } from '../statistics';
import { joinWrappedSeries, splitBeforeTimes } from './unpunctuatedSeries';

const CONJUNCTION = /^(?:,|,? ?(?:&|and)) ?$/;
const CLAUSE_BOUNDARY =
  /(?<=[^\d]|\d(?=, ))(?<!(?:^|[.!] |then )at \S{1,8}(?: [ap]m)?)[,;]\s+(?:and )?(?:then )?|(?<![ap]\.m|^\d{1,3}|\b(?:mrs?|dr|st|sc|no|vs|feat|approx))[.!]\s+|\s(?:[|/•·→>]|->|\/\/|(?:and )?then|followed by)\s/i;
const CONJUNCTION_BEFORE_DIGIT = /(?:[,&]|and) ?\d/;
const CLAUSE_OPENER = /^(?:and |then )+/i;
const BARE_HOUR_FIRST = /^(?:1[0-2]|[1-9]) \p{L}/u;
const INTRODUCTION = /(?<=\D):\s(.*)/;
const FEWEST_CLAUSES = 3;

function isYear({ start, startIndex }: TimeMention): boolean {
  return (
    start?.notation === 'digits' && start.hour === 20 && (startIndex > 0 || start.minute % 5 !== 0)
  );
}

function hasTimedTitle(text: string): boolean {
  const time = findTimes(text).find(
    (candidate) => !(isBareNumber(candidate) || isYear(candidate)) || hasPreposition(candidate),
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
