import { findMaximum, splitWhere } from '../statistics';
import type { Line, TextRun } from './types';

/** Gaps as fractions of the font size. */
const NARROWEST_WORD_SPACE = 0.12;
const NARROWEST_COLUMN_GAP = 0.75;
const SAME_LINE_TOLERANCE = 0.42;

/** Merges runs that are in reading order. The longest run decides the size and style. */
export function mergeRuns(runs: TextRun[], separator?: string): TextRun {
  const longest = findMaximum(runs, (run) => run.text.length);
  if (!longest) throw new RangeError('runs must not be empty.');
  const merged = { ...longest, text: '' };
  let previous: TextRun | undefined;
  for (const run of runs) {
    const hasSpace = previous && run.left - previous.right > run.size * NARROWEST_WORD_SPACE;
    merged.text += (previous ? (separator ?? (hasSpace ? ' ' : '')) : '') + run.text;
    merged.left = Math.min(merged.left, run.left);
    merged.right = Math.max(merged.right, run.right);
    merged.confidence = Math.min(merged.confidence, run.confidence);
    previous = run;
  }
  return merged;
}

export function groupSpans(runs: TextRun[], gap = NARROWEST_COLUMN_GAP): TextRun[] {
  return splitWhere(
    runs,
    (previous, next) => next.left - previous.right > Math.min(previous.size, next.size) * gap,
  ).map((spanRuns) => mergeRuns(spanRuns));
}

export function createLine(unorderedRuns: TextRun[]): Line {
  const runs = unorderedRuns.toSorted((a, b) => a.left - b.left);
  const spans = groupSpans(runs);
  return { ...mergeRuns(spans, '\t'), runs, spans };
}

/** Groups the runs of a page into lines, from top to bottom. */
export function groupLines(runs: TextRun[]): Line[] {
  const groups: TextRun[][] = [];
  let meanMiddle = -Infinity;
  for (const run of runs.toSorted((a, b) => a.middle - b.middle)) {
    const group = groups.at(-1);
    if (group && run.middle - meanMiddle < run.size * SAME_LINE_TOLERANCE) {
      group.push(run);
      meanMiddle += (run.middle - meanMiddle) / group.length;
    } else {
      groups.push([run]);
      meanMiddle = run.middle;
    }
  }
  return groups.map(createLine);
}

export function getCenter(run: TextRun): number {
  return (run.left + run.right) / 2;
}
