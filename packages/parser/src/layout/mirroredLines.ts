import { hasWord } from '../language/phrases';
import { findLeadingTime } from '../language/times';
import { getPairs, getShare } from '../statistics';
import type { Line, TextRun } from './types';

const FEWEST_ROWS = 4;

function isTimeSpan({ text }: TextRun): boolean {
  return findLeadingTime(text)?.text === text;
}

/**
 * In a timeline around a central line, the time and the title change sides on every row. Returns
 * its lines with each time first, or null for another layout.
 */
export function alignMirroredLines(lines: Line[]): Line[] | null {
  const rows = lines.flatMap((line) => {
    const [time, ...otherTimes] = line.spans.filter(isTimeSpan);
    const titles = line.spans.filter((span) => span !== time && hasWord(span.text));
    const [title] = titles;
    if (!time || !title || titles.length > 1 || otherTimes.length > 0) return [];
    return { line, text: `${time.text}\t${title.text}`, isTimeFirst: time.left < title.left };
  });
  const alternatingShare = getShare(
    getPairs(rows),
    ([row, next]) => row.isTimeFirst !== next.isTimeFirst,
  );
  if (rows.length < FEWEST_ROWS || alternatingShare < 0.8) return null;
  const texts = new Map(rows.map(({ line, text }) => [line, text]));
  return lines.map((line) => ({ ...line, left: 0, text: texts.get(line) ?? line.text }));
}
