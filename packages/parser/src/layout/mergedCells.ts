import { getCenter } from './lines';
import { isOnlyTime } from './timeColumns';
import type { TextRun } from './types';

/** The text of one line of a table in each column. */
type LineCells = (TextRun | null)[];

const SAMPLE_LINE_COUNT = 20;

function countTextCells(cells: LineCells): number {
  return cells.filter((cell) => cell && !isOnlyTime(cell.text)).length;
}

function isAligned(cell: TextRun, other: TextRun): boolean {
  const distances = [cell.left - other.left, getCenter(cell) - getCenter(other)];
  return distances.some((distance) => Math.abs(distance) < cell.size / 2);
}

/**
 * Finds the lines with a time and one cell that is out of line with the rest of its column. Such a
 * cell is centred across several columns, as lunch is across the rooms of a conference.
 */
export function findMergedLines(cellsByLine: LineCells[]): Set<LineCells> {
  const fullLines = cellsByLine
    .filter((cells) => countTextCells(cells) > 1)
    .slice(0, SAMPLE_LINE_COUNT);
  return new Set(
    cellsByLine.filter((cells) => {
      const column = cells.findLastIndex(Boolean);
      const cell = cells[column];
      if (!cell || countTextCells(cells) !== 1) return false;
      const others = fullLines.flatMap((fullCells) => fullCells[column] ?? []);
      return others.length > 0 && !others.some((other) => isAligned(cell, other));
    }),
  );
}
