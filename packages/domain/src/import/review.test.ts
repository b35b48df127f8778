import { describe, expect, it } from 'vitest';
import { buildJob, type Job, type ParsedRunSheet } from '../schemas';
import { deriveReview, type Review } from './review';
import {
  buildEmptyRow,
  moveRowByDays,
  setDraftRow,
  setRowStartTime,
  type DraftRow,
  type ReviewDraft,
} from './reviewDraft';

const SATURDAY = '2027-03-13';

function buildRow(startTime: string | null, fields: Partial<DraftRow> = {}): DraftRow {
  return { ...buildEmptyRow(`row-${startTime}`, 0), title: 'Ceremony', startTime, ...fields };
}

function buildDraft(rows: DraftRow[]): ReviewDraft {
  return { rows, firstDayOffset: null, isRemovedByItemId: {} };
}

function reviewRows(
  rows: DraftRow[],
  sheetDate: string | null = null,
  jobFields: Partial<Job> = {},
): Review {
  const runSheet: ParsedRunSheet = {
    items: rows,
    title: null,
    startDate: sheetDate,
    venue: null,
    isWedding: false,
    unassignedLines: [],
  };
  const job = buildJob({
    id: 'job',
    ownerId: 'owner',
    title: 'Job',
    startDate: SATURDAY,
    endDate: SATURDAY,
    timeZone: 'Europe/Rome',
    ...jobFields,
  });
  return deriveReview(runSheet, buildDraft(rows), job, [], true);
}

function listDates({ rows }: Review): string[] {
  return rows.map(({ date }) => date);
}

describe('the dates of a review', () => {
  it('begin on the job’s first day for an undated sheet', () => {
    expect(listDates(reviewRows([buildRow('22:00'), buildRow('01:00', { dayOffset: 1 })]))).toEqual(
      [SATURDAY, '2027-03-14'],
    );
  });

  it('follow a sheet that begins the day before the job', () => {
    const review = reviewRows(
      [buildRow('17:00'), buildRow('14:00', { dayOffset: 1 })],
      '2027-03-12',
    );

    expect(listDates(review)).toEqual(['2027-03-12', SATURDAY]);
  });

  it('follow a sheet for the second day of the job', () => {
    expect(
      listDates(reviewRows([buildRow('09:00')], '2027-03-14', { endDate: '2027-03-15' })),
    ).toEqual(['2027-03-14']);
  });

  it('report a sheet date that is not the job’s', () => {
    expect(reviewRows([buildRow('14:00')], '2027-03-20')).toMatchObject({
      conflictingDate: '2027-03-20',
      rows: [{ date: SATURDAY }],
    });
  });

  it('report a sheet that reaches the job’s date only after midnight', () => {
    const review = reviewRows(
      [buildRow('22:00'), buildRow('01:00', { dayOffset: 1 })],
      '2027-03-12',
    );

    expect(review.conflictingDate).toBe('2027-03-12');
  });
});

describe('a review', () => {
  it('marks a time that daylight saving skips', () => {
    const { rows } = reviewRows([buildRow('02:30')], null, {
      startDate: '2027-03-28',
      endDate: '2027-03-28',
    });

    expect(rows[0]?.warnings).toEqual([expect.stringContaining('skip 02:30')]);
  });

  it('is blocked above 1,000 items', () => {
    const rows = Array.from({ length: 1002 }, () => buildRow('14:00'));

    expect(reviewRows(rows).blockingMessage).toContain('Delete 2');
  });
});

describe('editing a row', () => {
  it('keeps the duration when the start changes', () => {
    expect(setRowStartTime(buildRow('11:30', { endTime: '12:15' }), '23:30').endTime).toBe('00:15');
  });

  it('keeps a warning about the text when the time is corrected', () => {
    const textWarning = { code: 'lowConfidence', message: 'Hard to read.' } as const;
    const row = buildRow(null, {
      warnings: [{ code: 'missingTime', message: 'No time.' }, textWarning],
    });

    expect(setRowStartTime(row, '14:00').warnings).toEqual([textWarning]);
  });

  it('clears the order warning when the day changes', () => {
    const row = buildRow('09:30', { warnings: [{ code: 'outOfOrder', message: 'Out of order.' }] });

    expect(moveRowByDays(row, 1)).toMatchObject({ dayOffset: 1, warnings: [] });
  });

  it('inserts a new row in time order', () => {
    const { rows } = setDraftRow(
      buildDraft([buildRow('10:00'), buildRow('14:00')]),
      buildRow('12:00'),
    );

    expect(rows.map(({ startTime }) => startTime)).toEqual(['10:00', '12:00', '14:00']);
  });
});
