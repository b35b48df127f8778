import { findLeadingTime } from '../language/times';
import { getMedian, getShare } from '../statistics';
import { findHeaderSpans } from './headers';
import { type PanelSplit, splitBand } from './panels';
import type { Line } from './types';

const SIDEBAR_HEADING =
  /^(?:(?:key|useful|important) )?(?:contacts?|venues?|hotel|accommodation|travel|parking|vendors|suppliers|notes|weather|addresses|reminders):?$/i;

/** Finds a box of contacts or directions beside a schedule, whose lines would mix with the rows. */
export function findSidebarSplit(lines: Line[]): PanelSplit | null {
  const spans = lines.flatMap((line) => line.spans);
  const headings = spans.filter((span) => SIDEBAR_HEADING.test(span.text));
  const [heading] = headings;
  if (!heading || lines.some(findHeaderSpans)) return null;

  const times = spans.filter((span) => findLeadingTime(span.text));
  const timeLeft = getMedian(times.map((time) => time.left));
  const isOnRight = heading.left > timeLeft;
  const x = Math.max(heading.left, timeLeft) - heading.size * (isOnRight ? 0.5 : 1);
  const split = splitBand(lines, x, (line) =>
    line.spans.some((span) => headings.includes(span) || times.includes(span)),
  );
  if (!split) return null;

  // The cells of a column are level with the times, and the lines of a sidebar only by chance.
  const sidebar = isOnRight ? split.right : split.left;
  const levelShare = getShare(sidebar, (line) =>
    times.some((time) => Math.abs(time.middle - line.middle) < line.size / 4),
  );
  const hasHeading = sidebar.some((line) => SIDEBAR_HEADING.test(line.text));
  if (!hasHeading || levelShare > 0.55) return null;
  return isOnRight ? split : { ...split, left: split.right, right: split.left };
}
