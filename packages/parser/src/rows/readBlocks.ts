import { getShortestInterval } from '../language/clocks';
import { findLeadingTime } from '../language/times';
import type { Block } from '../layout/types';
import { getPairs, getSum } from '../statistics';
import { classifyLines, type ListLine } from './listLines';
import { detectListStyle } from './markItemLines';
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

function measureElapsedMinutes(drafts: Draft[]): number {
  const clocks = drafts.flatMap((draft) => draft.time?.start ?? []);
  return getSum(getPairs(clocks).map(([start, end]) => getShortestInterval(start, end)));
}

/** Panels are read down and then across, unless their times only run in order across. */
function mergePanels(panels: Entry[][]): Entry[] {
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

/** Reads the rows of a document in order. */
export function readBlocks(blocks: Block[]): Entry[] {
  const linesByList = new Map<Block, ListLine[]>();
  let tableRowCount = 0;
  for (const block of flattenBlocks(blocks)) {
    if (block.kind === 'list') linesByList.set(block, classifyLines(block.lines));
    if (block.kind === 'table')
      tableRowCount += block.rows.filter(({ cells }) => cells.some(findLeadingTime)).length;
  }
  const style = detectListStyle([...linesByList.values()].flat(), tableRowCount);

  function readBlock(block: Block): Entry[] {
    if (block.kind === 'table') return readTable(block.rows);
    if (block.kind === 'list') return readList(linesByList.get(block) ?? [], style);
    return mergePanels(block.panels.map((panel) => panel.flatMap(readBlock)));
  }
  return blocks.flatMap(readBlock);
}
