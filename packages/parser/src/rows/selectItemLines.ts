import { type Clock, getShortestInterval } from '../language/clocks';
import { countWords, getBullet, startsInLowerCase } from '../language/phrases';
import { isBareNumber, isCertainTime } from '../language/times';
import { findMaximum, getMedian, getShare } from '../statistics';
import { isAlmanacLine, type ListLine, type TimedText } from './listLines';

/** Where most rows of a sheet have their time. A `trailing` sheet includes times inside titles. */
export type ListStyle = 'leading' | 'trailing' | 'alone';

const LONGEST_STRAY_ITEM_WORDS = 9;
const LONGEST_SENTENCE_ITEM_WORDS = 22;
const REMARK =
  /^\W*(?:\(|please\b|note\b|nb\b|ps\b|remember\b|if\b)|\b(?:must|should|no later than|by \d)/i;

function getStyle({ position }: TimedText): ListStyle {
  return position === 'inline' ? 'trailing' : position;
}

/** `tableRowCount` rows of tables count as lines that start with a time. */
export function detectListStyle(lines: ListLine[], tableRowCount: number): ListStyle {
  const timedTexts = lines.flatMap(({ timed }) =>
    timed?.time.start && !isBareNumber(timed.time) ? timed : [],
  );
  function getWeight(style: ListStyle): number {
    const count = timedTexts.filter((timed) => getStyle(timed) === style).length;
    // Notes and headers mention times too, but seldom start with one.
    if (style === 'trailing') return count / 2;
    return style === 'leading' ? count + tableRowCount * 2 : count;
  }
  return findMaximum<ListStyle>(['leading', 'alone', 'trailing'], getWeight) ?? 'leading';
}

function isBetween(clock: Clock, before: Clock | undefined, after: Clock | undefined): boolean {
  if (before && after) {
    const interval = getShortestInterval(before, clock) + getShortestInterval(clock, after);
    return interval <= getShortestInterval(before, after);
  }
  const [start, end] = [before ?? clock, after ?? clock];
  return start !== end && getShortestInterval(start, end) <= 4 * 60;
}

function getMarker(line: ListLine): string {
  return getBullet(line.text).replace(/\d+/, '1');
}

function isAligned(line: ListLine, sibling: ListLine): boolean {
  const hasSameIndent = line.left - sibling.left < line.size * 0.9;
  return hasSameIndent && getMarker(line) === getMarker(sibling) && line.style === sibling.style;
}

/** The lines whose time has the sheet's usual position and a notation that can be trusted. */
function selectRegularLines(lines: ListLine[], style: ListStyle): ListLine[] {
  const candidates = lines.filter(({ timed }) => {
    if (!timed || isBareNumber(timed.time)) return false;
    if (style === 'trailing') return countWords(timed.rest) <= LONGEST_SENTENCE_ITEM_WORDS;
    return timed.position === 'leading' || timed.position === 'alone';
  });
  const digitsShare = getShare(candidates, ({ timed }) => timed?.time.start?.notation === 'digits');
  const dotShare = getShare(candidates, ({ timed }) => timed?.time.start?.notation === 'dot');
  const regular = candidates.filter(({ timed }) => {
    if (!timed?.time.start) return timed?.position !== 'inline';
    if (isCertainTime(timed.time)) return true;
    if (timed.time.start.notation === 'digits')
      return digitsShare >= 0.4 && timed.position !== 'inline';
    return timed.position === 'leading' || dotShare >= 0.2;
  });
  if (style !== 'trailing') return regular;

  const usualLeft = getMedian(regular.map((line) => line.left));
  const typical = regular.find((line) => line.left === usualLeft);
  const isLeftAligned =
    getShare(regular, (line) => Math.abs(line.left - usualLeft) < line.size) > 0.6;
  return regular.filter((line, index) => {
    const isSubordinate = typical && isLeftAligned && line.left - typical.left >= line.size * 0.9;
    const isRemark =
      line.timed?.position !== 'leading' &&
      REMARK.test(line.text) &&
      regular.length > 3 &&
      (line.timed?.position === 'inline' || countWords(line.text) > 6);
    const isHeaderFact =
      isAlmanacLine(line) && !isBetweenNeighbors(line, regular[index - 1], regular[index + 1]);
    return !isSubordinate && !isRemark && !isHeaderFact;
  });
}

function isBetweenNeighbors(line: ListLine, before?: ListLine, after?: ListLine): boolean {
  const clock = line.timed?.time.start;
  return (
    !clock ||
    isBetween(clock, before?.timed?.time.start ?? undefined, after?.timed?.time.start ?? undefined)
  );
}

/** A line such as "Cut the cake at 9pm" or "6 dinner" is an item when it sits among them as one. */
function isStrayItem(
  line: ListLine,
  previous: ListLine | undefined,
  before?: ListLine,
  after?: ListLine,
): boolean {
  const sibling = before ?? after;
  const { timed } = line;
  if (!timed || !sibling || !isAligned(line, sibling) || sibling.timed?.position === 'alone')
    return false;
  if (countWords(timed.rest) > LONGEST_STRAY_ITEM_WORDS || REMARK.test(line.text)) return false;
  if (timed.time.start?.notation === 'digits' && timed.position !== 'leading') return false;
  if (isAlmanacLine(line) && !(before && after)) return false;
  const isWrapped = startsInLowerCase(line.text) && !startsInLowerCase(sibling.timed?.rest ?? '');
  const neighbor = before ? previous : after;
  const isAdjacent = Math.abs(line.middle - (neighbor?.middle ?? Infinity)) < line.size * 1.9;
  return (
    !isWrapped &&
    (Boolean(before && after) || isAdjacent) &&
    isBetweenNeighbors(line, before, after)
  );
}

/** Returns the lines that start an item, as opposed to those that only mention a time. */
export function selectItemLines(lines: ListLine[], style: ListStyle): Set<ListLine> {
  const regularLines = selectRegularLines(lines, style);
  const itemLines = new Set(regularLines);
  const firstIndex = lines.findIndex((line) => itemLines.has(line));
  const lastIndex = lines.findLastIndex((line) => itemLines.has(line));
  // Where unindented notes are common, a line with a time inside it is one of them.
  const plainNoteCount = lines.slice(firstIndex, lastIndex).filter((line, index, body) => {
    const previous = body[index - 1];
    return (
      !line.timed &&
      previous &&
      itemLines.has(previous) &&
      isAligned(line, previous) &&
      line.middle - previous.middle < line.size * 1.9
    );
  }).length;
  const hasPlainNotes = plainNoteCount >= Math.max(2, regularLines.length / 5);

  let nextRegularIndex = 0;
  for (const [index, line] of lines.entries()) {
    if (line === regularLines[nextRegularIndex]) {
      nextRegularIndex += 1;
    } else if (!hasPlainNotes || line.timed?.position === 'leading') {
      const [before, after] = [regularLines[nextRegularIndex - 1], regularLines[nextRegularIndex]];
      if (isStrayItem(line, lines[index - 1], before, after)) itemLines.add(line);
    }
  }
  return itemLines;
}
