import { expect, it } from 'vitest';
import { formatPdfItems, layOutTable, type PdfText } from '../../fixtures/builders';

const TITLES = ['Rig', 'Focus', 'Lunch', 'Rehearse', 'Dinner', 'Doors', 'Show', 'Strike'];
const ROWS = TITLES.map((title, index) => [`${index + 10}:00`, title]);
const EXPECTED = ROWS.map((cells) => cells.join(' '));

it('reads a table with a label before the time on some rows', async () => {
  const rows = ROWS.map((cells, index) => [index % 3 === 0 ? 'Phase' : '', ...cells]);
  expect(await formatPdfItems(layOutTable([50, 140, 220], rows))).toEqual(EXPECTED);
});

it('ends a table before a menu that mentions a time', async () => {
  const page = [
    ...layOutTable([50, 140, 300], [['Time', 'Function', 'Setup'], ...ROWS]),
    ...layOutTable(
      [50, 310],
      [
        ['Menu', 'Bar'],
        ['104 Short rib', '10:45 PM close'],
      ],
      300,
    ),
  ];
  expect(await formatPdfItems(page)).toEqual(EXPECTED);
});

it('uses a header whose name for the time is unknown', async () => {
  const rows = [
    ['Go', 'Venue', 'Act'],
    ...ROWS.map(([time, title], index) => [time, `Elms ${index}`, title]),
  ];
  expect((await formatPdfItems(layOutTable([50, 140, 300], rows)))[0]).toBe('10:00 Rig @ Elms 0');
});

it('joins an end time that is under its start, after the title', async () => {
  const page = ROWS.flatMap(([time, title], index) =>
    layOutTable(
      [50, 300],
      [
        [title, time],
        ['', time.replace(':00', ':45')],
      ],
      100 + index * 40,
      12,
    ),
  );
  expect((await formatPdfItems(page))[0]).toBe('10:00-10:45 Rig');
});

it('keeps a detail that recurs in the margins of two pages', async () => {
  const first = layOutTable([50], [['Plan'], ['Crew'], ['2pm Vows'], ['Location: Elms']], 700, 12);
  const second = layOutTable([50], [['3pm Drinks'], ['Location: Elms']], 60, 12);
  expect(await formatPdfItems(first, second)).toEqual(['14:00 Vows @ Elms', '15:00 Drinks @ Elms']);
});

it('reads a page with too few rows for a table as part of the page before', async () => {
  const first = layOutTable(
    [50, 400],
    ROWS.map((cells) => cells.toReversed()),
  );
  const second = layOutTable([50, 400], [['Vans leave', '19:00']]);
  expect(await formatPdfItems(first, second)).toEqual([...EXPECTED, '19:00 Vans leave']);
});

it('does not join rows that have only a start among rows that have a range', async () => {
  const times = Array.from({ length: 12 }, (_, index) =>
    index % 3 === 2 ? `${index + 10}:00-${index + 10}:30` : `${index + 10}:00`,
  );
  const rows = times.map((time, index) => [time, `Heat ${index}`]);
  expect(await formatPdfItems(layOutTable([50, 140], rows, 100, 14))).toHaveLength(12);
});

it('reads a time that wraps under its weekday', async () => {
  const page: PdfText[] = [
    ...layOutTable(
      [50, 140, 300],
      [
        ['When', 'What', 'Where'],
        ['Sat 10pm', 'Karaoke', 'Gym'],
        ['Sun', 'Ramen', 'Cafe'],
      ],
    ),
    [50, 152, '12:00am'],
  ];
  expect(await formatPdfItems(page)).toEqual(['22:00 Karaoke @ Gym', '+1 00:00 Ramen @ Cafe']);
});

it('does not take a column of end times and notes for a second schedule', async () => {
  const rows = ROWS.map(([time, title], index) => [time, title, `${index + 11}:00`, 'Hard hats']);
  expect((await formatPdfItems(layOutTable([50, 120, 300, 380], rows)))[0]).toBe('10:00-11:00 Rig');
});
