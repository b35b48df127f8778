import { expect, it } from 'vitest';
import {
  createPdfFile,
  formatItems,
  layOutTable,
  parseFiles,
  type PdfText,
} from '../../fixtures/builders';

const ROWS = ['Vows', 'Photos', 'Drinks', 'Dinner', 'Toasts', 'Band'].map((title, index) => [
  `${index + 2}pm`,
  title,
]);
const SIDEBAR: PdfText[] = [
  [50, 108, 'Welcome', 13],
  [50, 121, 'The car park fills by 1:30, so'],
  [50, 133, 'please share a car.'],
  [50, 168, 'With thanks', 13],
  [50, 180, 'Valley Bank'],
];

function parseBesideSidebar() {
  return parseFiles(createPdfFile([[...SIDEBAR, ...layOutTable([300, 360], ROWS)]]));
}

it('reads the rows beside a column of prose', async () => {
  expect(await formatItems(parseBesideSidebar())).toEqual(
    ROWS.map(([, title], index) => `${index + 14}:00 ${title}`),
  );
});

it('returns the text of a sidebar as unassigned lines', async () => {
  expect((await parseBesideSidebar()).unassignedLines).toEqual(SIDEBAR.map(([, , text]) => text));
});

it('keeps a sparse column that is level with its rows in their notes', async () => {
  const rows = ROWS.map((cells, index) => [...cells, index % 3 === 0 ? 'Kim leads' : '']);
  const { items } = await parseFiles(createPdfFile([layOutTable([50, 110, 300], rows)]));
  expect(items[3]?.notes).toBe('Kim leads');
});
