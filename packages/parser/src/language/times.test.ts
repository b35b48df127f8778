import { describe, expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';
import { findTimes } from './times';

describe('notations', () => {
  it.each([
    ['2pm', '14:00'],
    ['2:30 P.M.', '14:30'],
    ['2.30pm', '14:30'],
    ['230pm', '14:30'],
    ['2:30p', '14:30'],
    ['14:30:00', '14:30'],
    ['14h30', '14:30'],
    ['1430hrs', '14:30'],
    ['14.30 Uhr', '14:30'],
    ['12 noon', '12:00'],
    ['12am', '00:00'],
    ['2:30 PM ET / 11:30 AM PT', '14:30'],
    ['2-3:30pm', '14:00-15:30'],
    ['11-1pm', '11:00-13:00'],
    ['2pm until 4', '14:00-16:00'],
    ['10pm – midnight', '22:00-00:00'],
    ['9pm - late', '21:00'],
  ])('reads %s as %s', async (text, expected) => {
    expect(await formatItems(parseLines(`${text} Toasts`))).toEqual([`${expected} Toasts`]);
  });
});

describe('findTimes', () => {
  it.each(['$12.30', '12.06.27', '20%', '45 mins', '140 guests'])('finds no time in %s', (text) => {
    expect(findTimes(text)).toEqual([]);
  });

  it.each(['2pm - 3 course meal', '11pm - Midnight snack'])('finds no range in "%s"', (text) => {
    expect(findTimes(text)[0]?.end).toBeNull();
  });
});
