import { describe, expect, it } from 'vitest';
import { buildItem } from '../schemas';
import { NO_SHIFT } from '../shift';
import { clearSheetShift } from './clearSheetShift';
import { getRowTimes, type SheetRow } from './sheetRows';

const JOB = { ...NO_SHIFT, startDate: '2027-03-13', timeZone: 'Europe/Rome', shiftMinutes: 20 };

function buildRow(title: string, dayOffset: number, startTime: string): SheetRow {
  return { title, dayOffset, startTime, endTime: null, location: null, notes: '' };
}

const SATURDAY_ROW = buildRow('Keynote', 0, '21:00');
const SUNDAY_ROWS = [buildRow('Load in', 1, '00:30'), buildRow('Workshop', 1, '10:00')];
const ITEMS = [SATURDAY_ROW, ...SUNDAY_ROWS].map((row) =>
  buildItem({
    id: row.title,
    jobId: 'job',
    title: row.title,
    sortKey: 0,
    ...getRowTimes(row, JOB),
  }),
);

describe('clearSheetShift', () => {
  it('clears every shift for a sheet that covers the whole job', () => {
    expect(clearSheetShift(JOB, [SATURDAY_ROW, ...SUNDAY_ROWS], ITEMS)).toEqual(NO_SHIFT);
  });

  it('keeps the shift of a day that the sheet does not cover', () => {
    expect(clearSheetShift(JOB, SUNDAY_ROWS, ITEMS)).toEqual({
      shiftMinutes: 0,
      itemShiftMinutes: { Keynote: 20 },
    });
  });
});
