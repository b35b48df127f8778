import { MINUTE_MS } from '@cuelight/domain';
import { findDayHeading } from '../language/days';
import { createGridBlock } from '../layout/grids';
import type { Block } from '../layout/types';
import { RunSheetError } from '../RunSheetError';
import { checkTextLength } from './checkTextLength';
import { readOfficeFile } from './readOfficeFile';

const TIMESTAMP = /^\d{4}-\d\d-\d\d \d\d:\d\d$/;
const DATE = /^\d{4}-\d\d-\d\d$/;
const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
const CELL_REFERENCE = /c r="([A-Z]{1,3})(\d+)"/g;
const MOST_CELLS = 2_000_000;
/** A spreadsheet stores a time with no date as an instant at its epoch, 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

function formatDate(value: Date): string {
  // Times are fractions of a day, so 14:00 can arrive as 13:59:59.999.
  const rounded = new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(rounded.getTime())) return '';
  const [date, time] = [rounded.toISOString().slice(0, 10), rounded.toISOString().slice(11, 16)];
  if (rounded.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? date : `${date} ${time}`;
}

/** A column that has dates with times keeps the time of a cell that is exactly midnight. */
function formatSheet(data: unknown[][]): string[][] {
  const grid = data.map((cells) =>
    cells.map((value) => (value instanceof Date ? formatDate(value) : formatValue(value))),
  );
  const timestampColumns = new Set(
    grid.flatMap((cells) =>
      cells.flatMap((cell, column) => (TIMESTAMP.test(cell) ? [column] : [])),
    ),
  );
  return grid.map((cells) =>
    cells.map((cell, column) =>
      timestampColumns.has(column) && DATE.test(cell) ? `${cell} 00:00` : cell,
    ),
  );
}

/** A time typed as 2.30 is stored as the number 2.3, so fractions get both decimals back. */
function formatValue(value: unknown): string {
  return typeof value === 'number' && !Number.isInteger(value)
    ? value.toFixed(2)
    : String(value ?? '');
}

/** The reader allocates every cell up to the farthest one, however few have a value. */
async function checkCellCount(bytes: Uint8Array): Promise<void> {
  const { strFromU8, unzipSync } = await import('fflate');
  const worksheets = unzipSync(bytes, { filter: ({ name }) => WORKSHEET_PATH.test(name) });
  let cellCount = 0;
  for (const worksheet of Object.values(worksheets)) {
    let [columnCount, rowCount] = [0, 0];
    for (const [, letters = '', row] of strFromU8(worksheet).matchAll(CELL_REFERENCE)) {
      const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
      columnCount = Math.max(columnCount, column);
      rowCount = Math.max(rowCount, Number(row));
    }
    cellCount += columnCount * rowCount;
  }
  if (cellCount > MOST_CELLS) throw new RunSheetError('tooManyCharacters');
}

export async function extractXlsx(bytes: Uint8Array): Promise<Block[]> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readOfficeFile(bytes, async (buffer) => {
    await checkCellCount(buffer);
    return readExcelFile(buffer);
  });
  // A workbook often has a tab for each day, and the day only in the tab's name.
  const grids = sheets.map(({ sheet, data }) => [
    findDayHeading(sheet) ? [sheet] : [],
    ...formatSheet(data),
  ]);
  checkTextLength(grids.flat(2));
  return grids.map(createGridBlock);
}
