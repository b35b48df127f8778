import { findDay } from '../language/days';
import { getMedian, getShare, splitWhere } from '../statistics';
import { findBoundaries } from './columns';
import { findHeaderSpans } from './headers';
import { getLineGap } from './lines';
import { isSchedule, type PanelSplit, splitBand } from './panels';
import { findMainTimeColumn, isTimeSpan } from './timeColumns';
import type { Line, TextRun } from './types';

export interface SidebarSplit extends PanelSplit {
  isSidebarOnLeft: boolean;
}

const SIDEBAR_HEADING =
  /^(?:(?:key|useful|important) )?(?:contacts?|venues?|hotel|accommodation|travel|parking|vendors|suppliers|notes|weather|addresses|reminders):?$/i;
const FEWEST_ROWS = 4;
const MOST_TIMES_IN_SIDEBAR = 2;
/** In font sizes. */
const WIDEST_PITCH_IN_PARAGRAPH = 1.6;
const LEVEL_TOLERANCE = 0.25;

function isLevel(middle: number, runs: TextRun[]): boolean {
  return runs.some((run) => Math.abs(run.middle - middle) < run.size * LEVEL_TOLERANCE);
}

/** The tops, middles or bottoms of cells are level with their times, and paragraphs only by chance. */
function measureLevelShare(paragraphs: Line[][], times: TextRun[]): number {
  const shares = [0, 0.5, 1].map((fraction) =>
    getShare(paragraphs, (paragraph) => {
      const [top, bottom] = [paragraph[0]?.middle ?? 0, paragraph.at(-1)?.middle ?? 0];
      return isLevel(top + (bottom - top) * fraction, times);
    }),
  );
  return Math.max(...shares);
}

/** True when `lines` are not a column of the rows that `times` start. */
function isSidebar(lines: Line[], times: TextRun[]): boolean {
  if (lines.filter((line) => line.spans.some(isTimeSpan)).length > MOST_TIMES_IN_SIDEBAR)
    return false;
  if (getShare(times, (time) => isLevel(time.middle, lines)) >= 0.8) return false;
  if (lines.some((line) => SIDEBAR_HEADING.test(line.text))) {
    return getShare(lines, (line) => isLevel(line.middle, times)) <= 0.55;
  }
  const [top, bottom] = [times[0]?.middle ?? 0, times.at(-1)?.middle ?? 0];
  const besideRows = lines.filter(
    ({ middle, size }) => middle > top - size && middle < bottom + size,
  );
  const paragraphs = splitWhere(besideRows, (a, b) => getLineGap(a, b) > WIDEST_PITCH_IN_PARAGRAPH);
  const dayCount = besideRows.filter((line) => findDay(line.text)).length;
  const hasOneFont = besideRows.every(
    ({ style }) => style !== '' && style === besideRows[0]?.style,
  );
  return (
    !hasOneFont &&
    paragraphs.length >= 2 &&
    paragraphs.length < times.length * 0.8 &&
    (dayCount < 2 || dayCount < besideRows.length * 0.3) &&
    measureLevelShare(paragraphs, times) < 0.75
  );
}

function hasHeaderAcross(lines: Line[], x: number): boolean {
  return lines.some((line) => line.left < x && line.right > x && findHeaderSpans(line));
}

/** Finds text beside a schedule, such as a box of contacts, whose lines would mix with the rows. */
export function findSidebarSplit(lines: Line[]): SidebarSplit | null {
  const times = findMainTimeColumn(lines);
  if (times.length < FEWEST_ROWS) return null;
  const timeSet = new Set(times);
  function isRow(line: Line): boolean {
    return line.spans.some((span) => timeSet.has(span));
  }
  const timeLeft = getMedian(times.map((time) => time.left));
  const body = lines.slice(lines.findIndex(isRow), lines.findLastIndex(isRow) + 1);
  const gutters = findBoundaries(body, 0).sort(
    (a, b) => Math.abs(a - timeLeft) - Math.abs(b - timeLeft),
  );
  for (const x of gutters) {
    const split = splitBand(lines, x, isRow);
    if (!split || hasHeaderAcross(lines, x)) continue;
    const isSidebarOnLeft = x < timeLeft;
    const [sidebar, schedule] = isSidebarOnLeft
      ? [split.left, split.right]
      : [split.right, split.left];
    if (isSchedule(schedule, FEWEST_ROWS) && isSidebar(sidebar, times))
      return { ...split, isSidebarOnLeft };
  }
  return null;
}
