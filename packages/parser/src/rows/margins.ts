import { startsInLowerCase } from '../language/phrases';
import type { Line } from '../layout/types';
import { getPairs } from '../statistics';

/** The right edge of the text of a list. */
export interface Margin {
  right: number;
  /** False when the lines under long lines are notes, as those under short ones are. */
  wrapsText: boolean;
}

/** Text that reaches this many characters may have been wrapped by a margin. */
const SHORTEST_WRAPPED_LINE = 40;

/** `items` holds the lines of each item. */
export function findMargin(items: Line[][]): Margin {
  const right = items.flat().reduce((widest, line) => Math.max(widest, line.right), 0);
  const pairs = items.flatMap(getPairs).filter(([line, next]) => line.style === next.style);
  function isLong(line: Line): boolean {
    return line.right - line.left > (right - line.left) * 0.75;
  }
  const hasWrappedLine = pairs.some(([line, next]) => isLong(line) && startsInLowerCase(next.text));
  const noteCount = pairs.filter(([line]) => !isLong(line)).length;
  return { right, wrapsText: hasWrappedLine || noteCount < 2 };
}

/** Returns the width at which `line` could have wrapped to `next`, or Infinity if at none. */
export function getWrapWidth(line: Line, next: Line, { right, wrapsText }: Margin): number {
  const mayWrap =
    startsInLowerCase(next.text) || (wrapsText && line.text.length >= SHORTEST_WRAPPED_LINE);
  return mayWrap ? right - line.left : Infinity;
}
