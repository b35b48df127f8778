import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildItem, type RunSheetItem } from '../schemas';
import { addDays, countDaysBetween, getInstant, getLocalTime } from '../time';
import {
  countMovedDays,
  moveInstantToSchedule,
  moveItemsToSchedule,
  rebaseDayOffsets,
} from './jobSchedule';

const ROME = { startDate: '2027-10-30', timeZone: 'Europe/Rome' };

function buildTimedItem(start: string | null, end: string | null = null): RunSheetItem {
  const times = {
    originalStart: start === null ? null : Date.parse(start),
    originalEnd: end === null ? null : Date.parse(end),
  };
  return buildItem({ id: 'item', jobId: 'job', title: 'Ceremony', sortKey: 0, ...times });
}

describe('moveItemsToSchedule', () => {
  it('keeps 14:00 when the new date is after a daylight-saving change', () => {
    const [moved] = moveItemsToSchedule([buildTimedItem('2027-10-30T12:00Z')], ROME, {
      ...ROME,
      startDate: '2027-10-31',
    });

    expect(moved?.originalStart).toBe(Date.parse('2027-10-31T13:00Z'));
  });

  it('keeps 14:00 in a new zone', () => {
    const [moved] = moveItemsToSchedule([buildTimedItem('2027-10-30T12:00Z')], ROME, {
      ...ROME,
      timeZone: 'Europe/London',
    });

    expect(moved?.originalStart).toBe(Date.parse('2027-10-30T13:00Z'));
  });

  it('omits an item without a time', () => {
    expect(
      moveItemsToSchedule([buildTimedItem(null)], ROME, { ...ROME, startDate: '2027-11-06' }),
    ).toEqual([]);
  });

  it('leaves the second occurrence of a repeated hour alone under an equal schedule', () => {
    expect(moveItemsToSchedule([buildTimedItem('2027-10-31T01:30Z')], ROME, { ...ROME })).toEqual(
      [],
    );
  });

  it('keeps the end from preceding a start that lands in a skipped hour', () => {
    const item = buildTimedItem('2027-10-30T02:30+02:00', '2027-10-30T03:00+02:00');

    const [moved] = moveItemsToSchedule([item], ROME, { ...ROME, startDate: '2027-03-28' });

    expect(moved?.originalEnd).toBe(moved?.originalStart);
  });
});

describe('countMovedDays', () => {
  const WEEKEND = { startDate: '2027-03-13', endDate: '2027-03-14' };

  it.each([
    ['moves by a week', '2027-03-20', '2027-03-21', 7],
    ['moves back by a day', '2027-03-12', '2027-03-13', -1],
    ['gains a day at its start', '2027-03-12', '2027-03-14', 0],
    ['loses its first day', '2027-03-14', '2027-03-14', 0],
  ])('counts a job that %s', (_name, startDate, endDate, expectedDayCount) => {
    expect(countMovedDays(WEEKEND, { startDate, endDate })).toBe(expectedDayCount);
  });
});

describe('rebaseDayOffsets', () => {
  it('keeps the date of an untimed item when a day is added before the job', () => {
    expect(rebaseDayOffsets([buildTimedItem(null)], 1)).toEqual([{ id: 'item', dayOffset: 1 }]);
  });
});

describe('moveInstantToSchedule', () => {
  const schedules = fc.record({
    startDate: fc.integer({ min: 0, max: 730 }).map((dayCount) => addDays('2027-01-01', dayCount)),
    timeZone: fc.constantFrom(
      'Europe/Rome',
      'America/Los_Angeles',
      'Australia/Lord_Howe',
      'Asia/Kathmandu',
    ),
  });

  it('keeps the day of the job and every clock time from 04:00', () => {
    const property = fc.property(
      schedules,
      schedules,
      fc.integer({ min: -1, max: 30 }),
      fc.integer({ min: 240, max: 1439 }),
      (from, to, dayOffset, minuteOfDay) => {
        const instant = getInstant(
          { date: addDays(from.startDate, dayOffset), minuteOfDay },
          from.timeZone,
        );

        const moved = getLocalTime(moveInstantToSchedule(instant, from, to), to.timeZone);

        expect([countDaysBetween(to.startDate, moved.date), moved.minuteOfDay]).toEqual([
          dayOffset,
          minuteOfDay,
        ]);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
