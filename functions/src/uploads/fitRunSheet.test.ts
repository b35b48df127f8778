import type { ParsedItem, ParsedRunSheet } from '@cuelight/domain';
import { describe, expect, it } from 'vitest';
import { fitRunSheet, MAXIMUM_RUN_SHEET_BYTES } from './fitRunSheet';

function buildRunSheet(fields: Partial<ParsedItem>): ParsedRunSheet {
  const item = {
    title: 'Talk',
    dayOffset: 0,
    startTime: '10:00',
    endTime: null,
    location: null,
    notes: '',
    sourceText: '',
    warnings: [],
    ...fields,
  };
  return {
    items: Array(1000).fill(item),
    title: null,
    startDate: null,
    venue: null,
    isWedding: false,
    unassignedLines: [],
  };
}

describe('fitRunSheet', () => {
  it('returns a sheet within the limit unchanged', () => {
    const runSheet = buildRunSheet({ sourceText: 'a'.repeat(200) });

    expect(fitRunSheet(runSheet)).toBe(runSheet);
  });

  it('shortens the source text of a sheet that multi-byte text makes too large', () => {
    const text = '式'.repeat(130);

    const runSheet = fitRunSheet(buildRunSheet({ notes: text, sourceText: text }));

    expect(Buffer.byteLength(JSON.stringify(runSheet))).toBeLessThan(MAXIMUM_RUN_SHEET_BYTES);
  });

  it('refuses a sheet instead of cutting its notes', () => {
    expect(() => fitRunSheet(buildRunSheet({ notes: 'a'.repeat(1000) }))).toThrow(
      'tooManyCharacters',
    );
  });
});
