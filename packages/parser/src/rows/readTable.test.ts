import { expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

it.each([',', ';', '\t', ' | '])('reads columns that %j separates', async (delimiter) => {
  const rows = [
    ['Where', 'What', 'Start', 'Finish'],
    ['Chapel', 'Vows', '2pm', '2:30pm'],
  ];
  const sheet = parseLines(...rows.map((cells) => cells.join(delimiter)));
  expect(await formatItems(sheet)).toEqual(['14:00-14:30 Vows @ Chapel']);
});

it('reads a Markdown table', async () => {
  const sheet = parseLines('| Time | Item |', '|--|--|', '| **2pm** | Vows |');
  expect(await formatItems(sheet)).toEqual(['14:00 Vows']);
});

it('infers the columns of a table with no header', async () => {
  const sheet = parseLines(
    '1,14:00,30,Vows,Chapel',
    '2,15:00,60,Drinks,Terrace',
    '3,18:00,90,Dinner,Barn',
  );
  expect((await formatItems(sheet))[0]).toBe('14:00-14:30 Vows @ Chapel');
});

it('reads durations as minutes and seconds when hours would be implausible', async () => {
  const sheet = parseLines('Time,Length,Item', '9:00am,5:00,Welcome', '9:05am,35:00,Talk');
  expect(await formatItems(sheet)).toEqual(['09:00-09:05 Welcome', '09:05-09:40 Talk']);
});

it('keeps other columns as labelled notes', async () => {
  const { items } = await parseLines('Time,Item,Audio', '2pm,Vows,Lapel mic');
  expect(items[0]?.notes).toBe('Audio: Lapel mic');
});

it('gives a row with an empty time cell the time above', async () => {
  const sheet = parseLines('Time,Item,Room', '2pm,Talk,Hall A', ',Lab,Hall B');
  expect(await formatItems(sheet)).toEqual(['14:00 Talk @ Hall A', '14:00 Lab @ Hall B']);
});

it('makes each cell of a timetable an item in its room', async () => {
  const sheet = parseLines('Time,Main Stage,Tent', '2pm,Brass band,', '3pm,Choir,Poetry');
  expect(await formatItems(sheet)).toEqual([
    '14:00 Brass band @ Main Stage',
    '15:00 Choir @ Main Stage',
    '15:00 Poetry @ Tent',
  ]);
});

it('takes the day from a date column', async () => {
  const sheet = parseLines('Date,Time,Item', '13/03/2027,2pm,Vows', '15/03/2027,10am,Flight');
  expect(await formatItems(sheet)).toEqual(['14:00 Vows', '+2 10:00 Flight']);
});

it('marks a row whose date cannot be read', async () => {
  const { items } = await parseLines('Date,Time,Item', '46459,2pm,Vows');
  expect(items[0]?.warnings).toMatchObject([{ code: 'ambiguousDay' }]);
});

it('does not read the cast list of a call sheet as items', async () => {
  const sheet = parseLines(
    'Time,Item',
    '08:00,Scene 4',
    'Artist,Character,Pickup,On set',
    'Ada,Nora,06:00,08:00',
  );
  expect(await formatItems(sheet)).toEqual(['08:00 Scene 4']);
});

it('reads the columns of a calendar export', async () => {
  const sheet = parseLines('summary,dtstart,dtend', 'Vows,2027-03-13T14:00:00,2027-03-13T14:30:00');
  expect(await formatItems(sheet)).toEqual(['14:00-14:30 Vows']);
});

it('reads am or pm from the cell after the time', async () => {
  const sheet = parseLines('Time,,Item', '4:00,AM,Hike', '5:30,AM,Vows');
  expect(await formatItems(sheet)).toEqual(['04:00 Hike', '05:30 Vows']);
});

it('reads an export whose date column has the times', async () => {
  const sheet = parseLines('Name,Date,Meeting room', 'Vows,"March 13, 2027 2:00 PM",Elms');
  expect(await formatItems(sheet)).toEqual(['14:00 Vows @ Elms']);
});

it('reads the end from a column of dates and times', async () => {
  const sheet = parseLines(
    'Task,Start Date/Time,End Date/Time',
    'Vows,3/13/2027 2pm,3/13/2027 3pm',
  );
  expect(await formatItems(sheet)).toEqual(['14:00-15:00 Vows']);
});

it('reads durations as minutes and seconds when the rows are minutes apart', async () => {
  const sheet = parseLines(
    'Start,Dur,Item',
    '19:00,02:00,Titles',
    '19:02,06:00,Chat',
    '19:08,04:00,News',
  );
  expect(await formatItems(sheet)).toContain('19:02-19:08 Chat');
});

it('does not read a named column of fractions as days', async () => {
  const sheet = parseLines(
    'Time,Scene,Pgs',
    '0800,Toast burns,4/8',
    '1000,Kids race,2/8',
    '1300,Wrap,',
  );
  expect(await formatItems(sheet)).toEqual(['08:00 Toast burns', '10:00 Kids race', '13:00 Wrap']);
});

it('reads columns that slashes separate under a header', async () => {
  const sheet = parseLines('Hora / Actividad / Lugar', '17:30 / Ceremonia / San Telmo');
  expect(await formatItems(sheet)).toEqual(['17:30 Ceremonia @ San Telmo']);
});

it('takes the new time and not the previous one', async () => {
  const sheet = parseLines('Previous,New time,Session', '7.15am,7.30am,Badges');
  expect(await formatItems(sheet)).toEqual(['07:30 Badges']);
});

it('repeats the location above for a ditto mark', async () => {
  const sheet = parseLines('Time|Item|Location', '2pm|Vows|Elms', '3pm|Drinks|ditto');
  expect(await formatItems(sheet)).toContain('15:00 Drinks @ Elms');
});

it('reads rows that are lined up with different numbers of tabs', async () => {
  const sheet = parseLines(
    'Load in\t\t3pm',
    'Sound check\t4:15pm',
    'Set 1\t\t\t8-9pm',
    'Load out\t\t11pm',
  );
  expect(await formatItems(sheet)).toContain('20:00-21:00 Set 1');
});

it('prefers a varied column to a named one that repeats', async () => {
  const rows = ['Paige', 'Devon', 'Kim', 'Ada', 'Lee'].map(
    (name, index) => `${name} hair,Nico,${index + 7}am`,
  );
  expect((await formatItems(parseLines('Appointment,Artist,Start', ...rows)))[0]).toBe(
    '07:00 Paige hair',
  );
});

it('reads a timetable with a room whose number looks like a time', async () => {
  const sheet = parseLines('Time\tHall A\tRoom 2.10', '09:00\tGrants\tPricing');
  expect(await formatItems(sheet)).toEqual(['09:00 Grants @ Hall A', '09:00 Pricing @ Room 2.10']);
});
