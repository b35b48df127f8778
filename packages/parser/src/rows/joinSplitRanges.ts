import { hasLetterOrDigit } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { getLineGap, PARAGRAPH_GAP } from '../layout/lines';
import type { Line } from '../layout/types';
import { splitWhere } from '../statistics';

const OPEN_RANGE = /(?:[-–—]|\bto)$/;
const LONGEST_LONE_TIME = 16;

function isLoneStart({ text }: Line): boolean {
  const time = text.length <= LONGEST_LONE_TIME ? findLeadingTime(text) : null;
  return Boolean(
    time?.start &&
    !time.end &&
    !hasLetterOrDigit(text.slice(time.endIndex).replace(OPEN_RANGE, '')),
  );
}

/** Joins a start time to an end time on the next line, as a table pasted cell by cell has them. */
export function joinSplitRanges(lines: Line[]): Line[] {
  const groups = splitWhere(lines, (start, end) => {
    if (!isLoneStart(start) || getLineGap(start, end) >= PARAGRAPH_GAP) return true;
    return OPEN_RANGE.test(start.text) ? !findLeadingTime(end.text) : !isLoneStart(end);
  });
  return groups.flatMap((group) => {
    const [start, end] = group;
    if (!start || !end || group.length > 2) return group;
    return {
      ...start,
      text: `${start.text} ${end.text}`,
      runs: [...start.runs, ...end.runs],
      middle: (start.middle + end.middle) / 2,
    };
  });
}
