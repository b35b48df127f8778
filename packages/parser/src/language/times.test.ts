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
    ['20 h 30', '20:30'],
    ['18h30min', '18:30'],
    ['12:00〜12:30', '12:00-12:30'],
    ['No later than 10pm', '22:00'],
    ['20hs', '20:00'],
    ['kl. 17', '17:00'],
    ['Ore 16', '16:00'],
    ['12:00NN', '12:00'],
    ['12MN', '00:00'],
    ['Dalle 17:30 alle 19:00', '17:30-19:00'],
    ['Between 5pm and 7pm', '17:00-19:00'],
    ["Two o'clock in the afternoon", '14:00'],
    ['Half past three', '15:30'],
    ['Quarter to one', '12:45'],
    ['Nine thirty in the evening', '21:30'],
    ['3:30pm (was 3pm)', '15:30'],
  ])('reads %s as %s', async (text, expected) => {
    expect(await formatItems(parseLines(`${text} Toasts`))).toEqual([`${expected} Toasts`]);
  });
});

describe('findTimes', () => {
  it.each(['$12.30', '12.06.27', '20%', '45 mins', '140 guests', '4h 10m', 'moved from 3pm'])(
    'finds no time in %s',
    (text) => {
      expect(findTimes(text)).toEqual([]);
    },
  );

  it.each(['2pm - 3 course meal', '11pm - Midnight snack'])('finds no range in "%s"', (text) => {
    expect(findTimes(text)[0]?.end).toBeNull();
  });
});
