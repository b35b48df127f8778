import { expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

const TIME_FIRST = ['2pm Vows', '3pm Drinks', '6pm Dinner', '7pm Toasts', '8pm Band'];
const TIME_LAST = ['Vows: 2pm', 'Drinks: 3pm', 'Dinner: 6pm', 'Toasts: 7pm', 'Band: 8pm'];
const EXPECTED = ['14:00 Vows', '15:00 Drinks', '18:00 Dinner', '19:00 Toasts', '20:00 Band'];

it.each([
  ['the hours of a supplier', ['Second shooter: 1pm-7pm', '', ...TIME_LAST]],
  ['the hours of the event', ['Saturday 13 March · 2pm - 9pm', 'No refunds', '', ...TIME_FIRST]],
  ['the time of a message', ['Kim Lee', '7:05 AM', 'Here is the plan', ...TIME_FIRST]],
  ['a footer in another pattern', [...TIME_LAST, '', 'Overtime applies after 11pm']],
  ['a packing list', [...TIME_FIRST, '', 'To bring', '9 tapers']],
  [
    'a count above a table',
    ['112 adults', '', 'Time   Item', ...TIME_FIRST.map((row) => row.replace(' ', '    '))],
  ],
])('does not make an item of %s', async (_, lines) => {
  expect(await formatItems(parseLines(...lines))).toEqual(EXPECTED);
});

it('keeps a row in another pattern that is in order among the rest', async () => {
  const sheet = parseLines(...TIME_LAST, 'Last song at 11pm');
  expect(await formatItems(sheet)).toEqual([...EXPECTED, '23:00 Last song']);
});

it('reads "Finish" after a dash as a title', async () => {
  const sheet = parseLines('2pm - Vows', '3pm - Drinks', '11pm - Finish');
  expect(await formatItems(sheet)).toContain('23:00 Finish');
});

it('reads rows that have lost their line breaks', async () => {
  expect(await formatItems(parseLines(TIME_FIRST.join(' ')))).toEqual(EXPECTED);
});

it('does not read the number of a scene as a time', async () => {
  const sheet = parseLines('Crew call (7am)', 'Sc 4A Kitchen (8:05am)', 'Lunch (1pm)');
  expect(await formatItems(sheet)).toContain('08:05 Sc 4A Kitchen');
});

it('reads a row under a note that ends in a preposition', async () => {
  const sheet = parseLines(
    '9am Talk',
    'Slides are due the night before',
    '11:20 Roundtable',
    '1pm Lunch',
  );
  expect(await formatItems(sheet)).toContain('11:20 Roundtable');
});

it('reads a paragraph of rows that was wrapped at arbitrary points', async () => {
  const sheet = parseLines(
    '2pm Vows under the elms 3pm Drinks on the lawn 6pm',
    'Dinner in the barn 7pm Toasts by the family 8pm Band',
  );
  expect(await formatItems(sheet)).toContain('18:00 Dinner in the barn');
});

it('reads a sheet that has the time first on some rows and last on others', async () => {
  const sheet = parseLines('Cake - 9am', 'Bells - 1pm', '3pm Drinks', '4pm Photos', 'Band - 9pm');
  expect((await formatItems(sheet))[0]).toBe('09:00 Cake');
});

it('keeps a weekday in the name of an act', async () => {
  const sheet = parseLines('Los Faros 15:30', 'Sunday Drivers 17:00', 'Tin Kites 19:15');
  expect(await formatItems(sheet)).toEqual([
    '15:30 Los Faros',
    '17:00 Sunday Drivers',
    '19:15 Tin Kites',
  ]);
});

it('reads a dotted date before a time as the day', async () => {
  const sheet = parseLines('15.07   5pm Arrival', '        7pm Dinner', '16.07   9am Papers');
  expect(await formatItems(sheet)).toEqual(['17:00 Arrival', '19:00 Dinner', '+1 09:00 Papers']);
});

it('does not read a title that ends like a street as an address', async () => {
  const sheet = parseLines('0730 Games', '1145 Leave for the court', '1400 Check in');
  expect(await formatItems(sheet)).toContain('11:45 Leave for the court');
});

it('does not make items of the timestamps of a chat', async () => {
  const sheet = parseLines('[18:40] Kim: Timings', ...TIME_FIRST, '[18:44] Sam: thanks');
  expect(await formatItems(sheet)).toEqual(EXPECTED);
});

it('reads a title that starts like a unit', async () => {
  const sheet = parseLines('18.00 first sitting', '20.45 second sitting', '21.30 guests leave');
  expect(await formatItems(sheet)).toEqual([
    '18:00 first sitting',
    '20:45 second sitting',
    '21:30 guests leave',
  ]);
});

it('reads a title that has a word of a document stamp', async () => {
  const sheet = parseLines('Roads close - 6:30am', 'Radios issued - 6:55am', 'Start - 8am');
  expect(await formatItems(sheet)).toContain('06:55 Radios issued');
});

it('reads a duration in hours before the time', async () => {
  const sheet = parseLines('[1h] 9:30am Crew in', '[25m] 10:30am Focus');
  expect(await formatItems(sheet)).toEqual(['09:30-10:30 Crew in', '10:30-10:55 Focus']);
});

it('reads a range whose dash is on a line of its own', async () => {
  const sheet = parseLines(
    '8:15 AM',
    '-',
    '9:00 AM',
    'Check-in',
    '',
    '10:00 AM',
    '-',
    '10:30 AM',
    'Talk',
  );
  expect(await formatItems(sheet)).toEqual(['08:15-09:00 Check-in', '10:00-10:30 Talk']);
});
