import { classifyFieldName, isHeaderRow } from '../language/fieldNames';
import { countWords, hasDigit } from '../language/phrases';
import { splitWhere } from '../statistics';
import { createLine, getLineGap, groupSpans, mergeRuns } from './lines';
import type { Line, TextRun } from './types';

/** In font sizes. Header cells have little padding when their names are long. */
export const NARROWEST_CELL_GAP = 0.5;
const WIDEST_PITCH_IN_HEADER = 1.35;
const MOST_HEADER_WORDS = 80;
const MOST_HEADER_LINES = 4;

/** Returns the column names of `line`, or null when it is not a table header. */
export function findHeaderSpans(line: Line): TextRun[] | null {
  if (line.runs.length < 2 || line.runs.length > MOST_HEADER_WORDS) return null;
  const spans = groupSpans(line.runs, NARROWEST_CELL_GAP).flatMap((span) => {
    const runs = line.runs.filter((run) => run.left >= span.left && run.right <= span.right);
    const hasSeveralNames =
      !classifyFieldName(span.text) && runs.every((run) => classifyFieldName(run.text));
    return hasSeveralNames ? runs : [span];
  });
  return isHeaderRow(spans.map((span) => span.text)) ? spans : null;
}

function canBeHeaderPart(line: Line): boolean {
  return !hasDigit(line.text) && line.spans.every((span) => countWords(span.text) <= 3);
}

function stackLines(lines: Line[]): Line {
  const spans = lines
    .flatMap((line) => groupSpans(line.runs, NARROWEST_CELL_GAP))
    .sort((a, b) => a.left - b.left);
  const columns = splitWhere(spans, (previous, next) => next.left > previous.right - next.size / 4);
  return createLine(
    columns.map((column) => ({
      ...mergeRuns(
        column.sort((a, b) => a.middle - b.middle),
        ' ',
      ),
      endsCell: true,
    })),
  );
}

/** Joins the lines of a header whose names wrap, such as "Start" above "Time". */
export function joinHeaderLines(lines: Line[]): Line[] {
  const groups = splitWhere(
    lines,
    (previous, next) =>
      getLineGap(previous, next) > WIDEST_PITCH_IN_HEADER ||
      previous.style !== next.style ||
      !canBeHeaderPart(previous) ||
      !canBeHeaderPart(next),
  );
  return groups.flatMap((group) => {
    if (group.length === 1 || group.length > MOST_HEADER_LINES) return group;
    const stacked = stackLines(group);
    const countNames = (line: Line): number =>
      findHeaderSpans(line)?.filter((span) => classifyFieldName(span.text)).length ?? 0;
    const isImproved =
      countNames(stacked) >= Math.max(2, ...group.map((line) => countNames(line) - 1));
    return isImproved ? [stacked] : group;
  });
}
