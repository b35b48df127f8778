import { findDayHeading, findShortDateHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, getBullet, isUpperCase } from '../language/phrases';
import { CONTACT_DETAILS, METADATA } from '../language/vocabulary';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import { isWrappedHeadline } from '../layout/wrapping';
import { getMedian, getPairs, getQuantile, splitWhere } from '../statistics';
import type { Conventions, ListStyle } from './conventions';
import { createLooseEntry, hasLocationMarker } from './drafts';
import { distributeFields } from './listFields';
import type { ListLine } from './listLines';
import { markItemLines } from './markItemLines';
import { findMargin } from './margins';
import { readListItem } from './readListItem';
import { areTitlesAboveTimes, joinTitlesToBylines, moveTimesAboveTitles } from './titlesAboveTimes';
import { type Entry, isDraft } from './types';

const LONGEST_HEADING_WORDS = 6;
const PART_OF_DAY = /^(?:Morning|Afternoon|Evening)$/;

function isHeading({ text }: ListLine): boolean {
  if (text.startsWith('#') || PART_OF_DAY.test(text)) return true;
  return countWords(text) <= LONGEST_HEADING_WORDS && (isUpperCase(text) || text.endsWith(':'));
}

/** The distances between lines, in font sizes, beyond which a line is not part of the item above. */
interface WidestGaps {
  text: number;
  /** Above a labelled field. */
  field: number;
}

function measureWidestGaps(lines: ListLine[], style: ListStyle): WidestGaps {
  const pairs = getPairs(lines);
  const usualGap = getQuantile(
    pairs.map((pair) => getLineGap(...pair)),
    0.35,
  );
  const text = style === 'alone' ? PARAGRAPH_GAP : Math.max(PARAGRAPH_GAP, usualGap * 1.3);
  const fieldGaps = pairs.flatMap(([above, line], index) => {
    const gap = getLineGap(above, line);
    const isDetail = !line.startsItem && gap <= getLineGap(line, lines[index + 2]) * 1.1;
    return isDetail && parseLabelledValue(line.text) ? gap : [];
  });
  const itemCount = lines.filter((line) => line.startsItem).length;
  const areFieldsUsual = fieldGaps.length >= Math.max(2, itemCount / 2);
  return { text, field: areFieldsUsual ? Math.max(text, getMedian(fieldGaps) * 1.2) : text };
}

/** Counts the lines under an item that belong to it. After the last item, a footer may follow. */
function countDetailLines(
  itemLine: ListLine,
  following: ListLine[],
  widestGaps: WidestGaps,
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
    const isApart = getLineGap(above, line) > widestGaps[field ? 'field' : 'text'];
    if (field === 'location') return isApart;
    if (field || hasBullet || isIndented) return isLast && isApart;
    const isFooter = isLast && (METADATA.test(line.text) || CONTACT_DETAILS.test(line.text));
    return isApart || isFooter || isHeading(line);
  });
  return endIndex === -1 ? following.length : endIndex;
}

/** Under a time that has no title, bullets and lines with their own location are separate items. */
function groupDetails(itemLine: ListLine, details: ListLine[]): ListLine[][] {
  const [first] = details;
  if (itemLine.timed?.position !== 'alone' || !first) return [details];
  if (hasLocationMarker(first.text))
    return splitWhere(details, (_, next) => hasLocationMarker(next.text));
  if (!getBullet(first.text) || parseLabelledValue(first.text)) return [details];
  return splitWhere(
    details,
    (_, next) =>
      getBullet(next.text) !== '' &&
      next.left < first.left + first.size / 2 &&
      !parseLabelledValue(next.text),
  );
}

/** Reads lines that are not in a table. */
export function readList(listLines: ListLine[], conventions: Conventions): Entry[] {
  const { style } = conventions;
  const marked = markItemLines(listLines, conventions);
  const lines =
    style === 'alone' && areTitlesAboveTimes(marked)
      ? moveTimesAboveTitles(marked)
      : joinTitlesToBylines(marked);
  const groups = splitWhere(lines, (_, next) => next.startsItem);
  const widestGaps = measureWidestGaps(lines, style);
  const margin = findMargin(groups.filter(([first]) => first?.startsItem));

  const entries = groups.flatMap((group): Entry[] => {
    const [itemLine, ...following] = group;
    if (!itemLine?.startsItem) return group.map((line) => createLooseEntry(line.text));
    const detailCount = countDetailLines(itemLine, following, widestGaps, group === groups.at(-1));
    const day = itemLine.timed?.day;
    return [
      ...(day ? [{ kind: 'day', day, text: '' } as const] : []),
      ...groupDetails(itemLine, following.slice(0, detailCount)).map((details) =>
        readListItem(itemLine, details, margin),
      ),
      ...following.slice(detailCount).map((line) => createLooseEntry(line.text)),
    ];
  });
  distributeFields(entries.filter(isDraft));
  return entries;
}
