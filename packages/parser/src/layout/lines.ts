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
    (previous, next) =>
      previous.endsCell || next.left - previous.right > Math.min(previous.size, next.size) * gap,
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

/** Replaces spans of `lines` with other runs, and drops the lines that this leaves empty. */
export function replaceSpans(lines: Line[], replacementsBySpan: Map<TextRun, TextRun[]>): Line[] {
  return lines.flatMap((line) => {
    const spans = line.spans.filter((span) => replacementsBySpan.has(span));
    if (spans.length === 0) return line;
    const runs = [
      ...line.runs.filter((run) =>
        spans.every((span) => run.right <= span.left || run.left >= span.right),
      ),
      ...spans.flatMap((span) => replacementsBySpan.get(span) ?? []),
    ];
    return runs.length > 0 ? createLine(runs) : [];
  });
}

export function getCenter(run: TextRun): number {
  return (run.left + run.right) / 2;
}

/** The distance between lines, in font sizes, from which they are separate paragraphs. */
export const PARAGRAPH_GAP = 2.2;

/** The distance between two lines in font sizes, or Infinity when one of them is missing. */
export function getLineGap(above: TextRun | undefined, below: TextRun | undefined): number {
  return above && below
    ? (below.middle - above.middle) / Math.min(above.size, below.size)
    : Infinity;
}

const NARROW_CHARACTER = /[ ijlftrI.,:;'’|()-]/g;
const WIDE_CHARACTER = /[mwA-HK-Z]/g;

function estimateWidth(text: string): number {
  const narrowCount = text.match(NARROW_CHARACTER)?.length ?? 0;
  return text.length - narrowCount * 0.48 + (text.match(WIDE_CHARACTER)?.length ?? 0) * 0.35;
}

/** Splits `run` at the space nearest to `x`. Returns it whole when no word starts near `x`. */
export function splitRunAt(run: TextRun, x: number): TextRun[] {
  if (run.left > x - run.size / 2 || run.right < x + run.size / 2) return [run];
  // Plain text is monospaced, and has no style.
  const measure = run.style === '' ? (text: string) => text.length : estimateWidth;
  const scale = (run.right - run.left) / measure(run.text);
  const spaces = [...run.text.matchAll(/ /g)].map(({ index }) => ({
    index,
    x: run.left + measure(run.text.slice(0, index + 1)) * scale,
  }));
  const space = findMaximum(spaces, (candidate) => -Math.abs(candidate.x - x));
  if (!space || Math.abs(space.x - x) > run.size * (run.style === '' ? 0.5 : 1)) return [run];
  return [
    { ...run, text: run.text.slice(0, space.index), right: Math.min(x, space.x) },
    { ...run, text: run.text.slice(space.index + 1), left: Math.max(x, space.x) },
  ];
}
