import { listIntervals } from '../language/clocks';
import { findLeadingTime, type TimeMention } from '../language/times';
import type { Block, TableRow } from '../layout/types';
import { getSum } from '../statistics';
import { detectConventions } from './conventions';
import { classifyLines, type ListLine } from './listLines';
import { applyColumnHeadings, applyLocationHeadings } from './locationHeadings';
import { readList } from './readList';
import { readTable } from './readTable';
import { type Draft, type Entry, isDraft, TRACK_BREAK } from './types';

/** The difference in y up to which cards are in the same row. */
const SAME_ROW_TOLERANCE = 4;

function flattenBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap((block) =>
    block.kind === 'panels' ? flattenBlocks(block.panels.flat()) : block,
  );
}

function findFirstTime({ cells }: TableRow): TimeMention | [] {
  return findLeadingTime(cells.find(findLeadingTime) ?? '') ?? [];
}

function measureElapsedMinutes(drafts: Draft[]): number {
  const clocks = drafts.flatMap((draft) => draft.time?.start ?? []);
  return getSum(listIntervals(clocks));
}

/** Panels are read down and then across, unless their times only run in order across. */
function mergePanels(panels: Entry[][]): Entry[] {
  applyColumnHeadings(panels);
  const entries = panels.flatMap((panel) => [TRACK_BREAK, ...panel]);
  const down = entries.filter(isDraft);
  const across = down.toSorted((a, b) =>
    Math.abs(a.middle - b.middle) < SAME_ROW_TOLERANCE ? 0 : a.middle - b.middle,
  );
  const hasSeveralDays = entries.filter((entry) => entry.kind === 'day').length > 1;
  if (hasSeveralDays || measureElapsedMinutes(down) <= measureElapsedMinutes(across))
    return entries;
  return [...entries.filter((entry) => !isDraft(entry)), ...across];
}

/** Reads `blocks` by the conventions that they share. */
function readWithConventions(blocks: Block[]): Entry[] {
  const linesByList = new Map<Block, ListLine[]>();
  const tableTimes: TimeMention[] = [];
  for (const block of flattenBlocks(blocks)) {
    if (block.kind === 'list') linesByList.set(block, classifyLines(block.lines));
    if (block.kind === 'table') tableTimes.push(...block.rows.flatMap(findFirstTime));
  }
  const conventions = detectConventions([...linesByList.values()].flat(), tableTimes);

  return blocks.flatMap((block): Entry[] => {
    if (block.kind === 'table') return readTable(block.rows);
    if (block.kind === 'list') return readList(linesByList.get(block) ?? [], conventions);
    if (block.kind === 'sidebar') return block.lines.map(({ text }) => ({ kind: 'text', text }));
    // One panel may be long enough to be a table while the next is a list.
    return mergePanels(block.panels.map(readWithConventions));
  });
}

/** Reads the rows of a document in order. */
export function readBlocks(blocks: Block[]): Entry[] {
  const entries = readWithConventions(blocks);
  applyLocationHeadings(entries);
  return entries;
}
