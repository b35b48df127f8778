import { findDayHeading, findShortDateHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, getBullet, isUpperCase } from '../language/phrases';
import { CONTACT_DETAILS, METADATA } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { isWrappedHeadline } from '../layout/wrapping';
import { getPairs, getQuantile, splitWhere } from '../statistics';
import { createLooseEntry } from './drafts';
import { distributeFields } from './listFields';
import type { ListLine } from './listLines';
import { type ListStyle, markItemLines } from './markItemLines';
import { readListItem } from './readListItem';
import { areTitlesAboveTimes, joinTitlesToBylines, moveTimesAboveTitles } from './titlesAboveTimes';
import { type Entry, isDraft } from './types';

const LONGEST_HEADING_WORDS = 6;

function isHeading({ text }: ListLine): boolean {
  if (text.startsWith('#')) return true;
  return countWords(text) <= LONGEST_HEADING_WORDS && (isUpperCase(text) || text.endsWith(':'));
}

/** Counts the lines under an item that belong to it. After the last item, a footer may follow. */
function countDetailLines(
  itemLine: ListLine,
  following: ListLine[],
  widestGap: number,
  isLast: boolean,
): number {
  const needsTitle = itemLine.timed?.position === 'alone';
  const endIndex = following.findIndex((line, index) => {
    const isIndented = line.left - itemLine.left > line.size && !needsTitle;
    const hasBullet = getBullet(line.text) !== '';
    const field = parseLabelledValue(line.text)?.field;
    const day = findDayHeading(line.text) ?? findShortDateHeading(line.text);
    if (day && field !== 'notes' && !(isIndented && hasBullet)) return true;
    if (needsTitle && index === 0) return false;
    const above = following[index - 1] ?? itemLine;
    if (needsTitle && isWrappedHeadline(above, line)) return false;
    const isApart = getLineGap(above, line) > widestGap;
    if (field || hasBullet || isIndented) return isLast && isApart;
    const isFooter = isLast && (METADATA.test(line.text) || CONTACT_DETAILS.test(line.text));
    return isApart || isFooter || isHeading(line);
  });
  return endIndex === -1 ? following.length : endIndex;
}

/** Bullets directly under a time that has no title are separate items at that time. */
function groupDetails(itemLine: ListLine, details: ListLine[]): ListLine[][] {
  const [first] = details;
  if (itemLine.timed?.position !== 'alone' || !first || !getBullet(first.text)) return [details];
  if (parseLabelledValue(first.text)) return [details];
  return splitWhere(
    details,
    (_, next) =>
      getBullet(next.text) !== '' &&
      next.left < first.left + first.size / 2 &&
      !parseLabelledValue(next.text),
  );
}

/** Reads lines that are not in a table. */
export function readList(listLines: ListLine[], style: ListStyle): Entry[] {
  const marked = markItemLines(listLines, style);
  const lines =
    style === 'alone' && areTitlesAboveTimes(marked)
      ? moveTimesAboveTitles(marked)
      : joinTitlesToBylines(marked);
  const groups = splitWhere(lines, (_, next) => next.startsItem);
  const usualGap = getQuantile(
    getPairs(lines).map(([previous, line]) => getLineGap(previous, line)),
    0.35,
  );
  const widestGap = style === 'alone' ? PARAGRAPH_GAP : Math.max(PARAGRAPH_GAP, usualGap * 1.3);
  const bodyLines = groups.filter(([first]) => first?.startsItem).flat();
  const wrapRight = bodyLines.reduce((right, line) => Math.max(right, line.right), 0);

  const entries = groups.flatMap((group): Entry[] => {
    const [itemLine, ...following] = group;
    if (!itemLine?.startsItem) return group.map((line) => createLooseEntry(line.text));
    const detailCount = countDetailLines(itemLine, following, widestGap, group === groups.at(-1));
    const day = itemLine.timed?.day;
    return [
      ...(day ? [{ kind: 'day', day, text: '' } as const] : []),
      ...groupDetails(itemLine, following.slice(0, detailCount)).map((details) =>
        readListItem(itemLine, details, wrapRight),
      ),
      ...following.slice(detailCount).map((line) => createLooseEntry(line.text)),
    ];
  });
  distributeFields(entries.filter(isDraft));
  return entries;
}
