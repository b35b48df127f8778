import type { ParsedRunSheet } from '@cuelight/domain';
import { extractBlocks, type RunSheetFile } from './extract/extractBlocks';
import { readBlocks } from './rows/readBlocks';
import { buildRunSheet } from './schedule/buildRunSheet';

export interface RunSheetInput {
  /** One document, or several images that are the pages of one sheet. Pasted text is a `.txt`. */
  files: RunSheetFile[];
  /**
   * The job's first day, `YYYY-MM-DD`; today when absent. It supplies a missing year and decides
   * whether 03/06 is in June or March. It never moves items: `dayOffset` 0 is the sheet's first day.
   */
  startDate?: string;
}

/** Returns at least one item, in sheet order, or throws a `RunSheetError`. */
export async function parseRunSheet({ files, startDate }: RunSheetInput): Promise<ParsedRunSheet> {
  const entries = readBlocks(await extractBlocks(files));
  return buildRunSheet(entries, startDate ?? new Date().toISOString().slice(0, 10));
}
