import { splitWhere } from '../statistics';
import { findHeaderSpans } from './headers';
import { createLine } from './lines';
import { findPanelSplit } from './panels';
import { isTimedLine } from './tables';
import type { Line } from './types';

const MOST_ROWS_ON_SHORT_PAGE = 7;
/** In font sizes. */
const GAP_BETWEEN_PAGES = 2.5;

/** Photos have no fonts, and each has coordinates of its own. */
function isContinuation(previous: Line[], page: Line[]): boolean {
  const rowCount = page.filter(isTimedLine).length;
  return (
    rowCount > 0 &&
    rowCount <= MOST_ROWS_ON_SHORT_PAGE &&
    previous.filter(isTimedLine).length > MOST_ROWS_ON_SHORT_PAGE &&
    [...previous, ...page].every((line) => line.style !== '' && !findHeaderSpans(line)) &&
    !findPanelSplit(previous)
  );
}

function appendPage(lines: Line[], page: Line[]): Line[] {
  const [last, first] = [lines.at(-1), page[0]];
  if (!last || !first) return [...lines, ...page];
  const offset = last.middle + last.size * GAP_BETWEEN_PAGES - first.middle;
  const moved = page.map(({ runs }) =>
    createLine(runs.map((run) => ({ ...run, middle: run.middle + offset }))),
  );
  return [...lines, ...moved];
}

/** A page with too few rows to show its layout is analysed as part of the page before it. */
export function joinShortPages(pages: Line[][]): Line[][] {
  return splitWhere(pages, (previous, page) => !isContinuation(previous, page)).map((group) =>
    group.reduce(appendPage),
  );
}
