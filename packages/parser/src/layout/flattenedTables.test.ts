import { expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

it('reads a table that was pasted with a line for each cell', async () => {
  const rows = [
    ['Activity', 'Time', 'Location'],
    ['Vows', '2pm', 'Elms'],
    ['Drinks', '3pm', 'Oaks'],
    ['Dinner', '6pm', 'Shed'],
  ];
  expect(await formatItems(parseLines(...rows.flat()))).toEqual([
    '14:00 Vows @ Elms',
    '15:00 Drinks @ Oaks',
    '18:00 Dinner @ Shed',
  ]);
});

it('reads a table that was pasted column by column', async () => {
  const sheet = parseLines('2pm', '3pm', '6pm', '8pm', 'Vows', 'Drinks', 'Dinner', 'Band');
  expect(await formatItems(sheet)).toEqual([
    '14:00 Vows',
    '15:00 Drinks',
    '18:00 Dinner',
    '20:00 Band',
  ]);
});

it('refuses pasted columns of different lengths, whose pairs are unknown', async () => {
  const sheet = parseLines('2pm', '3pm', '6pm', '8pm', 'Vows', 'Drinks', 'Dinner');
  await expect(sheet).rejects.toMatchObject({ reason: 'notRunSheet' });
});

it('reads pasted columns that each have a header', async () => {
  const sheet = parseLines(
    'Time',
    '2pm',
    '3pm',
    '6pm',
    '8pm',
    '',
    'Event',
    'Vows',
    'Drinks',
    'Dinner',
    'Band',
    '',
    'Times may move',
  );
  expect(await formatItems(sheet)).toContain('20:00 Band');
});
