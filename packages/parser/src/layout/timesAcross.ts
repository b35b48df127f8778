import { classifyFieldName, type Field } from '../language/fieldNames';
import { findLeadingTime } from '../language/times';
import { getPairs, splitWhere } from '../statistics';
import { findBoundariesUnderHeader } from './columns';
import { getLineGap } from './lines';
import { createRowFromLines } from './tableRows';
import { isOnlyTime } from './timeColumns';
import type { Block, Line, TableRow } from './types';
import { isTimeHeader, transposeTable } from './transposeTable';

/** Distances between lines, in font sizes. */
const WIDEST_PITCH_IN_CELL = 1.5;
const WIDEST_PITCH_IN_TABLE = 8;

/** The corner cell may have a label or be empty. */
function isTimeHeaderLine({ spans }: Line): boolean {
  const texts = spans.map(({ text }) => text);
  return isTimeHeader(texts) || isTimeHeader(['', ...texts]);
}

function hasLabel({ spans: [label] }: Line, fields: (Field | null)[]): boolean {
  return fields.includes(classifyFieldName(label?.text ?? ''));
}

function hasUnlabelledTimes(line: Line): boolean {
  return line.spans.some(({ text }) => isOnlyTime(text)) && !hasLabel(line, ['end', 'duration']);
}

/** A table with no padding between its rows has a row for each label left of `labelRight`. */
function groupRowLines(lines: Line[], labelRight: number): Line[][] {
  const isPadded = getPairs(lines).some(
    ([previous, next]) => getLineGap(previous, next) > WIDEST_PITCH_IN_CELL,
  );
  return splitWhere(lines, (previous, next) =>
    isPadded ? getLineGap(previous, next) > WIDEST_PITCH_IN_CELL : next.left < labelRight,
  );
}

function buildRows(header: Line, body: Line[]): TableRow[] {
  const [first] = header.spans;
  const left = Math.min(...body.map((line) => line.left));
  const corner = first && findLeadingTime(first.text) ? [{ ...first, left, right: left }] : [];
  const boundaries = findBoundariesUnderHeader([...corner, ...header.spans], body);
  return [[header], ...groupRowLines(body, boundaries[0] ?? 0)].map((rowLines) =>
    createRowFromLines(rowLines, boundaries),
  );
}

function analyzeTable([header, ...body]: Line[]): Block | null {
  if (!header || !isTimeHeaderLine(header) || body.some(hasUnlabelledTimes)) return null;
  const firstTime = header.spans.find(({ text }) => findLeadingTime(text));
  // Cards have titles under their times, and no labels.
  const hasLabels = body.some(({ spans: [span] }) => span && span.right < (firstTime?.left ?? 0));
  const rows = hasLabels ? transposeTable(buildRows(header, body)) : null;
  return rows && { kind: 'table', rows };
}

/** Finds the tables with the times across the top and a label at the left of each row. */
export function analyzeTimesAcross(lines: Line[]): Block[] | null {
  const headerIndex = lines.findIndex(isTimeHeaderLine);
  if (headerIndex === -1) return null;
  const sections = splitWhere(
    lines.slice(headerIndex),
    (previous, next) =>
      getLineGap(previous, next) > WIDEST_PITCH_IN_TABLE || hasLabel(next, ['start']),
  );
  const blocks = sections.map(
    (section): Block => analyzeTable(section) ?? { kind: 'list', lines: section },
  );
  return blocks[0]?.kind === 'table'
    ? [{ kind: 'list', lines: lines.slice(0, headerIndex) }, ...blocks]
    : null;
}
