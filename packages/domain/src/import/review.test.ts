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

const TODAY = '2027-03-09';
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
  draftFields: Partial<ReviewDraft> = {},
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
  return deriveReview(runSheet, { ...buildDraft(rows), ...draftFields }, job, [], {
    today: TODAY,
    uses24HourClock: true,
  });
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
});

describe('the date question of a review', () => {
  const ROWS = [buildRow('14:00')];

  it('is absent for an undated sheet on a one-day job that the user dated', () => {
    expect(reviewRows(ROWS).dateQuestion).toBeNull();
  });

  it('is absent for a job that a dated sheet created', () => {
    expect(reviewRows(ROWS, SATURDAY, { source: 'upload' }).dateQuestion).toBeNull();
  });

  it('asks for the date of a job that an undated sheet created', () => {
    expect(reviewRows(ROWS, null, { source: 'upload' }).dateQuestion?.kind).toBe('jobDate');
  });

  it.each([
    [true, 'jobDate'],
    [false, undefined],
  ])('for an undated sheet and hasPlaceholderDate %s is %s', (hasPlaceholderDate, kind) => {
    const review = reviewRows(ROWS, null, { source: 'upload', hasPlaceholderDate });

    expect(review.dateQuestion?.kind).toBe(kind);
  });

  it('offers a sheet’s date to a job whose placeholder date has passed', () => {
    const date = '2026-03-14';
    const job = {
      source: 'upload',
      hasPlaceholderDate: true,
      startDate: date,
      endDate: date,
    } as const;

    expect(reviewRows(ROWS, '2027-06-05', job).dateQuestion?.kind).toBe('conflict');
  });

  it('asks for the date of a job that a sheet created in the past', () => {
    const date = '2026-03-14';
    const review = reviewRows(ROWS, date, { source: 'upload', startDate: date, endDate: date });

    expect(review.dateQuestion).toEqual({ kind: 'jobDate', sheetDate: date });
  });

  it('is absent for an undated revision of a job that a sheet created', () => {
    const review = reviewRows(ROWS, null, { source: 'upload', hasAppliedUpload: true });

    expect(review.dateQuestion).toBeNull();
  });

  it('asks which day of a longer job an undated sheet begins on', () => {
    expect(reviewRows(ROWS, null, { endDate: '2027-03-14' }).dateQuestion?.kind).toBe('firstDay');
  });

  it('reports a sheet date that is not the job’s', () => {
    expect(reviewRows(ROWS, '2027-03-20').dateQuestion).toEqual({
      kind: 'conflict',
      sheetDate: '2027-03-20',
    });
  });

  it('reports a sheet that reaches the job’s date only after midnight', () => {
    const rows = [buildRow('22:00'), buildRow('01:00', { dayOffset: 1 })];

    expect(reviewRows(rows, '2027-03-12').dateQuestion?.kind).toBe('conflict');
  });

  it('ends once the user has decided the first day', () => {
    const decision = { firstDayOffset: 0, jobStartDate: SATURDAY };

    expect(reviewRows(ROWS, '2027-03-20', {}, decision).dateQuestion).toBeNull();
  });

  it('stays decided for a stored draft without jobStartDate', () => {
    expect(reviewRows(ROWS, '2027-03-20', {}, { firstDayOffset: 0 }).dateQuestion).toBeNull();
  });

  it('is asked again when the job gains a day before its start', () => {
    const job = { startDate: '2027-03-12', endDate: '2027-03-14' };
    const decision = { firstDayOffset: 1, jobStartDate: SATURDAY };

    expect(reviewRows(ROWS, null, job, decision).dateQuestion?.kind).toBe('firstDay');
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

  it('is not blocked by the night after a job’s 31st day', () => {
    expect(reviewRows([buildRow('01:00', { dayOffset: 31 })]).blockingMessage).toBeNull();
  });

  it('is blocked by a row 32 days after the job’s start', () => {
    expect(reviewRows([buildRow('14:00', { dayOffset: 32 })]).blockingMessage).toContain('31 days');
  });

  it('is not blocked at 1,000 items', () => {
    const rows = Array.from({ length: 1000 }, () => buildRow('14:00'));

    expect(reviewRows(rows).blockingMessage).toBeNull();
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

  it('moves a row to the next day when its time passes midnight', () => {
    expect(setRowStartTime(buildRow('23:45'), '00:15').dayOffset).toBe(1);
  });

  it('moves a row back to the evening of a sheet that begins before the job', () => {
    expect(setRowStartTime(buildRow('00:15'), '23:45', undefined, -1).dayOffset).toBe(-1);
  });

  it('never moves a row to before the sheet’s first day', () => {
    const row = buildRow('02:00', { dayOffset: 2 });

    expect(setRowStartTime(row, '20:00', undefined, 2).dayOffset).toBe(2);
  });

  it('puts an untimed row after midnight when it follows an evening row', () => {
    expect(setRowStartTime(buildRow(null), '00:30', '22:00').dayOffset).toBe(1);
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
