import { expect, it } from 'vitest';
import type { ItemFixture } from '../../../../test/fixtures/alarmFixtures';
import {
  applyShift,
  buildTestSchedule,
  listStarts,
  scheduleItems,
} from '../../../../test/fixtures/scheduleFixtures';
import type { ShiftScope } from '../shift';
import { shiftAddedItems } from './shiftAddedItems';

const ITEMS: ItemFixture[] = [
  { title: 'Prep', start: '11:00' },
  { title: 'Ceremony', start: '14:00' },
  { title: 'Reception', start: '17:30', isFixed: true },
  { title: 'Speeches', start: '19:00' },
];
const FROM_CEREMONY: ShiftScope = { kind: 'from', itemId: 'Ceremony' };

/** Shifts `scope` by 25 minutes, and then adds an item. */
function listRevisedStarts(scope: ShiftScope, addedItem: ItemFixture): string[] {
  const { job, items: previousItems } = applyShift(buildTestSchedule(ITEMS), scope, 25);
  const { items } = buildTestSchedule([...ITEMS, addedItem]);
  const shift = shiftAddedItems(job, previousItems, items);
  return listStarts(scheduleItems({ ...job, ...shift }, items));
}

it.each([
  ['moves an item that follows a shifted one', '14:45', '15:10'],
  ['keeps an item that precedes the shift', '13:00', '13:00'],
  ['keeps an item after the fixed one at which the shift stopped', '18:00', '18:00'],
])('%s', (_case, start, expectedStart) => {
  expect(listRevisedStarts(FROM_CEREMONY, { title: 'Confetti', start })).toContain(
    `${expectedStart} Confetti`,
  );
});

it('moves the new first item of a shifted day', () => {
  const scope: ShiftScope = { kind: 'day', date: buildTestSchedule(ITEMS).job.startDate };
  expect(listRevisedStarts(scope, { title: 'Load in', start: '09:00' })).toContain('09:25 Load in');
});

it('keeps an item of another day', () => {
  const brunch = { title: 'Brunch', start: '10:00', dayOffset: 1 };
  expect(listRevisedStarts(FROM_CEREMONY, brunch)).toContain('Sun 10:00 Brunch');
});
