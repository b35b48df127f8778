import { getShortestInterval } from '../language/clocks';
import { countWords, getBullet, hasDigit, startsInLowerCase } from '../language/phrases';
import { isBareNumber, isCertainTime } from '../language/times';
import { ALMANAC, BOOKED_HOURS, REMARK } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { findMaximum, getMedian, getPairs, getShare } from '../statistics';
import type { Conventions } from './conventions';
import { fitsBetween } from './lineOrder';
import type { ListLine } from './listLines';

const FIELD_SEPARATOR = /[\t/|:]/;
const SEPARATOR_AT_END = /(?:[-–—:|·•(@,]|\.\.|…) ?$|\t$/;
const LONGEST_PREAMBLE_ITEM_WORDS = 9;
const LONGEST_SENTENCE_ITEM_WORDS = 22;
const FEWEST_LINES_OF_PATTERN = 5;
const SHORTEST_OVERALL_MINUTES = 3 * 60;

export function isAlmanacLine({ timed }: ListLine): boolean {
  return ALMANAC.test(timed?.rest.split(FIELD_SEPARATOR)[0] ?? '');
}

/** True for a long range in which most of `lines` start, such as the hours of the whole event. */
function spansSchedule({ timed }: ListLine, lines: ListLine[]): boolean {
  const { start, end } = timed?.time ?? {};
  if (!start || !end) return false;
  const length = getShortestInterval(start, end);
  const clocks = lines.flatMap((line) => line.timed?.time.start ?? []);
  return (
    length >= SHORTEST_OVERALL_MINUTES &&
    getShare(clocks, (clock) => getShortestInterval(start, clock) <= length) > 0.6
  );
}

/** True for a line that gives the sunrise, the weather or the booked hours. */
function isFactLine(line: ListLine, lines: ListLine[]): boolean {
  const label = line.timed?.rest.split(FIELD_SEPARATOR)[0] ?? '';
  return isAlmanacLine(line) || BOOKED_HOURS.test(label) || spansSchedule(line, lines);
}

/** The list marker, the punctuation before the time and the font of a line. */
function getPattern({ text, timed, runs }: ListLine): string {
  const before = text.slice(0, text.indexOf(timed?.time.text ?? ''));
  const separator = SEPARATOR_AT_END.exec(before)?.[0].trim().replace(/[–—]/, '-') ?? '';
  return [getBullet(text).replace(/\d+/, '1'), separator, runs[0]?.style].join('\n');
}

/** Where nearly all of `lines` have one pattern, keeps those. */
function keepUsualPattern(lines: ListLine[]): ListLine[] {
  const patterns = lines.map(getPattern);
  function countLines(pattern: string): number {
    return patterns.filter((other) => other === pattern).length;
  }
  const usual = findMaximum([...new Set(patterns)], countLines) ?? '';
  if (countLines(usual) < Math.max(FEWEST_LINES_OF_PATTERN, lines.length * 0.8)) return lines;
  return lines.filter((_, index) => patterns[index] === usual);
}

/** A time such as 1430 or 2.30 needs others like it, or a place at the start of its line. */
function keepTrustedNotations(
  lines: ListLine[],
  { digitsShare, dotShare }: Conventions,
): ListLine[] {
  return lines.filter(({ timed }) => {
    if (!timed?.time.start) return timed?.position !== 'inline';
    if (isCertainTime(timed.time)) return true;
    if (timed.time.start.notation === 'digits')
      return digitsShare >= 0.6 && timed.position !== 'inline';
    return (timed.position === 'leading' && !timed.day) || dotShare >= 0.2;
  });
}

/** Only the text up to the time counts, because a row may end in a remark of its own. */
function isRemark({ text, timed }: ListLine): boolean {
  if (!timed || timed.position === 'leading' || countWords(text) <= 5) return false;
  const upToTime = text.slice(0, text.indexOf(timed.time.text) + timed.time.text.length);
  return REMARK.test(timed.position === 'trailing' ? upToTime : text);
}

function selectTrailingLines(timedLines: ListLine[], conventions: Conventions): ListLine[] {
  const isProse = getShare(timedLines, ({ timed }) => timed?.position === 'inline') > 0.25;
  const lines = keepTrustedNotations(
    timedLines.filter(
      ({ text, timed }) =>
        countWords(text) <= LONGEST_SENTENCE_ITEM_WORDS &&
        (isProse || timed?.position !== 'inline'),
    ),
    conventions,
  );
  const usualLeft = getMedian(lines.map((line) => line.left));
  const isLeftAligned =
    getShare(lines, (line) => Math.abs(line.left - usualLeft) < line.size / 4) > 0.6;
  const firstRowIndex = lines.findIndex((line) => !isFactLine(line, lines));
  const hasHeaderParagraph =
    getLineGap(lines[firstRowIndex - 1], lines[firstRowIndex]) >=
    Math.max(PARAGRAPH_GAP, getLineGap(lines[firstRowIndex], lines[firstRowIndex + 1]) * 1.3);
  const rows = lines.filter((line, index) => {
    if (hasHeaderParagraph && index < firstRowIndex) return false;
    const isIndented = isLeftAligned && line.left - usualLeft >= line.size * 0.9;
    const isPreamble =
      index === 0 && !isProse && countWords(line.timed?.rest ?? '') > LONGEST_PREAMBLE_ITEM_WORDS;
    const isHeaderFact =
      (isAlmanacLine(line) || isPreamble) && !fitsBetween(line, lines[index - 1], lines[index + 1]);
    return !isIndented && !isRemark(line) && !isHeaderFact;
  });
  return isProse ? rows : keepUsualPattern(rows);
}

/** "10 Hair, 12 Photos, 2 Vows" is a schedule. Consecutive numbers are a numbered list. */
function selectBareHours(lines: ListLine[]): ListLine[] {
  const numbered = lines.filter(({ timed }) => timed?.position === 'leading');
  const hours = numbered.map(({ timed }) => timed?.time.start?.hour ?? 0);
  const isNumberedList = getShare(getPairs(hours), ([hour, next]) => next === hour + 1) > 0.7;
  return numbered.length >= Math.max(4, lines.length * 0.7) && !isNumberedList ? numbered : [];
}

/** The lines whose time is in the sheet's usual position. */
export function selectRegularLines(lines: ListLine[], conventions: Conventions): ListLine[] {
  const { style } = conventions;
  if (!conventions.hasClockTimes) return selectBareHours(lines);
  const timedLines = lines.filter(({ timed }) => timed && !isBareNumber(timed.time));
  if (style === 'trailing') return selectTrailingLines(timedLines, conventions);
  const leadingLines = timedLines.filter(({ timed }) => timed?.position === 'leading');
  const usualLeft = getMedian(leadingLines.map((line) => line.left));
  const firstMiddle = leadingLines[0]?.middle ?? 0;
  const rows = keepTrustedNotations(
    timedLines.filter(({ timed, left, middle, size }) => {
      // "Midnight snacks" may be a title or a remark, and between times that stand alone it is.
      if (timed?.position === 'leading') {
        const isPhrase = style === 'alone' || startsInLowerCase(timed.rest);
        return !isPhrase || !timed.time.start || hasDigit(timed.time.text);
      }
      // Among times with titles, one that has a date, or is beside or above them, is a timestamp.
      const isTimestamp =
        timed?.day !== null ||
        left - usualLeft > size * 4 ||
        leadingLines.length === 0 ||
        (middle < firstMiddle && leadingLines.length > timedLines.length * 0.8);
      return timed?.position === 'alone' && (style === 'alone' || !isTimestamp);
    }),
    conventions,
  );
  const [first, second] = rows;
  const startsWithEventHours =
    first?.timed?.day && !second?.timed?.day && spansSchedule(first, rows);
  return startsWithEventHours ? rows.slice(1) : rows;
}
