import { startsInLowerCase } from '../language/phrases';
import type { Line } from '../layout/types';
import { isUnfinishedLine, isWrappedLine } from '../layout/wrapping';
import { getPairs } from '../statistics';
import { hasLocationMarker } from './drafts';

/** The right edge of the text of a list. */
export interface Margin {
  right: number;
  /** False when the lines under long lines are notes, as those under short ones are. */
  wrapsText: boolean;
}

/** Text that reaches this many characters may have been wrapped by a margin. */
const SHORTEST_WRAPPED_LINE = 40;
/** Mail programs wrap text near this length. */
const SHORTEST_FULL_LINE = 65;

/** `items` holds the lines of each item. */
export function findMargin(items: Line[][]): Margin {
  const right = items.flat().reduce((widest, line) => Math.max(widest, line.right), 0);
  const pairs = items.flatMap(getPairs).filter(([line, next]) => line.style === next.style);
  function isLong(line: Line): boolean {
    return line.right - line.left > (right - line.left) * 0.75;
  }
  const hasWrappedLine = pairs.some(
    ([line, next]) =>
      isLong(line) && startsInLowerCase(next.text) && line.text.length >= SHORTEST_WRAPPED_LINE,
  );
  const noteCount = pairs.filter(([line]) => !isLong(line)).length;
  return { right, wrapsText: hasWrappedLine || noteCount < 2 };
}

/** True when `next` continues the paragraph of `line`. */
export function continuesLine(line: Line, next: Line, { right, wrapsText }: Margin): boolean {
  const endsInLocation = line.text.length < SHORTEST_FULL_LINE && hasLocationMarker(line.text);
  const mayWrap =
    wrapsText &&
    !endsInLocation &&
    (startsInLowerCase(next.text) || line.text.length >= SHORTEST_WRAPPED_LINE);
  return mayWrap ? isWrappedLine(line, next, right - line.left) : isUnfinishedLine(line, next);
}
