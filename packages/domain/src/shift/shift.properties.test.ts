import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, it } from 'vitest';
import { buildTestJob } from '../../../../test/fixtures/alarmFixtures';
import {
  applyShift,
  buildRows,
  scheduleItems,
  type TestSchedule,
} from '../../../../test/fixtures/scheduleFixtures';
import { buildItem } from '../schemas';
import { getStartOfDay, MINUTE_MS } from '../time';
import { changeItemTiming, getItemTiming, type ScheduledItem } from '../timeline';
import { NO_SHIFT } from './jobShift';
import { previewShift } from './shiftPreview';
import { getScopeItems, getScopeTotal, type ShiftScope } from './shiftScope';

const SETTINGS = { seed: 20270313, numRuns: 200 };

/** Each date precedes a daylight-saving change, or is in a zone with an unusual offset. */
const JOB_STARTS = [
  { timeZone: 'Australia/Sydney', startDate: '2027-10-02' },
  { timeZone: 'Australia/Lord_Howe', startDate: '2027-04-03' },
  { timeZone: 'Europe/Rome', startDate: '2027-10-30' },
  { timeZone: 'America/Los_Angeles', startDate: '2027-03-13' },
  { timeZone: 'America/Santiago', startDate: '2027-09-04' },
  { timeZone: 'America/Santiago', startDate: '2027-04-03' },
  { timeZone: 'Asia/Kathmandu', startDate: '2027-06-12' },
  { timeZone: 'Pacific/Kiritimati', startDate: '2027-12-31' },
];

const itemArbitrary = fc.record({
  startMinute: fc.option(fc.integer({ min: 0, max: 3 * 1440 }), { freq: 6 }),
  durationMinutes: fc.option(fc.integer({ min: 1, max: 600 })),
  dayOffset: fc.integer({ min: 0, max: 2 }),
  isFixed: fc.constantFrom(false, false, false, true),
});

const unshiftedArbitrary = fc
  .tuple(fc.constantFrom(...JOB_STARTS), fc.array(itemArbitrary, { minLength: 1, maxLength: 12 }))
  .map(([jobStart, itemValues]) => {
    const job = buildTestJob({ ...jobStart, isWedding: true });
    const midnight = getStartOfDay(job.startDate, job.timeZone);
    const items = itemValues.map(({ startMinute, durationMinutes, ...fields }, index) => {
      const originalStart = startMinute === null ? null : midnight + startMinute * MINUTE_MS;
      const originalEnd =
        originalStart === null || durationMinutes === null
          ? null
          : originalStart + durationMinutes * MINUTE_MS;
      const id = `item${index}`;
      return buildItem({
        id,
        jobId: job.id,
        title: id,
        sortKey: index,
        originalStart,
        originalEnd,
        ...fields,
      });
    });
    return scheduleItems(job, items);
  });

const stepArbitrary = fc.record({
  kind: fc.constantFrom<ShiftScope['kind']>('job', 'day', 'from'),
  itemIndex: fc.nat(),
  total: fc.integer({ min: -1600, max: 1600 }),
});

interface Step {
  kind: ShiftScope['kind'];
  itemIndex: number;
  total: number;
}

function selectItem({ scheduledItems }: TestSchedule, itemIndex: number): ScheduledItem {
  const scheduledItem = scheduledItems[itemIndex % scheduledItems.length];
  if (!scheduledItem) throw new RangeError('scheduledItems is empty');
  return scheduledItem;
}

function getScope(schedule: TestSchedule, { kind, itemIndex }: Step): ShiftScope {
  const { item, date } = selectItem(schedule, itemIndex);
  if (kind === 'job') return { kind };
  return kind === 'day' ? { kind, date } : { kind, itemId: item.id };
}

function applyStep(schedule: TestSchedule, step: Step): TestSchedule {
  return applyShift(schedule, getScope(schedule, step), step.total);
}

const shiftedArbitrary = fc
  .tuple(unshiftedArbitrary, fc.array(stepArbitrary, { maxLength: 5 }))
  .map(([schedule, steps]) => steps.reduce(applyStep, schedule));

function getStartsById({ scheduledItems }: TestSchedule): Record<string, number | null> {
  return Object.fromEntries(scheduledItems.map(({ item, start }) => [item.id, start]));
}

function editItem(
  schedule: TestSchedule,
  scheduledItem: ScheduledItem,
  fields: object,
): TestSchedule {
  const { job, items } = schedule;
  const change = changeItemTiming(job, scheduledItem, {
    ...getItemTiming(scheduledItem, job.timeZone),
    ...fields,
  });
  return scheduleItems(
    { ...job, ...change?.shift },
    items.map((item) => (item === scheduledItem.item ? { ...item, ...change?.itemFields } : item)),
  );
}

function resetShift({ job, items }: TestSchedule): TestSchedule {
  return scheduleItems({ ...job, ...NO_SHIFT }, items);
}

function checkSchedules(check: (schedule: TestSchedule, step: Step) => void): void {
  fc.assert(fc.property(shiftedArbitrary, stepArbitrary, check), SETTINGS);
}

it('restores every original start on Reset', () => {
  checkSchedules((schedule) => {
    for (const { item, start } of resetShift(schedule).timedItems)
      expect(start).toBe(item.originalStart);
  });
});

it('never moves a fixed item', () => {
  checkSchedules(({ timedItems }) => {
    for (const { item, start } of timedItems)
      if (item.isFixed) expect(start).toBe(item.originalStart);
  });
});

it('keeps every item within 24 hours of its original start', () => {
  checkSchedules(({ timedItems }) => {
    for (const { item, start } of timedItems) {
      expect(Math.abs(start - Number(item.originalStart))).toBeLessThanOrEqual(1440 * MINUTE_MS);
    }
  });
});

it('keeps every duration', () => {
  checkSchedules(({ timedItems }) => {
    for (const { item, start, end } of timedItems) {
      if (end !== null)
        expect(end - start).toBe(Number(item.originalEnd) - Number(item.originalStart));
    }
  });
});

it('moves no item outside the scope', () => {
  checkSchedules((schedule, step) => {
    const scopeItems = getScopeItems(schedule.job, schedule.timedItems, getScope(schedule, step));
    const startsById = getStartsById(applyStep(schedule, step));
    for (const timedItem of schedule.timedItems) {
      if (!scopeItems.includes(timedItem))
        expect(startsById[timedItem.item.id]).toBe(timedItem.start);
    }
  });
});

it('moves nothing when a scope is set to its current total', () => {
  checkSchedules((schedule, step) => {
    const total = getScopeTotal(schedule.job, schedule.timedItems, getScope(schedule, step));
    expect(getStartsById(applyStep(schedule, { ...step, total }))).toEqual(getStartsById(schedule));
  });
});

it('previews the times that applying the shift produces', () => {
  checkSchedules((schedule, step) => {
    const { moves } = previewShift(
      schedule.job,
      schedule.timedItems,
      getScope(schedule, step),
      step.total,
    );
    const startsById = getStartsById(applyStep(schedule, step));
    for (const { timedItem, minutes } of moves) {
      expect(startsById[timedItem.item.id]).toBe(timedItem.start + minutes * MINUTE_MS);
    }
  });
});

it('moves nothing when isFixed is toggled', () => {
  checkSchedules((schedule, { itemIndex }) => {
    const scheduledItem = selectItem(schedule, itemIndex);
    const edited = editItem(schedule, scheduledItem, { isFixed: !scheduledItem.item.isFixed });
    expect(getStartsById(edited)).toEqual(getStartsById(schedule));
  });
});

it('shows a typed time as typed, before and after Reset', () => {
  checkSchedules((schedule, { itemIndex }) => {
    const scheduledItem = selectItem(schedule, itemIndex);
    const { timeZone } = schedule.job;
    fc.pre(getItemTiming(scheduledItem, timeZone).startTime !== '13:07');
    const edited = editItem(schedule, scheduledItem, { startTime: '13:07', endTime: null });
    const expectedStart = moment.tz(`${scheduledItem.date} 13:07`, timeZone).valueOf();
    expect(getStartsById(edited)[scheduledItem.item.id]).toBe(expectedStart);
    expect(getStartsById(resetShift(edited))[scheduledItem.item.id]).toBe(expectedStart);
  });
});

it('lists each timed item under the date and clock time that moment-timezone gives', () => {
  checkSchedules((schedule) => {
    let heading = '';
    for (const row of buildRows(schedule)) {
      if (row.kind === 'day') heading = row.date;
      if (row.kind !== 'item' || !row.timedItem) continue;
      const expectedTime = moment.tz(row.timedItem.start, schedule.job.timeZone);
      expect(`${heading} ${row.startLabel}`).toBe(expectedTime.format('YYYY-MM-DD HH:mm'));
    }
  });
});

it('lists each date once, in ascending order', () => {
  checkSchedules((schedule) => {
    const dates = buildRows(schedule).flatMap((row) => (row.kind === 'day' ? row.date : []));
    expect(dates).toEqual([...new Set(dates)].sort());
  });
});
