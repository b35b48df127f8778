import type { ParsedRunSheet } from '@cuelight/domain';
import { RunSheetError } from '@cuelight/parser';

/** Firestore allows 1 MiB, and counts more bytes for each number and map than JSON does. */
export const MAXIMUM_RUN_SHEET_BYTES = 800_000;
const SHORT_SOURCE_CHARACTERS = 80;

function isWithinLimit(runSheet: ParsedRunSheet): boolean {
  return Buffer.byteLength(JSON.stringify(runSheet)) <= MAXIMUM_RUN_SHEET_BYTES;
}

/**
 * Returns a sheet that fits one document. Only `sourceText` is shortened, because it repeats the
 * other fields; a sheet that is still too large is refused rather than cut.
 */
export function fitRunSheet(runSheet: ParsedRunSheet): ParsedRunSheet {
  if (isWithinLimit(runSheet)) return runSheet;
  const items = runSheet.items.map((item) => ({
    ...item,
    sourceText: [...item.sourceText].slice(0, SHORT_SOURCE_CHARACTERS).join(''),
  }));
  if (!isWithinLimit({ ...runSheet, items })) throw new RunSheetError('tooManyCharacters');
  return { ...runSheet, items };
}
