import { hasWord } from '../language/phrases';
import { getPairs, getShare } from '../statistics';
import { isOnlyTime } from './timeColumns';
import type { Line } from './types';

const FEWEST_ROWS = 4;

/**
 * In a timeline around a central line, the time and the title change sides on every row. Returns
 * its lines with each time first, or null for another layout.
 */
export function alignMirroredLines(lines: Line[]): Line[] | null {
  const rows = lines.flatMap((line) => {
    const [time, ...otherTimes] = line.spans.filter(({ text }) => isOnlyTime(text));
    const titles = line.spans.filter((span) => span !== time && hasWord(span.text));
    const [title] = titles;
    if (!time || !title || titles.length > 1 || otherTimes.length > 0) return [];
    return { line, text: `${time.text}\t${title.text}`, isTimeFirst: time.left < title.left };
  });
  const alternatingShare = getShare(
    getPairs(rows),
    ([row, next]) => row.isTimeFirst !== next.isTimeFirst,
  );
  const timeCount = lines
    .flatMap(({ spans }) => spans)
    .filter(({ text }) => isOnlyTime(text)).length;
  if (rows.length < Math.max(FEWEST_ROWS, timeCount * 0.7) || alternatingShare < 0.8) return null;
  const texts = new Map(rows.map(({ line, text }) => [line, text]));
  return lines.map((line) => ({ ...line, left: 0, text: texts.get(line) ?? line.text }));
}
