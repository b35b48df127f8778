import type { JobSchedule } from '../jobs';
import type { RunSheetItem } from '../schemas';
import { addDays, getInstant, HOUR_MS } from '../time';
import type { ItemTimes } from '../timeline';
import { getRowTimes, type SheetRow } from './sheetRows';
import { analyzeTitle, getTitleSimilarity, type TitleWords } from './titleSimilarity';

/** "Ceremony" and "Wedding ceremony" score 0.75; "Bride prep" and "Groom prep" score 0.5. */
const MINIMUM_SIMILARITY = 0.7;
const MINIMUM_SIMILARITY_AT_SAME_START = 0.5;
const MAXIMUM_RENAME_DISTANCE_MS = 12 * HOUR_MS;
/** Each row is compared with this many neighbours in time on each side, so the cost is linear. */
const NEIGHBOR_COUNT = 24;
const NOON_MINUTE = 12 * 60;

interface Entry {
  side: 'row' | 'item';
  index: number;
  title: TitleWords;
  titleKey: string;
  isTimed: boolean;
  /** The start, or noon for an entry without a time. */
  instant: number;
}

type Pair = [row: Entry, item: Entry];

/** Returns 0 for a pair that must not match. */
type ScorePair = (row: Entry, item: Entry) => number;

function buildEntry(
  side: Entry['side'],
  index: number,
  { title, originalStart, dayOffset }: ItemTimes & { title: string },
  { startDate, timeZone }: JobSchedule,
): Entry {
  const titleWords = analyzeTitle(title);
  return {
    side,
    index,
    title: titleWords,
    titleKey: titleWords.words.join('') || title,
    isTimed: originalStart !== null,
    instant:
      originalStart ??
      getInstant({ date: addDays(startDate, dayOffset), minuteOfDay: NOON_MINUTE }, timeZone),
  };
}

function getDistanceMs([row, item]: Pair): number {
  return Math.abs(row.instant - item.instant);
}

/** Pairs `entries`, which are in time order: the best score first, then the nearest in time. */
function pairBestFirst(entries: Entry[], scorePair: ScorePair): Pair[] {
  const candidates: { pair: Pair; score: number }[] = [];
  entries.forEach((row, index) => {
    if (row.side !== 'row') return;
    const neighbors = entries.slice(
      Math.max(0, index - NEIGHBOR_COUNT),
      index + NEIGHBOR_COUNT + 1,
    );
    for (const item of neighbors) {
      const score = item.side === 'item' ? scorePair(row, item) : 0;
      if (score > 0) candidates.push({ pair: [row, item], score });
    }
  });
  candidates.sort(
    (first, second) =>
      second.score - first.score || getDistanceMs(first.pair) - getDistanceMs(second.pair),
  );

  const pairedEntries = new Set<Entry>();
  const pairs: Pair[] = [];
  for (const { pair } of candidates) {
    if (pair.some((entry) => pairedEntries.has(entry))) continue;
    pair.forEach((entry) => pairedEntries.add(entry));
    pairs.push(pair);
  }
  return pairs;
}

/** Equal counts pair in order, so repeated titles follow a day that moved as a whole. */
function pairEqualTitles(entries: Entry[]): Pair[] {
  const rows = entries.filter(({ side }) => side === 'row');
  const items = entries.filter(({ side }) => side === 'item');
  if (rows.length !== items.length) return pairBestFirst(entries, () => 1);
  return rows.flatMap((row, index): Pair[] => (items[index] ? [[row, items[index]]] : []));
}

function scoreRename(row: Entry, item: Entry): number {
  if (getDistanceMs([row, item]) > MAXIMUM_RENAME_DISTANCE_MS) return 0;
  const isSameStart = row.isTimed && item.isTimed && row.instant === item.instant;
  const similarity = getTitleSimilarity(row.title, item.title);
  const minimum = isSameStart ? MINIMUM_SIMILARITY_AT_SAME_START : MINIMUM_SIMILARITY;
  return similarity >= minimum ? similarity : 0;
}

function groupByTitle(entries: Entry[]): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const group = groups.get(entry.titleKey);
    if (group) group.push(entry);
    else groups.set(entry.titleKey, [entry]);
  }
  return [...groups.values()];
}

/** Returns, for each row, the item that it revises, or `null`. No item is returned twice. */
export function matchRows(
  rows: readonly SheetRow[],
  items: readonly RunSheetItem[],
  schedule: JobSchedule,
): (RunSheetItem | null)[] {
  const matches: (RunSheetItem | null)[] = rows.map(() => null);
  if (items.length === 0) return matches;

  const entries = [
    ...rows.map((row, index) =>
      buildEntry('row', index, { title: row.title, ...getRowTimes(row, schedule) }, schedule),
    ),
    ...items.map((item, index) => buildEntry('item', index, item, schedule)),
  ].sort((first, second) => first.instant - second.instant || first.index - second.index);

  const equalTitlePairs = groupByTitle(entries).flatMap(pairEqualTitles);
  const pairedEntries = new Set(equalTitlePairs.flat());
  const unpairedEntries = entries.filter((entry) => !pairedEntries.has(entry));
  for (const [row, item] of [...equalTitlePairs, ...pairBestFirst(unpairedEntries, scoreRename)]) {
    matches[row.index] = items[item.index] ?? null;
  }
  return matches;
}
