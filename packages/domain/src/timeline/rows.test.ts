import { describe, expect, it } from 'vitest';
import { getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import {
  applyShift,
  buildRows,
  buildTestSchedule,
  listRowNames,
} from '../../../../test/fixtures/scheduleFixtures';
import { buildTimelineRows, findNowRowIndex } from './rows';

const SATURDAY = 'Saturday 13 March';
const SUNDAY = 'Sunday 14 March';

describe('order', () => {
  it('sorts timed items by start', () => {
    const schedule = buildTestSchedule([
      { title: 'Bride prep', start: '10:00' },
      { title: 'Groom prep', start: '09:30' },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'Groom prep', 'Bride prep']);
  });

  it('keeps the sheet order of items with one start', () => {
    const schedule = buildTestSchedule([
      { title: 'Second', start: '10:00', sortKey: 2 },
      { title: 'First', start: '10:00', sortKey: 1 },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'First', 'Second']);
  });

  it('omits a deleted item', () => {
    expect(
      listRowNames(buildTestSchedule([{ title: 'Vows', start: '14:00', deleted: true }])),
    ).toEqual([]);
  });

  it('keeps an untimed item between its neighbours', () => {
    const schedule = buildTestSchedule([
      { title: 'Speeches', start: '19:00' },
      { title: 'Cake' },
      { title: 'Dance', start: '21:00' },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'Speeches', 'Cake', 'Dance']);
  });

  it('keeps an untimed item that opens a day before that day’s first timed item', () => {
    const schedule = buildTestSchedule([
      { title: 'Dance', start: '21:00' },
      { title: 'Brunch', dayOffset: 1 },
      { title: 'Farewell', start: '12:00', dayOffset: 1 },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'Dance', SUNDAY, 'Brunch', 'Farewell']);
  });

  it('gives a date with only untimed items its own heading', () => {
    const schedule = buildTestSchedule([
      { title: 'Brunch', dayOffset: 1 },
      { title: 'Dance', start: '21:00' },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'Dance', SUNDAY, 'Brunch']);
  });

  it('moves an untimed item across midnight with the item before it', () => {
    const schedule = buildTestSchedule(
      [{ title: 'Exit', start: '23:30' }, { title: 'Pack down' }],
      { shiftMinutes: 60 },
    );
    expect(listRowNames(schedule)).toEqual([SUNDAY, 'Exit', 'Pack down']);
  });

  it('lists 01:00 after 22:00 under the next day', () => {
    const schedule = buildTestSchedule([
      { title: 'Exit', start: '22:00' },
      { title: 'Pack down', start: '01:00', dayOffset: 1 },
    ]);
    expect(listRowNames(schedule)).toEqual([SATURDAY, 'Exit', SUNDAY, 'Pack down']);
  });
});

describe('labels', () => {
  it('has no day label when the job is on one date', () => {
    expect(buildRows(buildTestSchedule([{ title: 'Vows', start: '14:00' }]))[1]).toMatchObject({
      dayLabel: null,
    });
  });

  it('labels every day once an item follows midnight', () => {
    const rows = buildRows(
      buildTestSchedule([
        { title: 'Exit', start: '22:00' },
        { title: 'Pack down', start: '01:00', dayOffset: 1 },
      ]),
    );
    expect([rows[1], rows[3]]).toMatchObject([{ dayLabel: 'Sat 13' }, { dayLabel: 'Sun 14' }]);
  });

  it('names the weekday of an end after midnight', () => {
    const originalEnd = getJobInstant('01:10', 1);
    const rows = buildRows(
      buildTestSchedule([{ title: 'Reception', start: '19:20', originalEnd }]),
    );
    expect(rows[1]).toMatchObject({ endLabel: 'Sun 01:10' });
  });

  it('shows 14:00 on both sides of the end of daylight saving in Rome', () => {
    const schedule = buildTestSchedule(
      [
        { title: 'Saturday', start: '14:00' },
        { title: 'Sunday', start: '14:00', dayOffset: 1 },
      ],
      { startDate: '2027-10-30', timeZone: 'Europe/Rome' },
    );
    expect(buildRows(schedule).filter(({ kind }) => kind === 'item')).toMatchObject([
      { startLabel: '14:00', timedItem: { start: Date.parse('2027-10-30T12:00Z') } },
      { startLabel: '14:00', timedItem: { start: Date.parse('2027-10-31T13:00Z') } },
    ]);
  });

  it('follows the 12-hour setting', () => {
    const schedule = buildTestSchedule([{ title: 'Vows', start: '14:00' }]);
    const rows = buildTimelineRows(schedule.job, schedule, {
      ...schedule.format,
      uses24HourClock: false,
    });
    expect(rows[1]).toMatchObject({ startLabel: '2:00\u00A0pm' });
  });

  it('shows the original time of a shifted item', () => {
    const rows = buildRows(
      buildTestSchedule([{ title: 'Dance', start: '20:00' }], { shiftMinutes: 5 }),
    );
    expect(rows[1]).toMatchObject({ startLabel: '20:05', originalStartLabel: '20:00' });
  });

  it('lists Sunday 01:00 shifted by −90 at 23:30 under Saturday', () => {
    const schedule = buildTestSchedule([{ title: 'Pack down', start: '01:00', dayOffset: 1 }], {
      shiftMinutes: -90,
    });
    expect(buildRows(schedule)).toMatchObject([
      { title: SATURDAY },
      { startLabel: '23:30', originalStartLabel: 'Sun 01:00' },
    ]);
  });

  it('names an overlap that a shift caused', () => {
    const schedule = buildTestSchedule([
      { title: 'Portraits', start: '16:00', end: '17:20' },
      { title: 'Reception', start: '17:30', isFixed: true },
    ]);
    expect(
      buildRows(applyShift(schedule, { kind: 'from', itemId: 'Portraits' }, 25)).slice(1),
    ).toMatchObject([
      { startLabel: '16:25', endLabel: '17:45', overlapLabel: 'Overlaps Reception by 15 min' },
      { startLabel: '17:30', originalStartLabel: null },
    ]);
  });

  it('does not name an overlap that the run sheet planned', () => {
    const schedule = buildTestSchedule(
      [
        { title: 'Bride prep', start: '10:00', end: '12:00' },
        { title: 'Groom prep', start: '11:00', end: '12:00' },
        { title: 'Vows', start: '15:00', isFixed: true },
      ],
      { shiftMinutes: 20 },
    );
    expect(buildRows(schedule)[1]).toMatchObject({ overlapLabel: null });
  });
});

describe('findNowRowIndex', () => {
  const rows = buildRows(
    buildTestSchedule([
      { title: 'Reception', start: '18:00', end: '23:00' },
      { title: 'Speeches', start: '19:00', end: '19:30' },
      { title: 'Pack down', start: '23:30', end: '23:50' },
    ]),
  );

  it.each([
    ['the next item before the first', '09:00', 1],
    ['the later of two current items', '19:10', 2],
    ['the next item in a gap', '23:10', 3],
    ['nothing after the last item', '23:55', null],
  ])('selects %s', (_, clockTime, expectedIndex) => {
    expect(findNowRowIndex(rows, getJobInstant(clockTime))).toBe(expectedIndex);
  });
});
