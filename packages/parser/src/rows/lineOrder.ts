import { getShortestInterval } from '../language/clocks';
import { getBullet, startsInLowerCase } from '../language/phrases';
import type { ListLine } from './listLines';

const LONGEST_GAP_AT_EDGE = 4 * 60;

/** True when the time of `line` is in order between those of `above` and `below`. */
export function fitsBetween(line: ListLine, above?: ListLine, below?: ListLine): boolean {
  const [before, clock, after] = [above, line, below].map((each) => each?.timed?.time.start);
  if (!clock) return true;
  if (before && after) {
    const interval = getShortestInterval(before, clock) + getShortestInterval(clock, after);
    return interval <= getShortestInterval(before, after);
  }
  return (
    Boolean(before ?? after) &&
    getShortestInterval(before ?? clock, after ?? clock) <= LONGEST_GAP_AT_EDGE
  );
}

/**
 * Finds the timed lines that are notes on the row above: an indented "1:30 each", and sub-bullets.
 * Sub-bullets that outnumber the rows, or whose row is a range, are the items of a section.
 */
export function findNestedLines(lines: ListLine[]): Set<ListLine> {
  const subBullets: ListLine[] = [];
  const remarks: ListLine[] = [];
  let parent: ListLine | undefined;
  for (const [index, line] of lines.entries()) {
    if (!parent || line.left - parent.left < line.size * 0.9) {
      parent = line;
    } else if (getBullet(line.text) && !parent.timed?.time.end) {
      subBullets.push(line);
    } else if (
      startsInLowerCase(line.timed?.rest ?? '') &&
      !fitsBetween(line, parent, lines[index + 1])
    ) {
      remarks.push(line);
    }
  }
  return new Set([...remarks, ...(subBullets.length < lines.length / 2 ? subBullets : [])]);
}
