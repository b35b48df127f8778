import { expect, it } from 'vitest';
import { getPickedStartDate } from './midnightCrossing';

const SATURDAY = '2027-03-13';
const SUNDAY = '2027-03-14';
const SATURDAY_EVENING = { date: SATURDAY, startTime: '23:45' };

it.each([
  ['moves an evening item past midnight', SATURDAY, '23:45', '00:15', SUNDAY],
  ['moves a night item before midnight', SUNDAY, '00:30', '23:50', SATURDAY],
  ['keeps the date of a corrected am or pm', SATURDAY, '15:30', '03:30', SATURDAY],
  ['keeps the date of an early morning', SATURDAY, '22:00', '04:30', SATURDAY],
  ['moves no item before the job', SATURDAY, '00:30', '23:50', SATURDAY],
])('%s', (_case, date, startTime, pickedTime, expectedDate) => {
  const initial = { date, startTime };
  expect(getPickedStartDate(initial, pickedTime, initial, SATURDAY)).toBe(expectedDate);
});

it('puts an untimed item after midnight when it follows an evening item', () => {
  const untimed = { date: SATURDAY, startTime: null, previousTime: '22:00' };
  expect(getPickedStartDate(untimed, '00:30', untimed, SATURDAY)).toBe(SUNDAY);
});

it.each([
  ['00:00', '00:15', SUNDAY],
  ['04:30', '04:30', SUNDAY],
  ['00:00', '21:00', SATURDAY],
])(
  'after an item that ends at %s the next day, dates %s as %s',
  (endTime, pickedTime, expectedDate) => {
    const untimed = { date: SATURDAY, startTime: null, previousOvernightEndTime: endTime };
    expect(getPickedStartDate(untimed, pickedTime, untimed, SATURDAY)).toBe(expectedDate);
  },
);

it('keeps the date of an untimed evening item that follows a night item', () => {
  const untimed = { date: SUNDAY, startTime: null, previousTime: '00:30' };
  expect(getPickedStartDate(untimed, '19:00', untimed, SATURDAY)).toBe(SUNDAY);
});

it('keeps a date that the user chose before the time', () => {
  const current = { date: SUNDAY, startTime: '23:45' };
  expect(getPickedStartDate(current, '00:15', SATURDAY_EVENING, SATURDAY)).toBe(SUNDAY);
});

it('returns to the first date when the time is picked again', () => {
  const current = { date: SUNDAY, startTime: '00:15' };
  expect(getPickedStartDate(current, '23:50', SATURDAY_EVENING, SATURDAY)).toBe(SATURDAY);
});
