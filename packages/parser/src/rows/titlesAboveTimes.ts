import { findDayHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { startsInLowerCase } from '../language/phrases';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { isWrappedHeadline } from '../layout/wrapping';
import { getShare } from '../statistics';
import type { ListLine } from './listLines';

function isLoneTime(line: ListLine): boolean {
  return line.startsItem && line.timed?.position === 'alone';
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
  if (getShare(gapRatios, (ratio) => ratio < 0.87) > 0.4) return false;
  const lastIndex = indexes.at(-1) ?? 0;
  const [above, last, below] = [lines[lastIndex - 1], lines[lastIndex], lines[lastIndex + 1]];
  return getLineGap(last, below) > getLineGap(above, last) * 1.5;
}

function isPartOfItem(line: ListLine | undefined, below: ListLine | undefined): boolean {
  if (!line || line.startsItem) return false;
  if (!below || isWrappedHeadline(line, below)) return true;
  const field = parseLabelledValue(below.text)?.field;
  const isDetail =
    (field !== undefined && field !== 'title') || findDayHeading(below.text) !== null;
  return getLineGap(line, below) < PARAGRAPH_GAP && (isDetail || startsInLowerCase(below.text));
}

/** Moves each time above the title that it follows, so that a time always starts its item. */
export function moveTimesAboveTitles(lines: ListLine[]): ListLine[] {
  const moved: ListLine[] = [];
  for (const line of lines) {
    let index = moved.length;
    while (isLoneTime(line) && isPartOfItem(moved[index - 1], moved[index])) index -= 1;
    const titleLines = moved.splice(index);
    const dayLines = titleLines.filter(({ text }) => titleLines.length > 1 && findDayHeading(text));
    moved.push(...dayLines, line, ...titleLines.filter((other) => !dayLines.includes(other)));
  }
  return moved.map((line, index) => ({ ...line, middle: lines[index]?.middle ?? line.middle }));
}
