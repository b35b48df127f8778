import { findLeadingTime } from '../language/times';
import { getPairs, splitWhere } from '../statistics';
import { findBoundariesUnderHeader } from './columns';
import { getLineGap } from './lines';
import { createRowFromLines } from './tableRows';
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

/** Finds a table with the times across the top and a label at the left of each row. */
export function analyzeTimesAcross(lines: Line[]): Block[] | null {
  const headerIndex = lines.findIndex(isTimeHeaderLine);
  if (headerIndex === -1) return null;
  const [[header, ...body] = []] = splitWhere(
    lines.slice(headerIndex),
    (previous, next) => getLineGap(previous, next) > WIDEST_PITCH_IN_TABLE,
  );
  const firstTime = header?.spans.find(({ text }) => findLeadingTime(text));
  // Cards have titles under their times, and no labels.
  const hasLabels = body.some(({ spans: [span] }) => span && span.right < (firstTime?.left ?? 0));
  if (!header || !hasLabels) return null;

  const above = lines.slice(0, headerIndex);
  const rows = transposeTable(buildRows(header, body));
  return (
    rows && [
      { kind: 'list', lines: above },
      { kind: 'table', rows },
      { kind: 'list', lines: lines.slice(headerIndex + 1 + body.length) },
    ]
  );
}
