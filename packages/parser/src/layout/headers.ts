import { classifyFieldName, type Field, isHeaderRow } from '../language/fieldNames';
import { countWords, hasDigit } from '../language/phrases';
import { getPairs, splitWhere } from '../statistics';
import { createLine, getLineGap, groupSpans, mergeRuns } from './lines';
import type { Line, TextRun } from './types';

/** In font sizes. Header cells have little padding when their names are long. */
export const NARROWEST_CELL_GAP = 0.5;
const WIDEST_WORD_GAP = 1.2;
const WIDEST_PITCH_IN_HEADER = 1.35;
const MOST_HEADER_WORDS = 80;
const MOST_HEADER_LINES = 4;
const WIDEST_PITCH_BETWEEN_LEVELS = 2.6;

/** True for a letter-spaced title such as "GUESTS BEGIN TO ARRIVE", whose words pass for names. */
function isSpacedPhrase(spans: TextRun[]): boolean {
  const fields = spans.map((span) => classifyFieldName(span.text));
  return (
    fields[0] === null &&
    !fields.includes('title') &&
    getPairs(spans).every(
      ([span, next]) => !span.endsCell && next.left - span.right < span.size * WIDEST_WORD_GAP,
    )
  );
}

/** Returns the column names of `line`, or null when it is not a table header. */
export function findHeaderSpans(line: Line): TextRun[] | null {
  if (line.runs.length < 2 || line.runs.length > MOST_HEADER_WORDS) return null;
  const spans = groupSpans(line.runs, NARROWEST_CELL_GAP).flatMap((span) => {
    const runs = line.runs.filter((run) => run.left >= span.left && run.right <= span.right);
    const hasSeveralNames =
      !classifyFieldName(span.text) && runs.every((run) => classifyFieldName(run.text));
    return hasSeveralNames ? runs : [span];
  });
  return isHeaderRow(spans.map((span) => span.text)) && !isSpacedPhrase(spans) ? spans : null;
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

function hasField(line: Line, field: Field): boolean {
  return line.spans.some((span) => classifyFieldName(span.text) === field);
}

function areHeaderLevels(upper: Line, lower: Line): boolean {
  return (
    upper.spans.length > 1 &&
    getLineGap(upper, lower) < WIDEST_PITCH_BETWEEN_LEVELS &&
    canBeHeaderPart(upper) &&
    hasField(upper, 'title') &&
    !hasField(lower, 'title') &&
    findHeaderSpans(lower) !== null
  );
}

/** Adds the names of `upper` that have no names of `lower` under them. */
function mergeLevels(upper: Line, lower: Line): Line {
  const ungrouped = upper.spans.filter(
    (name) =>
      classifyFieldName(name.text) !== 'start' &&
      !lower.spans.some((span) => span.left < name.right && span.right > name.left),
  );
  return createLine([...ungrouped, ...lower.spans].map((span) => ({ ...span, endsCell: true })));
}

/** Joins a header of two levels, in which "Time" is above "From" and "To" and beside "Item". */
export function joinHeaderLevels(lines: Line[]): Line[] {
  const groups = splitWhere(lines, (upper, lower) => !areHeaderLevels(upper, lower));
  return groups.flatMap(([upper, lower]) =>
    upper && lower ? mergeLevels(upper, lower) : (upper ?? []),
  );
}
