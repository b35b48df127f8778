import { getCenter } from './lines';
import type { TextRun } from './types';

/** The text of one line of a table in each column. */
type LineCells = (TextRun | null)[];

const MERGED_LINE_CELL_COUNT = 2;
const SAMPLE_LINE_COUNT = 20;

function countFilledCells(cells: LineCells): number {
  return cells.filter(Boolean).length;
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
    .filter((cells) => countFilledCells(cells) > MERGED_LINE_CELL_COUNT)
    .slice(0, SAMPLE_LINE_COUNT);
  return new Set(
    cellsByLine.filter((cells) => {
      const column = cells.findLastIndex(Boolean);
      const cell = cells[column];
      if (!cell || countFilledCells(cells) !== MERGED_LINE_CELL_COUNT) return false;
      const others = fullLines.flatMap((fullCells) => fullCells[column] ?? []);
      return others.length > 0 && !others.some((other) => isAligned(cell, other));
    }),
  );
}
