import { findDayHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { startsInLowerCase } from '../language/phrases';
import { hasPreposition } from '../language/times';
import { CONTACT_DETAILS } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { isWrappedHeadline } from '../layout/wrapping';
import { getMedian, getPairs, getShare, splitWhere } from '../statistics';
import type { ListLine } from './listLines';

const BYLINE_SEPARATOR = /^[|·•,]/;
const SIGN_OFF =
  /^(?:(?:many )?thanks|thank you[,!]|cheers,|(?:kind |best )?regards|sent from|see you)/i;
const FEWEST_ROWS = 3;
/** The gap between the lines of one item is less than this share of the gap between items. */
const INNER_GAP_RATIO = 0.75;

function isLoneTime(line: ListLine): boolean {
  return line.startsItem && line.timed?.position === 'alone';
}

/** Returns the gap above each of `lines`, grouped so that each group ends at a lone time. */
function listGapsBetweenTimes(lines: ListLine[]): number[][] {
  const pairs = getPairs(
    lines.slice(lines.findIndex(isLoneTime), lines.findLastIndex(isLoneTime) + 1),
  );
  return splitWhere(pairs, ([, line]) => isLoneTime(line)).map((group) =>
    group.map((pair) => getLineGap(...pair)),
  );
}

/** The widest gap inside an item. That between items is the widest from one time to the next. */
function measureInnerGap(lines: ListLine[]): number {
  const itemGap = getMedian(listGapsBetweenTimes(lines).map((gaps) => Math.max(...gaps)));
  return Math.min(PARAGRAPH_GAP, itemGap * INNER_GAP_RATIO);
}

/** True for a time between a possible title and a labelled detail, which does not precede its title. */
function isUnderTitle(above?: ListLine, below?: ListLine): boolean {
  if (!above || above.startsItem) return false;
  const field = parseLabelledValue(below?.text ?? '')?.field;
  const aboveField = parseLabelledValue(above.text)?.field;
  return (
    field !== undefined &&
    field !== 'title' &&
    (aboveField === undefined ? field === 'location' : aboveField === 'title')
  );
}

function isLarger(line?: ListLine, other?: ListLine): boolean {
  return line !== undefined && other !== undefined && line.size > other.size * 1.05;
}

/** In a sheet with each time on its own line, the spacing shows which title a time belongs to. */
export function areTitlesAboveTimes(lines: ListLine[]): boolean {
  const indexes = lines.flatMap((line, index) => (isLoneTime(line) ? [index] : []));
  const gapRatios = indexes.map((index) => {
    const [twoAbove, above, line] = [lines[index - 2], lines[index - 1], lines[index]];
    const outerGap = twoAbove ? getLineGap(twoAbove, above) : getLineGap(line, lines[index + 1]);
    return above && !above.startsItem ? outerGap / getLineGap(above, line) : 0;
  });
  if (getShare(gapRatios, (ratio) => ratio > 1.15) > 0.6) return true;
  if (getShare(indexes, (index) => lines[index - 1]?.text.endsWith(':') ?? false) > 0.8)
    return true;
  const underTitleShare = getShare(indexes, (index) =>
    isUnderTitle(lines[index - 1], lines[index + 1]),
  );
  if (underTitleShare > 0.8) return true;
  const largerAboveCount = indexes.filter((index) =>
    isLarger(lines[index - 1], lines[index + 1]),
  ).length;
  if (largerAboveCount >= Math.max(FEWEST_ROWS, indexes.length * 0.8)) return true;
  if (getShare(gapRatios, (ratio) => ratio < 0.87) > 0.4) return false;
  const innerGap = measureInnerGap(lines);
  if (getShare(listGapsBetweenTimes(lines), (gaps) => (gaps.at(-1) ?? 0) < innerGap) > 0.7)
    return true;
  const lastIndex = indexes.at(-1) ?? 0;
  const [above, last, below] = [lines[lastIndex - 1], lines[lastIndex], lines[lastIndex + 1]];
  if (getLineGap(last, below) > getLineGap(above, last) * 1.5) return true;
  return SIGN_OFF.test(below?.text ?? '') || CONTACT_DETAILS.test(below?.text ?? '');
}

function isPartOfItem(
  line: ListLine | undefined,
  below: ListLine | undefined,
  innerGap: number,
): boolean {
  if (!line || line.startsItem) return false;
  if (!below || isWrappedHeadline(line, below) || getLineGap(line, below) < innerGap) return true;
  const field = parseLabelledValue(below.text)?.field;
  const isDetail =
    (field !== undefined && field !== 'title') || findDayHeading(below.text) !== null;
  return getLineGap(line, below) < PARAGRAPH_GAP && (isDetail || startsInLowerCase(below.text));
}

/** Moves each time above the title that it follows, so that a time always starts its item. */
export function moveTimesAboveTitles(lines: ListLine[]): ListLine[] {
  const moved: ListLine[] = [];
  const innerGap = measureInnerGap(lines);
  const usualLineCount = getMedian(
    listGapsBetweenTimes(lines).map(
      (gaps) => gaps.length - 1 - gaps.findLastIndex((gap) => gap >= innerGap),
    ),
  );
  for (const line of lines) {
    let index = moved.length;
    // A heading may be as close to a title as the lines of an item are to each other.
    while (
      isLoneTime(line) &&
      isPartOfItem(
        moved[index - 1],
        moved[index],
        moved.length - index < usualLineCount ? innerGap : 0,
      )
    )
      index -= 1;
    const titleLines = moved.splice(index);
    const dayLines = titleLines.filter(({ text }) => titleLines.length > 1 && findDayHeading(text));
    moved.push(...dayLines, line, ...titleLines.filter((other) => !dayLines.includes(other)));
  }
  return moved.map((line, index) => ({ ...line, middle: lines[index]?.middle ?? line.middle }));
}

/** True for "2pm | Sam Reed" under a line that can be its title. */
function isByline(above: ListLine | undefined, line: ListLine): boolean {
  return (
    above !== undefined &&
    !above.startsItem &&
    line.startsItem &&
    line.timed?.position === 'leading' &&
    BYLINE_SEPARATOR.test(line.timed.rest) &&
    !hasPreposition(line.timed.time) &&
    !findDayHeading(above.text)
  );
}

/** Where most times are in a line of details under their title, joins each title to that line. */
export function joinTitlesToBylines(lines: ListLine[]): ListLine[] {
  const areBylines = lines.map((line, index) => isByline(lines[index - 1], line));
  const secondLines = lines.filter(
    (line, index) =>
      areBylines[index] &&
      getLineGap(lines[index - 2], lines[index - 1]) > getLineGap(lines[index - 1], line) * 1.3,
  );
  const itemCount = lines.filter((line) => line.startsItem).length;
  if (secondLines.length < Math.max(FEWEST_ROWS, itemCount * 0.7)) return lines;
  return lines.flatMap((line, index) => {
    const title = lines[index - 1];
    if (areBylines[index + 1]) return [];
    if (!areBylines[index] || !title || !line.timed) return line;
    return {
      ...line,
      text: `${title.text}\t${line.text}`,
      confidence: Math.min(title.confidence, line.confidence),
      timed: { ...line.timed, rest: `${title.text}\t${line.timed.rest}` },
    };
  });
}
