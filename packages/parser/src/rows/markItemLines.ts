import { getShortestInterval } from '../language/clocks';
import { findDay } from '../language/days';
import { countWords, getBullet, hasDigit, startsInLowerCase } from '../language/phrases';
import { isBareNumber, isCertainTime } from '../language/times';
import { ALMANAC, BOOKED_HOURS } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { findMaximum, getMedian, getPairs, getShare } from '../statistics';
import { findNestedLines, fitsBetween } from './lineOrder';
import type { ListLine } from './listLines';

/** Where most rows of a sheet have their time. A `trailing` sheet includes times inside titles. */
export type ListStyle = 'leading' | 'trailing' | 'alone';

const FIELD_SEPARATOR = /[\t/|]/;
const FULL_STOP = /(?<![ap]\.m)\.\W?$/i;
const LONGEST_STRAY_ITEM_WORDS = 9;
const LONGEST_SENTENCE_ITEM_WORDS = 22;
const REMARK =
  /^\W*(?:\(|please\b|note\b|nb\b|ps\b|remember\b|if\b)|\b(?:must|should|no later than|by \d)/i;

/** `tableRowCount` rows of tables count as lines that start with a time. */
export function detectListStyle(lines: ListLine[], tableRowCount: number): ListStyle {
  const positions = lines.flatMap(({ timed }) =>
    timed?.time.start && !isBareNumber(timed.time) ? timed.position : [],
  );
  function count(...counted: string[]): number {
    return positions.filter((position) => counted.includes(position)).length;
  }
  const timeCellCount = lines.filter(
    ({ timed, spans }) =>
      timed?.position === 'trailing' && spans.length === 2 && spans[1]?.text === timed.time.text,
  ).length;
  const weights = {
    leading: count('leading') + tableRowCount * 2,
    alone: count('alone'),
    // Notes and headers mention times too, but seldom start with one or set it apart.
    trailing: count('trailing', 'inline') / 2 + timeCellCount * 0.8,
  };
  return (
    findMaximum<ListStyle>(['leading', 'alone', 'trailing'], (style) => weights[style]) ?? 'leading'
  );
}

function isSibling(line: ListLine, item: ListLine): boolean {
  const [marker, itemMarker] = [line, item].map(({ text }) => getBullet(text).replace(/\d+/, '1'));
  return (
    Math.abs(line.left - item.left) < line.size * 0.9 &&
    marker === itemMarker &&
    line.style === item.style
  );
}

function isAlmanacLine({ timed }: ListLine): boolean {
  return ALMANAC.test(timed?.rest.split(FIELD_SEPARATOR)[0] ?? '');
}

/** True for a line that gives the sunrise, the weather or the booked hours. */
function isFactLine(line: ListLine): boolean {
  return isAlmanacLine(line) || BOOKED_HOURS.test(line.timed?.rest.split(FIELD_SEPARATOR)[0] ?? '');
}

/** A time such as 1430 or 2.30 needs others like it, or a place at the start of its line. */
function keepTrustedNotations(lines: ListLine[]): ListLine[] {
  const digitsShare = getShare(lines, ({ timed }) => timed?.time.start?.notation === 'digits');
  const dotShare = getShare(lines, ({ timed }) => timed?.time.start?.notation === 'dot');
  return lines.filter(({ timed }) => {
    if (!timed?.time.start) return timed?.position !== 'inline';
    if (isCertainTime(timed.time)) return true;
    if (timed.time.start.notation === 'digits')
      return digitsShare >= 0.6 && timed.position !== 'inline';
    return timed.position === 'leading' || dotShare >= 0.2;
  });
}

function selectTrailingLines(timedLines: ListLine[]): ListLine[] {
  const isProse = getShare(timedLines, ({ timed }) => timed?.position === 'inline') > 0.25;
  const lines = keepTrustedNotations(
    timedLines.filter(
      ({ text, timed }) =>
        countWords(text) <= LONGEST_SENTENCE_ITEM_WORDS &&
        (isProse || timed?.position !== 'inline'),
    ),
  );
  const usualLeft = getMedian(lines.map((line) => line.left));
  const isLeftAligned =
    getShare(lines, (line) => Math.abs(line.left - usualLeft) < line.size / 4) > 0.6;
  const firstRowIndex = lines.findIndex((line) => !isFactLine(line));
  const hasHeaderParagraph =
    getLineGap(lines[firstRowIndex - 1], lines[firstRowIndex]) >=
    Math.max(PARAGRAPH_GAP, getLineGap(lines[firstRowIndex], lines[firstRowIndex + 1]) * 1.3);
  return lines.filter((line, index) => {
    if (hasHeaderParagraph && index < firstRowIndex) return false;
    const isIndented = isLeftAligned && line.left - usualLeft >= line.size * 0.9;
    const isRemark =
      line.timed?.position !== 'leading' && REMARK.test(line.text) && countWords(line.text) > 5;
    const isPreamble = index === 0 && !isProse && countWords(line.text) > LONGEST_STRAY_ITEM_WORDS;
    const isHeaderFact =
      (isAlmanacLine(line) || isPreamble) && !fitsBetween(line, lines[index - 1], lines[index + 1]);
    return !isIndented && !isRemark && !isHeaderFact;
  });
}

/** "10 Hair, 12 Photos, 2 Vows" is a schedule. Consecutive numbers are a numbered list. */
function selectBareHours(lines: ListLine[]): ListLine[] {
  const numbered = lines.filter(({ timed }) => timed?.position === 'leading');
  const hours = numbered.map(({ timed }) => timed?.time.start?.hour ?? 0);
  const isNumberedList = getShare(getPairs(hours), ([hour, next]) => next === hour + 1) > 0.7;
  return numbered.length >= Math.max(4, lines.length * 0.7) && !isNumberedList ? numbered : [];
}

/** The lines whose time is in the sheet's usual position. */
function selectRegularLines(lines: ListLine[], style: ListStyle): ListLine[] {
  const timedLines = lines.filter(({ timed }) => timed && !isBareNumber(timed.time));
  if (timedLines.length === 0) return selectBareHours(lines);
  if (style === 'trailing') return selectTrailingLines(timedLines);
  const leadingLines = timedLines.filter(({ timed }) => timed?.position === 'leading');
  const usualLeft = getMedian(leadingLines.map((line) => line.left));
  return keepTrustedNotations(
    timedLines.filter(({ timed, left, size }) => {
      // Between times that stand alone, "Midnight snacks" is a title.
      if (timed?.position === 'leading')
        return style === 'leading' || !timed.time.start || hasDigit(timed.time.text);
      // Among times with titles, one that has a date or is off to the side is a timestamp.
      const isTimestamp =
        timed?.day !== null || left - usualLeft > size * 4 || leadingLines.length === 0;
      return timed?.position === 'alone' && (style === 'alone' || !isTimestamp);
    }),
  );
}

/** "Reception (6pm - 11pm)" above an item at 6pm introduces that item and the ones after it. */
function isSectionHeading({ timed }: ListLine, below: ListLine | undefined): boolean {
  const [start, nextStart] = [timed?.time.start, below?.timed?.time.start];
  return Boolean(
    timed?.time.end && start && nextStart && getShortestInterval(start, nextStart) === 0,
  );
}

/** A line such as "Cut the cake at 9pm" or "6 dinner" is an item when it sits among them as one. */
function isStrayItem(
  line: ListLine,
  previous?: ListLine,
  above?: ListLine,
  below?: ListLine,
): boolean {
  const item = above ?? below;
  const { timed } = line;
  if (
    !timed ||
    timed.position === 'alone' ||
    !item ||
    item.timed?.position === 'alone' ||
    !isSibling(line, item)
  )
    return false;
  if (countWords(timed.rest) > LONGEST_STRAY_ITEM_WORDS || REMARK.test(line.text)) return false;
  if (timed.time.start?.notation === 'digits' && timed.position !== 'leading') return false;
  const isClauseOfItemLine = line.middle === item.middle;
  if (
    !isClauseOfItemLine &&
    startsInLowerCase(line.text) &&
    !startsInLowerCase(item.timed?.rest ?? '')
  )
    return false;
  if (timed.position !== 'leading' && FULL_STOP.test(line.text) && !FULL_STOP.test(item.text))
    return false;
  if (isSectionHeading(line, below) || (timed.position === 'inline' && line.text.endsWith(':')))
    return false;
  // "Sunday brunch 10am" is on a day of its own. "Tue-Sat 10am-6pm" gives office hours.
  if (timed.day && above && isCertainTime(timed.time)) return findDay(timed.rest) === null;
  const gap = above ? getLineGap(previous, line) : getLineGap(line, below);
  const isInBody = Boolean(above && below) || (gap < PARAGRAPH_GAP && !isAlmanacLine(line));
  return isInBody && fitsBetween(line, above, below);
}

/** Marks the lines that start an item, as opposed to those that only mention a time. */
export function markItemLines(lines: ListLine[], style: ListStyle): ListLine[] {
  const candidates = selectRegularLines(lines, style);
  const nested = findNestedLines(style === 'leading' ? candidates : []);
  const regularLines = candidates.filter((line) => !nested.has(line));
  const regular = new Set(regularLines);
  // Where unindented notes are common, a line with a time inside it is one of them.
  const plainNotes = getPairs(lines).filter(
    ([item, line]) =>
      regular.has(item) &&
      !line.timed &&
      isSibling(line, item) &&
      getLineGap(item, line) < PARAGRAPH_GAP,
  );
  const hasPlainNotes = plainNotes.length >= Math.max(2, regularLines.length / 5);

  let regularCount = 0;
  return lines.map((line, index) => {
    if (regular.has(line)) {
      regularCount += 1;
      return { ...line, startsItem: true };
    }
    const [above, below] = [regularLines[regularCount - 1], regularLines[regularCount]];
    const mayBeItem = !nested.has(line) && (!hasPlainNotes || line.timed?.position === 'leading');
    return { ...line, startsItem: mayBeItem && isStrayItem(line, lines[index - 1], above, below) };
  });
}
