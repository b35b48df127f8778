import { expect, it } from 'vitest';
import { parseLines } from '../../fixtures/builders';

const LONG_TITLE = 'Photos with the whole wedding party outside';

it('makes a note of a line in lower case under a short title', async () => {
  const { items } = await parseLines(`2pm ${LONG_TITLE}`, '6pm Dinner', 'ok see you then');
  expect(items[1]).toMatchObject({ title: 'Dinner', notes: 'ok see you then' });
});

it('makes a note of the line under the longest title when short titles have notes too', async () => {
  const { items } = await parseLines(
    `2pm ${LONG_TITLE}`,
    'Bring the list of names',
    '3pm Drinks',
    'Cash bar',
    '6pm Dinner',
    'Two courses',
  );
  expect(items[0]?.title).toBe(LONG_TITLE);
});

it('does not continue a location on the next line', async () => {
  const { items } = await parseLines(
    '10:30am Readings and the vows @ Darbar hall',
    'heads covered',
  );
  expect(items).toMatchObject([{ location: 'Darbar hall', notes: 'heads covered' }]);
});
