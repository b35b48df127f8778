import { expect, it } from 'vitest';
import { formatPdfItems, layOutTable } from '../../fixtures/builders';

const COLUMNS = [50, 120, 260];
const HEADER = ['Time', 'Item', 'Location'];

it.each([
  ['top', 140],
  ['middle', 146],
  ['bottom', 152],
])('joins a wrapped cell whose time is aligned to the %s', async (_, timeY) => {
  const items = await formatPdfItems([
    ...layOutTable(COLUMNS, [HEADER, ['2pm', 'Vows', 'Chapel']]),
    [120, 140, 'Photos with both sets of'],
    [120, 152, 'grandparents'],
    [50, timeY, '3pm'],
    ...layOutTable(COLUMNS, [['6pm', 'Dinner', 'Barn']], 172),
  ]);
  expect(items).toEqual([
    '14:00 Vows @ Chapel',
    '15:00 Photos with both sets of grandparents',
    '18:00 Dinner @ Barn',
  ]);
});

it('continues a table on a page that does not repeat its header', async () => {
  const first = layOutTable(COLUMNS, [HEADER, ['2pm', 'Vows', 'Elms']]);
  const second = layOutTable(COLUMNS, [['6pm', 'Dinner', 'Oaks']]);
  expect(await formatPdfItems(first, second)).toEqual(['14:00 Vows @ Elms', '18:00 Dinner @ Oaks']);
});

it('joins the lines of a wrapped header', async () => {
  const items = await formatPdfItems([
    ...layOutTable(
      COLUMNS,
      [
        ['Start', 'Agenda', 'Run'],
        ['Time', 'Item', 'Time'],
      ],
      100,
      12,
    ),
    ...layOutTable(COLUMNS, [['2pm', 'Vows', '0:30']], 135),
  ]);
  expect(items).toEqual(['14:00-14:30 Vows']);
});

it('reads two columns down and then across', async () => {
  const rows = [
    ['2pm', 'Vows', '6pm', 'Dinner'],
    ['3pm', 'Drinks', '8pm', 'Band'],
  ];
  expect(await formatPdfItems(layOutTable([50, 100, 300, 350], rows))).toEqual([
    '14:00 Vows',
    '15:00 Drinks',
    '18:00 Dinner',
    '20:00 Band',
  ]);
});

it('reads cards across when their times run that way', async () => {
  const items = await formatPdfItems([
    ...layOutTable(
      [50, 300],
      [
        ['2pm', '3pm'],
        ['Vows', 'Drinks'],
      ],
      100,
      13,
    ),
    ...layOutTable(
      [50, 300],
      [
        ['6pm', '8pm'],
        ['Dinner', 'Band'],
      ],
      180,
      13,
    ),
  ]);
  expect(items).toEqual(['14:00 Vows', '15:00 Drinks', '18:00 Dinner', '20:00 Band']);
});

it('reads a timetable with a column for each day', async () => {
  const rows = [
    ['', 'Friday', 'Saturday'],
    ['10:00', '', 'Hike'],
    ['15:00', 'Arrival', ''],
    ['19:00', 'Dinner', 'Quiz'],
  ];
  expect(await formatPdfItems(layOutTable(COLUMNS, rows))).toEqual([
    '15:00 Arrival',
    '19:00 Dinner',
    '+1 10:00 Hike',
    '+1 19:00 Quiz',
  ]);
});

it('ignores the time at which a page was printed', async () => {
  const items = await formatPdfItems([
    [50, 20, '3/1/27, 8:29 PM'],
    [250, 20, 'Timeline'],
    ...layOutTable(COLUMNS, [['2pm', 'Vows']]),
  ]);
  expect(items).toEqual(['14:00 Vows']);
});

it('reads a range whose dash wraps onto a line of its own', async () => {
  const items = await formatPdfItems([
    ...layOutTable(COLUMNS, [HEADER, ['2pm', 'Vows', 'Elms']]),
    ...layOutTable(COLUMNS, [['-'], ['3pm']], 132, 12),
    ...layOutTable(COLUMNS, [['6pm', 'Dinner', 'Oaks']], 164),
  ]);
  expect(items).toEqual(['14:00-15:00 Vows @ Elms', '18:00 Dinner @ Oaks']);
});

it('joins a title in capitals that wraps above its time', async () => {
  const items = await formatPdfItems([
    ...layOutTable([50], [['GARDEN'], ['CEREMONY'], ['2pm']], 100, 12),
    ...layOutTable([50], [['DINNER'], ['6pm']], 180, 12),
  ]);
  expect(items).toEqual(['14:00 GARDEN CEREMONY', '18:00 DINNER']);
});

it('does not take the heading above a single time for its title', async () => {
  const items = await formatPdfItems([
    [50, 60, 'The plan', 24],
    ...layOutTable([50], [['2pm'], ['Vows']], 100, 12),
  ]);
  expect(items).toEqual(['14:00 Vows']);
});

it('reads letter-spaced words as one title', async () => {
  const rows = [['2 : 3 0', 'P M', 'F I R S T', 'L O O K']];
  expect(await formatPdfItems(layOutTable([50, 87, 114, 162], rows))).toEqual(['14:30 FIRST LOOK']);
});

it('reads a timeline whose times and titles change sides', async () => {
  const rows = [
    ['2pm', 'Vows'],
    ['Drinks', '3pm'],
    ['6pm', 'Dinner'],
    ['Band', '8pm'],
  ];
  expect(await formatPdfItems(layOutTable([200, 300], rows))).toEqual([
    '14:00 Vows',
    '15:00 Drinks',
    '18:00 Dinner',
    '20:00 Band',
  ]);
});

it('gives each of two columns the day heading that is outdented above it', async () => {
  const rows = [
    ['2pm', 'Arrival', '9am', 'Hike'],
    ['7pm', 'Dinner', '1pm', 'Lunch'],
  ];
  const items = await formatPdfItems([
    ...layOutTable([42, 292], [['Friday', 'Saturday']], 70),
    ...layOutTable([50, 100, 300, 350], rows),
  ]);
  expect(items).toEqual(['14:00 Arrival', '19:00 Dinner', '+1 09:00 Hike', '+1 13:00 Lunch']);
});

it('gives no room to a cell that is centred across the rooms of a timetable', async () => {
  const rows = [
    ['Time', 'Hall', 'Studio', 'Tent'],
    ['11am', 'Talk', 'Lab', 'Panel'],
  ];
  const items = await formatPdfItems([
    ...layOutTable([50, 120, 260, 400], rows),
    ...layOutTable([50, 300], [['1pm', 'Lunch']], 140),
  ]);
  expect(items.at(-1)).toBe('13:00 Lunch');
});

it('reads a header of two levels', async () => {
  const rows = [
    ['Time', '', 'Item', 'Location'],
    ['From', 'To'],
    ['2pm', '3pm', 'Vows', 'Elms'],
  ];
  expect(await formatPdfItems(layOutTable([50, 100, 160, 300], rows))).toEqual([
    '14:00-15:00 Vows @ Elms',
  ]);
});

it('applies a date that is centred beside its rows to all of them', async () => {
  const rows = [
    ['Date', 'Time', 'Item'],
    ['', '3pm', 'Arrival'],
    ['12 March', '5pm', 'Drinks'],
    ['', '7pm', 'Dinner'],
    ['', '9am', 'Hike'],
    ['13 March', '1pm', 'Lunch'],
    ['', '4pm', 'Vows'],
  ];
  const items = await formatPdfItems(layOutTable(COLUMNS, rows));
  expect(items.slice(2, 4)).toEqual(['19:00 Dinner', '+1 09:00 Hike']);
});

it('does not take the widely spaced words of a title for a header', async () => {
  const items = await formatPdfItems([
    ...layOutTable([50, 97, 134, 155], [['GUESTS', 'BEGIN', 'TO', 'ARRIVE']]),
    [100, 112, '2pm'],
    ...layOutTable([100], [['VOWS'], ['3pm']], 150, 12),
  ]);
  expect(items).toEqual(['14:00 GUESTS BEGIN TO ARRIVE', '15:00 VOWS']);
});
