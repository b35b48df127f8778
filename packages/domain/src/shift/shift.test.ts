import { describe, expect, it } from 'vitest';
import { getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import {
  applyShift,
  buildTestSchedule,
  getTimedItem,
  listStarts,
  type TestSchedule,
} from '../../../../test/fixtures/scheduleFixtures';
import { formatShift } from './jobShift';
import { previewShift } from './shiftPreview';
import { getScopeTotal, getStartsNowTotal, type ShiftScope } from './shiftScope';
import { formatShiftWarning } from './shiftWarnings';

const WHOLE_JOB: ShiftScope = { kind: 'job' };
const FROM_PORTRAITS: ShiftScope = { kind: 'from', itemId: 'Portraits' };

const AFTERNOON = buildTestSchedule([
  { title: 'Vows', start: '15:00' },
  { title: 'Portraits', start: '16:00', end: '17:20' },
  { title: 'Reception', start: '17:30', isFixed: true },
  { title: 'Speeches', start: '19:00' },
]);

const WEEKEND = buildTestSchedule([
  { title: 'Portraits', start: '16:00' },
  { title: 'Pack down', start: '01:00', dayOffset: 1 },
  { title: 'Brunch', start: '10:00', dayOffset: 1 },
]);

describe('scopes', () => {
  it('moves every item but a fixed one with the whole job', () => {
    expect(listStarts(applyShift(AFTERNOON, WHOLE_JOB, 10))).toEqual([
      '15:10 Vows',
      '16:10 Portraits',
      '17:30 Reception',
      '19:10 Speeches',
    ]);
  });

  it('stores a whole-job shift in shiftMinutes alone', () => {
    expect(applyShift(AFTERNOON, WHOLE_JOB, 10).job).toMatchObject({
      shiftMinutes: 10,
      itemShiftMinutes: {},
    });
  });

  it('stops a shift from an item at the next fixed item', () => {
    expect(listStarts(applyShift(AFTERNOON, FROM_PORTRAITS, 25))).toEqual([
      '15:00 Vows',
      '16:25 Portraits',
      '17:30 Reception',
      '19:00 Speeches',
    ]);
  });

  it('stops a shift from an item before the next morning', () => {
    expect(listStarts(applyShift(WEEKEND, FROM_PORTRAITS, 25))).toEqual([
      '16:25 Portraits',
      'Sun 01:25 Pack down',
      'Sun 10:00 Brunch',
    ]);
  });

  it('moves an item after midnight with the day that it continues', () => {
    expect(listStarts(applyShift(WEEKEND, { kind: 'day', date: '2027-03-13' }, 30))).toEqual([
      '16:30 Portraits',
      'Sun 01:30 Pack down',
      'Sun 10:00 Brunch',
    ]);
  });

  it('leaves the previous night alone when the next day is shifted', () => {
    expect(listStarts(applyShift(WEEKEND, { kind: 'day', date: '2027-03-14' }, -30))).toEqual([
      '16:00 Portraits',
      'Sun 01:00 Pack down',
      'Sun 09:30 Brunch',
    ]);
  });

  it('includes the job’s shift in the total of a narrower scope', () => {
    const { job, timedItems } = applyShift(AFTERNOON, WHOLE_JOB, 15);
    expect(getScopeTotal(job, timedItems, FROM_PORTRAITS)).toBe(15);
  });

  it('treats the wheel’s value as a total, not as an increment', () => {
    const schedule = applyShift(applyShift(AFTERNOON, WHOLE_JOB, 15), FROM_PORTRAITS, 25);
    expect(getTimedItem(schedule, 'Portraits').shiftMinutes).toBe(25);
  });

  it('clamps the job’s shift to 24 hours', () => {
    expect(applyShift(AFTERNOON, WHOLE_JOB, 1500).job.shiftMinutes).toBe(1440);
  });

  it('clamps the sum of the job’s shift and an item’s to 24 hours', () => {
    const schedule = applyShift(applyShift(AFTERNOON, FROM_PORTRAITS, -1000), WHOLE_JOB, -1000);
    expect(getTimedItem(schedule, 'Portraits').shiftMinutes).toBe(-1440);
  });

  it('drops the shift of a deleted item', () => {
    const schedule = buildTestSchedule([{ title: 'Portraits', start: '16:00' }], {
      itemShiftMinutes: { deleted: 5 },
    });
    expect(applyShift(schedule, FROM_PORTRAITS, 10).job.itemShiftMinutes).toEqual({
      Portraits: 10,
    });
  });
});

describe('an item shortly before 05:00', () => {
  const earlyStart = buildTestSchedule([
    { title: 'Dinner', start: '19:00' },
    { title: 'Hair', start: '04:30', dayOffset: 1 },
    { title: 'Vows', start: '09:00', dayOffset: 1 },
  ]);

  it('stays when the previous evening runs late, if it starts the next day', () => {
    expect(listStarts(applyShift(earlyStart, { kind: 'from', itemId: 'Dinner' }, 60))).toEqual([
      '20:00 Dinner',
      'Sun 04:30 Hair',
      'Sun 09:00 Vows',
    ]);
  });

  it('moves with the day that it starts', () => {
    expect(listStarts(applyShift(earlyStart, { kind: 'day', date: '2027-03-14' }, 15))).toEqual([
      '19:00 Dinner',
      'Sun 04:45 Hair',
      'Sun 09:15 Vows',
    ]);
  });

  it('moves with the night that it ends', () => {
    const lateFinish = buildTestSchedule([
      { title: 'Party', start: '23:00' },
      { title: 'Close', start: '04:00', dayOffset: 1 },
      { title: 'Brunch', start: '11:00', dayOffset: 1 },
    ]);
    expect(listStarts(applyShift(lateFinish, { kind: 'from', itemId: 'Party' }, 30))).toEqual([
      '23:30 Party',
      'Sun 04:30 Close',
      'Sun 11:00 Brunch',
    ]);
  });
});

describe('Starts now', () => {
  it('starts the item in the current minute', () => {
    const schedule = applyShift(AFTERNOON, WHOLE_JOB, 15);
    const total = getStartsNowTotal(
      getTimedItem(schedule, 'Portraits'),
      getJobInstant('16:22') + 59_000,
    );
    expect(listStarts(applyShift(schedule, FROM_PORTRAITS, Number(total)))).toContain(
      '16:22 Portraits',
    );
  });

  it.each([
    ['a fixed item', 'Reception', getJobInstant('17:40')],
    ['an item that starts in this minute', 'Portraits', getJobInstant('16:00') + 30_000],
    ['an item more than 24 hours away', 'Portraits', getJobInstant('15:00', -1)],
  ])('is not offered for %s', (_, title, now) => {
    expect(getStartsNowTotal(getTimedItem(AFTERNOON, title), now)).toBeNull();
  });
});

describe('warnings', () => {
  function listWarnings(
    { job, timedItems, format }: TestSchedule,
    scope: ShiftScope,
    total: number,
  ): string[] {
    return previewShift(job, timedItems, scope, total).warnings.map((warning) =>
      formatShiftWarning(warning, format),
    );
  }

  it('has none while the shift fits', () => {
    expect(listWarnings(AFTERNOON, FROM_PORTRAITS, 10)).toEqual([]);
  });

  it('names an overlap with a fixed item', () => {
    expect(listWarnings(AFTERNOON, FROM_PORTRAITS, 25)).toEqual([
      'Portraits would overlap Reception by 15 min',
    ]);
  });

  it('names an overlap that an earlier start causes', () => {
    expect(listWarnings(AFTERNOON, { kind: 'from', itemId: 'Speeches' }, -110)).toContain(
      'Portraits would overlap Speeches by 10 min',
    );
  });

  it('names an item that would pass a fixed item', () => {
    expect(listWarnings(AFTERNOON, FROM_PORTRAITS, 120)).toEqual([
      'Portraits would no longer come before Reception',
    ]);
  });

  it('has none for a shift that reduces an overlap', () => {
    expect(listWarnings(applyShift(AFTERNOON, FROM_PORTRAITS, 25), FROM_PORTRAITS, 20)).toEqual([]);
  });

  it('names an item of a wedding that would start after sunset', () => {
    const schedule = buildTestSchedule([{ title: 'Portraits', start: '19:00' }], {
      isWedding: true,
    });
    expect(listWarnings(schedule, WHOLE_JOB, 45)).toEqual([
      'Portraits would start after sunset (19:20)',
    ]);
  });

  it('names an item of a wedding that would end after sunset', () => {
    const schedule = buildTestSchedule([{ title: 'Portraits', start: '18:00', end: '19:00' }], {
      isWedding: true,
    });
    expect(listWarnings(schedule, WHOLE_JOB, 45)).toEqual([
      'Portraits would run past sunset (19:20)',
    ]);
  });

  it('has no sunset warning for an afternoon that moves to the next afternoon', () => {
    const schedule = buildTestSchedule([{ title: 'Vows', start: '15:00' }], { isWedding: true });
    expect(listWarnings(schedule, WHOLE_JOB, 1440)).toEqual([]);
  });

  it('has none for an item that already follows sunset', () => {
    const schedule = buildTestSchedule([{ title: 'Dance', start: '21:00' }], { isWedding: true });
    expect(listWarnings(schedule, WHOLE_JOB, 45)).toEqual([]);
  });
});

it.each([
  [0, '0 min'],
  [45, '+45 min'],
  [-90, '−1 h 30 min'],
  [1440, '+24 h'],
])('formats a shift of %d minutes as %s', (minutes, expectedText) => {
  expect(formatShift(minutes)).toBe(expectedText);
});
