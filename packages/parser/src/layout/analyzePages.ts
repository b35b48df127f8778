import { splitWhere } from '../statistics';
import { analyzeScatteredCards } from './cards';
import { analyzeTableWithoutHeader } from './headerlessTables';
import { findHeaderSpans, joinHeaderLevels, joinHeaderLines } from './headers';
import { groupLines } from './lines';
import { alignMirroredLines } from './mirroredLines';
import { joinMeridiems } from './joinMeridiems';
import { joinShortPages } from './joinShortPages';
import { findPageFurniture } from './pageFurniture';
import { findPanelSplit } from './panels';
import { separateRunInHeadings } from './runInHeadings';
import { findSidebarSplit, type SidebarSplit } from './sidebars';
import { joinStackedRanges } from './stackedRanges';
import { analyzeContinuedTable, analyzeTableUnderHeader, isTimedLine } from './tables';
import { removeTimeAxis } from './timeAxis';
import { analyzeTimesAcross } from './timesAcross';
import type { Block, Line, TextRun } from './types';

/** The dots and icons of a timeline. */
const ONLY_ORNAMENTS = /^[\p{So}\p{Co}•·\s]+$/u;

/** Finds the tables that have a header. `analyzeRest` receives the lines outside them. */
export function analyzeSections(
  lines: Line[],
  analyzeRest: (lines: Line[]) => Block[] | null,
): Block[] {
  return splitWhere(lines, (_, next) => findHeaderSpans(next) !== null).flatMap((section) => {
    const header = section[0] && findHeaderSpans(section[0]);
    const table = header && analyzeTableUnderHeader(header, section.slice(1));
    return table ?? analyzeRest(section) ?? { kind: 'list', lines: section };
  });
}

/** Splits the part of a page that is right of a gutter at each further gutter. */
function listPanels(lines: Line[]): Line[][] {
  const split = findPanelSplit(lines);
  if (!split || split.below.length > 0 || split.above.some(isTimedLine)) return [lines];
  return [[...split.above, ...split.left], ...listPanels(split.right)];
}

/** `earlierHeader` is the last table header of the pages before, whose table may continue. */
function analyzeLines(lines: Line[], earlierHeader: TextRun[] | null): Block[] {
  const continued =
    earlierHeader && !lines.some(findHeaderSpans) && analyzeContinuedTable(earlierHeader, lines);
  if (continued) return continued;
  const transposed = analyzeTimesAcross(lines);
  if (transposed) return transposed;
  const aligned = alignMirroredLines(lines);
  if (aligned) return [{ kind: 'list', lines: aligned }];
  const cards = analyzeScatteredCards(lines);
  if (cards) return cards;
  const split = findPanelSplit(lines);
  if (split) {
    return [
      ...analyzeLines(split.above, earlierHeader),
      {
        kind: 'panels',
        panels: [split.left, ...listPanels(split.right)].map((panel) => analyzeLines(panel, null)),
      },
      ...analyzeLines(split.below, null),
    ];
  }
  const sidebarSplit = findSidebarSplit(lines);
  if (sidebarSplit) return analyzeBesideSidebar(sidebarSplit, earlierHeader);
  return analyzeSections(
    lines,
    (rest) =>
      (earlierHeader && analyzeContinuedTable(earlierHeader, rest)) ??
      analyzeTableWithoutHeader(rest),
  );
}

function analyzeBesideSidebar(split: SidebarSplit, earlierHeader: TextRun[] | null): Block[] {
  const { above, left, right, below, isSidebarOnLeft } = split;
  const sides: Block[] = isSidebarOnLeft
    ? [{ kind: 'sidebar', lines: left }, ...analyzeLines(right, earlierHeader)]
    : [...analyzeLines(left, earlierHeader), { kind: 'sidebar', lines: right }];
  return [...analyzeLines(above, earlierHeader), ...sides, ...analyzeLines(below, null)];
}

function createPageLines(runs: TextRun[]): Line[] {
  const textLines = groupLines(runs).filter(({ text }) => !ONLY_ORNAMENTS.test(text));
  const lines = joinMeridiems(joinHeaderLevels(joinHeaderLines(textLines)));
  return separateRunInHeadings(joinStackedRanges(removeTimeAxis(lines)));
}

/** Finds the tables, lists and side-by-side panels in the positioned text of a PDF or photos. */
export function analyzePages(pages: TextRun[][]): Block[] {
  const linesByPage = pages.map(createPageLines);
  const furniture = findPageFurniture(linesByPage);
  const blocks: Block[] = [];
  let lastHeader: TextRun[] | null = null;
  const bodies = linesByPage.map((lines) => lines.filter((line) => !furniture.has(line)));
  for (const lines of joinShortPages(bodies)) {
    blocks.push(...analyzeLines(lines, lastHeader));
    lastHeader = lines.map(findHeaderSpans).findLast(Boolean) ?? lastHeader;
  }
  return blocks;
}
