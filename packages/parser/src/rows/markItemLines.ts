import { getShortestInterval } from '../language/clocks';
import { findDay } from '../language/days';
import { countWords, getBullet, startsInLowerCase } from '../language/phrases';
import { isCertainTime } from '../language/times';
import { REMARK } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { getPairs } from '../statistics';
import type { Conventions } from './conventions';
import { findNestedLines, fitsBetween } from './lineOrder';
import type { ListLine } from './listLines';
import { isAlmanacLine, selectRegularLines } from './selectRegularLines';

const FULL_STOP = /(?<![ap]\.m)\.\W?$/i;
const CAPITALIZED_WORD = /^\W*\p{Lu}/u;
const BARE_HOUR = /^\d+$/;
const LONGEST_STRAY_ITEM_WORDS = 9;

function isSibling(line: ListLine, item: ListLine): boolean {
  const [marker, itemMarker] = [line, item].map(({ text }) => getBullet(text).replace(/\d+/, '1'));
  return (
    Math.abs(line.left - item.left) < line.size * 0.9 &&
    marker === itemMarker &&
    line.style === item.style
  );
}

/** "Reception (6pm - 11pm)" above an item at 6pm introduces that item and the ones after it. */
function isSectionHeading({ timed }: ListLine, below: ListLine | undefined): boolean {
  const [start, nextStart] = [timed?.time.start, below?.timed?.time.start];
  return Boolean(
    timed?.time.end && start && nextStart && getShortestInterval(start, nextStart) === 0,
  );
}

/**
 * A line such as "Cut the cake at 9pm" or "6 dinner" is an item when it sits among them as one.
 * `linesToItem` run from the item `above` to `line`, or else from `line` to the item `below`.
 */
function isStrayItem(
  line: ListLine,
  linesToItem: ListLine[],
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
  const hasTitleAfterTime = timed.position === 'leading' && CAPITALIZED_WORD.test(timed.rest);
  const isLong = countWords(timed.rest) > LONGEST_STRAY_ITEM_WORDS && !hasTitleAfterTime;
  if (isLong || REMARK.test(line.text)) return false;
  if (timed.time.start?.notation === 'digits' && timed.position !== 'leading') return false;
  const endsInBareHour = timed.position === 'trailing' && BARE_HOUR.test(timed.time.text);
  if (endsInBareHour && !(below && above?.timed?.position === 'trailing')) return false;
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
  const isDayRow =
    (above && isCertainTime(timed.time)) || (timed.position === 'leading' && timed.time.end);
  if (timed.day && isDayRow) return findDay(timed.rest) === null;
  const isInItemParagraph = getPairs(linesToItem).every(
    (pair) => getLineGap(...pair) < PARAGRAPH_GAP,
  );
  const isInBody = Boolean(above && below) || (isInItemParagraph && !isAlmanacLine(line));
  return isInBody && fitsBetween(line, above, below);
}

/** Marks the lines that start an item, as opposed to those that only mention a time. */
export function markItemLines(lines: ListLine[], conventions: Conventions): ListLine[] {
  const candidates = selectRegularLines(lines, conventions);
  const nested = findNestedLines(conventions.style === 'leading' ? candidates : []);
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

  const firstRegularIndex = lines.findIndex((line) => regular.has(line));
  let regularCount = 0;
  let lastItemIndex = -1;
  function isItem(line: ListLine, index: number): boolean {
    if (regular.has(line)) return true;
    if (!line.timed || nested.has(line)) return false;
    const startsParagraph = getLineGap(lines[index - 1], line) >= PARAGRAPH_GAP;
    if (hasPlainNotes && line.timed.position !== 'leading' && !startsParagraph) return false;
    const linesToItem =
      lastItemIndex === -1
        ? lines.slice(index, firstRegularIndex + 1)
        : lines.slice(lastItemIndex, index + 1);
    return isStrayItem(line, linesToItem, lines[lastItemIndex], regularLines[regularCount]);
  }
  return lines.map((line, index) => {
    const startsItem = isItem(line, index);
    if (startsItem) lastItemIndex = index;
    if (regular.has(line)) regularCount += 1;
    return { ...line, startsItem };
  });
}
