import { findMaximum, getPairs } from '../statistics';
import { NARROWEST_CELL_GAP } from './headers';
import { getCenter, groupSpans, mergeRuns, splitRunAt } from './lines';
import type { Line, TextRun } from './types';

/** An x interval and the number of spans that cover it. */
interface Strip {
  left: number;
  right: number;
  spanCount: number;
}

/** The share of lines that may run through a gap between columns. */
export const OVERFLOW_SHARE = 0.1;

function listStrips(spans: TextRun[]): Strip[] {
  const edges = spans
    .flatMap((span) => [
      { x: span.left, change: 1 },
      { x: span.right, change: -1 },
    ])
    .sort((a, b) => a.x - b.x);
  let spanCount = 0;
  return getPairs(edges)
    .map(([edge, next]) => {
      spanCount += edge.change;
      return { left: edge.x, right: next.x, spanCount };
    })
    .filter((strip) => strip.right > strip.left);
}

function findEmptiestStrip(strips: Strip[]): Strip | undefined {
  const fewest = Math.min(...strips.map((strip) => strip.spanCount));
  const emptiest = strips.filter((strip) => strip.spanCount === fewest);
  return findMaximum(emptiest, (strip) => strip.right - strip.left);
}

/** Text is mostly left-aligned, so a boundary near the next column leaves room for long cells. */
function getBoundary(strip: Strip, size: number): number {
  return Math.max((strip.left + strip.right) / 2, strip.right - size);
}

/** Returns the x between each pair of adjacent header names that the least text crosses. */
export function findBoundariesUnderHeader(header: TextRun[], lines: Line[]): number[] {
  const runs = lines.flatMap((line) => line.runs);
  const spans = lines.flatMap((line) => groupSpans(line.runs, NARROWEST_CELL_GAP));
  // Runs count as well as spans, because the spans of cells without padding touch.
  const strips = listStrips([...header, ...spans, ...runs]);
  return getPairs(header).map(([name, next]) => {
    const strip = findEmptiestStrip(
      strips.filter(({ left, right }) => left >= name.right && right <= next.left),
    );
    const nameEdge = next.left - next.size / 4;
    if (!strip) return nameEdge;
    const leavesColumnEmpty =
      !runs.some((run) => run.right > name.left && run.left < strip.left) &&
      runs.some((run) => run.left >= strip.right && run.left < next.left - next.size * 2);
    return leavesColumnEmpty ? nameEdge : getBoundary(strip, name.size);
  });
}

/** Returns an x in each vertical gap that no more than `overflowShare` of `lines` cross. */
export function findBoundaries(lines: Line[], overflowShare = OVERFLOW_SHARE): number[] {
  const size = lines[0]?.size ?? 0;
  const allowedCount = Math.floor(lines.length * overflowShare);
  const boundaries: number[] = [];
  let gap: Strip[] | null = null;
  for (const strip of listStrips(lines.flatMap((line) => line.spans))) {
    if (strip.spanCount <= allowedCount) {
      gap?.push(strip);
      continue;
    }
    const emptiest = findEmptiestStrip(gap ?? []);
    if (emptiest) boundaries.push(getBoundary(emptiest, size));
    gap = [];
  }
  return boundaries;
}

export function crossesBoundary(span: TextRun, boundary: number): boolean {
  return span.left < boundary - span.size / 2 && span.right > boundary + span.size / 2;
}

/** Returns the text of `line` in each column, or null where it has none. */
export function splitIntoColumns(line: Line, boundaries: number[]): (TextRun | null)[] {
  const runsByColumn = Array.from({ length: boundaries.length + 1 }, (): TextRun[] => []);
  for (const run of line.spans.length > 1
    ? splitRunsAtBoundaries(line.runs, boundaries)
    : line.runs) {
    const x = Math.min(getCenter(run), run.left + run.size * 2);
    runsByColumn[boundaries.filter((boundary) => boundary < x).length]?.push(run);
  }
  return runsByColumn.map((runs) => (runs.length > 0 ? mergeRuns(runs) : null));
}

/** Splits the runs that join two cells, which a PDF does when only a space separates them. */
export function splitRunsAtBoundaries(runs: TextRun[], boundaries: number[]): TextRun[] {
  return boundaries.reduce((pieces, x) => pieces.flatMap((run) => splitRunAt(run, x)), runs);
}
