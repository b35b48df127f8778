import { findDayHeading } from '../language/days';
import { parseLabelledValue } from '../language/fieldNames';
import { countWords, getBullet, isUpperCase, startsInLowerCase } from '../language/phrases';
import { CONTACT_DETAILS, METADATA } from '../language/vocabulary';
import type { Line } from '../layout/types';
import { isWrappedLine } from '../layout/wrapping';
import { getMedian, getPairs, getShare, splitWhere } from '../statistics';
import { addDetail, createDraft } from './drafts';
import { distributeFields } from './listFields';
import { classifyListLine, type ListLine } from './listLines';
import { type ListStyle, selectItemLines } from './selectItemLines';
import { splitRunOnLines } from './splitRunOnLines';
import { type Draft, type Entry, isDraft } from './types';

/** The distance between lines, in font sizes, from which they are separate paragraphs. */
const PARAGRAPH_GAP = 2.2;
/** Text that reaches this many characters may have been wrapped by a margin. */
const SHORTEST_WRAPPED_LINE = 40;

function getGap(previous: Line | undefined, line: Line | undefined): number {
  return previous && line
    ? (line.middle - previous.middle) / Math.min(previous.size, line.size)
    : Infinity;
}

/** In a sheet with each time on its own line, decides whether titles are above or below it. */
function areTitlesAbove(lines: ListLine[], itemLines: Set<ListLine>): boolean {
  const indexes = lines.flatMap((line, index) =>
    itemLines.has(line) && line.timed?.position === 'alone' ? [index] : [],
  );
  const gapRatios = indexes.map((index) => {
    const [twoAbove, above, line] = [lines[index - 2], lines[index - 1], lines[index]];
    return above && !itemLines.has(above) ? getGap(twoAbove, above) / getGap(above, line) : 0;
  });
  if (getShare(gapRatios, (ratio) => ratio > 1.15) > 0.6) return true;
  if (getShare(gapRatios, (ratio) => ratio < 0.87) > 0.4) return false;
  const lastIndex = indexes.at(-1) ?? 0;
  return (
    getGap(lines[lastIndex], lines[lastIndex + 1]) >
    getGap(lines[lastIndex - 1], lines[lastIndex]) * 1.5
  );
}

/** Moves each time above the title that it follows, so that a time always starts its item. */
function moveTimesAboveTitles(lines: ListLine[], itemLines: Set<ListLine>): ListLine[] {
  const moved: ListLine[] = [];
  for (const line of lines) {
    let index = moved.length;
    if (itemLines.has(line) && line.timed?.position === 'alone') {
      while (isPartOfTitle(moved[index - 1], moved[index], itemLines)) index -= 1;
    }
    moved.splice(index, 0, { ...line, middle: moved[index]?.middle ?? line.middle });
    if (itemLines.has(line)) itemLines.add(moved[index] ?? line);
  }
  return moved;
}

function isPartOfTitle(
  line: ListLine | undefined,
  below: ListLine | undefined,
  itemLines: Set<ListLine>,
): boolean {
  if (!line || itemLines.has(line)) return false;
  if (!below) return true;
  const field = parseLabelledValue(below.text)?.field;
  const isDetail = field !== undefined && field !== 'title';
  return getGap(line, below) < PARAGRAPH_GAP && (isDetail || startsInLowerCase(below.text));
}

function isHeading(line: ListLine, itemLine: ListLine): boolean {
  const isIndented = line.left - itemLine.left > line.size;
  if (line.text.startsWith('#')) return true;
  if (isIndented || getBullet(line.text) || countWords(line.text) > 6) return false;
  return (isUpperCase(line.text) && !parseLabelledValue(line.text)) || line.text.endsWith(':');
}

/** Counts the lines after an item's first that belong to it. */
function countDetailLines(
  itemLine: ListLine,
  following: ListLine[],
  isLast: boolean,
  usualGap: number,
): number {
  const needsTitle = itemLine.timed?.position === 'alone';
  const endIndex = following.findIndex((line, index) => {
    const isIndented = line.left - itemLine.left > line.size && !needsTitle;
    const field = parseLabelledValue(line.text)?.field;
    if (findDayHeading(line.text) && field !== 'notes' && !(isIndented && getBullet(line.text)))
      return true;
    if (needsTitle && index === 0) return false;
    const gap = getGap(following[index - 1] ?? itemLine, line);
    if (field || getBullet(line.text) || isIndented)
      return isLast && gap > Math.max(PARAGRAPH_GAP, usualGap * 1.3);
    if (isLast && (METADATA.test(line.text) || CONTACT_DETAILS.test(line.text))) return true;
    return gap > Math.max(PARAGRAPH_GAP, usualGap * 1.3) || isHeading(line, itemLine);
  });
  return endIndex === -1 ? following.length : endIndex;
}

function readItem(itemLine: ListLine, details: ListLine[], wrapRight: number): Draft {
  const { timed } = itemLine;
  const draft = createDraft({
    time: timed?.time ?? null,
    title: timed?.position === 'alone' ? '' : (timed?.rest ?? ''),
    sourceLines: [itemLine, ...details].map((line) => line.text),
    timeConfidence: Math.min(
      1,
      ...itemLine.runs.filter((run) => /\d/.test(run.text)).map((run) => run.confidence),
      itemLine.runs.length === 1 ? itemLine.confidence : 1,
    ),
    titleConfidence: (timed?.position === 'alone' ? details[0] : itemLine)?.confidence ?? 1,
    middle: itemLine.middle,
  });
  if (timed?.position === 'alone') addDetail(draft, timed.rest);

  const paragraphs = splitWhere([itemLine, ...details], (previous, next) => {
    const wrapWidth =
      previous.text.length >= SHORTEST_WRAPPED_LINE ? wrapRight - previous.left : Infinity;
    const isAfterTime = previous === itemLine && timed?.position === 'alone';
    return isAfterTime || !isWrappedLine(previous, next, wrapWidth);
  });
  for (const [index, paragraph] of paragraphs.entries()) {
    const text = paragraph
      .slice(index === 0 ? 1 : 0)
      .map((line) => line.text)
      .join(' ');
    const field = parseLabelledValue(text)?.field;
    if (index === 0) draft.title = `${draft.title} ${text}`.trim();
    else if (
      draft.title === '' &&
      (!field ||
        field === 'description' ||
        field === 'person' ||
        (field === 'title' && !/^(?:event|activity|item|what|title|task|session)\b/i.test(text)))
    )
      draft.title = text.slice(getBullet(text).length);
    else addDetail(draft, text);
  }
  return draft;
}

function readLooseLine({ text }: ListLine): Entry {
  const day = findDayHeading(text);
  return day ? { kind: 'day', day, text } : { kind: 'text', text };
}

export function classifyList(lines: Line[]): ListLine[] {
  return splitRunOnLines(lines).map(classifyListLine);
}

/** Reads lines that are not in a table. */
export function readList(
  lines: Line[],
  style: ListStyle,
  classified = classifyList(lines),
): Entry[] {
  const itemLines = selectItemLines(classified, style);
  const ordered =
    style === 'alone' && areTitlesAbove(classified, itemLines)
      ? moveTimesAboveTitles(classified, itemLines)
      : classified;
  const groups = splitWhere(ordered, (_, next) => itemLines.has(next));
  const usualGap = getMedian(
    getPairs(classified).map(([previous, line]) => getGap(previous, line)),
  );
  const wrapRight = Math.max(
    ...groups
      .filter(([first]) => first && itemLines.has(first))
      .flat()
      .map((line) => line.right),
  );

  const entries = groups.flatMap((group): Entry[] => {
    const [itemLine, ...following] = group;
    if (!itemLine || !itemLines.has(itemLine)) return group.map(readLooseLine);
    const detailCount = countDetailLines(
      itemLine,
      following,
      group === groups.at(-1),
      style === 'alone' ? 0 : usualGap,
    );
    const day = itemLine.timed?.day;
    return [
      ...(day ? [{ kind: 'day', day, text: '' } as const] : []),
      readItem(itemLine, following.slice(0, detailCount), wrapRight),
      ...following.slice(detailCount).map(readLooseLine),
    ];
  });
  distributeFields(entries.filter(isDraft));
  return entries;
}
