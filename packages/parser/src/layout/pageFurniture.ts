import { findLeadingTime } from '../language/times';
import { METADATA } from '../language/vocabulary';
import { findHeaderSpans } from './headers';
import type { Line } from './types';

const PAGE_NUMBER =
  /(?:^|\t)(?:page \d+(?: ?(?:of|\/) ?\d+)?|\d+ ?(?:of|\/) ?\d+)$|^-? ?\d{1,2} ?-?$/i;
const PRINT_TIMESTAMP = /^\d\d?\/\d\d?\/\d{2,4},? \d\d?:\d\d/;
const MARGIN_LINE_COUNT = 2;

function getMarginLines(lines: Line[]): Line[] {
  return lines.filter(
    (_, index) => index < MARGIN_LINE_COUNT || index >= lines.length - MARGIN_LINE_COUNT,
  );
}

/** A detail of a row, such as its location, can recur on each page, but not at the same height. */
function isRepetition(line: Line, earlier: Line): boolean {
  return line.text === earlier.text && Math.abs(line.middle - earlier.middle) < line.size * 2;
}

/** Returns the running headers and footers, which would otherwise interrupt a schedule. */
export function findPageFurniture(pages: Line[][]): Set<Line> {
  const furniture = new Set<Line>();
  const earlierLines: Line[] = [];
  for (const lines of pages) {
    const marginLines = getMarginLines(lines).filter(
      (line) => !findLeadingTime(line.text) && !findHeaderSpans(line),
    );
    for (const line of marginLines) {
      const isOutermost = line === lines[0] || line === lines.at(-1);
      const isStamp =
        (line === lines[0] && PRINT_TIMESTAMP.test(line.text)) ||
        (isOutermost && (PAGE_NUMBER.test(line.text) || METADATA.test(line.text)));
      if (isStamp || earlierLines.some((earlier) => isRepetition(line, earlier)))
        furniture.add(line);
    }
    earlierLines.push(...marginLines);
  }
  return furniture;
}
