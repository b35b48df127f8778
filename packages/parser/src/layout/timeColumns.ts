import { findLeadingTime } from '../language/times';
import { findMaximum, splitWhere } from '../statistics';
import type { Line, TextRun } from './types';

const LONGEST_TIME = 24;

export function isTimeSpan(span: TextRun): boolean {
  return Boolean(findLeadingTime(span.text)?.start);
}

export function isRangeSpan(span: TextRun): boolean {
  return Boolean(findLeadingTime(span.text)?.end);
}

/** True when `text` is a time or a range and nothing else. */
export function isOnlyTime(text: string): boolean {
  return text.length <= LONGEST_TIME && findLeadingTime(text)?.text === text;
}

/** Groups times that are above one another, from left to right. */
export function groupTimeColumns(times: TextRun[], fewestTimes: number): TextRun[][] {
  return splitWhere(
    times.toSorted((a, b) => a.left - b.left),
    (previous, next) => next.left > previous.right || next.left - previous.left > next.size * 5,
  ).filter((column) => column.length >= fewestTimes);
}

/** Returns the spans of the longest column of times, from top to bottom. */
export function findMainTimeColumn(lines: Line[]): TextRun[] {
  const columns = groupTimeColumns(
    lines.flatMap((line) => line.spans.filter(isTimeSpan)),
    1,
  );
  return findMaximum(columns, (column) => column.length)?.sort((a, b) => a.middle - b.middle) ?? [];
}
