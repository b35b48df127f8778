import { expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

const ROWS = [
  ['2:15pm', 'Vows'],
  ['3:15pm', 'Drinks'],
  ['6:15pm', 'Dinner'],
  ['8:15pm', 'Band'],
];

it.each([
  ['a numbered label', (time, title, index) => `Stop ${index + 1}: ${time} - ${title}`],
  ['a label under the title', (time, title) => `${title}\nScheduled: 13 March at ${time}\n`],
  ['a link beside the time', (time, title) => `${title}\n${time}    Book now\n`],
  ['a code after the time', (time, title) => `${time} LT    ${title}`],
])('does not take %s for the title', async (_, formatRow) => {
  const sheet = parseLines(...ROWS.map(([time, title], index) => formatRow(time, title, index)));
  expect(await formatItems(sheet)).toEqual([
    '14:15 Vows',
    '15:15 Drinks',
    '18:15 Dinner',
    '20:15 Band',
  ]);
});

it('keeps the repeated text in the notes', async () => {
  const { items } = await parseLines(...ROWS.map(([time, title]) => `Crew: ${time} - ${title}`));
  expect(items[0]).toMatchObject({ title: 'Vows', notes: 'Crew' });
});

it('keeps a repeated title when the rows have no other', async () => {
  const { items } = await parseLines(...ROWS.map(([time]) => `${time} Shuttle`));
  expect(items.map((item) => item.title)).toEqual(Array(4).fill('Shuttle'));
});
