import { getShortestInterval } from '../language/clocks';
import type { Block } from '../layout/types';
import { getPairs, getSum } from '../statistics';
import { classifyList, readList } from './readList';
import { readTable } from './readTable';
import { detectListStyle, type ListStyle } from './selectItemLines';
import { type Draft, type Entry, isDraft } from './types';

/** The difference in y up to which cards are in the same row. */
const SAME_ROW_TOLERANCE = 4;

function flattenBlocks(blocks: Block[]): Block[] {
  return blocks.flatMap((block) =>
    block.kind === 'panels' ? flattenBlocks(block.panels.flat()) : block,
  );
}

function measureElapsedMinutes(drafts: Draft[]): number {
  const clocks = drafts.flatMap((draft) => draft.time?.start ?? []);
  return getSum(getPairs(clocks).map(([start, end]) => getShortestInterval(start, end)));
}

/** Panels are read down and then across, unless their times only run in order across. */
function mergePanels(panels: Entry[][]): Entry[] {
  const entries = panels.flat();
  const down = entries.filter(isDraft);
  const across = down.toSorted((a, b) =>
    Math.abs(a.middle - b.middle) < SAME_ROW_TOLERANCE ? 0 : a.middle - b.middle,
  );
  const hasSeveralDays = entries.filter((entry) => entry.kind === 'day').length > 1;
  if (hasSeveralDays || measureElapsedMinutes(down) <= measureElapsedMinutes(across))
    return entries;
  return [...entries.filter((entry) => !isDraft(entry)), ...across];
}

function readBlock(block: Block, style: ListStyle): Entry[] {
  if (block.kind === 'table') return readTable(block.rows);
  if (block.kind === 'list') return readList(block.lines, style);
  return mergePanels(
    block.panels.map((panel) => panel.flatMap((child) => readBlock(child, style))),
  );
}

/** Reads the rows of a document in order. */
export function readBlocks(blocks: Block[]): Entry[] {
  const leaves = flattenBlocks(blocks);
  const lines = leaves.flatMap((block) => (block.kind === 'list' ? classifyList(block.lines) : []));
  const tableRowCount = getSum(
    leaves.map((block) => (block.kind === 'table' ? block.rows.length : 0)),
  );
  const style = detectListStyle(lines, tableRowCount);
  return blocks.flatMap((block) => readBlock(block, style));
}
