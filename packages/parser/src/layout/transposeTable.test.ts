import { expect, it } from 'vitest';
import {
  createPdfFile,
  formatItems,
  layOutTable,
  parseFiles,
  parseLines,
} from '../../fixtures/builders';

const COLUMNS = [50, 150, 250, 350];

it('reads each column as an item when the rows are fields', async () => {
  const sheet = parseLines('Start,2pm,3pm,6pm', 'End,2:30pm,5pm,8pm', 'Event,Vows,Drinks,Dinner');
  expect(await formatItems(sheet)).toEqual([
    '14:00-14:30 Vows',
    '15:00-17:00 Drinks',
    '18:00-20:00 Dinner',
  ]);
});

it('reads each cell as an item when the rows are rooms', async () => {
  const sheet = parseLines(',2pm,3pm,4pm', 'Hall,Choir,,Band', 'Tent,,Poetry,');
  expect(await formatItems(sheet)).toEqual([
    '14:00 Choir @ Hall',
    '15:00 Poetry @ Tent',
    '16:00 Band @ Hall',
  ]);
});

it('reads day by day when the rows are days', async () => {
  const sheet = parseLines(',10am,3pm,7pm', 'Friday,,,Dinner', 'Saturday,Hike,,');
  expect(await formatItems(sheet)).toEqual(['19:00 Dinner', '+1 10:00 Hike']);
});

it('keeps the person of a row in the notes', async () => {
  const { items } = await parseLines(',2pm,3pm,4pm', 'Nina,Prep,Vows,Portraits');
  expect(items[0]?.notes).toBe('Who: Nina');
});

it('returns a line under the table as unassigned', async () => {
  const sheet = await parseLines(',2pm,3pm,4pm', 'Hall,Choir,Talk,Band', 'Bring a coat');
  expect(sheet.unassignedLines).toEqual(['Bring a coat']);
});

it('joins the wrapped cells of a PDF with the times across the top', async () => {
  const file = createPdfFile([
    [
      ...layOutTable(COLUMNS, [['', '2pm', '3pm', '6pm']]),
      ...layOutTable(
        COLUMNS,
        [
          ['Event', 'Vows and', 'Drinks', 'Dinner'],
          ['', 'rings'],
        ],
        120,
        12,
      ),
      ...layOutTable(COLUMNS, [['Location', 'Chapel', 'Terrace', 'Barn']], 152),
    ],
  ]);
  expect(await formatItems(parseFiles(file))).toEqual([
    '14:00 Vows and rings @ Chapel',
    '15:00 Drinks @ Terrace',
    '18:00 Dinner @ Barn',
  ]);
});

it('does not take cards that alternate above and below a line for a table', async () => {
  const file = createPdfFile([
    [
      ...layOutTable(
        [150, 300, 450],
        [
          ['2pm', '4pm', '6pm'],
          ['Vows', 'Photos', 'Dinner'],
        ],
        100,
        13,
      ),
      ...layOutTable(
        [75, 225, 375],
        [
          ['1pm', '3pm', '5pm'],
          ['Arrival', 'Drinks', 'Toasts'],
        ],
        150,
        13,
      ),
    ],
  ]);
  expect(await formatItems(parseFiles(file))).toContain('15:00 Drinks');
});
