import type { JobSchedule } from '../jobs';
import type { RunSheetItem } from '../schemas';
import { addDays, getInstant, getLocalDate, HOUR_MS, MINUTE_MS } from '../time';
import { EVENT_DAY_START_MINUTE, type ItemTimes } from '../timeline';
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
  eventDate: string;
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
  const instant =
    originalStart ??
    getInstant({ date: addDays(startDate, dayOffset), minuteOfDay: NOON_MINUTE }, timeZone);
  return {
    side,
    index,
    title: titleWords,
    titleKey: titleWords.words.join('') || title,
    isTimed: originalStart !== null,
    instant,
    eventDate: getLocalDate(instant - EVENT_DAY_START_MINUTE * MINUTE_MS, timeZone),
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

/** Without a time an entry has no order, so it takes what the timed entries leave. */
function scoreEqualTitles(row: Entry, item: Entry): number {
  return row.isTimed === item.isTimed ? 1 : 0.5;
}

/** Equal counts pair in order, so repeated titles follow a day that moved as a whole. */
function pairEqualTitles(entries: Entry[]): Pair[] {
  const rows = entries.filter(({ side }) => side === 'row');
  const items = entries.filter(({ side }) => side === 'item');
  const isOrdered = rows.length === items.length && entries.every(({ isTimed }) => isTimed);
  if (!isOrdered) return pairBestFirst(entries, scoreEqualTitles);
  return rows.flatMap((row, index): Pair[] => (items[index] ? [[row, items[index]]] : []));
}

function scoreRename(row: Entry, item: Entry): number {
  if (getDistanceMs([row, item]) > MAXIMUM_RENAME_DISTANCE_MS) return 0;
  const isSameStart = row.isTimed && item.isTimed && row.instant === item.instant;
  const similarity = getTitleSimilarity(row.title, item.title);
  const minimum = isSameStart ? MINIMUM_SIMILARITY_AT_SAME_START : MINIMUM_SIMILARITY;
  return similarity >= minimum ? similarity : 0;
}

function groupEntries(entries: Entry[], getKey: (entry: Entry) => string): Entry[][] {
  const groups = new Map<string, Entry[]>();
  for (const entry of entries) {
    const key = getKey(entry);
    const group = groups.get(key);
    if (group) group.push(entry);
    else groups.set(key, [entry]);
  }
  return [...groups.values()];
}

function pairWithinDays(entries: Entry[]): Pair[] {
  const groups = groupEntries(entries, ({ eventDate, titleKey }) => `${eventDate} ${titleKey}`);
  return groups.flatMap(pairEqualTitles);
}

function pairAcrossDays(entries: Entry[]): Pair[] {
  return groupEntries(entries, ({ titleKey }) => titleKey).flatMap(pairEqualTitles);
}

function pairRenames(entries: Entry[]): Pair[] {
  return pairBestFirst(entries, scoreRename);
}

/** Returns, for each row, the item that it revises, or `null`. No item is returned twice. */
export function matchRows(
  rows: readonly SheetRow[],
  items: readonly RunSheetItem[],
  schedule: JobSchedule,
): (RunSheetItem | null)[] {
  const matches: (RunSheetItem | null)[] = rows.map(() => null);
  if (items.length === 0) return matches;

  let entries = [
    ...rows.map((row, index) =>
      buildEntry('row', index, { title: row.title, ...getRowTimes(row, schedule) }, schedule),
    ),
    ...items.map((item, index) => buildEntry('item', index, item, schedule)),
  ].sort((first, second) => first.instant - second.instant || first.index - second.index);

  for (const pairEntries of [pairWithinDays, pairAcrossDays, pairRenames]) {
    const pairs = pairEntries(entries);
    for (const [row, item] of pairs) matches[row.index] = items[item.index] ?? null;
    const pairedEntries = new Set(pairs.flat());
    entries = entries.filter((entry) => !pairedEntries.has(entry));
  }
  return matches;
}
