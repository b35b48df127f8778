import { describe, expect, it } from 'vitest';
import { buildTestJob, getJobInstant } from '../../../../test/fixtures/alarmFixtures';
import {
  applyShift,
  buildTestSchedule,
  getTimedItem,
  listStarts,
  scheduleItems,
  type TestSchedule,
} from '../../../../test/fixtures/scheduleFixtures';
import { NO_SHIFT } from '../shift';
import { EMPTY_LOCATION } from '../travel';
import { describeDaylightSaving } from './daylightSaving';
import { buildItemDraftSchema, type ItemDraft } from './itemDraft';
import {
  changeItemTiming,
  changeStartTime,
  getItemTiming,
  listItemDates,
  type ItemTiming,
} from './itemTiming';
import { buildItemTimes } from './typedTimes';

const SYDNEY = { timeZone: 'Australia/Sydney', uses24HourClock: true };

/** Edits the schedule's only item. */
function editVows(schedule: TestSchedule, fields: Partial<ItemTiming>): TestSchedule {
  const { job } = schedule;
  const vows = getTimedItem(schedule, 'Vows');
  const change = changeItemTiming(job, vows, { ...getItemTiming(vows, job.timeZone), ...fields });
  return scheduleItems({ ...job, ...change?.shift }, [{ ...vows.item, ...change?.itemFields }]);
}

function resetShift({ job, items }: TestSchedule): TestSchedule {
  return scheduleItems({ ...job, ...NO_SHIFT }, items);
}

describe('changeItemTiming', () => {
  const shifted = buildTestSchedule([{ title: 'Vows', start: '14:00' }], { shiftMinutes: 45 });

  it('shows a time typed during a shift as typed', () => {
    expect(listStarts(editVows(shifted, { startTime: '15:00' }))).toEqual(['15:00 Vows']);
  });

  it('keeps a time typed during a shift after Reset', () => {
    expect(listStarts(resetShift(editVows(shifted, { startTime: '15:00' })))).toEqual([
      '15:00 Vows',
    ]);
  });

  it('moves a typed time by the change of a later shift only', () => {
    const typed = editVows(shifted, { startTime: '15:00' });
    expect(listStarts(applyShift(typed, { kind: 'job' }, 55))).toEqual(['15:10 Vows']);
  });

  it('leaves the shift in place when the timing is unchanged', () => {
    expect(listStarts(resetShift(editVows(shifted, {})))).toEqual(['14:00 Vows']);
  });

  it('does not move an item that becomes fixed', () => {
    expect(listStarts(editVows(shifted, { isFixed: true }))).toEqual(['14:45 Vows']);
  });

  it('does not move an item that stops being fixed', () => {
    const fixed = buildTestSchedule([{ title: 'Vows', start: '14:00', isFixed: true }], {
      shiftMinutes: 45,
    });
    expect(listStarts(editVows(fixed, { isFixed: false }))).toEqual(['14:00 Vows']);
  });

  it('keeps the second occurrence of a repeated hour when only isFixed changes', () => {
    const originalStart = Date.parse('2027-10-31T01:30Z');
    const schedule = buildTestSchedule([{ title: 'Vows', originalStart }], {
      startDate: '2027-10-31',
      timeZone: 'Europe/Rome',
    });
    expect(editVows(schedule, { isFixed: true }).timedItems[0]?.start).toBe(originalStart);
  });

  it('keeps the day of an item whose time is removed', () => {
    const schedule = buildTestSchedule([{ title: 'Vows', start: '14:00', dayOffset: 1 }]);
    expect(editVows(schedule, { startTime: null }).scheduledItems).toMatchObject([
      { start: null, date: '2027-03-14' },
    ]);
  });
});

describe('typed times', () => {
  it('puts an end before the start on the next day', () => {
    const times = buildItemTimes(buildTestJob(), {
      date: '2027-03-13',
      startTime: '19:20',
      endTime: '01:10',
    });
    expect(times.originalEnd).toBe(getJobInstant('01:10', 1));
  });

  it('keeps the duration when the start changes', () => {
    const times = { date: '2027-03-13', startTime: '14:00', endTime: '15:30' };
    expect(changeStartTime(times, '23:00').endTime).toBe('00:30');
  });

  it('offers the job’s dates with the day before and the day after', () => {
    expect(listItemDates(buildTestJob(), '2027-03-13')).toEqual([
      '2027-03-12',
      '2027-03-13',
      '2027-03-14',
    ]);
  });

  it('names the instant that replaces a skipped time', () => {
    expect(
      describeDaylightSaving({ date: '2027-10-03', startTime: '02:30', endTime: null }, SYDNEY),
    ).toEqual(['The clocks go forward and skip 02:30 on this day. Using 03:30 (UTC+11:00).']);
  });

  it('names the occurrence of a repeated time', () => {
    expect(
      describeDaylightSaving({ date: '2027-04-03', startTime: '22:00', endTime: '02:30' }, SYDNEY),
    ).toEqual([
      'The clocks go back, so 02:30 happens twice on this day. Using the first 02:30 (UTC+11:00).',
    ]);
  });

  it('has no message for an ordinary time', () => {
    expect(
      describeDaylightSaving({ date: '2027-10-03', startTime: '14:00', endTime: null }, SYDNEY),
    ).toEqual([]);
  });
});

describe('the item draft', () => {
  const timing = { date: '2027-10-03', startTime: '14:00', endTime: null, isFixed: false };
  const draft: ItemDraft = {
    title: 'Vows',
    timing,
    location: EMPTY_LOCATION,
    driveMinutes: '',
    alarmLead: 10,
    notes: '',
  };

  it.each<[string, Partial<ItemDraft>, string]>([
    ['a blank title', { title: '  ' }, 'Give this item a title.'],
    ['fractional drive minutes', { driveMinutes: '2.5' }, 'Enter whole minutes from 0 to 1440.'],
    [
      'an end equal to the start',
      { timing: { ...timing, endTime: '14:00' } },
      'Choose an end that is after the start.',
    ],
    [
      'an end that a skipped start passes',
      { timing: { ...timing, startTime: '02:30', endTime: '03:15' } },
      'Choose an end that is after the start.',
    ],
  ])('refuses %s', (_, fields, message) => {
    const result = buildItemDraftSchema(SYDNEY.timeZone).safeParse({ ...draft, ...fields });
    expect(result.error?.issues).toMatchObject([{ message }]);
  });
});
