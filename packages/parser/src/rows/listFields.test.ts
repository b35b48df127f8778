import { expect, it } from 'vitest';
import { formatItems, parseLines } from '../../fixtures/builders';

const EXPECTED = ['14:00 Vows @ Chapel', '15:00 Drinks @ Terrace', '18:00 Dinner @ Barn'];

it.each([
  ['before the title', '2pm - Chapel - Vows\n3pm - Terrace - Drinks\n6pm - Barn - Dinner'],
  ['in brackets', '2pm Vows (Chapel)\n3pm Drinks (Terrace)\n6pm Dinner (Barn)'],
  [
    'between the title and the time',
    'Vows\nChapel\n2pm\n\nDrinks\nTerrace\n3pm\n\nDinner\nBarn\n6pm',
  ],
  [
    'labelled beside the time',
    '2pm   Room: Chapel\nVows\n3pm   Room: Terrace\nDrinks\n6pm   Room: Barn\nDinner',
  ],
])('reads a location that is %s', async (_, text) => {
  expect(await formatItems(parseLines(text))).toEqual(EXPECTED);
});

it('takes the title from after an owner that recurs', async () => {
  const { items } = await parseLines(
    '2pm | Sam | Vows',
    '3pm | Sam | Drinks',
    '6pm | Kim | Dinner',
    '8pm | Sam | Band',
  );
  expect(items[0]).toMatchObject({ title: 'Vows', notes: 'Sam' });
});

it('keeps the subject of a numbered session in its title', async () => {
  const sheet = parseLines(
    '9am Session 1 - Markets',
    '10am Session 2 - Risk',
    '11am Session 3 - Tax',
  );
  expect(await formatItems(sheet)).toContain('09:00 Session 1 - Markets');
});

it('reads a duration and a location from one line of details', async () => {
  const sheet = parseLines('2pm Vows', '    30 min · @ Elms');
  expect(await formatItems(sheet)).toEqual(['14:00-14:30 Vows @ Elms']);
});

it('ends a location before a remark', async () => {
  const { items } = await parseLines('2pm Vows', 'Room: Elms, led by Sam');
  expect(items).toMatchObject([{ location: 'Elms', notes: 'led by Sam' }]);
});

it('reads a second time in a field of its own as the end', async () => {
  const sheet = parseLines('4pm | 4:30pm | Welcome', '4:30pm | 6pm | Games', '11pm | | Coaches');
  expect(await formatItems(sheet)).toEqual([
    '16:00-16:30 Welcome',
    '16:30-18:00 Games',
    '23:00 Coaches',
  ]);
});

it('reads a labelled end in the French notation as a time, not a duration', async () => {
  const sheet = parseLines('What: Get-in; Start: 08h30; End: 10h30');
  expect(await formatItems(sheet)).toEqual(['08:30-10:30 Get-in']);
});

it('separates a title in capitals from the sentence after it', async () => {
  const { items } = await parseLines(
    '2pm VOWS Guests are seated first',
    '3pm DRINKS The bar opens outside',
    '6pm DINNER Top table goes first',
  );
  expect(items[0]).toMatchObject({ title: 'VOWS', notes: 'Guests are seated first' });
});
